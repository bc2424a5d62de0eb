import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImageSource, PickedImage } from '../ImageSource';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Re-encoding converts HEIC and drops the GPS tags before the photo leaves the phone. */
async function encodeJpeg(source: PickedImage): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(source.uri);
  if (Math.max(source.width, source.height) > MAX_EDGE_PIXELS) {
    context.resize(
      source.width > source.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS },
    );
  }
  const rendered = await context.renderAsync();
  const { uri, width, height } = await rendered.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return { uri, width, height };
}

export function createDeviceImageSource(): ImageSource {
  return {
    async pickImage(origin) {
      // The system's library picker runs outside the app and needs no permission.
      if (origin === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
      return asset ? { status: 'picked', image: await encodeJpeg(asset) } : { status: 'cancelled' };
    },
    // React Native's FormData streams a file from this descriptor, which the DOM types omit.
    createFormPart: async ({ uri }) =>
      ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  };
}
