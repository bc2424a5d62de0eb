import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Message } from '../../lib/api/generated';
import { createFakeChat } from '../../test/createFakeChat';
import { createTestPhone } from '../../test/createTestPhone';
import { getTestInstant } from '../../test/glucoseFactories';
import { renderPhone } from '../../test/renderApp';

const WEEKLY_REVIEW: Partial<Message> = {
  senderKind: 'auto',
  title: 'Your week',
  text: 'You walked on 5 of 7 days.',
  action: { label: 'See the plans', route: '/upgrade' },
};

const COACH_INTRODUCTION: Partial<Message> = { senderKind: 'auto', rule: 'coach_assigned' };

async function renderChat(
  tier: 'free' | 'premium',
  messages: Partial<Message>[],
  route = '/coach',
) {
  const phone = createTestPhone({ profile: { tier } });
  const chat = createFakeChat(phone);
  messages.forEach((message) => chat.storeMessage(message));
  await phone.signIn();
  await renderPhone(phone, route);
  return { ...phone, chat };
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

it('shows a free member automatic messages and the upgrade card, and no send box', async () => {
  await renderChat('free', [WEEKLY_REVIEW]);

  expect(await screen.findByText('Automatic · Your week')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade to Premium' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it.each(['free', 'premium'] as const)('shows the emergency call on the %s tier', async (tier) => {
  await renderChat(tier, []);

  expect(screen.getByText('Chat is not for emergencies.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 995' })).toBeOnTheScreen();
});

it('shows the coach, their credentials and the reply time', async () => {
  await renderChat('premium', []);

  expect(await screen.findByRole('heading', { name: 'Priya Nair' })).toBeOnTheScreen();
  expect(screen.getByText('Dietitian Expect a reply within hours')).toBeOnTheScreen();
});

it.each([
  [24 * 60, 0],
  [24 * 60 + 1, 1],
])('after %d minutes without a reply, shows %d late notice', async (minuteCount, expectedCount) => {
  const sentAt = getTestInstant(-minuteCount).toISOString();
  await renderChat('premium', [{ senderKind: 'member', text: 'Hello', sentAt }]);
  await screen.findByText('Hello');

  expect(screen.queryAllByText('Sorry, this is taking longer')).toHaveLength(expectedCount);
});

it('removes the late notice when the reply arrives', async () => {
  const sentAt = getTestInstant(-48 * 60).toISOString();
  const { chat } = await renderChat('premium', [{ senderKind: 'member', sentAt }]);
  await screen.findByText('Sorry, this is taking longer');

  await act(async () => chat.deliverMessage());

  expect(screen.queryByText('Sorry, this is taking longer')).toBeNull();
});

it('opens the action of an automatic message', async () => {
  await renderChat('free', [WEEKLY_REVIEW]);

  await pressButton('See the plans');

  expect(screen).toHavePathname('/upgrade');
});

it('shows a message as sending until it is acknowledged', async () => {
  const { socket } = await renderChat('premium', []);
  socket.handleEvent = () => new Promise(() => undefined);

  await sendText('Hello');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('changes Sent to Read when the coach reads the message', async () => {
  const { chat, socket } = await renderChat('premium', []);
  await sendText('Hello');
  await screen.findByText('10:00 am · Sent');

  act(() =>
    socket.receiveEvent('message:read', {
      ...chat.thread,
      threadId: chat.thread.id,
      coachReadSequence: 1,
    }),
  );

  expect(screen.getByText('10:00 am · Read')).toBeOnTheScreen();
});

it('retries a failed message', async () => {
  const { chat, socket } = await renderChat('premium', []);
  socket.handleEvent = () => Promise.reject(new Error('operation has timed out'));
  await sendText('Hello');
  await screen.findByText('Not sent. Check your connection and try again.');
  socket.handleEvent = chat.handleEvent;

  await pressButton('Try again');

  expect(await screen.findByText('10:00 am · Sent')).toBeOnTheScreen();
});

it('explains an over-long message and disables Send', async () => {
  await renderChat('premium', []);

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2005));

  expect(screen.getByText(/Remove 5 of its characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps messages readable under an offline notice', async () => {
  const { services } = await renderChat('premium', [{ text: 'Well done' }]);

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  expect(screen.getByText('Well done')).toBeOnTheScreen();
});

it('makes the open thread read-only on a lapse', async () => {
  const { chat, socket } = await renderChat('premium', [{ text: 'Well done' }]);
  Object.assign(chat.thread, { canSend: false, hasLapsed: true, coach: null });

  await act(async () => socket.receiveEvent('thread:changed', { threadId: chat.thread.id }));

  expect(await screen.findByText('Your Premium has ended')).toBeOnTheScreen();
  expect(screen.getByText('Well done')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('offers the settings when the camera is denied', async () => {
  const { services } = await renderChat('premium', []);
  services.imageSource.result = { status: 'denied' };
  await pressButton('Add a photo');

  await pressButton('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('marks messages read while the tab is open', async () => {
  const { chat } = await renderChat('premium', [{}]);

  await act(async () => chat.deliverMessage());

  expect(chat.thread.memberReadSequence).toBe(2);
});

it('counts unread messages on the tab from Today', async () => {
  await renderChat('premium', [WEEKLY_REVIEW, { senderKind: 'member' }, {}], '/');

  expect(await screen.findByRole('tab', { name: /Coach.*2/ })).toBeOnTheScreen();
});

it('opens an unread reply from Today', async () => {
  await renderChat('premium', [{ text: 'Well done' }], '/');

  await pressButton('Priya Nair replied. Well done');

  expect(screen).toHavePathname('/coach');
});

it('shows the newest automatic message on Today', async () => {
  await renderChat('free', [WEEKLY_REVIEW], '/');

  expect(await screen.findByText('You walked on 5 of 7 days.')).toBeOnTheScreen();
});

it.each([
  [[WEEKLY_REVIEW], 1],
  [[WEEKLY_REVIEW, WEEKLY_REVIEW], 0],
])(
  'marks a check-in read from its action on Today only if it is alone',
  async (messages, expected) => {
    const { chat } = await renderChat('free', messages, '/');

    await pressButton('See the plans');

    expect(chat.thread.memberReadSequence).toBe(expected);
  },
);

it('shows no coach card on Today once the check-ins are old', async () => {
  const sentAt = getTestInstant(-4 * 24 * 60).toISOString();
  await renderChat('free', [{ ...WEEKLY_REVIEW, sentAt }], '/');

  await screen.findByRole('tab', { name: /Coach.*1/ });

  expect(screen.queryByText(/^Automatic/)).toBeNull();
});

it('puts a starter prompt in the draft without sending it', async () => {
  const { chat } = await renderChat('premium', [COACH_INTRODUCTION]);

  await pressButton('Hello. Where should I start?');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello. Where should I start?');
  expect(chat.messages).toHaveLength(1);
});

it.each<[string, Partial<Message>]>([
  ['a reply', { text: 'Newest' }],
  ['a safety message', { text: 'Newest', senderKind: 'auto', isSafety: true }],
])('offers no starter prompt after %s', async (_, message) => {
  await renderChat('premium', [COACH_INTRODUCTION, message]);

  await screen.findByText('Newest');

  expect(screen.queryByText('Hello. Where should I start?')).toBeNull();
});
