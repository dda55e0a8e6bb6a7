import { PersistedStore, type KeyValueStorage } from './persisted-store';
import { INITIAL_SYNC_STATE, syncStateSchema, type QueuedWrite } from './sync-state';
import { WriteQueue, type SendResult } from './write-queue';

import { createMemoryStorage } from '@/test/memory-storage';
import { createRandom } from '@/utils/shuffle';

const SEED_COUNT = 200;
const STEP_COUNT = 60;

const suspendForever = () => new Promise<never>(() => undefined);

/**
 * One phone and an idempotent server, with faults drawn from a seeded generator. A killed process
 * is one whose storage and network calls never return.
 */
class Simulation {
  /** Sequence numbers whose `enqueueAll` resolved. */
  readonly accepted: number[] = [];
  /** Sequence numbers in the order the server received them, replays included. */
  readonly deliveries: number[] = [];
  faultRate = 0.25;
  private readonly disk = createMemoryStorage();
  private process = { isAlive: false };
  private queue!: WriteQueue;
  private nextSequence = 1;

  constructor(private readonly random: () => number) {}

  async restart(): Promise<void> {
    this.process.isAlive = false;
    const process = (this.process = { isAlive: true });
    const store = await PersistedStore.load({
      storage: this.createStorage(process),
      key: 'queue',
      schema: syncStateSchema,
      initialState: INITIAL_SYNC_STATE,
    });
    const send = (write: QueuedWrite) => this.send(process, write);
    this.queue = new WriteQueue({ store, send, onSettled: () => undefined });
    void this.queue.flush();
  }

  enqueueWrite(): void {
    const sequence = this.nextSequence++;
    const write: QueuedWrite = {
      request: { method: 'PUT', path: '/answers/{id}', params: { id: sequence } },
      groupId: 'submission',
      title: 'Homework',
    };
    this.queue.enqueueAll([write]).then(
      () => this.accepted.push(sequence),
      () => undefined,
    );
  }

  private hasFault(): boolean {
    return this.random() < this.faultRate;
  }

  private async waitForIo(process: { isAlive: boolean }): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, this.random() * 40));
    if (!process.isAlive) await suspendForever();
  }

  private createStorage(process: { isAlive: boolean }): KeyValueStorage {
    return {
      getItem: (key) => this.disk.getItem(key),
      setItem: async (key, value) => {
        await this.waitForIo(process);
        if (this.hasFault()) throw new Error('disk full');
        await this.disk.setItem(key, value);
        await this.waitForIo(process);
      },
    };
  }

  private async send(process: { isAlive: boolean }, write: QueuedWrite): Promise<SendResult> {
    await this.waitForIo(process);
    if (this.hasFault()) return { outcome: 'deferred' };

    this.deliveries.push(Number(write.request.params?.id));
    await this.waitForIo(process);
    const isReplyLost = this.hasFault();
    return isReplyLost ? { outcome: 'deferred' } : { outcome: 'accepted', data: {} };
  }

  async readStoredWrites(): Promise<QueuedWrite[]> {
    return syncStateSchema.parse(JSON.parse((await this.disk.getItem('queue')) ?? '')).writes;
  }
}

async function runSimulation(seed: number): Promise<Simulation> {
  const random = createRandom(`queue-${seed}`);
  const simulation = new Simulation(random);
  await simulation.restart();
  for (let step = 0; step < STEP_COUNT; step++) {
    const action = random();
    if (action < 0.5) simulation.enqueueWrite();
    else if (action < 0.65) await simulation.restart();
    await jest.advanceTimersByTimeAsync(random() * 150);
  }
  simulation.faultRate = 0;
  await jest.advanceTimersByTimeAsync(120_000);
  jest.clearAllTimers();
  return simulation;
}

let simulations: Simulation[];

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  jest.spyOn(Math, 'random').mockImplementation(createRandom('jitter'));
  simulations = [];
  for (let seed = 0; seed < SEED_COUNT; seed++) simulations.push(await runSimulation(seed));
}, 120_000);

afterAll(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** The server applies a write the first time it sees its id and ignores replays. */
const listEffects = (simulation: Simulation) => [...new Set(simulation.deliveries)];

it('delivers every accepted write', () => {
  for (const simulation of simulations) {
    expect(listEffects(simulation)).toEqual(expect.arrayContaining(simulation.accepted));
  }
});

it('takes effect in the order of enqueueing', () => {
  for (const simulation of simulations) {
    const effects = listEffects(simulation);
    expect(effects).toEqual([...effects].sort((first, second) => first - second));
  }
});

it('ends a replay with the latest write, so that no earlier write overrides it', () => {
  for (const { deliveries, accepted } of simulations) {
    const lastIndexes = accepted.map((sequence) => deliveries.lastIndexOf(sequence));
    expect(lastIndexes).toEqual([...lastIndexes].sort((first, second) => first - second));
  }
});

it('covers replays in the simulated runs', () => {
  const hasReplay = (simulation: Simulation) =>
    simulation.deliveries.length > listEffects(simulation).length;
  expect(simulations.filter(hasReplay).length).toBeGreaterThan(SEED_COUNT / 2);
});

it('leaves the stored queue empty', async () => {
  for (const simulation of simulations) expect(await simulation.readStoredWrites()).toEqual([]);
});
