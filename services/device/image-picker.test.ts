import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

import { imagePicker } from './image-picker';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn() };
const mockContext = { resize: jest.fn().mockReturnThis(), renderAsync: async () => mockImage };
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function pickImage(width: number, height: number) {
  Object.assign(mockImage, { width, height });
  const result = { canceled: false, assets: [{ uri: 'file:///a.heic' }] } as ImagePickerResult;
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);
  return imagePicker.pick('gallery', { maxDimension: 1000 });
}

beforeEach(() => jest.clearAllMocks());

it('scales the longer side down to the maximum', async () => {
  await pickImage(3000, 4000);
  expect(mockContext.resize).toHaveBeenCalledWith({ height: 1000 });
});

it('re-encodes a small image as JPEG without enlarging it', async () => {
  await pickImage(300, 200);
  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pick('gallery')).toBeNull();
});
