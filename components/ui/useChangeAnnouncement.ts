import { useEffect, useRef } from 'react';

import { announceMessage } from './useAnnouncement';

/** Announces each new value of `text`, but not the initial one. */
export function useChangeAnnouncement(text: string): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== previousText.current) announceMessage(text);
    previousText.current = text;
  }, [text]);
}
