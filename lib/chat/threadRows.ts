import type { Message } from '../api/generated';
import type { LocalDate } from '../time/localDate';
import { getLocalStamp } from '../time/timeZone';

import type { OutgoingMessage } from './outboxStorage';

export type ThreadRow = { key: string } & (
  | { kind: 'day'; localDate: LocalDate }
  | { kind: 'message'; message: Message; utcOffsetMinutes: number }
  | { kind: 'outgoing'; message: OutgoingMessage }
);

/** Returns the rows newest first, as an inverted list takes them. Days are those of `timeZone`. */
export function listThreadRows(
  messages: Message[],
  outgoingMessages: OutgoingMessage[],
  timeZone: string,
): ThreadRow[] {
  const rows: ThreadRow[] = [];
  let currentDate: LocalDate = '';

  /** Adds a separator if `instant` starts a later day, and returns the instant's UTC offset. */
  function addDaySeparator(instant: string): number {
    const { localDate, utcOffsetMinutes } = getLocalStamp(new Date(instant), timeZone);
    if (localDate > currentDate) {
      rows.push({ key: localDate, kind: 'day', localDate });
      currentDate = localDate;
    }
    return utcOffsetMinutes;
  }

  for (const message of messages) {
    const utcOffsetMinutes = addDaySeparator(message.sentAt);
    rows.push({ key: message.id, kind: 'message', message, utcOffsetMinutes });
  }
  for (const message of outgoingMessages) {
    addDaySeparator(message.createdAt);
    rows.push({ key: message.clientId, kind: 'outgoing', message });
  }
  return rows.reverse();
}
