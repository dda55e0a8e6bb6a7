import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { SideMascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { selectAdvice } from '@/utils/speech-advice';
import { getSeverity, type SpeechProblem } from '@/utils/speech-problems';

/** Indexed by tone number minus 1. */
const HEARD_TONE_KEYS = [
  'heardTone1',
  'heardTone2',
  'heardTone3',
  'heardTone4',
  'heardNeutral',
] as const;

/** Returns one sentence that says what was heard, such as "茶 fell like tone 4." */
export function describeProblem(
  t: TFunction<'speaking'>,
  { kind, syllable }: SpeechProblem,
): string {
  // The later syllables of a number have no character.
  const hanzi = syllable.hanzi || syllable.pinyin;
  if (kind === 'skipped') return t('finding.skipped', { hanzi });
  if (kind === 'pause') return t(`finding.${syllable.pauseKind ?? 'hesitation'}`, { hanzi });
  if (kind === 'tone') {
    const isConfused = syllable.heardTone !== syllable.tone;
    const key = isConfused ? HEARD_TONE_KEYS[syllable.heardTone - 1] : undefined;
    return t(`finding.${key ?? 'unclearTone'}`, { hanzi });
  }
  const expected = syllable[kind];
  const heard = kind === 'initial' ? syllable.heardInitial : syllable.heardFinal;
  return heard && heard !== expected
    ? t('finding.confused', { hanzi, expected, heard })
    : t('finding.unclear', { hanzi, expected: expected || syllable.pinyin });
}

export function SpeechTip({ problem }: { problem: SpeechProblem }) {
  const { t } = useTranslation('speaking');
  return (
    <Card tone={getSeverity(problem.score)} style={styles.tip}>
      <SideMascot pose="listen" size={56} />
      <Text style={styles.text}>
        <Text variant="bodyStrong">{describeProblem(t, problem)}</Text>{' '}
        {t(`advice.${selectAdvice(problem)}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs, gap: 10 },
  text: { flex: 1, paddingVertical: spacing.xs },
});
