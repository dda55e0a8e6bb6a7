import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildAssignment, SAMPLE_CLASS } from '@/dev/fake-api/sample-homework';
import { api } from '@/services/api/client';
import { buildErrorReply, type MockRoutes, type RecordedRequest } from '@/test/mock-api';
import { renderApp } from '@/test/render-app';
import { chooseMenuAction, pressButton } from '@/test/runner-actions';

const CLASS_PATH = `/classes/${SAMPLE_CLASS.id}`;
const { assignment: ASSIGNMENT } = buildAssignment({ id: 'lesson', title: 'Lesson 3' }, []);

function openClass(routes: MockRoutes = {}) {
  return renderApp({
    path: CLASS_PATH,
    profile: { role: 'teacher' },
    routes: {
      [`GET ${CLASS_PATH}`]: SAMPLE_CLASS,
      [`GET ${CLASS_PATH}/assignments`]: { items: [] },
      ...routes,
    },
  });
}

function openAssignment(routes: MockRoutes = {}) {
  const detail = { assignment: ASSIGNMENT, exercises: [], answers: [] };
  function updateAssignment(changes: object) {
    detail.assignment = { ...detail.assignment, ...changes };
    return detail;
  }
  return renderApp({
    path: 'assignments/lesson/submissions',
    profile: { role: 'teacher' },
    routes: {
      'GET /assignments/lesson': detail,
      'GET /assignments/lesson/submissions': {
        items: [{ studentId: 'omar', studentName: 'Omar' }],
      },
      'PATCH /assignments/lesson': ({ body }) => updateAssignment(body as object),
      'POST /assignments/lesson/close': () => updateAssignment({ status: 'closed' }),
      ...routes,
    },
  });
}

const listWrites = (requests: RecordedRequest[]) =>
  requests.filter(({ route }) => !route.startsWith('GET'));

describe('class menu', () => {
  it('renames the class', async () => {
    await openClass({
      [`PATCH ${CLASS_PATH}`]: ({ body }) => ({ ...SAMPLE_CLASS, ...(body as object) }),
    });
    await chooseMenuAction('Class options', 'Rename class');
    await fireEventAsync.changeText(await screen.findByLabelText('Class name'), ' Chinese 3A ');

    await pressButton('Save');

    expect(await screen.findByText('Chinese 3A')).toBeOnTheScreen();
  });

  it('keeps the typed name when renaming fails', async () => {
    await openClass({ [`PATCH ${CLASS_PATH}`]: buildErrorReply(500, 'internal') });
    await chooseMenuAction('Class options', 'Rename class');
    await fireEventAsync.changeText(await screen.findByLabelText('Class name'), 'Chinese 3A');

    await pressButton('Save');

    expect(await screen.findByText(/on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Class name')).toHaveDisplayValue('Chinese 3A');
  });

  it('closes the class after a confirmation', async () => {
    await openClass({ [`POST ${CLASS_PATH}/close`]: { ...SAMPLE_CLASS, isClosed: true } });
    await chooseMenuAction('Class options', 'Close class');
    await screen.findByText('Close Chinese 2B?');

    await pressButton('Close class');

    expect(await screen.findByText('This class is closed')).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const { requests } = await openClass();
    await chooseMenuAction('Class options', 'Close class');
    await screen.findByText('Close Chinese 2B?');

    await pressButton('Cancel');

    expect(listWrites(requests)).toEqual([]);
  });

  it('removes an open confirmation when the session expires', async () => {
    await openClass({ 'GET /info': buildErrorReply(401, 'unauthorized') });
    await chooseMenuAction('Class options', 'Close class');
    await screen.findByText('Close Chinese 2B?');

    await act(() => api.GET('/info'));

    await screen.findByLabelText('E-mail');
    expect(screen.queryByText('Close Chinese 2B?')).toBeNull();
  });
});

describe('assignment menu', () => {
  it('closes the assignment after a confirmation', async () => {
    await openAssignment();
    await chooseMenuAction('Assignment options', 'Close assignment');
    await screen.findByText('Close “Lesson 3”?');

    await pressButton('Close assignment');

    expect(await screen.findByText('Chinese 2B · Closed')).toBeOnTheScreen();
  });

  it('saves a new due date', async () => {
    const dueAt = '2999-03-01T18:00:00.000Z';
    const { requests } = await openAssignment();
    await chooseMenuAction('Assignment options', 'Change due date');
    await fireEventAsync(await screen.findByLabelText('Due date'), 'change', new Date(dueAt));

    await pressButton('Save');

    await waitFor(() => expect(screen.getByText(/^Chinese 2B · .*2999/)).toBeOnTheScreen());
    expect(listWrites(requests).map(({ body }) => body)).toEqual([{ dueAt }]);
  });

  it('sends its words to the word books', async () => {
    await openAssignment({
      'GET /assignments/lesson/source': { words: ['苹果', '银行'] },
      'POST /assignments/lesson/word-books': { studentCount: 24 },
    });
    await chooseMenuAction('Assignment options', 'Send words to word books');

    await pressButton('Send 2 words');

    expect(await screen.findByText('Sent to 24 students')).toBeOnTheScreen();
  });

  it('offers the classes of every page as targets of a copy', async () => {
    const pages: Record<string, object> = {
      first: { items: [SAMPLE_CLASS], nextCursor: 'second' },
      second: { items: [{ ...SAMPLE_CLASS, id: 'class-3a', name: '3A' }], nextCursor: 'third' },
      third: { items: [{ ...SAMPLE_CLASS, id: 'class-4a', name: '4A' }] },
    };
    await openAssignment({
      'GET /classes': ({ query }) => pages[query.get('cursor') ?? 'first'] ?? null,
    });

    await chooseMenuAction('Assignment options', 'Copy to other classes');

    expect(await screen.findByRole('checkbox', { name: /4A/ })).toBeOnTheScreen();
  });

  it('copies the assignment to the selected class', async () => {
    const { requests } = await openAssignment({
      'GET /classes': { items: [SAMPLE_CLASS, { ...SAMPLE_CLASS, id: 'class-3a', name: '3A' }] },
      'POST /assignments/lesson/copies': { items: [] },
    });
    await chooseMenuAction('Assignment options', 'Copy to other classes');
    await fireEventAsync.press(await screen.findByRole('checkbox', { name: /3A/ }));

    await pressButton('Copy');

    await screen.findByText('Copied to 1 class');
    expect(listWrites(requests)).toMatchObject([
      { body: { classIds: ['class-3a'], publish: true } },
    ]);
  });
});
