import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api, unwrap, type Schemas } from '@/services/api/client';
import { CURSOR_PAGING, listPageItems } from '@/services/api/paging';
import { showErrorToast } from '@/services/toast';
import { applySchedule, computeSchedule } from '@/utils/card-schedule';

import { usePendingWrites, useSync } from './use-sync';

type ReviewCard = Schemas['ReviewCard'];

const SCHEDULE_PATH = '/review-cards/{id}/schedule';
const CARDS_KEY = ['review-cards'];
const QUEUE_KEY = [...CARDS_KEY, 'queue'];

/**
 * The cards that are due soonest, or those of one submission. They are cached for offline use, and
 * reviews that are still queued are applied to them.
 */
export function useReviewCards(submissionId?: string) {
  const writes = usePendingWrites(SCHEDULE_PATH);
  const findQueuedSchedule = ({ exercise }: ReviewCard) =>
    writes.findLast(({ request }) => request.params?.id === exercise.id)?.request.body as
      Schemas['CardSchedule'] | undefined;
  return useQuery({
    queryKey: [...QUEUE_KEY, submissionId],
    queryFn: ({ signal }) =>
      unwrap(api.GET('/review-cards', { params: { query: { submissionId } }, signal })),
    select: ({ items }) => items.map((card) => applySchedule(card, findQueuedSchedule(card))),
    staleTime: 0,
    meta: { persist: submissionId === undefined },
  });
}

/** Returns a function that schedules a card from its score, on the device first. */
export function useRateCard() {
  const { t } = useTranslation('cards');
  const { queue } = useSync();
  const queryClient = useQueryClient();
  return async (card: ReviewCard, score: number) => {
    const { id } = card.exercise;
    const schedule = computeSchedule(card.schedule, score, new Date());
    await queue.enqueue({
      request: { method: 'PUT', path: SCHEDULE_PATH, params: { id }, body: schedule },
      groupId: 'daily-review',
      title: t('review.title'),
    });
    queryClient.setQueriesData<Schemas['ReviewCardPage']>(
      { queryKey: QUEUE_KEY },
      (page) =>
        page && {
          items: page.items.map((item) =>
            item.exercise.id === id ? applySchedule(item, schedule) : item,
          ),
        },
    );
  };
}

export function useMistakes(kind: Schemas['CardKind'] | undefined) {
  return useInfiniteQuery({
    queryKey: [...CARDS_KEY, 'mistakes', kind],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET('/mistakes', { params: { query: { kind, cursor, limit: 20 } }, signal })),
    ...CURSOR_PAGING,
    select: listPageItems,
    staleTime: 0,
  });
}

export function useRemoveCard() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/review-cards/{id}', { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CARDS_KEY }),
    onError: showErrorToast,
  });
}

export function usePronunciationProfile() {
  return useQuery({
    queryKey: ['pronunciation-profile'],
    queryFn: ({ signal }) => unwrap(api.GET('/pronunciation-profile', { signal })),
    staleTime: 0,
  });
}
