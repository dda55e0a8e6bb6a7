/** Stands in for the global WebSocket. The test plays the server through the `emit` methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static install() {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('no WebSocket has been opened');
    return socket;
  }

  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  emitOpen() {
    this.onopen?.();
  }

  emitEvent(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}
