import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../lib/accounts/useAccount';
import { GUIDES_SOURCE, LESSONS_SOURCE, TIPS_SOURCE } from '../../lib/lessons/contentSources';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { useToday } from '../../lib/time/useClock';

/** Stores the text of every lesson, guide and tip before a screen needs it, for offline use. */
export function LessonsHost(): null {
  const { content, sync } = useAccount();
  const isOnline = useIsOnline();
  const today = useToday();
  // A stalled network can recover with no change of `isOnline`; the next sync shows that it has.
  const lastSyncedAt = useStore(sync.state, (state) => state.lastSyncedAt);
  useEffect(() => {
    if (!isOnline) return;
    void content.refreshContent(TIPS_SOURCE);
    void content.refreshContent(LESSONS_SOURCE);
    void content.refreshContent(GUIDES_SOURCE);
  }, [content, isOnline, today, lastSyncedAt]);
  return null;
}
