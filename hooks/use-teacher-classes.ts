import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { classKeys } from '@/hooks/use-classes';
import { api, buildIdParams, unwrap, type Schemas } from '@/services/api/client';
import { homeworkKeys } from '@/services/sync/query-keys';

const getClassKey = (classId: string) => [...classKeys.all, classId] as const;

export function useClass(classId: string) {
  return useQuery({
    queryKey: getClassKey(classId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/classes/{id}', { params: buildIdParams(classId), signal })),
  });
}

export function useRoster(classId: string) {
  return useQuery({
    queryKey: [...getClassKey(classId), 'students'],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/classes/{id}/students', { params: buildIdParams(classId), signal })),
  });
}

/** A mutation that returns the changed class. Assignments show its name and state, so they reload. */
function useClassMutation<Input = void>(send: (input: Input) => Promise<Schemas['Class']>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess: (classroom) => {
      queryClient.setQueryData(getClassKey(classroom.id), classroom);
      void queryClient.invalidateQueries({ queryKey: classKeys.list });
      void queryClient.invalidateQueries({ queryKey: homeworkKeys.all });
    },
  });
}

export function useCreateClass() {
  return useClassMutation((name: string) => unwrap(api.POST('/classes', { body: { name } })));
}

export function useRenameClass(classId: string) {
  return useClassMutation((name: string) =>
    unwrap(api.PATCH('/classes/{id}', { params: buildIdParams(classId), body: { name } })),
  );
}

export function useCloseClass(classId: string) {
  return useClassMutation(() =>
    unwrap(api.POST('/classes/{id}/close', { params: buildIdParams(classId) })),
  );
}

export function useReplaceJoinCode(classId: string) {
  return useClassMutation(() =>
    unwrap(api.POST('/classes/{id}/join-code', { params: buildIdParams(classId) })),
  );
}

export function useRemoveStudent(classId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (studentId: string) =>
      unwrap(
        api.DELETE('/classes/{id}/students/{studentId}', {
          params: { path: { id: classId, studentId } },
        }),
      ),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: classKeys.all }),
        queryClient.invalidateQueries({ queryKey: homeworkKeys.all }),
      ]),
  });
}
