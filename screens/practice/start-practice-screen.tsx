import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/screen';
import { ErrorState } from '@/components/ui/states';
import { WaitingState } from '@/components/ui/waiting-state';
import { useStartPractice } from '@/hooks/use-practice';
import type { ScreenProps } from '@/navigation/types';

/** Requests the set that its route describes, then gives way to the runner. */
export function StartPracticeScreen({ navigation, route }: ScreenProps<'StartPractice'>) {
  const { t } = useTranslation('practice');
  const { mutate, error } = useStartPractice();
  const request = route.params;

  const startSet = useCallback(() => {
    mutate(request, {
      onSuccess: ({ submissionId }) => navigation.replace('PracticeRunner', { submissionId }),
    });
  }, [mutate, navigation, request]);
  useEffect(startSet, [startSet]);

  return (
    <Screen variant="modal" title={request.title}>
      {error ? (
        <ErrorState error={error} onRetry={startSet} />
      ) : (
        <WaitingState title={t('preparing.title')} message={t('preparing.message')} />
      )}
    </Screen>
  );
}
