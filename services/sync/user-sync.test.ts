import AsyncStorage from '@react-native-async-storage/async-storage';

import { saveAnswer, submitAttempt, type AttemptTarget } from './attempts';
import { MAX_DRAFT_LENGTH, writeDraft } from './drafts';
import { buildHomeworkEntry } from './homework-entries';
import { prepareOfflineHomework } from './homework-queries';
import { MAX_STORED_LENGTH } from './persisted-store';
import { homeworkKeys } from './query-keys';
import { openUserSync, type UserSync } from './user-sync';

import { createFakeApi } from '@/dev/fake-api/fake-api';
import { buildAssignment, buildExercise, SAMPLE_EXERCISES } from '@/dev/fake-api/sample-homework';
import { configureApi, type Fetch } from '@/services/api/client';
import { createFakeDevice } from '@/test/fake-device';
import { buildErrorReply } from '@/test/mock-api';

const TARGET: AttemptTarget = {
  submissionId: 'attempt',
  assignmentId: 'drinks',
  title: 'Drinks',
  isOnServer: false,
};
const ANSWER = {
  exerciseId: SAMPLE_EXERCISES.truefalse.id,
  response: { value: false },
  score: 100,
};

const failFetch: Fetch = () => Promise.reject(new TypeError('network request failed'));
let openSyncs: UserSync[];
let device: ReturnType<typeof createFakeDevice>;

function connect(fetch: Fetch) {
  configureApi({ baseUrl: 'http://api.test', fetch });
}

async function openSync(userId = 'mei') {
  const sync = await openUserSync(userId, device.files);
  openSyncs.push(sync);
  return sync;
}

async function answerAndFlush(sync: UserSync, answer: Parameters<typeof saveAnswer>[2] = ANSWER) {
  await saveAnswer(sync, TARGET, answer);
  await sync.queue.flush();
}

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await AsyncStorage.clear();
  openSyncs = [];
  device = createFakeDevice();
  connect(failFetch);
});

afterEach(async () => {
  await Promise.all(openSyncs.map((sync) => sync.close()));
  jest.clearAllTimers();
  jest.useRealTimers();
});

it.each([401, 408, 429, 500, 503])('keeps a queued answer after a %i', async (status) => {
  connect(async () => buildErrorReply(status, 'any'));
  const sync = await openSync();
  await answerAndFlush(sync);

  expect(sync.store.getState().writes).toHaveLength(2);
});

it.each([400, 403, 404])('keeps a queued answer after a %i from a proxy', async (status) => {
  connect(async () => new Response('<html>Blocked</html>', { status }));
  const sync = await openSync();
  await answerAndFlush(sync);

  expect(sync.store.getState().writes).toHaveLength(2);
});

it('drops a queued answer that a proxy finds too large', async () => {
  connect(async () => new Response('<html>Too large</html>', { status: 413 }));
  const sync = await openSync();
  await answerAndFlush(sync);

  expect(sync.store.getState().writes).toEqual([]);
});

it.each([400, 403, 404, 409])('drops a queued answer after a %i', async (status) => {
  connect(async () => buildErrorReply(status, 'any'));
  const sync = await openSync();
  await answerAndFlush(sync);

  expect(sync.store.getState()).toMatchObject({ writes: [], refusals: [{ error: { status } }] });
});

it('hands in the work of an earlier run of the app', async () => {
  const firstRun = await openSync();
  await answerAndFlush(firstRun);
  await submitAttempt(firstRun, TARGET, []);
  await firstRun.close();

  const api = createFakeApi();
  connect(api.fetch);
  await (await openSync()).queue.flush();

  expect(api.state.submissions).toMatchObject([{ state: 'marked', totalScore: 100 }]);
});

it('gives another user none of the queue, drafts or cache', async () => {
  const owner = await openSync('mei');
  await answerAndFlush(owner);
  await writeDraft(owner, 'essay', '我的周末');
  owner.queryClient.setQueryData(['private'], 'secret');
  await jest.advanceTimersByTimeAsync(2_000);
  await owner.close();

  const other = await openSync('tom');

  expect(other.store.getState().writes).toEqual([]);
  expect(other.drafts.getState()).toEqual({});
  expect(other.queryClient.getQueryData(['private'])).toBeUndefined();
});

it('restores cached data whose last refetch failed', async () => {
  const firstRun = await openSync();
  firstRun.queryClient.setQueryData(['homework'], 'cached');
  await firstRun.queryClient.prefetchQuery({
    queryKey: ['homework'],
    queryFn: () => Promise.reject(new Error('offline')),
    staleTime: 0,
    retry: false,
  });
  await jest.advanceTimersByTimeAsync(2_000);
  await firstRun.close();

  expect((await openSync()).queryClient.getQueryData(['homework'])).toBe('cached');
});

it('leaves nothing in storage after erasing', async () => {
  const sync = await openSync();
  await answerAndFlush(sync);
  sync.queryClient.setQueryData(['private'], 'secret');
  await sync.eraseLocalData();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('uploads a recording before its answer and then deletes the file', async () => {
  const routes: string[] = [];
  connect(async (request) => {
    routes.push(request.url.replace(/\/[0-9a-f-]{36}$/, ''));
    return Response.json({});
  });
  await answerAndFlush(await openSync(), { ...ANSWER, audioUri: 'file:///recording.wav' });

  expect(routes).toEqual([
    'http://api.test/submissions',
    'http://api.test/files',
    'http://api.test/answers',
  ]);
  expect(device.files.remove).toHaveBeenCalledTimes(1);
});

it('caches an open assignment and its media before it is opened', async () => {
  const listening = buildExercise({ id: 'audio', type: 'choice', promptAudioUrl: '/media/a.wav' });
  const quiz = buildAssignment({ id: 'quiz', title: 'Quiz' }, [listening]);
  connect(createFakeApi({ assignments: [quiz] }).fetch);
  const sync = await openSync();
  await prepareOfflineHomework(sync, [quiz], new AbortController().signal);

  expect(sync.queryClient.getQueryData(homeworkKeys.assignment('quiz'))).toMatchObject(quiz);
  expect(device.files.download).toHaveBeenCalledWith('mei', 'http://api.test/media/a.wav');
});

it('starts afresh when the teacher has reopened a finished assignment', async () => {
  const api = createFakeApi();
  connect(api.fetch);
  const sync = await openSync();
  await answerAndFlush(sync);
  await submitAttempt(sync, TARGET, []);
  await sync.queue.flush();

  const { assignment } = api.state.assignments[0]!;
  const submission = {
    ...api.state.submissions[0]!,
    id: 'second-attempt',
    state: 'in_progress' as const,
    answeredCount: 0,
  };

  expect(buildHomeworkEntry({ assignment, submission }, sync.store.getState())).toMatchObject({
    status: 'open',
    submissionId: 'second-attempt',
    answeredCount: 0,
  });
});

describe('values that Android could not read back', () => {
  const listStoredDraftKeys = async () => Object.keys((await openSync()).drafts.getState());

  it('stores the other drafts after a very large paste', async () => {
    const sync = await openSync();
    await writeDraft(sync, 'word-list', '字'.repeat(MAX_STORED_LENGTH));
    await writeDraft(sync, 'essay', '我爱茶');

    expect(await listStoredDraftKeys()).toEqual(['essay']);
  });

  it('evicts the least recently written draft when the drafts no longer fit', async () => {
    const sync = await openSync();
    for (const [index, key] of ['a', 'b', 'c', 'd', 'e', 'f', 'a', 'g'].entries()) {
      await writeDraft(sync, key, String(index).repeat(MAX_DRAFT_LENGTH - 2));
    }

    expect(await listStoredDraftKeys()).toEqual(['c', 'd', 'e', 'f', 'a', 'g']);
  });

  it('keeps the stored queue when the next one is too large', async () => {
    const sync = await openSync();
    await answerAndFlush(sync);
    const response = { text: '字'.repeat(MAX_STORED_LENGTH) };

    await expect(saveAnswer(sync, TARGET, { ...ANSWER, response })).rejects.toThrow(RangeError);

    expect((await openSync()).store.getState().writes).toHaveLength(2);
  });
});
