import type { QueuedWrite } from './sync-state';
import type { SendResult } from './write-queue';

import { api, createFetch, unwrap } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import type { FileStore } from '@/services/device/types';

/** The longest recording is 3.8 MB, which takes four minutes at 128 kbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A stored request was checked against the API's types when it was enqueued. */
type SendRequest = (method: string, path: string, options: object) => Parameters<typeof unwrap>[0];

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

async function buildUploadOptions(files: FileStore, audioFileKey: string) {
  const uri = await files.getUri(audioFileKey);
  if (uri === null) return null;

  const body = new FormData();
  body.append('kind', 'audio');
  body.append('file', await files.getUploadPart(uri));
  return { body, fetch: createFetch({ timeoutMs: UPLOAD_TIMEOUT_MS }) };
}

export async function sendWrite(write: QueuedWrite, files: FileStore): Promise<SendResult> {
  const { method, path, params, body } = write.request;
  try {
    const options = write.audioFileKey
      ? await buildUploadOptions(files, write.audioFileKey)
      : { body };
    if (options === null) {
      const message = `recording ${write.audioFileKey} is not in the file store`;
      return { outcome: 'refused', error: { status: 0, code: 'recording_missing', message } };
    }
    // `configureApi` replaces the methods of `api`, so this one is read at each call.
    const sendRequest = api.request as unknown as SendRequest;
    const data = await unwrap(sendRequest(method, path, { params: { path: params }, ...options }));
    return { outcome: 'accepted', data };
  } catch (error) {
    if (!isRefusal(error)) return { outcome: 'deferred' };
    const { status, code, message } = error;
    return { outcome: 'refused', error: { status, code, message } };
  }
}
