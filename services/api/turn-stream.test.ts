import { readTurn } from './turn-stream';

const QUESTION = { message: { role: 'user', text: '两?' } };
const ANSWER = { message: { role: 'ai', text: '两个' } };

/** Delivers one byte at a time, which splits every line and character. */
function buildStream(events: object[]) {
  const bytes = new TextEncoder().encode(events.map((e) => `${JSON.stringify(e)}\n`).join(''));
  return new ReadableStream<Uint8Array>({
    start(controller) {
      bytes.forEach((byte) => controller.enqueue(Uint8Array.of(byte)));
      controller.close();
    },
  });
}

it('reports events whose bytes arrive in separate chunks', async () => {
  const events = [{ delta: '两' }, QUESTION, ANSWER];
  const onEvent = jest.fn();

  await readTurn(buildStream(events), onEvent);

  expect(onEvent.mock.calls.flat()).toEqual(events);
});

it('rejects with the code of a failure event', async () => {
  const stream = buildStream([{ delta: '两' }, { failure: { code: 'ai_unavailable' } }]);

  await expect(readTurn(stream, jest.fn())).rejects.toMatchObject({ code: 'ai_unavailable' });
});

it('rejects a stream that ends before the reply', async () => {
  await expect(readTurn(buildStream([QUESTION]), jest.fn())).rejects.toMatchObject({ status: 0 });
});
