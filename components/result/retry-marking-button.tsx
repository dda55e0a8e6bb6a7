import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useRetryMarking } from '@/hooks/use-submission';
import { useIsQueueWaiting } from '@/hooks/use-sync';
import type { Schemas } from '@/services/api/client';

export function RetryMarkingButton({ submission }: { submission: Schemas['Submission'] }) {
  const { t } = useTranslation('homework');
  const { retryMarking, isQueued } = useRetryMarking(submission);
  const isWaiting = useIsQueueWaiting() && isQueued;
  return (
    <Button
      label={t(isWaiting ? 'queued' : 'result.retryMarking')}
      icon={isWaiting ? 'cloud-offline-outline' : 'refresh'}
      disabled={isWaiting}
      loading={isQueued && !isWaiting}
      onPress={retryMarking}
    />
  );
}
