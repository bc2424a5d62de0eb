import type { ImageSource, PickImageResult } from '../../lib/services/ImageSource';

export interface FakeImageSource extends ImageSource {
  /** The outcome of the next pick. */
  result: PickImageResult;
}

/** For screen tests, which have no picker. */
export function createFakeImageSource(): FakeImageSource {
  const imageSource: FakeImageSource = {
    result: { status: 'picked', image: { uri: 'file:///photo.jpg', width: 800, height: 600 } },
    pickImage: async () => imageSource.result,
    createFormPart: async ({ uri }) => new Blob([uri], { type: 'image/jpeg' }),
  };
  return imageSource;
}
