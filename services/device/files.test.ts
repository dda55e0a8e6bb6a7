import { File, Paths } from 'expo-file-system';

import { files } from './files';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const MEDIA_URL = 'https://api.example.com/media/a.wav';

afterEach(() => jest.restoreAllMocks());

it('gives FormData a File, which expo/fetch can read', async () => {
  const uri = await files.writeTemporary('a.wav', 'audio');
  expect(await files.getUploadPart(uri)).toBeInstanceOf(File);
});

it('returns a key that does not depend on the app directory', async () => {
  const key = await files.save('user-1', await files.writeTemporary('a.wav', 'audio'));
  expect(key).toMatch(/^users\/user-1\/[\w-]+\.wav$/);
  expect(await new File((await files.getUri(key)) ?? '').text()).toBe('audio');
});

it('removes only the given user’s files', async () => {
  const uri = await files.writeTemporary('a.wav', 'audio');
  const [removedKey, keptKey] = [await files.save('user-1', uri), await files.save('user-2', uri)];
  await files.removeAll('user-1');

  expect(await files.getUri(removedKey)).toBeNull();
  expect(await files.getUri(keptKey)).not.toBeNull();
});

it('finds a download under a new signature', async () => {
  const uri = await files.download('user-3', `${MEDIA_URL}?signature=old`);
  expect(await files.findDownload('user-3', `${MEDIA_URL}?signature=new`)).toBe(uri);
});

it('does not cache a partial download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
    (destination as File).write('partial');
    throw new Error('connection lost');
  });
  await expect(files.download('user-4', MEDIA_URL)).rejects.toThrow('connection lost');
  expect(await files.findDownload('user-4', MEDIA_URL)).toBeNull();
});

it('refuses to upload a file that the system has deleted', async () => {
  await expect(files.getUploadPart('file:///cache/missing.wav')).rejects.toThrow('does not exist');
});

it('removes temporary files when it clears the cache', async () => {
  const uri = await files.writeTemporary('export.zip', 'archive');
  await files.clearCache();
  expect(new File(uri).exists).toBe(false);
});

it('keeps the app’s own assets when it clears the cache', async () => {
  const iconFont = new File(Paths.cache, 'ExponentAsset-1.ttf');
  iconFont.write('font');
  await files.clearCache();
  expect(iconFont.exists).toBe(true);
});
