import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useConfirm } from '@/components/ui/dialog';
import { useReturnMarked } from '@/hooks/use-review';
import { showErrorToast, showToast } from '@/services/toast';

interface ReturnAllButtonProps {
  assignmentId: string;
  markedCount: number;
}

export function ReturnAllButton({ assignmentId, markedCount }: ReturnAllButtonProps) {
  const { t } = useTranslation('submissions');
  const confirm = useConfirm();
  const { mutateAsync: returnMarked, isPending } = useReturnMarked(assignmentId);

  async function confirmAndReturn() {
    const isConfirmed = await confirm({
      title: t('returnAll.title', { count: markedCount }),
      message: t('returnAll.message'),
      confirmLabel: t('review.return'),
    });
    if (!isConfirmed) return;
    const { returnedCount } = await returnMarked();
    showToast(t('returnAll.done', { count: returnedCount }), 'success');
  }

  return (
    <Button
      label={t('returnAll.button', { number: markedCount })}
      variant="secondary"
      loading={isPending}
      onPress={() => confirmAndReturn().catch(showErrorToast)}
    />
  );
}
