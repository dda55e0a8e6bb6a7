import type { z } from 'zod';

/** Android cannot read a value over 2 MiB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
export const MAX_STORED_LENGTH = 650_000;

/** The part of AsyncStorage that a store uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

interface StoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<State>;
  initialState: State;
}

export function parseState<State>(text: string, schema: z.ZodType<State>): State | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/**
 * Observable state held under one storage key. Each write replaces the whole value, so a process
 * that is killed leaves either the previous state or the next one.
 */
export class PersistedStore<State> {
  private readonly listeners = new Set<() => void>();
  private storedState: State;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly options: StoreOptions<State>,
    private state: State,
  ) {
    this.storedState = state;
  }

  /** A value that fails `schema` is copied to `<key>.invalid`, so that no write destroys it. */
  static async load<State>(options: StoreOptions<State>): Promise<PersistedStore<State>> {
    const text = await options.storage.getItem(options.key);
    if (text === null) return new PersistedStore(options, options.initialState);

    const state = parseState(text, options.schema);
    if (state === undefined) await options.storage.setItem(`${options.key}.invalid`, text);
    return new PersistedStore(options, state ?? options.initialState);
  }

  getState = (): State => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Applies `change` in memory at once and resolves when the result is in storage. If the write
   * fails the change stays in memory, and the next successful write includes it.
   */
  update(change: (state: State) => State): Promise<void> {
    this.state = change(this.state);
    this.listeners.forEach((listener) => listener());

    const write = this.lastWrite.then(() => this.writeLatestState());
    this.lastWrite = write.catch(() => undefined);
    return write;
  }

  /** Finishes the writes already requested and ignores later ones. */
  async close(): Promise<void> {
    await this.lastWrite;
    this.isClosed = true;
  }

  private async writeLatestState(): Promise<void> {
    const state = this.state;
    if (this.isClosed || state === this.storedState) return;
    const { storage, key } = this.options;
    const text = JSON.stringify(state);
    if (text.length > MAX_STORED_LENGTH) {
      throw new RangeError(`value of ${key} has length ${text.length}, over ${MAX_STORED_LENGTH}`);
    }
    await storage.setItem(key, text);
    this.storedState = state;
  }
}
