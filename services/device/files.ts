import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { getDownloadName, sanitizeFileName } from './file-names';
import type { FileStore } from './types';

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function getDownloadFile(userId: string, url: string): File {
  return new File(Paths.cache, 'users', userId, getDownloadName(url));
}

export const files: FileStore = {
  async save(userId, uri) {
    const source = new File(uri);
    const key = `users/${userId}/${randomUUID()}${source.extension}`;
    const destination = new File(Paths.document, key);
    createParentDirectory(destination);
    await source.copy(destination);
    return key;
  },

  async getUri(key) {
    const file = new File(Paths.document, key);
    return file.exists ? file.uri : null;
  },

  async remove(key) {
    const file = new File(Paths.document, key);
    if (file.exists) file.delete();
  },

  async download(userId, url) {
    const destination = getDownloadFile(userId, url);
    if (destination.exists) return destination.uri;
    // Android leaves a partial file behind when a download fails.
    const partial = await File.downloadFileAsync(url, new File(Paths.cache, randomUUID()));
    createParentDirectory(destination);
    await partial.move(destination, { overwrite: true });
    return destination.uri;
  },

  async findDownload(userId, url) {
    const file = getDownloadFile(userId, url);
    return file.exists ? file.uri : null;
  },

  async removeAll(userId) {
    const directories = [
      new Directory(Paths.document, 'users', userId),
      new Directory(Paths.cache, 'users', userId),
      new Directory(Paths.cache, 'temporary'),
    ];
    directories.filter((directory) => directory.exists).forEach((directory) => directory.delete());
  },

  async writeTemporary(fileName, content) {
    const file = new File(Paths.cache, 'temporary', sanitizeFileName(fileName));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file.uri;
  },

  // expo/fetch rejects React Native's `{ uri }` parts and reads a `File` directly.
  async getUploadPart(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`File ${uri} does not exist`);
    return file;
  },
};
