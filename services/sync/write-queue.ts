import type { PersistedStore } from './persisted-store';
import type { QueuedWrite, Refusal, ServerError, SyncState, WriteRequest } from './sync-state';

export type ServerReply =
  { outcome: 'accepted'; data: unknown } | { outcome: 'refused'; error: ServerError };

/** A deferred write stays at the head of the queue and is sent again. */
export type SendResult = ServerReply | { outcome: 'deferred' };

export interface WriteQueueOptions {
  store: PersistedStore<SyncState>;
  send(write: QueuedWrite): Promise<SendResult>;
  /** Runs after `write` has left the queue. Its ids are the ones that the server knows. */
  onSettled(write: QueuedWrite, reply: ServerReply): void;
}

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff. Jitter keeps a classroom of phones from retrying in the same instant. */
export function getRetryDelay(retryCount: number): number {
  const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (retryCount - 1), MAX_RETRY_DELAY_MS);
  return delay * (0.75 + Math.random() * 0.25);
}

function applyAliases(write: QueuedWrite, aliases: SyncState['aliases']): QueuedWrite {
  const aliasMap = new Map<unknown, string>(Object.entries(aliases));
  const replaceId = (_key: string, value: unknown) => aliasMap.get(value) ?? value;
  const resolved = JSON.parse(JSON.stringify(write), replaceId) as QueuedWrite;
  return { ...resolved, groupId: write.groupId };
}

function addAlias(aliases: SyncState['aliases'], write: QueuedWrite, data: unknown) {
  const serverId = (data as { id?: string } | undefined)?.id;
  if (!write.proposedId || !serverId || serverId === write.proposedId) return aliases;
  return { ...aliases, [write.proposedId]: serverId };
}

/** Writes of one group share a refusal. It keeps the first error, which caused the later ones. */
function addRefusal(refusals: Refusal[], write: QueuedWrite, error: ServerError): Refusal[] {
  const existing = refusals.find((refusal) => refusal.groupId === write.groupId);
  const refusal = existing ?? { groupId: write.groupId, title: write.title, error, userTexts: [] };
  const userTexts = [...new Set([...refusal.userTexts, ...(write.userTexts ?? [])])].filter(
    Boolean,
  );
  return [...refusals.filter((other) => other !== existing), { ...refusal, userTexts }];
}

function settleWrite(state: SyncState, write: QueuedWrite, result: ServerReply): SyncState {
  const writes = state.writes.filter((other) => other !== write);
  if (result.outcome === 'accepted') {
    return { ...state, writes, aliases: addAlias(state.aliases, write, result.data) };
  }
  // An attempt whose last write was refused no longer describes what the server holds.
  const isGroupSettled = !writes.some((other) => other.groupId === write.groupId);
  return {
    ...state,
    writes,
    refusals: addRefusal(state.refusals, write, result.error),
    attempts: state.attempts.filter((attempt) => !isGroupSettled || attempt.id !== write.groupId),
  };
}

/**
 * Sends stored writes one at a time, in order. A write leaves the queue only after the server has
 * replied, so it can be delivered more than once and must be idempotent.
 */
export class WriteQueue {
  private activeFlush: Promise<void> | undefined;
  private isFlushRequested = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isBackingOff = false;
  private isStopped = false;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: WriteQueueOptions) {}

  /** Resolves when the write is stored on the device, not when it is sent. */
  enqueue(write: QueuedWrite & { request: WriteRequest }): Promise<void> {
    return this.enqueueAll([write]);
  }

  /** Stores `writes` and the result of `change` in one atomic step. */
  async enqueueAll(
    writes: QueuedWrite[],
    change: (state: SyncState) => SyncState = (state) => state,
  ): Promise<void> {
    try {
      await this.options.store.update((state) => ({
        ...change(state),
        writes: [...state.writes, ...writes],
      }));
    } finally {
      void this.flush();
    }
  }

  /**
   * Sends now and restarts the backoff. Resolves when the queue is empty or a write has been
   * deferred, and never rejects.
   */
  flush(): Promise<void> {
    this.retryCount = 0;
    return this.requestFlush();
  }

  /** Sends nothing more. A request in flight is replayed by the user's next queue. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** True from a deferred write until the server next replies to one. */
  getIsBackingOff = (): boolean => this.isBackingOff;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  dismissRefusal(groupId: string): Promise<void> {
    return this.options.store.update((state) => ({
      ...state,
      refusals: state.refusals.filter((refusal) => refusal.groupId !== groupId),
    }));
  }

  private requestFlush(): Promise<void> {
    this.isFlushRequested = true;
    this.activeFlush ??= this.sendWhileRequested();
    return this.activeFlush;
  }

  private async sendWhileRequested(): Promise<void> {
    clearTimeout(this.retryTimer);
    let isDrained = false;
    while (this.isFlushRequested) {
      this.isFlushRequested = false;
      // A storage failure is retried like a network failure.
      isDrained = await this.sendAll().catch(() => false);
    }
    this.activeFlush = undefined;
    if (isDrained || this.isStopped) return;

    this.setIsBackingOff(true);
    this.retryCount++;
    this.retryTimer = setTimeout(() => void this.requestFlush(), getRetryDelay(this.retryCount));
  }

  private async sendAll(): Promise<boolean> {
    const { store, send, onSettled } = this.options;
    while (!this.isStopped) {
      const { writes, aliases } = store.getState();
      const write = writes[0];
      if (!write) {
        // Stores the state again only if an earlier write to storage failed.
        await store.update((state) => state);
        return true;
      }

      const resolvedWrite = applyAliases(write, aliases);
      const result = await send(resolvedWrite);
      if (result.outcome === 'deferred' || this.isStopped) return false;

      this.retryCount = 0;
      this.setIsBackingOff(false);
      await store
        .update((state) => settleWrite(state, write, result))
        .finally(() => onSettled(resolvedWrite, result));
    }
    return false;
  }

  private setIsBackingOff(isBackingOff: boolean): void {
    this.isBackingOff = isBackingOff;
    this.listeners.forEach((listener) => listener());
  }
}
