import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';

import { saveAnswer } from './attempts';
import { answerDraftSchema, readDraft, writeDraft } from './drafts';
import { removeSignedOutFiles } from './local-files';
import { openUserSync } from './user-sync';

import { configureApi } from '@/services/api/client';
import { files } from '@/services/device/files';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const DRAFT_KEY = 'answers/drinks/1';
const WAV = Uint8Array.of(1, 2, 3);

async function storeDraft(userId: string, audioUri: string) {
  const sync = await openUserSync(userId, files);
  await writeDraft(sync, DRAFT_KEY, { response: { text: '茶' }, audioUri });
  await sync.close();
}

/** Writes the recording once the user's data is open, as a screen does. */
async function storeRecordedDraft(userId: string) {
  const sync = await openUserSync(userId, files);
  const audioUri = await files.writeRecording(WAV);
  await writeDraft(sync, DRAFT_KEY, { response: { text: '茶' }, audioUri });
  await sync.close();
  return audioUri;
}

async function loadDraft(userId: string) {
  const sync = await openUserSync(userId, files);
  await sync.close();
  return readDraft(sync.drafts.getState(), DRAFT_KEY, answerDraftSchema);
}

async function loadDraftRecording(userId: string) {
  const draft = await loadDraft(userId);
  return [...(await new File(draft?.audioUri ?? '').bytes())];
}

beforeEach(async () => {
  await AsyncStorage.clear();
  configureApi({ baseUrl: 'http://api.test', fetch: () => Promise.reject(new TypeError()) });
});

describe('a recording in a draft', () => {
  it('survives a purge of the cache', async () => {
    await storeRecordedDraft('mei');
    Paths.cache.list().forEach((entry) => entry.delete());

    expect(await loadDraftRecording('mei')).toEqual([...WAV]);
  });

  it('survives a sign-out and another user’s sign-in', async () => {
    await storeRecordedDraft('mei');
    await removeSignedOutFiles(files);
    await loadDraft('omar');

    expect(await loadDraftRecording('mei')).toEqual([...WAV]);
  });

  it('is found after the app’s directory has moved', async () => {
    const uri = await storeRecordedDraft('mei');
    await storeDraft('mei', `file:///previous/recordings/${Paths.basename(uri)}`);

    expect(await loadDraftRecording('mei')).toEqual([...WAV]);
  });

  it('is moved out of the temporary directory before a sign-out empties it', async () => {
    await storeDraft('mei', await files.writeTemporary('take.wav', WAV));
    await removeSignedOutFiles(files);

    expect(await loadDraftRecording('mei')).toEqual([...WAV]);
  });

  it('leaves the text when its file is gone', async () => {
    await storeDraft('mei', 'file:///recordings/missing.wav');

    expect(await loadDraft('mei')).toEqual({ response: { text: '茶' } });
  });

  it('is erased with the account', async () => {
    const uri = await storeRecordedDraft('mei');
    await (await openUserSync('mei', files)).eraseLocalData();

    expect(new File(uri).exists).toBe(false);
  });
});

it('removes at start-up a recording that no draft names', async () => {
  const uri = await files.writeRecording(WAV);
  await loadDraft('mei');

  expect(new File(uri).exists).toBe(false);
});

describe('signing out', () => {
  function writePickedPhoto() {
    const photo = new File(Paths.cache, 'ImagePicker', 'menu.jpg');
    photo.create({ intermediates: true });
    return photo.uri;
  }

  it.each([
    ['an export', () => files.writeTemporary('export.zip', 'zip')],
    ['a practice recording', () => files.writeRecording(WAV)],
    ['a picked photo', writePickedPhoto],
    ['downloaded audio', () => files.download('mei', 'https://api.example.com/media/a.wav')],
  ])('removes %s', async (_name, writeFile) => {
    const file = new File(await writeFile());
    expect(file.exists).toBe(true);

    await removeSignedOutFiles(files);

    expect(file.exists).toBe(false);
  });

  it('keeps a recording that waits in the queue', async () => {
    const sync = await openUserSync('mei', files);
    await saveAnswer(
      sync,
      { submissionId: 'attempt', title: 'Drinks', isOnServer: true },
      { exerciseId: '1', response: {}, score: null, audioUri: await files.writeRecording(WAV) },
    );
    await sync.close();

    await removeSignedOutFiles(files);

    const [upload] = sync.store.getState().writes;
    expect(await files.getUri(upload?.audioFileKey ?? '')).not.toBeNull();
  });
});
