import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { useSync } from '@/hooks/use-sync';
import { createFakeDevice } from '@/test/fake-device';
import { buildErrorReply } from '@/test/mock-api';
import { buildProfile, renderWithProviders } from '@/test/render';
import { renderApp } from '@/test/render-app';

import { MeScreen } from './me-screen';

const ASSIGNMENT = {
  id: 'lesson',
  classId: 'class',
  className: '2B',
  title: 'Lesson 1',
  dueAt: '2099-01-01T18:00:00Z',
  status: 'published',
  exerciseCount: 1,
};
const PROGRESS = {
  streakDays: 3,
  longestStreakDays: 5,
  finishedCount: 8,
  week: [{ date: '2026-03-10', isActive: true }],
  trends: [{ skill: 'read', scores: [50, 80] }],
};

const pressButton = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

it('shows a student’s level, streak, week and trend', async () => {
  await renderWithProviders(<MeScreen />, {
    profile: { level: 3 },
    routes: { 'GET /me/progress': PROGRESS },
  });
  expect(await screen.findByText('3-day streak')).toBeOnTheScreen();
  expect(screen.getByText('Level 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday: work finished')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Reading.*50, 80$/)).toBeOnTheScreen();
});

it('keeps the settings within reach when progress fails to load', async () => {
  await renderWithProviders(<MeScreen />, {
    routes: { 'GET /me/progress': buildErrorReply(404, 'not_found') },
  });
  await screen.findByText('That didn’t load');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it('opens the system settings from a blocked microphone', async () => {
  const device = createFakeDevice();
  device.permissions.setStatus('microphone', 'denied');
  await renderWithProviders(<MeScreen />, { device, profile: { role: 'teacher' } });
  await pressButton('Blocked');
  expect(device.permissions.openSettings).toHaveBeenCalled();
});

function QueueWriteButton() {
  const { queue } = useSync();
  const request = {
    method: 'PUT',
    path: '/submissions/{id}/review',
    params: { id: 'id' },
    body: {},
  } as const;
  return (
    <Button
      label="Queue"
      onPress={() => queue.enqueue({ request, groupId: 'id', title: 'Review' })}
    />
  );
}

it('warns before signing out with unsent work', async () => {
  const { requests } = await renderWithProviders(
    <>
      <QueueWriteButton />
      <MeScreen />
    </>,
    {
      profile: { role: 'teacher' },
      routes: { 'PUT /submissions/id/review': buildErrorReply(503, 'unavailable') },
    },
  );
  await pressButton('Queue');
  await pressButton('Sign out');
  expect(await screen.findByText(/^1 piece of work is waiting/)).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('POST /auth/logout');
});

describe('reminders', () => {
  async function turnRemindersOn() {
    const routes = {
      'GET /me': buildProfile(),
      'GET /me/progress': PROGRESS,
      'GET /assignments': { items: [{ assignment: ASSIGNMENT }] },
    };
    const { device } = await renderApp({ path: 'me', routes });
    await fireEventAsync.press(await screen.findByRole('switch', { name: /Homework reminders/ }));
    await waitFor(async () =>
      expect(await device.notifications.listScheduledIds()).toHaveLength(2),
    );
    return { device };
  }

  it('open their assignment when tapped', async () => {
    const { device } = await turnRemindersOn();
    const url = jest.mocked(device.notifications.schedule).mock.calls[0]?.[0].url ?? '';
    await act(async () => device.notifications.tap(url));
    await waitFor(() => expect(screen.queryByRole('switch')).toBeNull());
    expect(url).toBe('tongzhuo://assignments/lesson');
  });

  it('are cancelled on sign-out', async () => {
    const { device } = await turnRemindersOn();
    await pressButton('Sign out');
    await waitFor(async () => expect(await device.notifications.listScheduledIds()).toEqual([]));
  });
});
