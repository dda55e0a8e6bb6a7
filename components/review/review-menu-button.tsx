import { useTranslation } from 'react-i18next';

import { useActionSheet } from '@/components/ui/action-sheet';
import { useConfirm } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useReopenSubmission } from '@/hooks/use-review';
import { showErrorToast, showToast } from '@/services/toast';

interface ReviewMenuButtonProps {
  submissionId: string;
  studentName: string;
  hasNext: boolean;
  /** Called when the teacher moves on without returning this submission. */
  onNext: () => void;
}

export function ReviewMenuButton(props: ReviewMenuButtonProps) {
  const { submissionId, studentName, hasNext, onNext } = props;
  const { t } = useTranslation(['submissions', 'common']);
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const { mutateAsync: reopen } = useReopenSubmission(submissionId);

  async function confirmAndReopen() {
    const isConfirmed = await confirm({
      title: t('reopen.title'),
      message: t('reopen.message', { name: studentName }),
      confirmLabel: t('reopen.confirm'),
    });
    if (!isConfirmed) return;
    await reopen();
    showToast(t('reopen.done', { name: studentName }), 'success');
    onNext();
  }

  const actions = [
    ...(hasNext ? [{ label: t('review.skip'), onPress: onNext }] : []),
    { label: t('reopen.action'), onPress: () => confirmAndReopen().catch(showErrorToast) },
  ];
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common:actions.more')}
      onPress={() => showActionSheet({ title: studentName, actions })}
    />
  );
}
