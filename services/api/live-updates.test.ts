import { connectLiveUpdates } from './live-updates';

import { FakeWebSocket } from '@/test/fake-web-socket';

function connect() {
  const callbacks = { onEvent: jest.fn(), onUnauthorized: jest.fn() };
  const url = 'https://api.example.test/events';
  return { ...callbacks, disconnect: connectLiveUpdates({ url, token: 'secret', ...callbacks }) };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
});
afterEach(() => jest.useRealTimers());

describe('connectLiveUpdates', () => {
  it('sends the token as the first message and not in the URL', () => {
    connect();
    const socket = FakeWebSocket.getLatest();

    socket.emitOpen();

    expect(socket.url).toBe('wss://api.example.test/events');
    expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
  });

  it('passes on every event but heartbeats', () => {
    const { onEvent } = connect();

    FakeWebSocket.getLatest().emitEvent({ type: 'heartbeat' });
    FakeWebSocket.getLatest().emitEvent({ type: 'marked', submissionId: 'a' });

    expect(onEvent.mock.calls).toEqual([[{ type: 'marked', submissionId: 'a' }]]);
  });

  it('reconnects within a second of a lost connection', () => {
    connect();

    FakeWebSocket.getLatest().emitClose();
    jest.advanceTimersByTime(1_000);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('waits longer after repeated failures', () => {
    connect();
    for (let attempt = 0; attempt < 3; attempt += 1) {
      FakeWebSocket.getLatest().emitClose();
      jest.advanceTimersToNextTimer();
    }

    FakeWebSocket.getLatest().emitClose();
    jest.advanceTimersByTime(3_999);

    expect(FakeWebSocket.instances).toHaveLength(4);
  });

  it('replaces a connection that has stopped sending heartbeats', () => {
    connect();
    FakeWebSocket.getLatest().emitEvent({ type: 'ready' });

    jest.advanceTimersByTime(61_000);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  it('stops when the server refuses the session', () => {
    const { onUnauthorized } = connect();

    FakeWebSocket.getLatest().emitClose(4401);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not reconnect after a disconnect', () => {
    const { disconnect } = connect();
    FakeWebSocket.getLatest().emitClose();

    disconnect();

    expect(jest.getTimerCount()).toBe(0);
  });
});
