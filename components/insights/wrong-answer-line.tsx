import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { Schemas } from '@/services/api/client';
import { describeResponse } from '@/utils/response-text';

export function WrongAnswerLine({ item }: { item: Schemas['ItemInsight'] }) {
  const { t } = useTranslation('insights');
  const { t: translateAnswer } = useTranslation('assistant');
  const wrong = item.commonestWrongAnswer;
  if (!wrong) return null;
  const answer = describeResponse(translateAnswer, item.exercise, wrong.response);
  return (
    <Text variant="captionStrong" color="danger">
      {t('questions.commonestWrong', { part: wrong.studentCount, total: item.answerCount, answer })}
    </Text>
  );
}
