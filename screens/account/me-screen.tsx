import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/contexts/session-context';
import { useSignOut } from '@/hooks/use-account';

export function MeScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const profile = useProfile();
  const signOut = useSignOut();
  return (
    <Screen variant="tab" title={t('common:tabs.me')}>
      <Row
        title={profile.displayName}
        subtitle={profile.email}
        leading={<Avatar name={profile.displayName} />}
      />
      <RowGroup>
        <GroupRow icon="log-out-outline" title={t('signOut')} onPress={signOut} />
      </RowGroup>
    </Screen>
  );
}
