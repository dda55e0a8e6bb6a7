import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';

const WIDTH = 140;
const HEIGHT = 44;
const MARGIN = 5;
const SKILL_ICONS = { listen: 'headset', speak: 'mic', read: 'book', write: 'create' } as const;

function Sparkline({ scores }: { scores: number[] }) {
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
  );
}

function TrendCard({ trend: { skill, scores } }: { trend: Schemas['SkillTrend'] }) {
  const { t } = useTranslation(['account', 'common']);
  const skillName = t(`common:skills.${skill}`);
  const latestScore = scores.at(-1);
  const change = (latestScore ?? 0) - (scores.at(-2) ?? latestScore ?? 0);
  const changeColor = change > 0 ? 'success' : 'textSecondary';
  const description =
    scores.length > 0 ? t('trends.description', { scores: scores.join(', ') }) : t('trends.empty');
  return (
    <Card
      tone="panel"
      accessible
      role="img"
      aria-label={`${skillName}. ${description}`}
      style={styles.card}
    >
      <View style={styles.line}>
        <Icon name={SKILL_ICONS[skill]} size={16} color="link" />
        <Text variant="captionStrong" style={styles.fill}>
          {skillName}
        </Text>
      </View>
      <View style={[styles.line, styles.scoreLine]}>
        {latestScore === undefined ? (
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {t('trends.empty')}
          </Text>
        ) : (
          <Text variant="heading" style={styles.fill}>
            {latestScore}
          </Text>
        )}
        {change !== 0 && (
          <>
            <Icon name={change > 0 ? 'arrow-up' : 'arrow-down'} size={14} color={changeColor} />
            <Text variant="captionStrong" color={changeColor}>
              {Math.abs(change)}
            </Text>
          </>
        )}
      </View>
      <View style={styles.chart}>
        <Sparkline scores={scores} />
      </View>
    </Card>
  );
}

export function SkillTrends({ trends }: { trends: Schemas['SkillTrend'][] }) {
  return (
    <View style={styles.grid}>
      {trends.map((trend) => (
        <TrendCard key={trend.skill} trend={trend} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: { flexGrow: 1, flexBasis: '40%', gap: 0, padding: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  scoreLine: { minHeight: 30 },
  fill: { flex: 1 },
  chart: { marginTop: 'auto', aspectRatio: WIDTH / HEIGHT },
});
