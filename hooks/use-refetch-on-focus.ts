import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches a query whenever the user returns to its screen. `queryKey` must be a constant. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      // A request that is already running, such as the first one, is not repeated.
      void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
