import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Exercise } from './types';

import { SideMascot } from '@/components/ui/mascot';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { FULL_SCORE } from '@/utils/objective-scoring';

const TITLE_KEYS = {
  success: 'feedback.correct',
  warning: 'feedback.partlyCorrect',
  danger: 'feedback.wrong',
} as const;

export function getFeedbackTone(score: number): keyof typeof TITLE_KEYS {
  if (score === FULL_SCORE) return 'success';
  return score > 0 ? 'warning' : 'danger';
}

export function CheckFeedback({ exercise, score }: { exercise: Exercise; score: number }) {
  const { t } = useTranslation('exercise');
  const tone = getFeedbackTone(score);
  const title = t(TITLE_KEYS[tone], { score });
  useAnnouncement(title);

  return (
    <View style={styles.feedback}>
      <SideMascot pose={tone === 'success' ? 'cheer' : 'think'} size={64} />
      <ScrollView style={styles.scroller} contentContainerStyle={styles.texts}>
        <Text variant="prompt" color={tone} role="heading">
          {title}
        </Text>
        {exercise.explanation ? <Text>{exercise.explanation}</Text> : null}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // A long explanation scrolls, so that the question stays visible.
  scroller: { flex: 1, maxHeight: 160 },
  texts: { gap: 2 },
});
