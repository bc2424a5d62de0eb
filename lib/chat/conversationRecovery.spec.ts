import { createErrorReply } from '../../test/createFakeServer';
import { flushTasks, openConversation, THREAD_ID } from '../../test/openConversation';

import { POLL_INTERVAL_MS } from './createConversation';

const THREAD_ROUTE = `GET /threads/${THREAD_ID}/messages`;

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
  const { chat, socket, sendText, unfollowThread, reconnectSocket } = await openConversation({
    id: 'coach-1',
    role: 'coach',
  });
  socket.close();
  await sendText('Reply');
  unfollowThread();

  await reconnectSocket();

  expect(chat.messages).toMatchObject([{ text: 'Reply' }]);
});
