import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '@/components/account/account-settings';
import { DeviceSettings } from '@/components/account/device-settings';
import { ProfileHeader } from '@/components/account/profile-header';
import { StudentProgress } from '@/components/account/student-progress';
import { Badge } from '@/components/ui/badge';
import { Screen } from '@/components/ui/screen';
import { WordLinks } from '@/components/words/word-links';
import { useProfile } from '@/contexts/session-context';

export function MeScreen() {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const queryClient = useQueryClient();
  const { role, level } = useProfile();
  return (
    <Screen
      variant="tab"
      title={t('common:tabs.me')}
      headerEnd={
        <Badge size="large" label={level ? t('level', { level }) : t(`auth:roles.${role}`)} />
      }
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <ProfileHeader />
      {role === 'student' && <StudentProgress />}
      <WordLinks />
      <DeviceSettings />
      <AccountSettings />
    </Screen>
  );
}
