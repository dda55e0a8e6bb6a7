import { buildErrorReply } from '@/test/mock-api';

import {
  api,
  configureApi,
  createFetch,
  resolveApiUrl,
  setApiCredentials,
  unwrap,
  unwrapFile,
  type Fetch,
} from './client';
import { ApiError, translateError } from './errors';

function connectTo(fetch: Fetch) {
  const onUnauthorized = jest.fn();
  configureApi({ baseUrl: 'https://api.test/', fetch });
  setApiCredentials({ token: 'first-token', onUnauthorized });
  return { onUnauthorized };
}

const getProfile = () => unwrap(api.GET('/me'));

it('sends the bearer token to the configured server', async () => {
  connectTo(async (request) => Response.json([request.url, request.headers.get('Authorization')]));
  expect(await getProfile()).toEqual(['https://api.test/me', 'Bearer first-token']);
});

it('rejects with the code and fields of a refusal', async () => {
  const fields = [{ field: 'name', code: 'required', message: 'name is required' }];
  connectTo(async () => buildErrorReply(400, 'invalid_request', { fields }));
  await expect(getProfile()).rejects.toMatchObject({
    status: 400,
    code: 'invalid_request',
    fields,
  });
});

it('aborts a request that outlasts its timeout', async () => {
  connectTo(
    (_, init) => new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
  );
  const request = unwrap(api.GET('/me', { fetch: createFetch({ timeoutMs: 1 }) }));
  await expect(request).rejects.toMatchObject({ status: 0, code: 'timeout' });
});

it('treats the HTML page of a captive portal as no connection', async () => {
  connectTo(async () => new Response('<html>Sign in to the Wi-Fi</html>'));
  await expect(getProfile()).rejects.toMatchObject({ status: 0, code: 'network' });
});

it('ignores a late 401 that answers an earlier session', async () => {
  const { onUnauthorized } = connectTo(async () => {
    setApiCredentials({ token: 'second-token', onUnauthorized });
    return buildErrorReply(401, 'unauthorized');
  });
  await expect(getProfile()).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('resolves server paths and leaves other URIs alone', () => {
  connectTo(jest.fn());
  expect(['/media/a.wav', 'file:///a.wav'].map(resolveApiUrl)).toEqual([
    'https://api.test/media/a.wav',
    'file:///a.wav',
  ]);
});

describe('translateError', () => {
  it.each([
    ['a code of any namespace', 409, 'email_taken', /already has an account/],
    ['the server’s message for an unknown refusal', 409, 'new_code', /^server text$/],
    ['no server text for an unknown failure', 500, 'new_code', /on our side/],
  ])('gives %s', (_, status, code, expected) => {
    expect(translateError(new ApiError(status, { code, message: 'server text' }))).toMatch(
      expected,
    );
  });
});

it('rejects a file that is shorter than its Content-Length', async () => {
  const response = new Response('', { headers: { 'Content-Length': '10' } });

  const file = unwrapFile(Promise.resolve({ data: new ArrayBuffer(4), response }));

  await expect(file).rejects.toMatchObject({ code: 'network' });
});
