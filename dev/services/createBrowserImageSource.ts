import { createDeviceImageSource } from '../../lib/services/device/createDeviceImageSource';
import type { ImageSource } from '../../lib/services/ImageSource';

/** The picker and the encoder run in a browser, but its FormData takes a Blob, not a file URI. */
export function createBrowserImageSource(): ImageSource {
  return {
    ...createDeviceImageSource(),
    createFormPart: async ({ uri }) => (await fetch(uri)).blob(),
  };
}
