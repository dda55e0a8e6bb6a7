import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { getDownloadName, sanitizeFileName } from './file-names';
import type { FileStore } from './types';

const RECORDING_DIRECTORY = 'recordings';
/** expo-asset keeps the app's own assets, such as the icon font, in the cache under this prefix. */
const ASSET_PREFIX = 'ExponentAsset-';

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function getDownloadFile(userId: string, url: string): File {
  return new File(Paths.cache, 'users', userId, getDownloadName(url));
}

function getRecordingFile(fileName: string): File {
  return new File(Paths.document, RECORDING_DIRECTORY, fileName);
}

function writeFile(file: File, content: Uint8Array | string): string {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

/** Tries every entry, so that one that is in use does not keep the others. */
function deleteEntries(entries: (File | Directory)[]): void {
  for (const entry of entries) {
    try {
      entry.delete();
    } catch {
      // The next clean-up tries again.
    }
  }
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
    // Created first, so that a download that outlasts `clearCache` fails and leaves nothing.
    createParentDirectory(destination);
    // Android leaves a partial file behind when a download fails.
    const partial = new File(destination.parentDirectory, randomUUID());
    await File.downloadFileAsync(url, partial);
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
    ];
    directories.filter((directory) => directory.exists).forEach((directory) => directory.delete());
  },

  async writeTemporary(fileName, content) {
    return writeFile(new File(Paths.cache, 'temporary', sanitizeFileName(fileName)), content);
  },

  // The camera, the pickers and the image scaler each have a directory of their own in the cache.
  async clearCache() {
    deleteEntries(Paths.cache.list().filter((entry) => !entry.name.startsWith(ASSET_PREFIX)));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  async writeRecording(wav) {
    return writeFile(getRecordingFile(`${randomUUID()}.wav`), wav);
  },

  async findRecording(uri) {
    const fileName = Paths.basename(uri);
    const recording = getRecordingFile(fileName);
    // A stored draft may name a recording in the temporary directory.
    const temporaryFile = new File(Paths.cache, 'temporary', fileName);
    if (temporaryFile.exists) {
      createParentDirectory(recording);
      await temporaryFile.move(getRecordingFile(fileName), { overwrite: true });
    }
    return recording.exists ? recording.uri : null;
  },

  async removeRecordingsExcept(keptUris) {
    const directory = new Directory(Paths.document, RECORDING_DIRECTORY);
    if (!directory.exists) return;
    const keptNames = keptUris.map((uri) => Paths.basename(uri));
    deleteEntries(directory.list().filter((entry) => !keptNames.includes(entry.name)));
  },

  // expo/fetch rejects React Native's `{ uri }` parts and reads a `File` directly.
  async getUploadPart(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`File ${uri} does not exist`);
    return file;
  },
};
