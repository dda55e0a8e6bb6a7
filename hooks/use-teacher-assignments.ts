import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { aiFetch } from '@/hooks/use-ai-mutation';
import { libraryKeys } from '@/hooks/use-library';
import { api, buildIdParams, unwrap, type Schemas } from '@/services/api/client';
import { CURSOR_PAGING, listPageItems } from '@/services/api/paging';
import { homeworkKeys } from '@/services/sync/query-keys';

type AssignmentDetail = Schemas['AssignmentDetail'];

const CLASS_LISTS_KEY = [...homeworkKeys.all, 'class'] as const;

export function useClassAssignments(classId: string) {
  return useInfiniteQuery({
    queryKey: [...CLASS_LISTS_KEY, classId],
    queryFn: ({ pageParam, signal }) =>
      unwrap(
        api.GET('/classes/{id}/assignments', {
          params: { ...buildIdParams(classId), query: { cursor: pageParam } },
          signal,
        }),
      ),
    ...CURSOR_PAGING,
    select: listPageItems,
  });
}

export function useAssignmentSource(assignmentId: string) {
  return useQuery({
    queryKey: [...homeworkKeys.assignment(assignmentId), 'source'],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/assignments/{id}/source', { params: buildIdParams(assignmentId), signal })),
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
    unwrap(api.POST('/classes/{id}/word-drafts', { params: buildIdParams(classId), body })),
  );
}

export function useCreateAiDraft(classId: string) {
  return useAssignmentMutation((body: Schemas['AiDraftInput']) =>
    unwrap(
      api.POST('/classes/{id}/ai-drafts', {
        params: buildIdParams(classId),
        body,
        fetch: aiFetch,
      }),
    ),
  );
}

export function useUpdateAssignment(assignmentId: string) {
  return useAssignmentMutation((body: Schemas['AssignmentUpdate']) =>
    unwrap(api.PATCH('/assignments/{id}', { params: buildIdParams(assignmentId), body })),
  );
}

/** Applies a change to a draft's current exercise list, which earlier changes may have altered. */
export function useChangeExerciseIds() {
  return useAssignmentMutation(
    async (input: { assignmentId: string; change: (exerciseIds: string[]) => string[] }) => {
      const params = buildIdParams(input.assignmentId);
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
        fetch: aiFetch,
      }),
    ),
  );
}

export function usePublishAssignment(assignmentId: string) {
  return useAssignmentMutation(() =>
    unwrap(api.POST('/assignments/{id}/publish', { params: buildIdParams(assignmentId) })),
  );
}

export function useCloseAssignment(assignmentId: string) {
  return useAssignmentMutation(() =>
    unwrap(api.POST('/assignments/{id}/close', { params: buildIdParams(assignmentId) })),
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
    mutationFn: () =>
      unwrap(api.DELETE('/assignments/{id}', { params: buildIdParams(assignmentId) })),
    onSuccess: useReloadClassAssignments(),
  });
}

export function useCopyAssignment(assignmentId: string) {
  return useMutation({
    mutationFn: (body: Schemas['AssignmentCopyInput']) =>
      unwrap(api.POST('/assignments/{id}/copies', { params: buildIdParams(assignmentId), body })),
    onSuccess: useReloadClassAssignments(),
  });
}

export function useSendAssignmentWords(assignmentId: string) {
  return useMutation({
    mutationFn: () =>
      unwrap(api.POST('/assignments/{id}/word-books', { params: buildIdParams(assignmentId) })),
  });
}
