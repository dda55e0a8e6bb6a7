import { getDownloadName } from '@/services/device/file-names';
import type { FileStore } from '@/services/device/types';

/** Cache Storage keeps files across a reload, as a phone's disk does across a restart. */
const openCache = () => caches.open('tongzhuo-files');
const objectUrls = new Map<string, string>();
const temporaryFileNames = new Map<string, string>();

const getDownloadKey = (userId: string, url: string) => `users/${userId}/${getDownloadName(url)}`;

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
    const cache = await openCache();
    const requests = (await cache.keys()).filter(({ url }) => url.includes(`/users/${userId}/`));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },

  async writeTemporary(fileName, content) {
    const type = fileName.endsWith('.wav') ? 'audio/wav' : '';
    const part = typeof content === 'string' ? content : content.slice();
    const uri = URL.createObjectURL(new Blob([part], { type }));
    temporaryFileNames.set(uri, fileName);
    return uri;
  },

  getUploadPart: fetchBlob,
};
