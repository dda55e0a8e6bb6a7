import { useMutation, useQueryClient } from '@tanstack/react-query';

import { classKeys } from './use-classes';

import { api, unwrap } from '@/services/api/client';
import { homeworkKeys } from '@/services/sync/query-keys';

function useInvalidateMembership() {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: classKeys.all });
    void queryClient.invalidateQueries({ queryKey: homeworkKeys.all });
  };
}

export function useJoinClass() {
  return useMutation({
    mutationFn: (code: string) => unwrap(api.POST('/classes/join', { body: { code } })),
    onSuccess: useInvalidateMembership(),
  });
}

export function useLeaveClass() {
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/classes/{id}/membership', { params: { path: { id } } })),
    onSuccess: useInvalidateMembership(),
  });
}
