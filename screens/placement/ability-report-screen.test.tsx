import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/client';
import { buildErrorReply, type MockRoutes } from '@/test/mock-api';
import { renderApp } from '@/test/render-app';

const REPORT_ROUTE = 'PUT /ai/placement/attempt/report';

const report: Schemas['AbilityReport'] = {
  id: 'report',
  studentId: 'student',
  submissionId: 'attempt',
  level: 4,
  meanScore: 60,
  listen: 68,
  speak: 44,
  read: 78,
  write: 50,
  strengths: ['You read with ease.'],
  weaknesses: ['Tones 2 and 3 sound alike.'],
  createdAt: '2027-03-01T12:00:00Z',
};

function buildDetail(state: Schemas['SubmissionState']): Schemas['SubmissionDetail'] {
  const submission: Schemas['Submission'] = {
    id: 'attempt',
    kind: 'placement',
    title: '',
    studentId: 'student',
    state,
    attemptNumber: 1,
    answeredCount: 23,
    isLate: false,
    startedAt: report.createdAt,
    submittedAt: report.createdAt,
  };
  return { submission, studentName: 'Mei', exercises: [], answers: [] };
}

function renderReport(routes: MockRoutes = {}) {
  return renderApp({
    path: 'reports/attempt',
    routes: {
      'GET /submissions/attempt': buildDetail('marked'),
      'GET /ai/placement': { report },
      [REPORT_ROUTE]: { report },
      ...routes,
    },
  });
}

it('offers practice of the weakest skill as the next step', async () => {
  await renderReport();

  expect(await screen.findByRole('button', { name: 'Practise speaking' })).toBeOnTheScreen();
});

it('shows the change since the previous report', async () => {
  await renderReport({ [REPORT_ROUTE]: { report, previousReport: { ...report, listen: 50 } } });

  expect(await screen.findByText('+18')).toBeOnTheScreen();
});

it('offers a retake once the server allows it', async () => {
  await renderReport();

  expect(await screen.findByRole('button', { name: 'Take it again' })).toBeOnTheScreen();
});

it('shares the captured report as a PNG file', async () => {
  const { device } = await renderReport();
  jest.mocked(device.viewCapture.capture).mockResolvedValue('file:///report.png');

  await userEvent.press(await screen.findByRole('button', { name: 'Share as an image' }));

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith('file:///report.png', {
      mimeType: 'image/png',
      title: 'Ability report',
    }),
  );
});

it('shows the report after failed marking is retried', async () => {
  let detail = buildDetail('failed');
  await renderReport({
    'GET /submissions/attempt': () => detail,
    'POST /submissions/attempt/retry': () => (detail = buildDetail('marked')),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry marking' }));

  expect(await screen.findByText('Level 4')).toBeOnTheScreen();
});

it('shows the report after a failed request for it is retried', async () => {
  const replies = [buildErrorReply(503, 'ai_unavailable'), { report }];
  await renderReport({ [REPORT_ROUTE]: () => replies.shift() ?? null });

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Level 4')).toBeOnTheScreen();
});
