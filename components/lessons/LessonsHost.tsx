import { useEffect } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { GUIDES_SOURCE, LESSONS_SOURCE, TIPS_SOURCE } from '../../lib/lessons/contentSources';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { useToday } from '../../lib/time/useClock';

/** Stores the text of every lesson, guide and tip before a screen needs it, for offline use. */
export function LessonsHost(): null {
  const { content } = useAccount();
  const isOnline = useIsOnline();
  const today = useToday();
  useEffect(() => {
    if (!isOnline) return;
    void content.refreshContent(TIPS_SOURCE);
    void content.refreshContent(LESSONS_SOURCE);
    void content.refreshContent(GUIDES_SOURCE);
  }, [content, isOnline, today]);
  return null;
}
