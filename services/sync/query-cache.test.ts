import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { MAX_STORED_LENGTH } from './persisted-store';
import { serializeCache } from './query-cache';
import { homeworkKeys } from './query-keys';

it('leaves out the oldest queries when the cache is too large to read back', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const data = '字'.repeat(MAX_STORED_LENGTH * 0.4);
  [1, 2, 3].forEach((updatedAt) => queryClient.setQueryData([updatedAt], data, { updatedAt }));

  const text = serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });

  const { queries } = (JSON.parse(text) as PersistedClient).clientState;
  expect(queries.map((query) => query.queryKey)).toEqual([[3], [2]]);
});

it('keeps homework ahead of newer queries', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const data = '字'.repeat(MAX_STORED_LENGTH * 0.6);
  queryClient.setQueryData(homeworkKeys.list, data, { updatedAt: 1 });
  queryClient.setQueryData(['translations'], data, { updatedAt: 2 });

  const text = serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(queryClient) });

  const { queries } = (JSON.parse(text) as PersistedClient).clientState;
  expect(queries.map((query) => query.queryKey)).toEqual([homeworkKeys.list]);
});
