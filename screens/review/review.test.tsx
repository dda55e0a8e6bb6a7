import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/client';
import type { MockRoutes, RecordedRequest } from '@/test/mock-api';
import { COMPOSITION, FREE } from '@/test/open-exercises';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/runner-actions';

type Submission = Schemas['Submission'];

const ASSIGNMENT = {
  id: 'lesson',
  classId: 'class',
  className: 'Chinese 2B',
  title: 'My weekend',
  dueAt: '2031-01-01T18:00:00Z',
  status: 'published',
  exerciseCount: 2,
};

function buildDetail(studentName: string, overrides: Partial<Submission> = {}) {
  const submission: Submission = {
    id: studentName,
    kind: 'homework',
    title: ASSIGNMENT.title,
    studentId: studentName,
    state: 'marked',
    attemptNumber: 1,
    answeredCount: 2,
    isLate: false,
    startedAt: '2030-12-31T10:00:00Z',
    submittedAt: '2030-12-31T11:00:00Z',
    totalScore: 85,
    ...overrides,
  };
  const answers = [
    { exerciseId: FREE.id, response: { text: '全对' }, autoScore: 100 },
    { exerciseId: COMPOSITION.id, response: { text: '有错' }, autoScore: 70 },
  ].map((answer) => ({ ...answer, state: 'scored', annotations: {} }));
  return { submission, studentName, exercises: [FREE, COMPOSITION], answers };
}

async function openAssignment(details: ReturnType<typeof buildDetail>[], extra: MockRoutes = {}) {
  const handedIn = details.map(({ submission, studentName }) => ({
    studentId: studentName,
    studentName,
    submission,
  }));
  const routes: MockRoutes = {
    'GET /assignments/lesson': { assignment: ASSIGNMENT, exercises: [], answers: [] },
    'GET /assignments/lesson/submissions': {
      items: [...handedIn, { studentId: 'Omar', studentName: 'Omar' }],
    },
  };
  for (const detail of details) {
    routes[`GET /submissions/${detail.submission.id}`] = detail;
    routes[`PUT /submissions/${detail.submission.id}/review`] = detail;
  }
  return renderApp({
    path: 'assignments/lesson/submissions',
    profile: { role: 'teacher' },
    routes: { ...routes, ...extra },
  });
}

async function openReview(...details: ReturnType<typeof buildDetail>[]) {
  const rendered = await openAssignment(details);
  await pressButton('Start reviewing');
  await screen.findByLabelText('Final score');
  return rendered;
}

const listReviews = (requests: RecordedRequest[]) =>
  requests.filter(({ route }) => route.endsWith('/review')).map(({ body }) => body);

const typeScore = (text: string) =>
  fireEventAsync.changeText(screen.getByLabelText('Final score'), text);

it('shows who has and has not handed in', async () => {
  await openAssignment([buildDetail('Diego')]);

  expect(await screen.findByText('1 of 2 handed in')).toBeOnTheScreen();
  expect(screen.getByText('Not started')).toBeOnTheScreen();
});

it('shows a teacher’s score of 0 and not the automatic total', async () => {
  await openAssignment([buildDetail('Diego', { state: 'returned', teacherScore: 0 })]);

  expect(await screen.findByLabelText('Score: 0 out of 100')).toBeOnTheScreen();
});

it('returns all marked submissions after a confirmation', async () => {
  const route = 'POST /assignments/lesson/return-all';
  await openAssignment([buildDetail('Diego')], { [route]: { returnedCount: 1 } });

  await pressButton('Return all marked (1)');
  await pressButton('Return');

  expect(await screen.findByText('1 submission returned')).toBeOnTheScreen();
});

it('keeps correct answers collapsed', async () => {
  await openReview(buildDetail('Diego'));
  expect(await screen.findByText('有错')).toBeOnTheScreen();
  expect(screen.queryByText('全对')).toBeNull();

  await pressButton('1 correct answer');

  expect(await screen.findByText('全对')).toBeOnTheScreen();
});

it('sends a score of 0 with the comment', async () => {
  const { requests } = await openReview(buildDetail('Diego'));
  await typeScore('0');
  await fireEventAsync.changeText(screen.getByLabelText('Comment'), 'Copied.');

  await pressButton('Return');

  await waitFor(() =>
    expect(listReviews(requests)).toEqual([{ teacherScore: 0, teacherComment: 'Copied.' }]),
  );
});

it('leaves an untouched total as the automatic score', async () => {
  const { requests } = await openReview(buildDetail('Diego'));

  await pressButton('Return');

  await waitFor(() => expect(listReviews(requests)).toEqual([{ teacherComment: '' }]));
});

it('opens the next student with their own score', async () => {
  await openReview(buildDetail('Diego'), buildDetail('Hana', { totalScore: 60 }));
  await typeScore('95');

  await pressButton('Return and open next');

  expect(await screen.findByText('Review · 2 of 2')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Final score')).toHaveDisplayValue('60');
});

it('needs a score to return a submission whose marking failed', async () => {
  await openReview(buildDetail('Diego', { state: 'failed', totalScore: undefined }));
  expect(screen.getByRole('button', { name: 'Return' })).toBeDisabled();

  await typeScore('75');

  expect(screen.getByRole('button', { name: 'Return' })).toBeEnabled();
});

it('queues a review while offline and sends it on reconnect', async () => {
  const detail = buildDetail('Diego');
  const saveReview = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const { device } = await openAssignment([detail], {
    'PUT /submissions/Diego/review': saveReview,
  });
  await pressButton('Start reviewing');
  await screen.findByLabelText('Final score');
  await act(async () => device.network.setOnline(false));
  await pressButton('Return');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();

  saveReview.mockReset().mockResolvedValue(detail);
  await act(async () => device.network.setOnline(true));

  await waitFor(() => expect(saveReview).toHaveBeenCalledTimes(1));
});
