import { getDownloadName } from '@/services/device/file-names';
import type { FileStore } from '@/services/device/types';

/** Cache Storage keeps files across a reload, as a phone's disk does across a restart. */
const openCache = () => caches.open('tongzhuo-files');
const objectUrls = new Map<string, string>();
const temporaryFileNames = new Map<string, string>();

const getDownloadKey = (userId: string, url: string) =>
  `downloads/users/${userId}/${getDownloadName(url)}`;
const getRecordingKey = (uri: string) => `recordings/${uri.split('/').at(-1)}`;

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}

async function storeBlob(key: string, blob: Blob): Promise<string> {
  await (await openCache()).put(`/${key}`, new Response(blob));
  const uri = URL.createObjectURL(blob);
  objectUrls.set(key, uri);
  return uri;
}

/** An object URL dies with its page, so a recording is stored under the one that it has now. */
async function storeRecording(blob: Blob): Promise<string> {
  const uri = URL.createObjectURL(blob);
  await (await openCache()).put(`/${getRecordingKey(uri)}`, new Response(blob));
  return uri;
}

async function removeMatching(isMatch: (key: string) => boolean): Promise<void> {
  const requests = await (await openCache()).keys();
  const keys = requests.map(({ url }) => new URL(url).pathname.slice(1));
  await Promise.all(keys.filter(isMatch).map(files.remove));
}

export function getTemporaryFileName(uri: string): string | undefined {
  return temporaryFileNames.get(uri);
}

export const files: FileStore = {
  async save(userId, uri) {
    const key = `users/${userId}/${crypto.randomUUID()}`;
    await storeBlob(key, await fetchBlob(uri));
    return key;
  },

  async getUri(key) {
    const response = await (await openCache()).match(`/${key}`);
    if (!response) return null;
    const uri = objectUrls.get(key) ?? URL.createObjectURL(await response.blob());
    objectUrls.set(key, uri);
    return uri;
  },

  async remove(key) {
    await (await openCache()).delete(`/${key}`);
  },

  async download(userId, url) {
    const key = getDownloadKey(userId, url);
    return (await files.getUri(key)) ?? storeBlob(key, await fetchBlob(url));
  },

  findDownload: (userId, url) => files.getUri(getDownloadKey(userId, url)),

  async removeAll(userId) {
    await removeMatching((key) => key.includes(`users/${userId}/`));
  },

  async writeTemporary(fileName, content) {
    const part = typeof content === 'string' ? content : content.slice();
    const uri = URL.createObjectURL(new Blob([part]));
    temporaryFileNames.set(uri, fileName);
    return uri;
  },

  clearCache: () => removeMatching((key) => key.startsWith('downloads/')),

  writeRecording: (wav) => storeRecording(new Blob([wav.slice()], { type: 'audio/wav' })),

  async findRecording(uri) {
    const response = await (await openCache()).match(`/${getRecordingKey(uri)}`);
    return response ? storeRecording(await response.blob()) : null;
  },

  async removeRecordingsExcept(keptUris) {
    const keptKeys = keptUris.map(getRecordingKey);
    await removeMatching((key) => key.startsWith('recordings/') && !keptKeys.includes(key));
  },

  getUploadPart: fetchBlob,
};
