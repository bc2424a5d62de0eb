import type { Message, Role, Thread } from '../api/generated';

export interface ThreadHistory {
  /** Null until the first download. */
  thread: Thread | null;
  /** Ascending by sequence, without gaps. */
  messages: Message[];
  /** The newest sequence that the viewer has seen. Offline, it runs ahead of the server's. */
  readSequence: number;
}

export type ReadSequences = Pick<Thread, 'memberReadSequence' | 'coachReadSequence'>;

export const STORED_MESSAGE_COUNT = 300;

export const EMPTY_HISTORY: ThreadHistory = { thread: null, messages: [], readSequence: 0 };

export function getLastSequence(messages: Message[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

export function hasOlderMessages(messages: Message[]): boolean {
  return (messages[0]?.sequence ?? 1) > 1;
}

export function getReadSequence(sequences: ReadSequences, role: Role): number {
  return role === 'coach' ? sequences.coachReadSequence : sequences.memberReadSequence;
}

/** `first` and `second` must overlap or adjoin, so that the result has no gap. */
export function mergeMessages(first: Message[], second: Message[]): Message[] {
  const messagesBySequence = new Map(
    [...first, ...second].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((left, right) => left.sequence - right.sequence);
}

/** Read sequences only advance, because a socket event can overtake an HTTP response. */
export function mergeReadSequences(thread: Thread, other: ReadSequences | null): Thread {
  return {
    ...thread,
    memberReadSequence: Math.max(thread.memberReadSequence, other?.memberReadSequence ?? 0),
    coachReadSequence: Math.max(thread.coachReadSequence, other?.coachReadSequence ?? 0),
  };
}

/** Applies the server's rule for a new message, whose event does not carry the thread. */
export function updateWaitingSince(thread: Thread, { senderKind, sentAt }: Message): Thread {
  if (senderKind === 'auto') return thread;
  const waitingSince = senderKind === 'coach' ? null : (thread.waitingSince ?? sentAt);
  return { ...thread, waitingSince };
}

export function listUnreadMessages(history: ThreadHistory, viewerRole: Role): Message[] {
  return history.messages.filter(
    ({ sequence, senderKind }) => sequence > history.readSequence && senderKind !== viewerRole,
  );
}

/** Returns the member's messages that await a reply, or none until the oldest of them is held. */
export function listWaitingMessages({
  thread,
  messages,
}: Pick<ThreadHistory, 'thread' | 'messages'>): Message[] {
  const memberMessages = messages.filter(({ senderKind }) => senderKind === 'member');
  const firstIndex = memberMessages.findIndex(({ sentAt }) => sentAt === thread?.waitingSince);
  return firstIndex < 0 ? [] : memberMessages.slice(firstIndex);
}

/** True while nobody has written and the thread ends with the coach's introduction. */
export function isAwaitingFirstMessage({ messages }: ThreadHistory): boolean {
  return (
    messages.at(-1)?.rule === 'coach_assigned' &&
    messages.every(({ senderKind }) => senderKind === 'auto')
  );
}
