import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PitchChart } from './pitch-chart';
import { SyllableTable } from './syllable-table';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useAudioToggle } from '@/hooks/use-audio-toggle';
import { useFormatters } from '@/hooks/use-formatters';
import type { Schemas } from '@/services/api/client';
import { selectWeakestSyllables } from '@/utils/speech-problems';

/** A longer text first shows only its weakest syllables. */
export const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 36;
/** Keeps the edges of a syllable, which alignment can cut. */
const RANGE_MARGIN_MS = 40;

function Measures({ result }: { result: Schemas['SpeechResult'] }) {
  const { t } = useTranslation('speaking');
  const { formatNumber } = useFormatters();
  const measures = [
    { label: t('measures.fluency'), value: formatNumber(result.fluency) },
    { label: t('measures.completeness'), value: `${formatNumber(result.completeness)}%` },
    { label: t('measures.rate'), value: formatNumber(Math.round(result.speechRate * 10) / 10) },
  ];
  return (
    <View style={styles.measures}>
      {measures.map(({ label, value }) => (
        <View key={label} accessible style={styles.measure}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface SyllableDetailsProps {
  result: Schemas['SpeechResult'];
  /** The recording's signed path or local URI. With it, tapping a syllable plays that syllable. */
  audioUri?: string;
  voiceLabel: string;
}

/** The pitch chart and the per-syllable table. */
export function SyllableDetails({ result, audioUri, voiceLabel }: SyllableDetailsProps) {
  const { t } = useTranslation('speaking');
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const recording = useAudioToggle({ url: audioUri });
  const syllables = selectWeakestSyllables(result.syllables, visibleCount);
  const total = result.syllables.length;

  function playSyllable({ startMs, endMs }: Schemas['SyllableResult']) {
    const range = {
      startMs: Math.max(0, startMs - RANGE_MARGIN_MS),
      endMs: endMs + RANGE_MARGIN_MS,
    };
    void recording.start({ range });
  }

  return (
    <>
      {total > FIRST_PAGE_SIZE && <Measures result={result} />}
      <PitchChart
        syllables={syllables}
        voiceLabel={voiceLabel}
        onPressSyllable={audioUri ? playSyllable : undefined}
      />
      <SyllableTable syllables={syllables} />
      {syllables.length < total && (
        <Button
          variant="text"
          label={t('table.showMore', { shown: syllables.length, total })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  measures: { flexDirection: 'row', gap: spacing.sm },
  measure: { flex: 1, alignItems: 'center' },
});
