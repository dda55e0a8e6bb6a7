import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useSyncState } from '@/hooks/use-sync';
import { translateRefusal } from '@/services/sync/refusals';

/** Leads to the work that the server refused. Renders nothing if there is none. */
export function RefusalBanner() {
  const { t } = useTranslation('homework');
  const navigation = useNavigation();
  const refusal = useSyncState().refusals.at(-1);
  if (!refusal) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={t('refused.notSent', { title: refusal.title })}
      message={translateRefusal(refusal)}
      action={{ label: t('refused.open'), onPress: () => navigation.navigate('RefusedWork') }}
    />
  );
}
