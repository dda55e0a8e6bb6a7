import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api, buildIdParams, unwrap, type Schemas } from '@/services/api/client';
import { CURSOR_PAGING, listPageItems } from '@/services/api/paging';
import { homeworkKeys } from '@/services/sync/query-keys';

export interface LibraryFilter {
  query?: string;
  type?: Schemas['ExerciseType'];
  skill?: Schemas['Skill'];
}

export const libraryKeys = {
  lists: ['exercises', 'list'] as const,
  exercise: (exerciseId: string) => ['exercises', exerciseId] as const,
};

export function useLibrary(filter: LibraryFilter) {
  return useInfiniteQuery({
    queryKey: [...libraryKeys.lists, filter],
    queryFn: ({ pageParam, signal }) =>
      unwrap(
        api.GET('/exercises', { params: { query: { ...filter, cursor: pageParam } }, signal }),
      ),
    ...CURSOR_PAGING,
    select: listPageItems,
    placeholderData: keepPreviousData,
    meta: { persist: !filter.query },
  });
}

export function useExercise(exerciseId: string) {
  return useQuery({
    queryKey: libraryKeys.exercise(exerciseId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/exercises/{id}', { params: buildIdParams(exerciseId), signal })),
  });
}

/** Draft assignments show Library exercises, so they reload with the Library. */
function useReloadLibrary() {
  const queryClient = useQueryClient();
  return () => {
    void queryClient.invalidateQueries({ queryKey: libraryKeys.lists });
    void queryClient.invalidateQueries({ queryKey: homeworkKeys.all });
  };
}

/** Creates an exercise, or replaces the one with `exerciseId`. */
export function useSaveExercise() {
  const queryClient = useQueryClient();
  const reloadLibrary = useReloadLibrary();
  return useMutation({
    mutationFn: ({
      exerciseId,
      body,
    }: {
      exerciseId?: string;
      body: Schemas['ExerciseContent'];
    }) =>
      exerciseId
        ? unwrap(api.PUT('/exercises/{id}', { params: buildIdParams(exerciseId), body }))
        : unwrap(api.POST('/exercises', { body })),
    onSuccess: (exercise) => {
      queryClient.setQueryData(libraryKeys.exercise(exercise.id), exercise);
      reloadLibrary();
    },
  });
}

export function useDuplicateExercise() {
  return useMutation({
    mutationFn: (exerciseId: string) =>
      unwrap(api.POST('/exercises/{id}/duplicate', { params: buildIdParams(exerciseId) })),
    onSuccess: useReloadLibrary(),
  });
}

export function useDeleteExercise() {
  return useMutation({
    mutationFn: (exerciseId: string) =>
      unwrap(api.DELETE('/exercises/{id}', { params: buildIdParams(exerciseId) })),
    onSuccess: useReloadLibrary(),
  });
}
