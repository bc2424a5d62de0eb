import { createStore, type StoreApi } from 'zustand/vanilla';

import { describeApiError, getErrorCode } from '../api/apiFailure';
import { sendMessage, type Message, type NewMessageRequest } from '../api/generated';
import type { Services } from '../services/Services';
import { createTaskQueue } from '../store/createTaskQueue';

import type { HistoryDependencies, HistoryStore } from './createHistoryStore';
import { validateMessage } from './messageText';
import {
  EMPTY_OUTBOX,
  type MessageDraft,
  type OutboxStorage,
  type OutgoingMessage,
  type StoredOutbox,
} from './outboxStorage';
import { uploadPhoto } from './photos';
import { sendSocketRequest, SocketRefusal } from './socketRequest';

/** `http` is for the background and for a network that blocks the socket. */
type Transport = 'socket' | 'http';

export interface OutboxState extends StoredOutbox {
  /** The last write of the draft or the outbox to the phone failed. */
  hasStorageError: boolean;
}

export interface OutboxStore {
  state: StoreApi<OutboxState>;
  updateDraft(update: Partial<MessageDraft>): void;
  /** Moves a valid draft to the outbox and starts to send it. */
  sendDraft(): Promise<void>;
  retryMessage(clientId: string): Promise<void>;
  discardMessage(clientId: string): void;
  /** Discards the draft and every waiting message. */
  clearOutbox(): void;
  /** Sends the waiting messages in order, until the connection fails. */
  flushMessages(transport?: Transport): Promise<void>;
}

export interface OutboxDependencies extends HistoryDependencies {
  outboxStorage: OutboxStorage;
  services: Pick<Services, 'clock' | 'createId' | 'imageSource'>;
}

function getRefusalCode(error: unknown): string | undefined {
  return error instanceof SocketRefusal ? error.code : getErrorCode(error);
}

function describeSendError(error: unknown): string {
  if (error instanceof SocketRefusal) return error.message;
  return getErrorCode(error) ? describeApiError(error) : 'Check your connection and try again.';
}

export function createOutboxStore(
  dependencies: OutboxDependencies,
  history: HistoryStore,
): OutboxStore {
  const { threadId, api, socket, outboxStorage, services } = dependencies;
  const state = createStore<OutboxState>(() => ({
    ...outboxStorage.readOutbox(),
    hasStorageError: false,
  }));
  const enqueueTask = createTaskQueue();

  function setStorageError(hasStorageError: boolean): void {
    if (hasStorageError !== state.getState().hasStorageError) state.setState({ hasStorageError });
  }

  function saveOutbox(update: Partial<StoredOutbox>): void {
    state.setState(update);
    const { draft, outgoingMessages } = state.getState();
    outboxStorage.writeOutbox({ draft, outgoingMessages }).then(
      () => setStorageError(false),
      () => setStorageError(true),
    );
  }

  function updateMessage(clientId: string, update: Partial<OutgoingMessage>): void {
    saveOutbox({
      outgoingMessages: state
        .getState()
        .outgoingMessages.map((message) =>
          message.clientId === clientId ? { ...message, ...update } : message,
        ),
    });
  }

  function removeMessages(shouldRemove: (message: OutgoingMessage) => boolean): void {
    const { outgoingMessages } = state.getState();
    if (!outgoingMessages.some(shouldRemove)) return;
    saveOutbox({ outgoingMessages: outgoingMessages.filter((message) => !shouldRemove(message)) });
  }

  /** A message leaves the outbox only when the history holds it or has paged past it. */
  function removeDeliveredMessages(): void {
    const { messages } = history.state.getState();
    const firstSequence = messages[0]?.sequence ?? 0;
    removeMessages(
      ({ clientId, sequence = Infinity }) =>
        sequence < firstSequence || messages.some((message) => message.clientId === clientId),
    );
  }

  async function postMessage(body: NewMessageRequest, transport: Transport): Promise<Message> {
    if (transport === 'http') return (await sendMessage({ client: api, body })).data;
    return (await sendSocketRequest<{ message: Message }>(socket, 'message:send', body)).message;
  }

  async function deliverMessage(outgoing: OutgoingMessage, transport: Transport): Promise<void> {
    const { clientId, text, image } = outgoing;
    let { imageUrl } = outgoing;
    if (image && !imageUrl) {
      imageUrl = await uploadPhoto(api, threadId, await services.imageSource.createFormPart(image));
      updateMessage(clientId, { imageUrl });
    }
    const message = await postMessage({ threadId, clientId, text, imageUrl }, transport);
    updateMessage(clientId, { sequence: message.sequence });
    history.receiveMessage(message);
    removeDeliveredMessages();
  }

  function markFailed(clientId: string, error: unknown): void {
    const code = getRefusalCode(error);
    updateMessage(clientId, { failureMessage: describeSendError(error) });
    // The server deletes a photo that no message refers to after a day.
    if (code === 'invalid_image_url') updateMessage(clientId, { imageUrl: undefined });
    if (code === 'not_premium' || code === 'not_found') void history.refreshMessages();
  }

  function flushMessages(transport: Transport = 'socket'): Promise<void> {
    return enqueueTask(async () => {
      // An acknowledged message that the history lacks is sent again: a restore may have lost it.
      const attemptedIds = new Set<string>();
      while (transport === 'http' || socket.isConnected()) {
        const message = state
          .getState()
          .outgoingMessages.find(
            ({ clientId, failureMessage }) => !failureMessage && !attemptedIds.has(clientId),
          );
        if (!message) return;
        attemptedIds.add(message.clientId);
        try {
          await deliverMessage(message, transport);
        } catch (error) {
          // A message that lost its connection stays queued. Its client id makes the resend safe.
          if (!getRefusalCode(error) && !socket.isConnected()) return;
          markFailed(message.clientId, error);
        }
      }
    });
  }

  history.state.subscribe(removeDeliveredMessages);
  removeDeliveredMessages();

  return {
    state,
    flushMessages,
    updateDraft: (update) => saveOutbox({ draft: { ...state.getState().draft, ...update } }),
    discardMessage: (clientId) => removeMessages((message) => message.clientId === clientId),
    clearOutbox: () => saveOutbox(EMPTY_OUTBOX),

    async sendDraft() {
      const { draft, outgoingMessages } = state.getState();
      if (validateMessage(draft.text, draft.image !== null)) return;
      const message: OutgoingMessage = {
        clientId: services.createId(),
        createdAt: services.clock.getNow().toISOString(),
        text: draft.text.trim(),
        image: draft.image,
      };
      saveOutbox({ draft: EMPTY_OUTBOX.draft, outgoingMessages: [...outgoingMessages, message] });
      await flushMessages();
    },

    retryMessage(clientId) {
      updateMessage(clientId, { failureMessage: undefined });
      return flushMessages();
    },
  };
}
