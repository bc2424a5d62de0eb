import type { Message } from '../api/generated';
import { DAY_MS } from '../time/localDate';

import { listUnreadMessages, type ThreadHistory } from './threadHistory';

/** An automatic message quotes the member's recent numbers, which go out of date. */
const NUDGE_LIFETIME_MS = 3 * DAY_MS;

/**
 * Returns the message for Today. In order: an unread safety message, an unread reply of the coach,
 * a safety message of the last day, the newest automatic message.
 */
export function selectNudge(history: ThreadHistory, now: Date): Message | undefined {
  const getAgeMs = ({ sentAt }: Message): number => now.getTime() - Date.parse(sentAt);
  const recentMessages = history.messages
    .filter((message) => message.senderKind === 'auto' && getAgeMs(message) < NUDGE_LIFETIME_MS)
    .reverse();
  const safetyMessage = recentMessages.find(({ isSafety }) => isSafety);
  if (safetyMessage && safetyMessage.sequence > history.readSequence) return safetyMessage;

  const unreadReply = listUnreadMessages(history, 'member')
    .reverse()
    .find(({ senderKind }) => senderKind === 'coach');
  if (unreadReply) return unreadReply;
  return safetyMessage && getAgeMs(safetyMessage) < DAY_MS ? safetyMessage : recentMessages[0];
}
