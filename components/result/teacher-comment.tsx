import { useTranslation } from 'react-i18next';

import { VoiceBubble } from '@/components/audio/voice-bubble';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Schemas } from '@/services/api/client';

export function TeacherComment({ submission }: { submission: Schemas['Submission'] }) {
  const { t } = useTranslation('homework');
  const { teacherComment, teacherAudioUrl } = submission;
  if (!teacherComment && !teacherAudioUrl) return null;
  return (
    <Card tone="warning">
      <Text variant="label" color="warning" role="heading">
        {t('result.fromTeacher')}
      </Text>
      {teacherComment ? <Text selectable>{teacherComment}</Text> : null}
      {teacherAudioUrl ? <VoiceBubble uri={teacherAudioUrl} isBare /> : null}
    </Card>
  );
}
