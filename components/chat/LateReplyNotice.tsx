import type { ReactElement } from 'react';

import { classifyWait } from '../../lib/chat/replyTime';
import { useNow } from '../../lib/time/useClock';
import { Notice } from '../ui/Notice';

export function LateReplyNotice({ waitingSince }: { waitingSince: string }): ReactElement | null {
  const durationMs = useNow().getTime() - Date.parse(waitingSince);
  if (classifyWait(durationMs) !== 'overdue') return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      title="Sorry, this is taking longer"
      message="If you feel unwell, do not wait for a reply. Call your doctor."
    />
  );
}
