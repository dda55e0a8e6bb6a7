import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@/dev/fake-api/fake-api';
import { buildAssignment, SAMPLE_EXERCISES } from '@/dev/fake-api/sample-homework';
import type { Schemas } from '@/services/api/client';
import { createFakeDevice } from '@/test/fake-device';
import { renderApp } from '@/test/render-app';
import { chooseAndCheck, pressButton } from '@/test/runner-actions';

const { choice, truefalse, match, order } = SAMPLE_EXERCISES;

function createApiWith(exercises: Schemas['Exercise'][]) {
  return createFakeApi({
    assignments: [buildAssignment({ id: 'quiz', title: 'Quiz' }, exercises)],
  });
}

async function openRunner(exercises: Schemas['Exercise'][]) {
  const api = createApiWith(exercises);
  await renderApp({ fetch: api.fetch });
  await pressButton(/Quiz/);
  return api;
}

describe('homework list', () => {
  it('invites a student without a class to join one', async () => {
    await renderApp({ fetch: createFakeApi({ isMember: false }).fetch });

    expect(await screen.findByText('No homework yet — join a class')).toBeOnTheScreen();
  });

  it('groups assignments by due date', async () => {
    await renderApp({ fetch: createFakeApi().fetch });

    expect(await screen.findByText('To do · 1')).toBeOnTheScreen();
    expect(screen.getByText('Overdue · 1')).toBeOnTheScreen();
  });
});

describe('joining a class', () => {
  async function submitCode(code: string) {
    await renderApp({ fetch: createFakeApi({ isMember: false }).fetch });
    await pressButton('Join class');
    fireEvent.changeText(await screen.findByLabelText('Class code'), code);
    await pressButton('Join');
  }

  it('shows the homework of the class', async () => {
    await submitCode(' k7m 2qx');

    expect(await screen.findByText('At the restaurant')).toBeOnTheScreen();
  });

  it('keeps an unknown code beside its error', async () => {
    await submitCode('AAAAAA');

    expect(await screen.findByText(/No class has this code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Class code')).toHaveDisplayValue('AAAAAA');
  });

  it('joins the class of a scanned QR code', async () => {
    const device = createFakeDevice();
    await renderApp({ device, fetch: createFakeApi({ isMember: false }).fetch, path: 'join' });
    await pressButton('Scan QR code');
    await screen.findByText(/Point the camera/);
    await fireEventAsync(
      screen.UNSAFE_getByType(device.CameraView),
      'qrCode',
      'tongzhuo://join/K7M2QX',
    );

    expect(await screen.findByText('At the restaurant')).toBeOnTheScreen();
  });

  it('fills the code in from a link', async () => {
    await renderApp({ fetch: createFakeApi().fetch, path: 'join/K7M2QX' });

    expect(await screen.findByLabelText('Class code')).toHaveDisplayValue('K7M2QX');
  });

  it('removes the homework of a class that the student leaves', async () => {
    await renderApp({ fetch: createFakeApi().fetch });
    await pressButton('My classes');
    await pressButton('Leave Chinese 2B');
    await pressButton('Leave class');

    expect(await screen.findByText('You are not in a class yet')).toBeOnTheScreen();
  });
});

describe('runner', () => {
  it('shows the explanation and the correct option after a wrong answer', async () => {
    await openRunner([choice]);
    await chooseAndCheck('I want tea');

    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByText(/means “want”/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'I want coffee, correct' })).toBeOnTheScreen();
  });

  it('scores two of four pairs as 50', async () => {
    await openRunner([match]);
    for (const tile of ['dumplings', '饺子', 'tea', '茶', 'rice', '水', 'water', '米饭', 'Check']) {
      await pressButton(tile);
    }

    expect(screen.getByText('Partly right: 50 points')).toBeOnTheScreen();
  });

  it('builds a sentence from tapped chips', async () => {
    await openRunner([order]);
    for (const chip of ['我', '想', '喝', '茶', 'Check']) await pressButton(chip);

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });

  it('resumes at the first unanswered exercise', async () => {
    await openRunner([choice, truefalse]);
    await chooseAndCheck('I want tea');
    await pressButton('Leave');
    await pressButton(/Continue.*1 of 2 answered/);

    expect(await screen.findByText('The speaker drinks water.')).toBeOnTheScreen();
  });

  it('restores an unchecked selection', async () => {
    await openRunner([choice]);
    fireEvent.press(await screen.findByRole('radio', { name: 'I want tea' }));
    await pressButton('Leave');
    await pressButton(/Quiz/);

    expect(await screen.findByRole('radio', { name: 'I want tea' })).toBeChecked();
  });

  it('offers a skipped exercise again before the submit', async () => {
    await openRunner([choice, truefalse]);
    await pressButton('Skip');
    await chooseAndCheck('False');
    await pressButton('Next');
    await pressButton('Go back to it');

    expect(await screen.findByText('What does this sentence mean?')).toBeOnTheScreen();
  });

  it('sends one submit for a double tap', async () => {
    const api = createApiWith([truefalse]);
    const fetch = jest.fn(api.fetch);
    await renderApp({ fetch, path: 'assignments/quiz' });
    await chooseAndCheck('False');
    const submitButton = screen.getByRole('button', { name: 'Submit' });
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);

    await screen.findByText('Marked');
    expect(fetch.mock.calls.filter(([request]) => request.url.endsWith('/submit'))).toHaveLength(1);
  });

  it('continues the submission that another phone started', async () => {
    const api = await openRunner([truefalse]);
    await screen.findByRole('radio', { name: 'False' });
    await api.fetch(
      new Request('http://api.test/submissions', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ id: 'other-phone', assignmentId: 'quiz' }),
      }),
    );
    await chooseAndCheck('False');
    await pressButton('Submit');

    await screen.findByText('Marked');
    expect(api.state.submissions).toMatchObject([{ id: 'other-phone', totalScore: 100 }]);
  });
});

describe('result', () => {
  async function openResult(fields: Partial<Schemas['Submission']>) {
    const api = createApiWith([choice]);
    api.state.submissions.push({
      id: 'done',
      assignmentId: 'quiz',
      kind: 'homework',
      title: 'Quiz',
      studentId: 'student',
      state: 'marked',
      attemptNumber: 1,
      answeredCount: 0,
      isLate: false,
      startedAt: '2026-01-01T00:00:00Z',
      ...fields,
    });
    await renderApp({ fetch: api.fetch, path: 'results/done' });
    return api;
  }

  it('shows a teacher’s score of 0 in place of the total', async () => {
    await openResult({
      state: 'returned',
      totalScore: 80,
      teacherScore: 0,
      teacherComment: 'Redo',
    });

    expect(await screen.findByText('Redo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score: 0 out of 100')).toBeOnTheScreen();
  });

  it('flags late work', async () => {
    await openResult({ totalScore: 0, isLate: true });

    expect(await screen.findByText('Late')).toBeOnTheScreen();
  });

  it('retries failed marking', async () => {
    const api = await openResult({ state: 'failed' });
    await pressButton('Retry marking');

    await waitFor(() => expect(api.state.submissions[0]?.state).toBe('marking'));
    expect(await screen.findByText('Marking your work')).toBeOnTheScreen();
  });
});
