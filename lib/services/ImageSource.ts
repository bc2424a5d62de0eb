export type ImageOrigin = 'camera' | 'library';

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export type PickImageResult =
  { status: 'picked'; image: PickedImage } | { status: 'cancelled' } | { status: 'denied' };

export interface ImageSource {
  /** Resolves to a JPEG without metadata. Rejects when the file cannot be decoded. */
  pickImage(origin: ImageOrigin): Promise<PickImageResult>;
  /** Returns the value that `FormData.append` takes to upload `image`. */
  createFormPart(image: PickedImage): Promise<Blob>;
}
