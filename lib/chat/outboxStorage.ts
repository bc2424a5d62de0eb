import type { Role } from '../api/generated';
import type { PickedImage } from '../services/ImageSource';
import type { LocalState, LocalValue } from '../store/openLocalState';

export interface MessageDraft {
  text: string;
  image: PickedImage | null;
}

export interface OutgoingMessage extends MessageDraft {
  clientId: string;
  createdAt: string;
  /** Set once the photo is uploaded, so that a retry does not upload it again. */
  imageUrl?: string;
  /** Set once the server has stored the message. */
  sequence?: number;
  /** Set while the message waits for the user to retry or discard it. */
  failureMessage?: string;
}

export interface StoredOutbox {
  draft: MessageDraft;
  outgoingMessages: OutgoingMessage[];
}

export interface OutboxStorage {
  readOutbox(): StoredOutbox;
  writeOutbox(outbox: StoredOutbox): Promise<void>;
}

export type UnsentStatus = 'failed' | 'queued' | 'draft';

export const EMPTY_OUTBOX: StoredOutbox = {
  draft: { text: '', image: null },
  outgoingMessages: [],
};

const MEMBER_OUTBOX: LocalValue<StoredOutbox> = { name: 'chatOutbox', defaultValue: EMPTY_OUTBOX };

/** By thread id. Empty outboxes are absent, so a sent reply leaves no trace of its member. */
export const COACH_OUTBOXES: LocalValue<Record<string, StoredOutbox>> = {
  name: 'coachOutboxes',
  defaultValue: {},
};

function isEmptyOutbox({ draft, outgoingMessages }: StoredOutbox): boolean {
  return draft.text === '' && draft.image === null && outgoingMessages.length === 0;
}

/** Returns the most pressing kind of text in `outbox` that the server has not stored. */
export function getUnsentStatus({ draft, outgoingMessages }: StoredOutbox): UnsentStatus | null {
  if (outgoingMessages.some(({ failureMessage }) => failureMessage)) return 'failed';
  if (outgoingMessages.some(({ sequence }) => sequence === undefined)) return 'queued';
  return draft.text.trim() !== '' || draft.image ? 'draft' : null;
}

export function openOutboxStorage(
  localState: LocalState,
  threadId: string,
  viewerRole: Role,
): OutboxStorage {
  if (viewerRole === 'member') {
    return {
      readOutbox: () => localState.getValue(MEMBER_OUTBOX),
      writeOutbox: (outbox) => localState.setValue(MEMBER_OUTBOX, outbox),
    };
  }
  return {
    readOutbox: () => localState.getValue(COACH_OUTBOXES)[threadId] ?? EMPTY_OUTBOX,
    writeOutbox(outbox) {
      const outboxes = { ...localState.getValue(COACH_OUTBOXES), [threadId]: outbox };
      if (isEmptyOutbox(outbox)) delete outboxes[threadId];
      return localState.setValue(COACH_OUTBOXES, outboxes);
    },
  };
}
