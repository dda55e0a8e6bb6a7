import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/contexts/device-context';
import { api, unwrap, unwrapFile, type Schemas } from '@/services/api/client';
import { CURSOR_PAGING, listPageItems } from '@/services/api/paging';
import { homeworkKeys } from '@/services/sync/query-keys';
import { showErrorToast } from '@/services/toast';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// Every key starts with `homeworkKeys.all`, so a live update or a review refreshes these queries.
const buildKey = (...parts: string[]) => [...homeworkKeys.all, 'insights', ...parts];

export function useClassInsights(id: string) {
  return useQuery({
    queryKey: buildKey('class', id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/classes/{id}/insights', { params: { path: { id } }, signal })),
  });
}

export function useGradebook(id: string) {
  return useQuery({
    queryKey: buildKey('gradebook', id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/classes/{id}/gradebook', { params: { path: { id } }, signal })),
    meta: { persist: false },
  });
}

export function useExportGradebook({ id, name }: Schemas['Class']) {
  const { t } = useTranslation('insights');
  const { files, sharing } = useDevice();
  return useMutation({
    async mutationFn() {
      const query = { studentLabel: t('gradebook.student'), meanLabel: t('gradebook.mean') };
      const workbook = await unwrapFile(
        api.GET('/classes/{id}/gradebook.xlsx', {
          params: { path: { id }, query },
          parseAs: 'arrayBuffer',
        }),
      );
      const uri = await files.writeTemporary(`${name}.xlsx`, workbook);
      await sharing.shareFile(uri, { mimeType: XLSX_TYPE, title: t('gradebook.export') });
    },
    onError: showErrorToast,
  });
}

export function useAssignmentInsights(id: string) {
  return useQuery({
    queryKey: buildKey('assignment', id),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/assignments/{id}/insights', { params: { path: { id } }, signal })),
  });
}

export function useExerciseAnswers(id: string, exerciseId: string) {
  return useInfiniteQuery({
    queryKey: buildKey('answers', id, exerciseId),
    queryFn: ({ pageParam: cursor, signal }) => {
      const params = { path: { id, exerciseId }, query: { cursor } };
      return unwrap(
        api.GET('/assignments/{id}/exercises/{exerciseId}/answers', { params, signal }),
      );
    },
    ...CURSOR_PAGING,
    select: listPageItems,
    meta: { persist: false },
  });
}

export function useCorrectKey(id: string, exerciseId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['KeyCorrection']) =>
      unwrap(
        api.PUT('/assignments/{id}/exercises/{exerciseId}/key', {
          params: { path: { id, exerciseId } },
          body,
        }),
      ),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: homeworkKeys.all }),
        queryClient.invalidateQueries({ queryKey: homeworkKeys.submissions }),
      ]),
  });
}
