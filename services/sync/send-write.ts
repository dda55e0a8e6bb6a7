import type { QueuedWrite } from './sync-state';
import type { SendResult } from './write-queue';

import { api, createFetch, PROXY_ERROR_CODE, unwrap } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { buildUploadOptions } from '@/services/api/upload-file';
import type { FileStore } from '@/services/device/types';

/** The longest recording is 3.8 MB, which takes four minutes at 128 kbit/s. */
const QUEUED_UPLOAD_TIMEOUT_MS = 300_000;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const STATUS_CONTENT_TOO_LARGE = 413;

/** A stored request was checked against the API's types when it was enqueued. */
type SendRequest = (method: string, path: string, options: object) => Parameters<typeof unwrap>[0];

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  // A school's filter or a proxy without a backend answers 403 or 404 to a valid write.
  if (error.code === PROXY_ERROR_CODE) return error.status === STATUS_CONTENT_TOO_LARGE;
  return (
    error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

async function buildRecordingOptions(files: FileStore, audioFileKey: string) {
  const uri = await files.getUri(audioFileKey);
  if (uri === null) return null;

  const options = await buildUploadOptions(files, { kind: 'audio', file: uri });
  return { ...options, fetch: createFetch({ timeoutMs: QUEUED_UPLOAD_TIMEOUT_MS }) };
}

export async function sendWrite(write: QueuedWrite, files: FileStore): Promise<SendResult> {
  const { method, path, params, body } = write.request;
  try {
    const options = write.audioFileKey
      ? await buildRecordingOptions(files, write.audioFileKey)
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
