import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/contexts/device-context';

export function MicrophoneNeeded({ message }: { message?: string }) {
  const { t } = useTranslation('audio');
  const { permissions } = useDevice();
  return (
    <Notice
      tone="warning"
      icon="mic-off"
      title={t('microphone.title')}
      message={message ?? t('microphone.message')}
      action={{
        label: t('microphone.openSettings'),
        icon: 'settings-outline',
        onPress: () => void permissions.openSettings(),
      }}
    />
  );
}
