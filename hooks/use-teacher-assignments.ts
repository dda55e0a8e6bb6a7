import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { libraryKeys } from '@/hooks/use-library';
import { api, createFetch, unwrap, type Schemas } from '@/services/api/client';
import { homeworkKeys } from '@/services/sync/query-keys';

type AssignmentDetail = Schemas['AssignmentDetail'];

/** A model writes a dozen exercises in one reply. */
const AI_TIMEOUT_MS = 120_000;
const CLASS_LISTS_KEY = [...homeworkKeys.all, 'class'] as const;

const toParams = (id: string) => ({ path: { id } });

export function useClassAssignments(classId: string) {
  return useInfiniteQuery({
    queryKey: [...CLASS_LISTS_KEY, classId],
    queryFn: ({ pageParam, signal }) =>
      unwrap(
        api.GET('/classes/{id}/assignments', {
          params: { ...toParams(classId), query: { cursor: pageParam } },
          signal,
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}

export function useAssignmentSource(assignmentId: string) {
  return useQuery({
    queryKey: [...homeworkKeys.assignment(assignmentId), 'source'],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/assignments/{id}/source', { params: toParams(assignmentId), signal })),
  });
}

/** These mutations run one at a time, so that Publish cannot overtake an edit. */
function useAssignmentMutation<Input = void>(send: (input: Input) => Promise<AssignmentDetail>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    scope: { id: 'assignment-changes' },
    onSuccess: (detail) => {
      const detailKey = homeworkKeys.assignment(detail.assignment.id);
      queryClient.setQueryData(detailKey, detail);
      void queryClient.invalidateQueries({ queryKey: detailKey });
      void queryClient.invalidateQueries({ queryKey: CLASS_LISTS_KEY });
      void queryClient.invalidateQueries({ queryKey: libraryKeys.lists });
    },
  });
}

export function useCreateAssignment() {
  return useAssignmentMutation((body: Schemas['AssignmentInput']) =>
    unwrap(api.POST('/assignments', { body })),
  );
}

export function useCreateWordDraft(classId: string) {
  return useAssignmentMutation((body: Schemas['WordDraftInput']) =>
    unwrap(api.POST('/classes/{id}/word-drafts', { params: toParams(classId), body })),
  );
}

export function useCreateAiDraft(classId: string) {
  return useAssignmentMutation((body: Schemas['AiDraftInput']) =>
    unwrap(
      api.POST('/classes/{id}/ai-drafts', {
        params: toParams(classId),
        body,
        fetch: createFetch({ timeoutMs: AI_TIMEOUT_MS }),
      }),
    ),
  );
}

export function useUpdateAssignment(assignmentId: string) {
  return useAssignmentMutation((body: Schemas['AssignmentUpdate']) =>
    unwrap(api.PATCH('/assignments/{id}', { params: toParams(assignmentId), body })),
  );
}

/** Applies a change to a draft's current exercise list, which earlier changes may have altered. */
export function useChangeExerciseIds() {
  return useAssignmentMutation(
    async (input: { assignmentId: string; change: (exerciseIds: string[]) => string[] }) => {
      const params = toParams(input.assignmentId);
      const { exerciseIds } = await unwrap(api.GET('/assignments/{id}', { params }));
      const body = { exerciseIds: [...new Set(input.change(exerciseIds))] };
      return unwrap(api.PATCH('/assignments/{id}', { params, body }));
    },
  );
}

export function useDropExercise(assignmentId: string) {
  return useAssignmentMutation((exerciseId: string) =>
    unwrap(
      api.DELETE('/assignments/{id}/exercises/{exerciseId}', {
        params: { path: { id: assignmentId, exerciseId } },
      }),
    ),
  );
}

export function useRegenerateExercise(assignmentId: string) {
  return useAssignmentMutation((exerciseId: string) =>
    unwrap(
      api.POST('/assignments/{id}/exercises/{exerciseId}/regenerate', {
        params: { path: { id: assignmentId, exerciseId } },
        fetch: createFetch({ timeoutMs: AI_TIMEOUT_MS }),
      }),
    ),
  );
}

export function usePublishAssignment(assignmentId: string) {
  return useAssignmentMutation(() =>
    unwrap(api.POST('/assignments/{id}/publish', { params: toParams(assignmentId) })),
  );
}

export function useCloseAssignment(assignmentId: string) {
  return useAssignmentMutation(() =>
    unwrap(api.POST('/assignments/{id}/close', { params: toParams(assignmentId) })),
  );
}

function useReloadClassAssignments() {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: CLASS_LISTS_KEY });
    void queryClient.invalidateQueries({ queryKey: libraryKeys.lists });
  };
}

export function useDeleteAssignment(assignmentId: string) {
  return useMutation({
    mutationFn: () => unwrap(api.DELETE('/assignments/{id}', { params: toParams(assignmentId) })),
    onSuccess: useReloadClassAssignments(),
  });
}

export function useCopyAssignment(assignmentId: string) {
  return useMutation({
    mutationFn: (body: Schemas['AssignmentCopyInput']) =>
      unwrap(api.POST('/assignments/{id}/copies', { params: toParams(assignmentId), body })),
    onSuccess: useReloadClassAssignments(),
  });
}

export function useSendAssignmentWords(assignmentId: string) {
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/assignments/{id}/word-books', { params: toParams(assignmentId) })),
  });
}
