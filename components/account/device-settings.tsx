import { useTranslation } from 'react-i18next';

import { LanguageRow } from '@/components/auth/language-row';
import { useActionSheet } from '@/components/ui/action-sheet';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { SwitchRow } from '@/components/ui/switch-row';
import { useProfile } from '@/contexts/session-context';
import { useAccount } from '@/hooks/use-account';
import { usePermission } from '@/hooks/use-permission';
import { usePreferences } from '@/hooks/use-preferences';
import { useReminderSetting } from '@/hooks/use-reminders';
import { updatePreferences } from '@/services/preferences';

const THEMES = ['system', 'light', 'dark'] as const;
const PERMISSION_ICONS = { microphone: 'mic-outline', camera: 'camera-outline' } as const;

function ThemeRow() {
  const { t } = useTranslation('account');
  const showActionSheet = useActionSheet();
  const actions = THEMES.map((theme) => ({
    label: t(`theme.${theme}`),
    onPress: () => updatePreferences({ theme }),
  }));
  return (
    <GroupRow
      icon="contrast-outline"
      title={t('theme.title')}
      value={t(`theme.${usePreferences().theme}`)}
      onPress={() => showActionSheet({ title: t('theme.title'), actions })}
    />
  );
}

function ReminderRow() {
  const { t } = useTranslation('account');
  const { isOn, isBlocked, setIsOn, openSettings } = useReminderSetting();
  const rowProps = { icon: 'notifications-outline', title: t('reminders.title') } as const;
  if (isBlocked)
    return (
      <GroupRow
        {...rowProps}
        subtitle={t('permissions.deniedHint')}
        value={t('permissions.denied')}
        onPress={openSettings}
      />
    );
  return (
    <SwitchRow {...rowProps} subtitle={t('reminders.hint')} value={isOn} onValueChange={setIsOn} />
  );
}

function PermissionRow({ name }: { name: keyof typeof PERMISSION_ICONS }) {
  const { t } = useTranslation('account');
  const { status, request, openSettings } = usePermission(name);
  return (
    <GroupRow
      icon={PERMISSION_ICONS[name]}
      title={t(`permissions.${name}`)}
      subtitle={status === 'denied' ? t('permissions.deniedHint') : undefined}
      value={status && t(`permissions.${status}`)}
      // iOS lists a permission in Settings only after the app has asked for it.
      onPress={status === 'undetermined' ? request : openSettings}
    />
  );
}

export function DeviceSettings() {
  const { t } = useTranslation('account');
  const { changeLanguage } = useAccount();
  const isStudent = useProfile().role === 'student';
  return (
    <>
      <SectionLabel label={t('settings')} />
      <RowGroup>
        <LanguageRow onChange={changeLanguage} />
        <ThemeRow />
        {isStudent && <ReminderRow />}
        <PermissionRow name="microphone" />
        <PermissionRow name="camera" />
      </RowGroup>
    </>
  );
}
