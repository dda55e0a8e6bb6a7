import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useConfirm } from '@/components/ui/dialog';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { useAccount } from '@/hooks/use-account';
import { useUnsentWorkCount } from '@/hooks/use-sync';

import { ExportRow } from './export-row';

export function AccountSettings() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const unsentCount = useUnsentWorkCount();
  const { signOut } = useAccount();

  async function confirmSignOut() {
    const warning = {
      title: t('signOut.unsentTitle'),
      message: t('signOut.unsentMessage', { count: unsentCount }),
      confirmLabel: t('signOut.anyway'),
      isDestructive: true,
    };
    if (unsentCount === 0 || (await confirm(warning))) await signOut();
  }

  return (
    <>
      <SectionLabel label={t('account')} />
      <RowGroup>
        <GroupRow
          icon="key-outline"
          title={t('password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ExportRow />
        <GroupRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <GroupRow
          icon="trash-outline"
          title={t('deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut.title')}
        onPress={confirmSignOut}
      />
    </>
  );
}
