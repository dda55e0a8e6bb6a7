import createClient from 'openapi-fetch';

import { ApiError } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];
export type Fetch = (request: Request, init?: RequestInit) => Promise<Response>;

export interface ApiConnection {
  baseUrl: string;
  /** Defaults to the global fetch. */
  fetch?: Fetch;
}

interface Credentials {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onUnauthorized: () => void;
}

const DEFAULT_TIMEOUT_MS = 10_000;
/** The code of an error reply whose body is not in the API's format. */
export const PROXY_ERROR_CODE = 'unavailable';

let connection: ApiConnection = { baseUrl: 'http://localhost' };
let credentials: Credentials | null = null;

/** The timeout covers the whole exchange, including the body of the reply. */
export function createFetch({ timeoutMs }: { timeoutMs: number }): Fetch {
  return async (request) => {
    const sender = credentials;
    if (sender) request.headers.set('Authorization', `Bearer ${sender.token}`);

    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any([timeoutSignal, request.signal]);
    try {
      const response = await (connection.fetch ?? fetch)(request, { signal });
      // A late reply to an earlier session must not end the current one.
      if (response.status === 401 && sender === credentials) sender?.onUnauthorized();
      return response;
    } catch (error) {
      if (!timeoutSignal.aborted) throw error;
      throw new ApiError(0, { code: 'timeout', message: `no reply within ${timeoutMs} ms` });
    }
  };
}

function createApi() {
  return createClient<paths>({
    baseUrl: connection.baseUrl,
    fetch: createFetch({ timeoutMs: DEFAULT_TIMEOUT_MS }),
  });
}

export const api = createApi();

/** An entry point calls this once, before the app renders. */
export function configureApi(nextConnection: ApiConnection): void {
  connection = { ...nextConnection, baseUrl: nextConnection.baseUrl.replace(/\/$/, '') };
  // A client's base URL is fixed at creation, and importers hold on to `api`.
  Object.assign(api, createApi());
}

export function setApiCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}

/** The `params` of a route whose only parameter is `{id}`. */
export function buildIdParams(id: string) {
  return { path: { id } };
}

/** Makes a server path, such as a signed file path, absolute. Other URIs pass through. */
export function resolveApiUrl(path: string): string {
  return path.startsWith('/') ? connection.baseUrl + path : path;
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

/** Resolves to the body of a successful reply. Every failure rejects with an ApiError. */
export async function unwrap<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    if (cause instanceof ApiError) throw cause;
    throw new ApiError(0, { code: 'network', message: String(cause) });
  });
  if (response.ok) return data as Data;
  // A proxy in front of the server answers in its own format.
  const proxyError = { code: PROXY_ERROR_CODE, message: `HTTP status ${response.status}` };
  throw new ApiError(response.status, isErrorBody(error) ? error : proxyError);
}

/** `unwrap` for a file. On Android, expo/fetch reports a body that was cut off as complete. */
export async function unwrapFile(
  request: Promise<{ data?: ArrayBuffer; error?: unknown; response: Response }>,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(await unwrap(request));
  const expectedLength = Number((await request).response.headers.get('Content-Length'));
  if (bytes.length < expectedLength) {
    const message = `received ${bytes.length} of ${expectedLength} bytes`;
    throw new ApiError(0, { code: 'network', message });
  }
  return bytes;
}
