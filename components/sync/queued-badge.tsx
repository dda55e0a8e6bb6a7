import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useIsQueueWaiting } from '@/hooks/use-sync';

/** Marks work that has a pending write. */
export function QueuedBadge() {
  const { t } = useTranslation('homework');
  return useIsQueueWaiting() ? (
    <Badge label={t('queued')} tone="warning" icon="cloud-offline-outline" />
  ) : (
    <Badge label={t('sending')} tone="info" icon="cloud-upload-outline" />
  );
}
