import { randomUUID } from 'expo-crypto';

import { api, createFetch, unwrap, type Schemas } from './client';

import type { FileStore } from '@/services/device/types';

/** The longest recording is 3.8 MB, which takes two minutes at 256 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the request options that send `fields` as a form, with the file at the URI `fields.file`. */
export async function buildUploadOptions<Fields extends { file: string } & Record<string, string>>(
  files: FileStore,
  fields: Fields,
) {
  const { file, ...textFields } = fields;
  const form = new FormData();
  Object.entries(textFields).forEach(([name, value]) => form.append(name, value));
  form.append('file', await files.getUploadPart(file));
  return {
    body: fields,
    bodySerializer: () => form,
    fetch: createFetch({ timeoutMs: UPLOAD_TIMEOUT_MS }),
  };
}

export async function uploadFile(files: FileStore, kind: Schemas['FileKind'], uri: string) {
  const options = await buildUploadOptions(files, { kind, file: uri });
  return unwrap(api.PUT('/files/{id}', { ...options, params: { path: { id: randomUUID() } } }));
}
