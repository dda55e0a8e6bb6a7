import type { components } from './schema';

export type LiveEvent = components['schemas']['LiveEvent'];

const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 s. A phone that changes network gets no close event. */
const IDLE_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface LiveUpdatesOptions {
  /** The HTTP address of the events route. */
  url: string;
  token: string;
  /** Receives `ready` after each connection; events before it may have been missed. */
  onEvent(event: LiveEvent): void;
  onUnauthorized(): void;
}

/** Keeps a WebSocket open until the returned function is called or the session is refused. */
export function connectLiveUpdates(options: LiveUpdatesOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the refetches of a whole school after a server restart.
    setTimer(openSocket, delayMs * (0.5 + Math.random() / 2));
  }

  function openSocket() {
    socket = new WebSocket(options.url.replace(/^http/, 'ws'));
    setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = (message) => {
      setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      failureCount = 0;
      const event: LiveEvent = JSON.parse(message.data);
      if (event.type !== 'heartbeat') options.onEvent(event);
    };
    socket.onclose = ({ code }) => {
      if (code !== UNAUTHORIZED_CLOSE_CODE) return scheduleReconnect();
      closeSocket();
      options.onUnauthorized();
    };
  }

  openSocket();
  return closeSocket;
}
