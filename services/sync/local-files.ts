import AsyncStorage from '@react-native-async-storage/async-storage';

import { answerDraftSchema, draftsSchema, readDraft, type Drafts } from './drafts';
import { parseState, type PersistedStore } from './persisted-store';

import type { FileStore } from '@/services/device/types';

const DRAFTS_KEY = /^users\/[^/]+\/drafts$/;

function listRecordedDrafts(drafts: Drafts) {
  return Object.keys(drafts).flatMap((key) => {
    const { response, audioUri } = readDraft(drafts, key, answerDraftSchema) ?? {};
    return response && audioUri ? [{ key, response, audioUri }] : [];
  });
}

/** Returns the recordings in the unfinished answers of everyone who has used this phone. */
async function listDraftRecordings(): Promise<string[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => DRAFTS_KEY.test(key));
  const entries = await AsyncStorage.multiGet(keys);
  return entries
    .flatMap(([, text]) => listRecordedDrafts(parseState(text ?? '{}', draftsSchema) ?? {}))
    .map(({ audioUri }) => audioUri);
}

/** Points each draft at its recording's current URI. One whose file is gone keeps only its text. */
export async function relocateDraftRecordings(
  drafts: PersistedStore<Drafts>,
  files: FileStore,
): Promise<void> {
  for (const { key, response, audioUri } of listRecordedDrafts(drafts.getState())) {
    const currentUri = (await files.findRecording(audioUri)) ?? undefined;
    if (currentUri === audioUri) continue;
    await drafts.update((state) => ({ ...state, [key]: { response, audioUri: currentUri } }));
  }
}

/** Call only while no screen holds a recording: it removes those that no draft names. */
export async function removeUnusedRecordings(files: FileStore): Promise<void> {
  await files.removeRecordingsExcept(await listDraftRecordings());
}

/** Removes every file but those of unsent work, which wait for their user's next sign-in. */
export async function removeSignedOutFiles(files: FileStore): Promise<void> {
  // Finding a recording moves it out of the cache if it is there.
  for (const uri of await listDraftRecordings()) await files.findRecording(uri);
  await Promise.all([files.clearCache(), removeUnusedRecordings(files)]);
}
