import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '../api/apiFailure';
import type { ApiClient } from '../api/createApiClient';
import { listThreadMessages, type Message, type MessagePage, type Role } from '../api/generated';
import type { SocketClient } from '../services/SocketClient';
import { createTaskQueue } from '../store/createTaskQueue';
import type { LocalState, LocalValue } from '../store/openLocalState';

import { sendSocketRequest } from './socketRequest';
import { submitMessageCopies } from './submitMessageCopies';
import {
  EMPTY_HISTORY,
  getLastSequence,
  getReadSequence,
  mergeMessages,
  mergeReadSequences,
  STORED_MESSAGE_COUNT,
  updateWaitingSince,
  type ReadSequences,
  type ThreadHistory,
} from './threadHistory';

const STORED_HISTORY: LocalValue<ThreadHistory> = {
  name: 'chatHistory',
  defaultValue: EMPTY_HISTORY,
};

export interface HistoryState extends ThreadHistory {
  /** The outcome of the last refresh. `forbidden` means that the viewer's access has ended. */
  refreshFailure: 'failed' | 'forbidden' | null;
  olderPageStatus: 'idle' | 'loading' | 'failed';
}

/** No method rejects: a failure is in `state`. */
export interface HistoryStore {
  state: StoreApi<HistoryState>;
  /** Downloads the thread and the messages that follow the newest one held. */
  refreshMessages(): Promise<void>;
  loadOlderMessages(): Promise<void>;
  /** Appends the next message of a verified thread. Otherwise it refreshes. */
  receiveMessage(message: Message): void;
  /** Call when events may be missed. The next message then causes a refresh. */
  markUnverified(): void;
  /** Drops every message, after any download in progress. */
  clearMessages(): Promise<void>;
  receiveReadSequences(sequences: ReadSequences): void;
  markAllRead(): void;
}

export interface HistoryDependencies {
  threadId: string;
  viewerRole: Role;
  api: ApiClient;
  socket: SocketClient;
  /** Null keeps the thread in memory only. */
  localState: LocalState | null;
}

export function createHistoryStore(dependencies: HistoryDependencies): HistoryStore {
  const { threadId, viewerRole, api, socket, localState } = dependencies;
  const state = createStore<HistoryState>(() => ({
    ...(localState?.getValue(STORED_HISTORY) ?? EMPTY_HISTORY),
    refreshFailure: null,
    olderPageStatus: 'idle',
  }));
  const enqueueTask = createTaskQueue();
  let queuedRefresh: Promise<void> | undefined;
  // True while `messages` is known to match the server's thread. A restored database reuses
  // sequences, so the next sequence alone does not prove that a message continues this copy.
  let isVerified = false;

  function saveHistory(update: Partial<ThreadHistory>): void {
    const previous = state.getState();
    const { thread, messages, readSequence } = { ...previous, ...update };
    const isUnchanged =
      messages === previous.messages &&
      readSequence === previous.readSequence &&
      JSON.stringify(thread) === JSON.stringify(previous.thread);
    if (isUnchanged) return;
    state.setState(update);
    const stored = { thread, messages: messages.slice(-STORED_MESSAGE_COUNT), readSequence };
    // The server holds every message, so a failed write costs only another download.
    localState?.setValue(STORED_HISTORY, stored).catch(() => undefined);
  }

  async function fetchPage(query: { since?: number; before?: number }): Promise<MessagePage> {
    return (await listThreadMessages({ client: api, path: { id: threadId }, query })).data;
  }

  function applyPage(page: MessagePage, base: ThreadHistory): void {
    saveHistory({
      thread: mergeReadSequences(page.thread, base.thread),
      messages:
        page.results.length > 0 ? mergeMessages(base.messages, page.results) : base.messages,
      readSequence: Math.max(base.readSequence, getReadSequence(page.thread, viewerRole)),
    });
  }

  async function downloadNewMessages(): Promise<void> {
    const newestMessage = state.getState().messages.at(-1);
    if (newestMessage) {
      // The page overlaps by one message, because a restored database reuses sequences.
      const page = await fetchPage({ since: newestMessage.sequence - 1 });
      if (page.results[0]?.id !== newestMessage.id) {
        isVerified = false;
        if (viewerRole === 'member') await submitMessageCopies(api, state.getState().messages);
      } else if (page.next === null) {
        return applyPage({ ...page, results: page.results.slice(1) }, state.getState());
      }
    }
    // After a long absence or a database restore, the newest page replaces what the phone holds.
    isVerified = false;
    applyPage(await fetchPage({}), EMPTY_HISTORY);
  }

  function reportReadSequence(): void {
    const { thread, readSequence } = state.getState();
    if (!thread || !socket.isConnected()) return;
    if (readSequence <= getReadSequence(thread, viewerRole)) return;
    // After a failure the server's sequence stays behind, so the next refresh reports it again.
    sendSocketRequest<ReadSequences>(socket, 'message:read', { threadId, sequence: readSequence })
      .then(receiveReadSequences)
      .catch(() => undefined);
  }

  function refreshMessages(): Promise<void> {
    queuedRefresh ??= enqueueTask(async () => {
      queuedRefresh = undefined;
      try {
        await downloadNewMessages();
        isVerified = socket.isConnected();
        state.setState({ refreshFailure: null });
        reportReadSequence();
      } catch (error) {
        const isForbidden = getErrorCode(error) === 'not_found';
        if (isForbidden) saveHistory(EMPTY_HISTORY);
        state.setState({ refreshFailure: isForbidden ? 'forbidden' : 'failed' });
      }
    });
    return queuedRefresh;
  }

  function receiveReadSequences(sequences: ReadSequences): void {
    const { thread, readSequence } = state.getState();
    if (!thread) return;
    saveHistory({
      thread: mergeReadSequences(thread, sequences),
      readSequence: Math.max(readSequence, getReadSequence(sequences, viewerRole)),
    });
  }

  async function downloadOlderPage(): Promise<void> {
    const before = state.getState().messages[0]?.sequence;
    if (before === undefined) return;
    const page = await fetchPage({ before });
    saveHistory({ messages: mergeMessages(page.results, state.getState().messages) });
  }

  return {
    state,
    refreshMessages,
    receiveReadSequences,

    async loadOlderMessages() {
      if (state.getState().olderPageStatus === 'loading') return;
      state.setState({ olderPageStatus: 'loading' });
      await enqueueTask(downloadOlderPage).then(
        () => state.setState({ olderPageStatus: 'idle' }),
        () => state.setState({ olderPageStatus: 'failed' }),
      );
    },

    receiveMessage(message) {
      const { thread, messages } = state.getState();
      const expectedSequence = getLastSequence(messages) + 1;
      if (!thread || !isVerified || message.sequence > expectedSequence) void refreshMessages();
      else if (message.sequence === expectedSequence) {
        saveHistory({
          thread: updateWaitingSince(thread, message),
          messages: [...messages, message],
        });
      }
    },

    markUnverified() {
      isVerified = false;
    },

    clearMessages: () =>
      enqueueTask(async () => state.setState({ ...EMPTY_HISTORY, refreshFailure: null })),

    markAllRead() {
      const { messages, readSequence } = state.getState();
      if (getLastSequence(messages) <= readSequence) return;
      saveHistory({ readSequence: getLastSequence(messages) });
      reportReadSequence();
    },
  };
}
