import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CopyableText } from '@/components/sync/copyable-text';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { EmptyState } from '@/components/ui/states';
import { useSync } from '@/hooks/use-sync';
import type { Schemas } from '@/services/api/client';
import { listUserTexts } from '@/services/sync/attempts';
import { listDraftTexts } from '@/services/sync/drafts';

/** An assignment that closed before it was handed in, with whatever the student had written. */
export function ClosedAssignment({ detail }: { detail: Schemas['AssignmentDetail'] }) {
  const { t } = useTranslation(['homework', 'common']);
  const navigation = useNavigation();
  const { drafts } = useSync();
  const { assignment, exercises, answers } = detail;
  const exerciseIds = exercises.map((exercise) => exercise.id);
  const texts = [
    ...answers.flatMap((answer) => listUserTexts(answer.response)),
    ...listDraftTexts(drafts.getState(), assignment.id, exerciseIds),
  ];

  return (
    <Screen
      title={assignment.title}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <EmptyState pose="sad" title={t('closed.title')} message={t('closed.message')} />
      {texts.length > 0 && <SectionLabel label={t('refused.yourText')} />}
      {texts.map((text, index) => (
        <CopyableText key={index} text={text} />
      ))}
    </Screen>
  );
}
