import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getScoreTone, type ColorName } from '@/constants/theme';
import { useCountUp } from '@/hooks/use-count-up';
import { useFontScale } from '@/hooks/use-display';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

const RING_COLORS = { success: 'successFill', warning: 'primary', danger: 'dangerFill' } as const;
const MIN_COUNT_UP_SIZE = 60;
/** The ring grows with the text size up to this factor. */
const MAX_SCALE = 1.5;

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  /** 44 in a row. From 60 up, the score counts up. */
  size?: number;
  color?: ColorName;
}

export function ScoreRing({ score, size: baseSize = 72, color }: ScoreRingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const displayedScore = useCountUp(score, baseSize >= MIN_COUNT_UP_SIZE);
  const size = Math.round(baseSize * Math.min(useFontScale(), MAX_SCALE));
  const strokeWidth = Math.round(size * 0.11);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={t('scoreOutOf100', { score: Math.round(score) })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.divider} />
        {displayedScore > 0 && (
          <Circle
            {...circle}
            stroke={colors[color ?? RING_COLORS[getScoreTone(score)]]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * displayedScore) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ fontSize: size * (score >= 100 ? 0.3 : 0.35), lineHeight: size * 0.5 }}
      >
        {Math.round(displayedScore)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
