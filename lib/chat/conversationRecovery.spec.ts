import { createErrorReply } from '../../test/createFakeServer';
import { flushTasks, openConversation, THREAD_ID } from '../../test/openConversation';

import { getChatSession } from './chatSession';
import { POLL_INTERVAL_MS } from './createConversation';

const THREAD_ROUTE = `GET /threads/${THREAD_ID}/messages`;
const RECOVERY_ROUTE = 'POST /messages/recover';
const COACH_PROFILE = { id: 'coach-1', role: 'coach' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('after a database restore', () => {
  it('drops a lost message when the next event continues its sequence', async () => {
    const { chat, socket, history } = await openConversation();
    chat.deliverMessage({ id: 'lost' });
    socket.close();
    chat.messages.length = 0;
    chat.storeMessage({ id: 'first' });

    socket.open();
    chat.deliverMessage({ id: 'second' });
    await flushTasks();

    expect(history.state.getState().messages.map(({ id }) => id)).toEqual(['first', 'second']);
  });

  it('offers its signed messages before it replaces them', async () => {
    const { chat, server, history, reconnectSocket } = await openConversation();
    chat.deliverMessage({ id: 'lost', signature: 'signed' });
    chat.deliverMessage({ senderKind: 'auto' });
    chat.messages.length = 0;
    server.handlers[RECOVERY_ROUTE] = ({ body }) => {
      body.messages.forEach(chat.storeMessage);
      return { data: { recoveredCount: 1 } };
    };

    await reconnectSocket();

    expect(history.state.getState().messages.map(({ id }) => id)).toEqual(['lost']);
  });

  it.each([
    [503, [1]],
    [429, [1]],
    [400, []],
    [404, []],
  ])('after status %d to its offer, holds the sequences %j', async (status, expectedSequences) => {
    const { chat, server, listSequences, reconnectSocket } = await openConversation();
    chat.deliverMessage({ signature: 'signed' });
    chat.messages.length = 0;
    server.handlers[RECOVERY_ROUTE] = () => createErrorReply(status, 'refused');

    await reconnectSocket();

    expect(listSequences()).toEqual(expectedSequences);
  });

  it('keeps showing a sent message whose sequence the phone already holds', async () => {
    const { chat, server, socket, outbox, sendText, listOutgoing } = await openConversation();
    chat.deliverMessage();
    socket.close();
    chat.messages.length = 0;
    server.handlers[THREAD_ROUTE] = () => createErrorReply(500, 'server_error');
    await sendText('Hello');

    await outbox.flushMessages('http');

    expect(listOutgoing()).toMatchObject([{ text: 'Hello' }]);
  });

  it('resends an acknowledged message that the thread never showed', async () => {
    const { chat, socket, sendText, reconnectSocket } = await openConversation();
    socket.handleEvent = async () => ({ message: { threadId: THREAD_ID, sequence: 5 } });
    await sendText('Hello');
    socket.handleEvent = chat.handleEvent;

    await reconnectSocket();

    expect(chat.messages).toMatchObject([{ text: 'Hello' }]);
  });
});

it('keeps a first message that arrives during a download', async () => {
  const { chat, server, history, listSequences } = await openConversation();
  const getPage = server.handlers[THREAD_ROUTE];
  server.handlers[THREAD_ROUTE] = (request) => {
    server.handlers[THREAD_ROUTE] = getPage;
    const emptyPage = getPage(request);
    chat.deliverMessage();
    return emptyPage;
  };

  await history.refreshMessages();
  await flushTasks();

  expect(listSequences()).toEqual([1]);
});

it('sends over HTTP while the network blocks the socket', async () => {
  const { chat, socket, sendText } = await openConversation();
  socket.close();
  await sendText('Hello');

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(chat.messages).toMatchObject([{ text: 'Hello' }]);
});

it('sends a queued reply after the coach has left the thread', async () => {
  const { chat, socket, sendText, unsubscribeFromThread, reconnectSocket } =
    await openConversation(COACH_PROFILE);
  socket.close();
  await sendText('Reply');
  unsubscribeFromThread();

  await reconnectSocket();

  expect(chat.messages).toMatchObject([{ text: 'Reply' }]);
});

it("keeps a coach's draft through a restart", async () => {
  const { outbox, restartApp } = await openConversation(COACH_PROFILE);
  outbox.updateDraft({ text: 'Half a reply' });

  const conversation = await restartApp();

  expect(conversation.outbox.state.getState().draft.text).toBe('Half a reply');
});

it("sends a coach's queued reply after a restart, without its thread being opened", async () => {
  const phone = await openConversation(COACH_PROFILE);
  phone.socket.close();
  await phone.sendText('Reply');
  phone.unsubscribeFromThread();
  await flushTasks();
  await phone.restartSession();

  await getChatSession(phone.getAccount()).flushOverHttp();

  expect(phone.chat.messages).toMatchObject([{ text: 'Reply' }]);
});
