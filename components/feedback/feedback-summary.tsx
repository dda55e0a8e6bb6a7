import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/client';

import { SampleLabel } from './sample-label';

/** The AI's verdict on a whole answer. */
export function FeedbackSummary({ feedback }: { feedback: Schemas['AnswerFeedback'] }) {
  const { t } = useTranslation('marking');
  const { headline, comment, isGoalReached } = feedback;
  if (!headline && !comment) return null;
  return (
    <Card tone="panel" style={styles.summary}>
      <Text variant="rowTitle">{headline}</Text>
      <Text color="textSecondary">{comment}</Text>
      {isGoalReached !== undefined && (
        <Badge
          label={t(isGoalReached ? 'feedback.goalReached' : 'feedback.goalNotReached')}
          tone={isGoalReached ? 'success' : 'warning'}
          icon="flag"
          style={styles.goal}
        />
      )}
      <SampleLabel />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  goal: { alignSelf: 'flex-start' },
});
