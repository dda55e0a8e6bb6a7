import type { Schemas } from '@/services/api/client';

import { computeSchedule, selectDueCards } from './card-schedule';

const NOW = new Date(2027, 0, 10, 9);

it('brings a missed card back tomorrow', () => {
  expect(computeSchedule(undefined, 50, NOW).scheduledDays).toBe(1);
});

it('lengthens the interval with each right answer', () => {
  const first = computeSchedule(undefined, 100, NOW);

  const second = computeSchedule(first, 100, new Date(first.dueAt));

  expect(second.scheduledDays).toBeGreaterThan(first.scheduledDays);
});

it('schedules a card whose last review lies in the future', () => {
  const future = computeSchedule(undefined, 100, new Date(2027, 5, 1));

  expect(computeSchedule(future, 100, NOW).reviewCount).toBe(2);
});

it('counts a card as due for the whole of its day', () => {
  const [tonight, tomorrow] = [new Date(2027, 0, 10, 23), new Date(2027, 0, 11, 0, 1)].map(
    (due) => ({ dueAt: due.toISOString() }) as Schemas['ReviewCard'],
  );

  expect(selectDueCards([tonight!, tomorrow!], NOW)).toEqual([tonight]);
});
