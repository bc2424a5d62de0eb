import type { ApiClient } from '../api/createApiClient';
import { createUpload, getUpload } from '../api/generated';

export type PhotoSize = 'thumbnail' | 'full';

const TRANSFER_TIMEOUT_MS = 60_000;
const CACHED_PHOTO_COUNT = 40;

/** Holds photos in memory only. The system's image loader would write them to its disk cache. */
export interface PhotoCache {
  /** Resolves to a data URI. */
  loadPhoto(imageUrl: string, size: PhotoSize): Promise<string>;
  clearPhotos(): void;
}

/** Resolves to the `imageUrl` for a message in the thread. */
export async function uploadPhoto(api: ApiClient, threadId: string, file: Blob): Promise<string> {
  const form = new FormData();
  form.append('threadId', threadId);
  form.append('file', file);
  const response = await createUpload({
    client: api,
    body: { threadId, file },
    // The generated serializer would turn React Native's file descriptor into JSON.
    bodySerializer: () => form,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data.url;
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createPhotoCache(api: ApiClient): PhotoCache {
  const thumbnailsByUrl = new Map<string, string>();

  async function downloadPhoto(imageUrl: string, size: PhotoSize): Promise<string> {
    const response = await getUpload({
      client: api,
      path: { id: imageUrl.slice(imageUrl.lastIndexOf('/') + 1) },
      query: { size },
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return readDataUri(response.data);
  }

  return {
    clearPhotos: () => thumbnailsByUrl.clear(),
    async loadPhoto(imageUrl, size) {
      if (size === 'full') return downloadPhoto(imageUrl, size);
      const dataUri = thumbnailsByUrl.get(imageUrl) ?? (await downloadPhoto(imageUrl, size));
      // A Map iterates in insertion order, so its first key is the least recently used.
      thumbnailsByUrl.delete(imageUrl);
      thumbnailsByUrl.set(imageUrl, dataUri);
      if (thumbnailsByUrl.size > CACHED_PHOTO_COUNT) {
        thumbnailsByUrl.delete([...thumbnailsByUrl.keys()][0]);
      }
      return dataUri;
    },
  };
}
