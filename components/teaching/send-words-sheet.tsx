import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAssignmentSource, useSendAssignmentWords } from '@/hooks/use-teacher-assignments';
import { showErrorToast, showToast } from '@/services/toast';

import type { AssignmentSheetProps } from './due-date-sheet';

export function SendWordsSheet({ assignment, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation('teaching');
  const sourceQuery = useAssignmentSource(assignment.id);
  const sendWords = useSendAssignmentWords(assignment.id);
  const wordCount = sourceQuery.data?.words.length ?? 0;

  const sendToClass = () =>
    sendWords.mutate(undefined, {
      onSuccess: ({ studentCount }) => {
        onClose();
        showToast(t('wordBooks.sent', { count: studentCount }));
      },
      onError: showErrorToast,
    });

  return (
    <Sheet
      visible
      title={t('wordBooks.title')}
      onClose={onClose}
      footer={
        wordCount > 0 && (
          <Button
            label={t('wordBooks.send', { count: wordCount })}
            loading={sendWords.isPending}
            onPress={sendToClass}
          />
        )
      }
    >
      <QueryState query={sourceQuery}>
        {({ words }) =>
          words.length === 0 ? (
            <Notice pose="think" message={t('wordBooks.noWords')} />
          ) : (
            <>
              <Text color="textSecondary">
                {t('wordBooks.message', { className: assignment.className })}
              </Text>
              <Card tone="panel">
                <Text variant="prompt">{words.join('、')}</Text>
              </Card>
            </>
          )
        }
      </QueryState>
    </Sheet>
  );
}
