import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply, type MockRoutes } from '@/test/mock-api';
import { renderApp } from '@/test/render-app';

const CLASSROOM = {
  id: 'class-1',
  name: 'Chinese 2B',
  joinCode: 'K7MP4X',
  isClosed: false,
  studentCount: 0,
  createdAt: '2026-01-01T00:00:00Z',
};
const DRAFT = {
  assignment: {
    id: 'draft-1',
    classId: CLASSROOM.id,
    className: CLASSROOM.name,
    title: 'Lesson 3',
    dueAt: '2999-01-01T18:00:00Z',
    status: 'draft',
    exerciseCount: 1,
  },
  exerciseIds: ['exercise-1'],
  exercises: [{ id: 'exercise-1', type: 'free', skill: 'write', prompt: 'Why?', annotations: {} }],
  answers: [],
};
const APPLE = { text: '苹果', pinyin: 'píngguǒ', meaning: 'apple' };
const BANK = { text: '银行', pinyin: 'yínháng', meaning: 'bank' };

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

function openAsTeacher(path: string, routes: MockRoutes = {}) {
  return renderApp({
    path,
    profile: { role: 'teacher' },
    routes: {
      'GET /classes': { items: [] },
      'GET /classes/class-1': CLASSROOM,
      'GET /classes/class-1/assignments': { items: [] },
      'GET /assignments/draft-1': DRAFT,
      'GET /assignments/draft-1/source': { kind: 'manual', generatedExerciseIds: [], words: [] },
      ...routes,
    },
  });
}

async function openWordPreview(routes: MockRoutes) {
  const rendered = await openAsTeacher('classes/class-1', routes);
  await press('New assignment');
  fireEvent.changeText(await screen.findByLabelText('Words'), '苹果 银行');
  await press('Continue');
  return rendered;
}

it('leads a new teacher from the first class to its first assignment', async () => {
  await openAsTeacher('classes', { 'POST /classes': CLASSROOM });
  await press('Create your first class');
  fireEvent.changeText(screen.getByLabelText('Class name'), 'Chinese 2B');

  await press('Create class');

  expect(await screen.findByText(/Tap New assignment/)).toBeOnTheScreen();
});

it('shares the join code with its link', async () => {
  const { device } = await openAsTeacher('classes/class-1');
  await screen.findByText('Publish an assignment');

  await press('Share join code');

  expect(device.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('tongzhuo://join/K7MP4X'),
  );
});

it('makes homework from the words that stay selected', async () => {
  const createDraft = jest.fn(() => DRAFT);
  await openWordPreview({
    'POST /word-lists/text': { words: [APPLE, BANK], problems: [], columns: [] },
    'POST /classes/class-1/word-drafts': createDraft,
  });

  await press(/apple/, 'checkbox');
  await press('Make homework from 1 word');

  await screen.findByText('Why?');
  expect(createDraft.mock.calls).toMatchObject([[{ body: { words: [BANK] } }]]);
});

it('names the cause when the text is no word list', async () => {
  await openWordPreview({
    'POST /word-lists/text': buildErrorReply(400, 'word_list_running_text'),
  });

  expect(await screen.findByText(/It is running text/)).toBeOnTheScreen();
});

it('saves a title that was just typed before it publishes', async () => {
  const { requests } = await openAsTeacher('drafts/draft-1', {
    'PATCH /assignments/draft-1': DRAFT,
    'POST /assignments/draft-1/publish': DRAFT,
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Fruit');

  await press('Publish');
  await press('Publish now');

  await screen.findByText('Published to Chinese 2B');
  const writes = requests.filter(
    ({ route }) => route.includes('draft-1') && !route.startsWith('GET'),
  );
  expect(writes[0]).toMatchObject({ body: { title: 'Fruit' } });
});

it('puts the text of a photographed page in the word list', async () => {
  const { device } = await openAsTeacher('classes/class-1');
  jest
    .mocked(device.imagePicker.pick)
    .mockResolvedValue({ uri: 'file:///page.jpg', width: 1, height: 1 });
  jest.mocked(device.textRecognizer.recognizeLines).mockResolvedValue(['苹果 apple', '银行 bank']);
  await press('New assignment');

  await press('Photo');
  fireEvent.press(await screen.findByText('Choose from gallery'));

  await waitFor(() =>
    expect(screen.getByLabelText('Words').props.value).toBe('苹果 apple\n银行 bank'),
  );
});
