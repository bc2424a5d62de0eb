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
async function encodeJpeg(sourceUri: string): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker reports a size of 0 when the system gives none, so the decoded image is measured.
  const source = await context.renderAsync();
  if (Math.max(source.width, source.height) > MAX_EDGE_PIXELS) {
    context.resize(
      source.width > source.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS },
    );
  }
  const output = await context.renderAsync();
  const { uri, width, height } = await output.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // A 50-megapixel bitmap holds 200 MB of native memory until garbage collection otherwise.
  for (const sharedObject of [context, source, output]) sharedObject.release();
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
      return asset
        ? { status: 'picked', image: await encodeJpeg(asset.uri) }
        : { status: 'cancelled' };
    },
    // React Native's FormData streams a file from this descriptor, which the DOM types omit.
    createFormPart: async ({ uri }) =>
      ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  };
}
