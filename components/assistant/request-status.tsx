import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-sync';
import { translateError } from '@/services/api/errors';

interface RequestStatusProps {
  error: unknown;
  onRetry?: () => void;
}

/** Says why the assistant cannot answer: no connection, or the last request's error. */
export function RequestStatus({ error, onRetry }: RequestStatusProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice tone="warning" icon="cloud-offline-outline" title={t('needsConnection')} />;
  }
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={translateError(error)}
      action={onRetry && { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
