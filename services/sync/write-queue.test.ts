import { PersistedStore } from './persisted-store';
import { INITIAL_SYNC_STATE, syncStateSchema, type QueuedWrite } from './sync-state';
import { getRetryDelay, WriteQueue, type SendResult } from './write-queue';

import { createMemoryStorage } from '@/test/memory-storage';

const ACCEPTED: SendResult = { outcome: 'accepted', data: {} };
const DEFERRED: SendResult = { outcome: 'deferred' };

function refuse(code: string): SendResult {
  return { outcome: 'refused', error: { status: 409, code, message: code } };
}

function buildWrite(id: string, fields: Partial<QueuedWrite> = {}): QueuedWrite {
  return {
    request: { method: 'PUT', path: '/answers/{id}', params: { id } },
    groupId: 'submission',
    title: 'My weekend',
    ...fields,
  };
}

async function openQueue(storage = createMemoryStorage()) {
  const store = await PersistedStore.load({
    storage,
    key: 'queue',
    schema: syncStateSchema,
    initialState: INITIAL_SYNC_STATE,
  });
  const send = jest.fn<Promise<SendResult>, [QueuedWrite]>().mockResolvedValue(ACCEPTED);
  const queue = new WriteQueue({ store, send, onSettled: () => undefined });
  const listSentIds = () => send.mock.calls.map(([write]) => write.request.params?.id);
  return { queue, store, send, storage, listSentIds };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('holds later writes behind a deferred one', async () => {
  const { queue, send, listSentIds } = await openQueue();
  send.mockResolvedValue(DEFERRED);

  await queue.enqueueAll([buildWrite('first'), buildWrite('second')]);
  await queue.flush();

  expect(listSentIds()).not.toContain('second');
});

it('retries a deferred write after the backoff delay', async () => {
  const { queue, store, send } = await openQueue();
  send.mockResolvedValueOnce(DEFERRED);

  await queue.enqueueAll([buildWrite('first')]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(send).toHaveBeenCalledTimes(2);
  expect(store.getState().writes).toEqual([]);
});

it('doubles the retry delay up to one minute', () => {
  expect(getRetryDelay(3)).toBeGreaterThanOrEqual(3_000);
  expect(getRetryDelay(3)).toBeLessThanOrEqual(4_000);
  expect(getRetryDelay(2_000)).toBeLessThanOrEqual(60_000);
});

it('keeps the first error and every text of a refused group', async () => {
  const { queue, store, send } = await openQueue();
  send.mockResolvedValueOnce(refuse('assignment_closed')).mockResolvedValue(refuse('not_found'));

  await queue.enqueueAll([
    buildWrite('start'),
    buildWrite('essay', { userTexts: ['我去了公园。'] }),
  ]);
  await queue.flush();

  expect(store.getState().writes).toEqual([]);
  expect(store.getState().refusals).toMatchObject([
    { error: { code: 'assignment_closed' }, userTexts: ['我去了公园。'] },
  ]);
});

it('uses the id that the server returned in later writes', async () => {
  const { queue, send, listSentIds } = await openQueue();
  send.mockResolvedValueOnce({ outcome: 'accepted', data: { id: 'server-id' } });

  await queue.enqueueAll([buildWrite('start', { proposedId: 'local-id' }), buildWrite('local-id')]);
  await queue.flush();

  expect(listSentIds()).toEqual(['start', 'server-id']);
});

it('sends no further write once stopped', async () => {
  const { queue, send, listSentIds } = await openQueue();
  send.mockImplementation(async () => {
    queue.stop();
    return ACCEPTED;
  });

  await queue.enqueueAll([buildWrite('first'), buildWrite('second')]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentIds()).toEqual(['first']);
});

it('rejects a write that cannot be stored', async () => {
  const { queue, storage } = await openQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(queue.enqueueAll([buildWrite('first')])).rejects.toThrow('disk full');
});

it('keeps a copy of a stored queue that fails validation', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('queue', '{"version":99}');

  const { store } = await openQueue(storage);

  expect(store.getState()).toEqual(INITIAL_SYNC_STATE);
  expect(await storage.getItem('queue.invalid')).toBe('{"version":99}');
});
