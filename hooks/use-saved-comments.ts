import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrap, type Schemas } from '@/services/api/client';
import { showErrorToast } from '@/services/toast';

const SAVED_COMMENTS_KEY = ['saved-comments'];

export function useSavedComments() {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: SAVED_COMMENTS_KEY,
    queryFn: ({ signal }) => unwrap(api.GET('/saved-comments', { signal })),
  });
  const options = {
    onSuccess: (list: Schemas['SavedCommentList']) =>
      queryClient.setQueryData(SAVED_COMMENTS_KEY, list),
    onError: showErrorToast,
  } as const;
  const saveComment = useMutation({
    ...options,
    mutationFn: (text: string) => unwrap(api.POST('/saved-comments', { body: { text } })),
  });
  const deleteComment = useMutation({
    ...options,
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/saved-comments/{id}', { params: { path: { id } } })),
  });
  return { query, saveComment, deleteComment };
}
