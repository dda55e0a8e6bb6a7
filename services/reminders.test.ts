import type { HomeworkEntry } from '@/services/sync/homework-entries';
import { createFakeDevice } from '@/test/fake-device';

import { planReminders, replaceReminders } from './reminders';

const NOW = new Date('2026-03-10T12:00:00Z');

function buildEntry(dueAt: string, status: HomeworkEntry['status'] = 'open'): HomeworkEntry {
  const assignment = {
    id: dueAt,
    classId: 'class',
    className: '2B',
    title: 'Lesson',
    dueAt,
    exerciseCount: 1,
  };
  return {
    assignment: { ...assignment, status: 'published' },
    status,
    submissionId: undefined,
    answeredCount: 0,
  };
}

const listTimes = (entries: HomeworkEntry[]) =>
  planReminders(entries, NOW).map(({ date }) => date.toISOString());

it('reminds 24 hours and 2 hours before the due date', () => {
  expect(listTimes([buildEntry('2026-03-12T18:00:00Z')])).toEqual([
    '2026-03-11T18:00:00.000Z',
    '2026-03-12T16:00:00.000Z',
  ]);
});

it('leaves out a reminder whose time has passed', () => {
  expect(listTimes([buildEntry('2026-03-10T18:00:00Z')])).toEqual(['2026-03-10T16:00:00.000Z']);
});

it.each(['unsent', 'handedIn', 'missed'] as const)('does not remind of %s work', (status) => {
  expect(listTimes([buildEntry('2026-03-12T18:00:00Z', status)])).toEqual([]);
});

it('keeps the earliest reminders within the system’s limit', () => {
  const laterEntries = Array.from({ length: 40 }, () => buildEntry('2026-04-01T18:00:00Z'));
  const times = listTimes([...laterEntries, buildEntry('2026-03-10T18:00:00Z')]);
  expect([times.length, times[0]]).toEqual([60, '2026-03-10T16:00:00.000Z']);
});

it('lets the last of two overlapping replacements win', async () => {
  const { notifications } = createFakeDevice();
  const reminder = { id: 'due:a:2', title: '', body: '', date: NOW, url: '', channelName: '' };
  await Promise.all([
    replaceReminders(notifications, [reminder]),
    replaceReminders(notifications, []),
  ]);
  expect(await notifications.listScheduledIds()).toEqual([]);
});
