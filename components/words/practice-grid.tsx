import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { OUTLINE_WIDTH } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The square of character practice paper, drawn behind its siblings. */
export function PracticeGrid({ size, isSelected }: { size: number; isSelected?: boolean }) {
  const { colors } = useTheme();
  const middle = size / 2;
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Rect
        x={1}
        y={1}
        width={size - OUTLINE_WIDTH}
        height={size - OUTLINE_WIDTH}
        rx={Math.min(14, size / 7)}
        fill={isSelected ? colors.selected : colors.surface}
        stroke={isSelected ? colors.outline : colors.gridLine}
        strokeWidth={OUTLINE_WIDTH}
      />
      <Path
        d={`M${middle} 3V${size - 3}M3 ${middle}H${size - 3}`}
        stroke={colors.gridLine}
        strokeDasharray="5 4"
      />
    </Svg>
  );
}
