import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AskWhyButton } from '@/components/assistant/ask-why-button';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useProfile } from '@/contexts/session-context';
import type { Schemas } from '@/services/api/client';

import { CorrectedText } from './corrected-text';

interface SentenceCorrectionProps {
  /** Names the sentence or turn, such as "Sentence 2". */
  label: string;
  sentence: Schemas['SentenceFeedback'];
}

export function SentenceCorrection({ label, sentence }: SentenceCorrectionProps) {
  const { t } = useTranslation('marking');
  const isCorrect = sentence.category === 'correct';
  const isStudent = useProfile().role === 'student';
  return (
    <View testID="sentence-correction" style={styles.correction}>
      <View style={styles.heading}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Badge
          label={t(`categories.${sentence.category}`)}
          tone={isCorrect ? 'success' : 'warning'}
          icon={isCorrect ? 'checkmark' : undefined}
        />
      </View>
      <CorrectedText original={sentence.original} suggestion={sentence.suggestion} />
      <Text color="textSecondary">{sentence.reason || t('feedback.nothingToChange')}</Text>
      {!isCorrect && isStudent && <AskWhyButton mistake={sentence} />}
    </View>
  );
}

const styles = StyleSheet.create({
  correction: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
