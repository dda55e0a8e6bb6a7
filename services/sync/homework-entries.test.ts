import { TZDate } from '@date-fns/tz';

import { buildHomeworkEntry, groupHomework } from './homework-entries';
import { INITIAL_SYNC_STATE } from './sync-state';

import { buildAssignment } from '@/dev/fake-api/sample-homework';

const DUE_AT = new TZDate(2027, 0, 8, 23, 59, 'America/Los_Angeles');

function listOverdue(now: Date) {
  const { assignment } = buildAssignment(
    { id: 'tea', title: 'Tea', dueAt: DUE_AT.toISOString() },
    [],
  );
  return groupHomework([buildHomeworkEntry({ assignment }, INITIAL_SYNC_STATE)], now).overdue;
}

it('is not overdue at 00:24 in New York when it is due at 23:59 Pacific', () => {
  expect(listOverdue(new TZDate(2027, 0, 9, 0, 24, 'America/New_York'))).toEqual([]);
});

it('is overdue at 03:00 in New York when it is due at 23:59 Pacific', () => {
  expect(listOverdue(new TZDate(2027, 0, 9, 3, 0, 'America/New_York'))).toHaveLength(1);
});
