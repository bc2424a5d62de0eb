import type { Message, Thread } from '../lib/api/generated';
import { updateWaitingSince } from '../lib/chat/threadHistory';

import { TEST_NOW } from './createProfile';
import type { TestPhone } from './createTestPhone';

const PAGE_SIZE = 50;
const CATCH_UP_PAGE_SIZE = 200;

export const TEST_COACH = { id: 'coach-1', name: 'Priya Nair', credentials: 'Dietitian' };

export function createMessage(fields: Partial<Message> = {}): Message {
  const { sequence = 1, senderKind = 'coach' } = fields;
  return {
    id: `message-${sequence}`,
    threadId: 'member-1',
    sequence,
    clientId: null,
    senderId: senderKind === 'coach' ? TEST_COACH.id : null,
    senderKind,
    senderName: senderKind === 'coach' ? TEST_COACH.name : '',
    text: `Message ${sequence}`,
    imageUrl: null,
    imageAspectRatio: null,
    title: '',
    rule: '',
    isSafety: false,
    action: null,
    sentAt: TEST_NOW,
    readAt: null,
    signature: null,
    ...fields,
  };
}

/** Adds one thread to `phone`'s fake server and makes its socket reachable. */
export function createFakeChat({ server, socket }: TestPhone, threadId = server.profile.id) {
  const viewerRole = server.profile.role;
  const isPremium = viewerRole === 'coach' || server.profile.tier === 'premium';
  const messages: Message[] = [];
  const thread: Thread = {
    id: threadId,
    coach: isPremium ? TEST_COACH : null,
    canSend: isPremium,
    hasLapsed: false,
    lastSequence: 0,
    waitingSince: null,
    memberReadSequence: 0,
    coachReadSequence: 0,
  };

  /** Stores a message without an event, as if the phone were disconnected. */
  function storeMessage(fields: Partial<Message> = {}) {
    thread.lastSequence = messages.length + 1;
    messages.push(createMessage({ threadId, sequence: thread.lastSequence, ...fields }));
    const message = messages[messages.length - 1];
    Object.assign(thread, updateWaitingSince(thread, message));
    return message;
  }

  function deliverMessage(fields: Partial<Message> = {}) {
    socket.receiveEvent('message:new', storeMessage(fields));
  }

  async function handleEvent(event: string, payload: any) {
    if (event === 'join') return { thread };
    if (event === 'message:read') {
      thread[`${viewerRole}ReadSequence`] = payload.sequence;
      return { ...thread };
    }
    const { clientId, text, imageUrl = null } = payload;
    const storedMessage = messages.find((message) => message.clientId === clientId);
    if (!storedMessage && !thread.canSend) {
      return { error: { code: 'not_premium', message: 'You need Premium to write to a coach.' } };
    }
    return {
      message: storedMessage ?? storeMessage({ clientId, text, imageUrl, senderKind: viewerRole }),
    };
  }

  server.handlers[`GET /threads/${threadId}/messages`] = ({ query }) => {
    if (query.since) {
      const end = Number(query.since) + CATCH_UP_PAGE_SIZE;
      const results = messages.slice(Number(query.since), end);
      return { data: { thread, results, next: end < messages.length ? end : null } };
    }
    const end = query.before ? Number(query.before) - 1 : messages.length;
    const start = Math.max(0, end - PAGE_SIZE);
    return {
      data: { thread, results: messages.slice(start, end), next: start ? start + 1 : null },
    };
  };
  server.handlers['POST /messages'] = async ({ body }) => {
    const { message, error } = await handleEvent('message:send', body);
    return error ? { status: 403, data: error } : { status: 201, data: message };
  };
  socket.isReachable = true;
  socket.handleEvent = handleEvent;

  return { thread, messages, storeMessage, deliverMessage, handleEvent };
}

export type FakeChat = ReturnType<typeof createFakeChat>;
