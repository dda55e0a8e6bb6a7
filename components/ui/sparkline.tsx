import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const WIDTH = 140;
const HEIGHT = 44;
const MARGIN = 5;

/** Draws scores from 0 to 100, oldest first, across the width of its parent. */
export function Sparkline({ scores }: { scores: number[] }) {
  const { colors } = useTheme();
  const [right, bottom] = [WIDTH - MARGIN, HEIGHT - MARGIN];
  const step = (WIDTH - 2 * MARGIN) / Math.max(1, scores.length - 1);
  const points = scores.map((score, index) => ({
    x: right - (scores.length - 1 - index) * step,
    y: bottom - (score / 100) * (HEIGHT - 2 * MARGIN),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const lastPoint = points.at(-1);
  return (
    <View style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {points.length > 1 && (
          <>
            <Polygon
              points={`${MARGIN},${bottom} ${line} ${right},${bottom}`}
              fill={colors.selected}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.link}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
        {points.length < 2 && (
          <Line
            x1={MARGIN}
            x2={right}
            y1={lastPoint?.y ?? bottom}
            y2={lastPoint?.y ?? bottom}
            stroke={colors.gridLine}
            strokeWidth={2}
            strokeDasharray="4 4"
          />
        )}
        {lastPoint && (
          <Circle
            cx={lastPoint.x}
            cy={lastPoint.y}
            r={3.6}
            fill={colors.paper}
            stroke={colors.link}
            strokeWidth={2.5}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: WIDTH / HEIGHT },
});
