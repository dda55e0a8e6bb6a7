import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';

import { Card } from '@/components/ui/card';
import { DirectionView } from '@/components/ui/direction-view';
import { Text } from '@/components/ui/text';
import { DISABLED_OPACITY, getScoreTone, radius, spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/use-display';
import { useTheme } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/client';
import { getLowestScore, getSeverity } from '@/utils/speech-problems';

type Syllable = Schemas['SyllableResult'];

const MIN_CELL_WIDTH = 54;
const MAX_CELL_WIDTH = 110;
const PLOT_HEIGHT = 60;
const PLOT_PADDING = 10;
/** Contours are on Chao's scale of 1 to 5, and may pass it by half a level. */
const MIN_PITCH = 0.5;
const MAX_PITCH = 5.5;
const GRID_PITCHES = [1, 3, 5];

const getY = (pitch: number) =>
  2 + ((MAX_PITCH - pitch) / (MAX_PITCH - MIN_PITCH)) * (PLOT_HEIGHT - 4);

function buildPoints(contour: number[], width: number): string {
  const step = (width - 2 * PLOT_PADDING) / Math.max(1, contour.length - 1);
  return contour.map((pitch, index) => `${PLOT_PADDING + index * step},${getY(pitch)}`).join(' ');
}

interface SyllableCellProps {
  syllable: Syllable;
  width: number;
  onPress?(syllable: Syllable): void;
}

function SyllableCell({ syllable, width, onPress }: SyllableCellProps) {
  const { t } = useTranslation('speaking');
  const { colors } = useTheme();
  const { hanzi, pinyin } = syllable;
  const severity = getSeverity(getLowestScore(syllable));
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Pressable
      role="button"
      aria-label={t('chart.hearSyllable', { hanzi, pinyin })}
      disabled={!onPress || syllable.skipped}
      onPress={() => onPress?.(syllable)}
      style={({ pressed }) => [styles.cell, { width }, pressed && styles.pressed]}
    >
      <Text color={severity ?? 'textSecondary'} numberOfLines={1} style={styles.pinyin}>
        {pinyin}
      </Text>
      <View style={[styles.underline, { borderColor: colors[severity ?? 'transparent'] }]}>
        <Text color={severity} style={styles.hanzi}>
          {hanzi || ' '}
        </Text>
      </View>
      <Svg width={width} height={PLOT_HEIGHT}>
        {GRID_PITCHES.map((pitch) => (
          <Line
            key={pitch}
            x2={width}
            y1={getY(pitch)}
            y2={getY(pitch)}
            stroke={colors.gridLine}
            strokeOpacity={0.5}
          />
        ))}
        <Polyline
          {...stroke}
          points={buildPoints(syllable.targetContour, width)}
          stroke={colors.gridLine}
          strokeWidth={11}
        />
        {syllable.pitchContour.length > 0 && (
          <Polyline
            {...stroke}
            points={buildPoints(syllable.pitchContour, width)}
            stroke={colors[getScoreTone(syllable.toneScore)]}
            strokeWidth={3.5}
          />
        )}
      </Svg>
    </Pressable>
  );
}

interface PitchChartProps {
  syllables: Syllable[];
  voiceLabel: string;
  onPressSyllable?(syllable: Syllable): void;
}

/** Draws the learner's pitch over the target tone, one cell per syllable, in even rows. */
export function PitchChart({ syllables, voiceLabel, onPressSyllable }: PitchChartProps) {
  const { t } = useTranslation('speaking');
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const [width, setWidth] = useState(4 * MIN_CELL_WIDTH);
  const maxColumnCount = Math.max(1, Math.floor(width / (MIN_CELL_WIDTH * fontScale)));
  const columnCount = Math.ceil(syllables.length / Math.ceil(syllables.length / maxColumnCount));
  const cellWidth = Math.min(MAX_CELL_WIDTH * fontScale, Math.floor((width - 1) / columnCount));

  return (
    <Card tone="panel" style={styles.card}>
      <DirectionView
        direction="ltr"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.cells, syllables.length === columnCount && styles.centered]}
      >
        {syllables.map((syllable, index) => (
          <SyllableCell
            key={index}
            syllable={syllable}
            width={Math.max(cellWidth, MIN_CELL_WIDTH)}
            onPress={onPressSyllable}
          />
        ))}
      </DirectionView>
      <View aria-hidden style={styles.legend}>
        <View style={[styles.targetSample, { backgroundColor: colors.gridLine }]} />
        <Text variant="caption" color="textSecondary">
          {t('chart.target')}
        </Text>
        <View style={[styles.voiceSample, { backgroundColor: colors.text }]} />
        <Text variant="caption" color="textSecondary">
          {voiceLabel}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  centered: { justifyContent: 'center' },
  cell: { alignItems: 'center' },
  pressed: { opacity: DISABLED_OPACITY },
  pinyin: { fontSize: 14 },
  hanzi: { fontSize: 32, lineHeight: 40 },
  underline: { borderBottomWidth: 2.5 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  targetSample: { width: 18, height: 8, borderRadius: radius.pill },
  voiceSample: { width: 18, height: 3, borderRadius: radius.pill, marginStart: 10 },
});
