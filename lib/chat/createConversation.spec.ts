import { createErrorReply } from '../../test/createFakeServer';
import { flushTasks, openConversation, THREAD_ID } from '../../test/openConversation';

import { POLL_INTERVAL_MS } from './createConversation';
import { STORED_MESSAGE_COUNT } from './threadHistory';

const PHOTO = { uri: 'file:///photo.jpg', width: 800, height: 600 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('receiving', () => {
  it('shows a repeated event once', async () => {
    const { chat, socket, listSequences } = await openConversation();
    chat.deliverMessage();

    socket.receiveEvent('message:new', chat.messages[0]);

    expect(listSequences()).toEqual([1]);
  });

  it('ignores an event of another thread', async () => {
    const { chat, listSequences } = await openConversation();

    chat.deliverMessage({ threadId: 'member-2' });

    expect(listSequences()).toEqual([]);
  });

  it('fetches a message whose event was lost', async () => {
    const { chat, listSequences } = await openConversation();
    chat.storeMessage();

    chat.deliverMessage();
    await flushTasks();

    expect(listSequences()).toEqual([1, 2]);
  });

  it('fetches by since after a reconnection', async () => {
    const { chat, server, reconnectSocket, listSequences } = await openConversation();
    chat.deliverMessage();
    chat.deliverMessage();
    chat.storeMessage();

    await reconnectSocket();

    expect(server.requests.at(-1)?.query).toEqual({ since: '1' });
    expect(listSequences()).toEqual([1, 2, 3]);
  });

  it('polls while the socket is down', async () => {
    const { chat, socket, listSequences } = await openConversation();
    socket.close();
    chat.storeMessage();

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(listSequences()).toEqual([1]);
  });

  it('downloads only the newest page after a long absence', async () => {
    const { chat, storeMessages, reconnectSocket, listSequences } = await openConversation();
    chat.deliverMessage();
    storeMessages(999);

    await reconnectSocket();

    expect([listSequences()[0], listSequences().length]).toEqual([951, 50]);
  });

  it('adopts the thread of a restored database', async () => {
    const { chat, history, reconnectSocket } = await openConversation();
    chat.deliverMessage();
    chat.deliverMessage();
    chat.messages.length = 0;
    chat.storeMessage({ text: 'Restored' });

    await reconnectSocket();

    expect(history.state.getState().messages).toMatchObject([{ text: 'Restored' }]);
  });

  it('adopts a restored thread that has reused a sequence', async () => {
    const { chat, history, reconnectSocket } = await openConversation();
    chat.deliverMessage();
    chat.messages.length = 0;
    chat.storeMessage({ id: 'written-after-restore' });

    await reconnectSocket();

    expect(history.state.getState().messages).toMatchObject([{ id: 'written-after-restore' }]);
  });

  it('prepends an older page', async () => {
    const { history, storeMessages, listSequences } = await openConversation();
    const expectedSequences = storeMessages(70).map(({ sequence }) => sequence);
    await history.refreshMessages();

    await history.loadOlderMessages();

    expect(listSequences()).toEqual(expectedSequences);
  });

  it('reports a read mark made offline after reconnecting', async () => {
    const { chat, history, socket, reconnectSocket } = await openConversation();
    chat.deliverMessage();
    socket.close();
    history.markAllRead();

    await reconnectSocket();

    expect(chat.thread.memberReadSequence).toBe(1);
  });
});

describe('sending', () => {
  it('moves an acknowledged message from the outbox to the history', async () => {
    const { sendText, listOutgoing, listSequences } = await openConversation();

    await sendText('Hello');

    expect([listOutgoing(), listSequences()]).toEqual([[], [1]]);
  });

  it('keeps an over-long draft and sends nothing', async () => {
    const { chat, outbox, sendText } = await openConversation();

    await sendText('a'.repeat(2001));

    expect([chat.messages.length, outbox.state.getState().draft.text.length]).toEqual([0, 2001]);
  });

  it('sends messages written offline in order', async () => {
    const { chat, socket, sendText, reconnectSocket } = await openConversation();
    socket.close();
    await sendText('First');
    await sendText('Second');

    await reconnectSocket();

    expect(chat.messages.map(({ text }) => text)).toEqual(['First', 'Second']);
  });

  it('repeats nothing when the server stops between storing and acknowledging', async () => {
    const { chat, socket, sendText, reconnectSocket, listOutgoing, listSequences } =
      await openConversation();
    socket.handleEvent = async (event, payload) => {
      await chat.handleEvent(event, payload);
      socket.handleEvent = chat.handleEvent;
      socket.close();
      throw new Error('socket has been disconnected');
    };
    await sendText('Hello');

    await reconnectSocket();

    expect([chat.messages.length, listSequences(), listOutgoing()]).toEqual([1, [1], []]);
  });

  it('keeps a message queued when the background request fails', async () => {
    const { services, socket, outbox, sendText, listOutgoing } = await openConversation();
    socket.close();
    services.connectivity.setOnline(false);
    await sendText('Hello');

    await outbox.flushMessages('http');

    expect(listOutgoing().map(({ failureMessage }) => failureMessage)).toEqual([undefined]);
  });

  it('sends later messages past a failed one', async () => {
    const { chat, socket, sendText, listOutgoing } = await openConversation();
    socket.handleEvent = () => Promise.reject(new Error('operation has timed out'));
    await sendText('First');
    socket.handleEvent = chat.handleEvent;

    await sendText('Second');

    expect(chat.messages).toMatchObject([{ text: 'Second' }]);
    expect(listOutgoing()).toMatchObject([{ text: 'First', failureMessage: expect.any(String) }]);
  });

  it('uploads a photo once across retries', async () => {
    const { chat, server, socket, outbox, sendText, listOutgoing } = await openConversation();
    const handleUpload = jest.fn(() => ({ data: { url: '/uploads/1' } }));
    server.handlers['POST /uploads'] = handleUpload;
    socket.handleEvent = () => Promise.reject(new Error('operation has timed out'));
    outbox.updateDraft({ image: PHOTO });
    await sendText('');
    socket.handleEvent = chat.handleEvent;

    await outbox.retryMessage(listOutgoing()[0].clientId);

    expect(chat.messages).toMatchObject([{ imageUrl: '/uploads/1' }]);
    expect(handleUpload).toHaveBeenCalledTimes(1);
  });

  it('shows why the server refused a photo', async () => {
    const { server, outbox, sendText, listOutgoing } = await openConversation();
    server.handlers['POST /uploads'] = () => createErrorReply(400, 'invalid_image', 'No photo.');
    outbox.updateDraft({ image: PHOTO });

    await sendText('');

    expect(listOutgoing()).toMatchObject([{ failureMessage: 'No photo.' }]);
  });
});

describe('storage', () => {
  it('keeps the draft and unsent messages across a restart', async () => {
    const { socket, outbox, sendText, restartApp } = await openConversation();
    socket.close();
    await sendText('Unsent');
    outbox.updateDraft({ text: 'Draft' });

    const restarted = await restartApp();

    expect(restarted.outbox.state.getState()).toMatchObject({
      draft: { text: 'Draft' },
      outgoingMessages: [{ text: 'Unsent' }],
    });
  });

  it('keeps the newest messages across a restart', async () => {
    const { chat, restartApp } = await openConversation();
    Array.from({ length: STORED_MESSAGE_COUNT + 1 }, () => chat.deliverMessage());

    const restarted = await restartApp();

    expect(restarted.history.state.getState().messages).toEqual(chat.messages.slice(1));
  });

  it('reports a failed write of the draft', async () => {
    const { services, outbox } = await openConversation();
    services.storage.setItem = () => Promise.reject(new Error('disk is full'));

    outbox.updateDraft({ text: 'Draft' });
    await flushTasks();

    expect(outbox.state.getState().hasStorageError).toBe(true);
  });

  it("leaves nothing on a coach's phone once a reply is sent", async () => {
    const { chat, history, storedValues, sendText } = await openConversation({
      id: 'coach-1',
      role: 'coach',
    });

    chat.deliverMessage({ senderKind: 'member' });
    history.markAllRead();
    await sendText('Reply');
    await flushTasks();

    expect(chat.messages).toHaveLength(2);
    expect([...storedValues].join()).not.toMatch(/member-1|Message 1|Reply/);
  });

  it('drops the messages when a coach loses access', async () => {
    const { chat, server, socket, history } = await openConversation({
      id: 'coach-1',
      role: 'coach',
    });
    chat.deliverMessage({ senderKind: 'member' });
    delete server.handlers[`GET /threads/${THREAD_ID}/messages`];

    socket.receiveEvent('thread:changed', { threadId: THREAD_ID });
    await flushTasks();

    expect(history.state.getState()).toMatchObject({ messages: [], refreshFailure: 'forbidden' });
  });
});
