import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useServerInfo } from '@/hooks/use-server-info';

/** Goes beside AI output. It renders only when the server has no provider and sends samples. */
export function SampleLabel() {
  const { t } = useTranslation('marking');
  if (!useServerInfo()?.sampleAi) return null;
  return <Badge label={t('sample')} tone="info" icon="flask-outline" style={styles.label} />;
}

const styles = StyleSheet.create({
  label: { alignSelf: 'flex-start' },
});
