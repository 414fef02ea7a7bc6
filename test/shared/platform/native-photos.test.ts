import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativePhotos } from '@/shared/platform/native/native-photos';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const HEIC_PHOTO = { uri: 'file:///cache/in.heic', width: 800, height: 600 };

function stubManipulator() {
  const image = { saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/out.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

test('the library needs no permission', async () => {
  expect(await nativePhotos.requestPermission('library')).toBe('granted');
});

test('reports a refused camera permission', async () => {
  (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await nativePhotos.requestPermission('camera')).toBe('denied');
});

test('returns no photos when the picker is cancelled', async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickPhotos('library', 3)).toEqual([]);
});

test('drops the photos beyond maxCount from a picker that ignores the limit', async () => {
  const assets = [HEIC_PHOTO, HEIC_PHOTO, HEIC_PHOTO];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await nativePhotos.pickPhotos('library', 2)).toHaveLength(2);
});

test.each([
  [{ canceled: false, assets: [HEIC_PHOTO] }, [HEIC_PHOTO]],
  [{ code: 'ERR_PICK', message: 'Failed to pick media' }, []],
  [null, []],
])('recovers from the pending result %j the photos %j', async (result, expectedPhotos) => {
  (ImagePicker.getPendingResultAsync as jest.Mock).mockResolvedValue(result);

  expect(await nativePhotos.recoverPhotos()).toEqual(expectedPhotos);
});

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('limits the long edge of a %i by %i photo', async (width, height, expectedResizeCalls) => {
  const { context } = stubManipulator();

  await nativePhotos.resizePhoto({ ...HEIC_PHOTO, width, height }, 2048, 0.8);

  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
});

test('converts a HEIC photo that needs no resizing to JPEG', async () => {
  const { image } = stubManipulator();

  await nativePhotos.resizePhoto(HEIC_PHOTO, 2048, 0.8);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the bitmaps even when saving fails', async () => {
  const { context, image } = stubManipulator();
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(nativePhotos.resizePhoto(HEIC_PHOTO, 2048, 0.8)).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
