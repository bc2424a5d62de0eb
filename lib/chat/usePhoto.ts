import { useEffect, useState } from 'react';

import { useIsOnline } from '../services/ServicesContext';

import type { PhotoSize } from './photos';
import { useChatSession } from './useChat';

export interface PhotoResult {
  uri: string | undefined;
  hasError: boolean;
  retry: () => void;
}

/** Downloads the photo, and again after a failure when the phone is back online. */
export function usePhoto(imageUrl: string, size: PhotoSize): PhotoResult {
  const { photos } = useChatSession();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [uri, setUri] = useState<string>();
  const [hasError, setHasError] = useState(false);

  useEffect(() => {
    if (!uri) photos.loadPhoto(imageUrl, size).then(setUri, () => setHasError(true));
  }, [photos, imageUrl, size, uri, isOnline, attemptCount]);

  function retryDownload(): void {
    setHasError(false);
    setAttemptCount(attemptCount + 1);
  }

  return { uri, hasError: hasError && !uri, retry: retryDownload };
}
