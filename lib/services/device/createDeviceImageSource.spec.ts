import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createDeviceImageSource } from './createDeviceImageSource';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const SAVED_IMAGE = { uri: 'file:///cache/photo.jpg', width: 800, height: 600 };

/** The picker reports no size, and the image decodes to `decodedSize`. */
function mockLibraryPhoto(decodedSize: { width: number; height: number }) {
  const image = { ...decodedSize, saveAsync: jest.fn(async () => SAVED_IMAGE), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri: 'file:///photo.heic', width: 0, height: 0 }],
  });
  return { context, image };
}

beforeEach(() => jest.resetAllMocks());

it('returns a library photo re-encoded as JPEG', async () => {
  const { image } = mockLibraryPhoto({ width: 800, height: 600 });

  const result = await createDeviceImageSource().pickImage('library');

  expect(result).toEqual({ status: 'picked', image: SAVED_IMAGE });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it.each([
  [{ width: 4000, height: 3000 }, [[{ width: 2048 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 2048, height: 1536 }, []],
])('limits the longer edge of %j to 2048 pixels', async (decodedSize, expectedCalls) => {
  const { context } = mockLibraryPhoto(decodedSize);

  await createDeviceImageSource().pickImage('library');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('reports a closed picker as cancelled', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceImageSource().pickImage('library')).toEqual({ status: 'cancelled' });
});

it('reports a denied camera permission without opening the camera', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await createDeviceImageSource().pickImage('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
