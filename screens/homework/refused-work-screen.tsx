import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusalDetails } from '@/components/sync/refusal-details';
import { Button } from '@/components/ui/button';
import { useConfirm } from '@/components/ui/dialog';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useSync, useSyncState } from '@/hooks/use-sync';
import type { Refusal } from '@/services/sync/sync-state';
import { showErrorToast } from '@/services/toast';

export function RefusedWorkScreen() {
  const { t } = useTranslation(['homework', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { queue } = useSync();
  const { refusals } = useSyncState();

  async function dismissRefusal(refusal: Refusal) {
    const isConfirmed =
      refusal.userTexts.length === 0 ||
      (await confirm({
        title: t('refused.dismissTitle'),
        message: t('refused.dismissMessage', { title: refusal.title }),
        confirmLabel: t('refused.dismissConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await queue.dismissRefusal(refusal.groupId);
  }

  return (
    <Screen title={t('refused.title')}>
      {refusals.length === 0 && (
        <EmptyState
          pose="cheer"
          title={t('refused.emptyTitle')}
          action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
        />
      )}
      {refusals.map((refusal) => (
        <Fragment key={refusal.groupId}>
          <RefusalDetails refusal={refusal} />
          <Button
            label={t('refused.dismiss')}
            variant="text"
            onPress={() => void dismissRefusal(refusal).catch(showErrorToast)}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
