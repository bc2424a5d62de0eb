import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { Profile } from '../../lib/api/generated';
import { getChatSession } from '../../lib/chat/chatSession';
import { MINUTE_MS } from '../../lib/time/localDate';
import { COACH_PROFILE, createCoachedMember, MEMBER_ID } from '../../test/coachFactories';
import { createFakeChat, type FakeChat } from '../../test/createFakeChat';
import type { RecordFixtures } from '../../test/createFakeRecordTable';
import { createErrorReply } from '../../test/createFakeServer';
import type { TestPhone } from '../../test/createTestPhone';
import { createGlucoseReading, createOffScaleReading } from '../../test/glucoseFactories';
import { createTestInsulin } from '../../test/medicationFactories';
import { renderApp } from '../../test/renderApp';

const MEMBER_PATH = `/members/${MEMBER_ID}`;
const RECORDS = {
  glucose: [createGlucoseReading(63, -24 * 60, { note: 'Shaky at the bus stop' })],
  medications: [createTestInsulin()],
};

async function renderMember(profile: Partial<Profile> = {}, records: RecordFixtures = RECORDS) {
  let initialValues = new Map<string, string>();
  let chat!: FakeChat;
  const phone = await renderApp({
    route: MEMBER_PATH,
    profile: COACH_PROFILE,
    handlers: createCoachedMember(profile, records).handlers,
    prepare: (preparedPhone) => {
      chat = createFakeChat(preparedPhone, MEMBER_ID);
      chat.storeMessage({ text: 'Hi', senderKind: 'member' });
      initialValues = new Map(preparedPhone.storedValues);
    },
  });
  await screen.findByRole('heading', { name: 'Marcus Bell' });
  return { ...phone, chat, initialValues };
}

async function pressControl(role: 'button' | 'tab' | 'radio', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

function listWrites({ server }: TestPhone) {
  return server.requests.filter(
    ({ method, path }) => method !== 'GET' && path.startsWith('/members'),
  );
}

it("summarises the week in the member's unit", async () => {
  await renderMember({ glucoseUnit: 'mmol' });

  expect(screen.getByText(/^Lowest 3.5 mmol\/L/)).toBeVisible();
});

it.each([
  ['lo', '1 very low this week'],
  ['hi', '1 very high this week'],
] as const)('alerts to a week whose only reading is %s', async (display, expectedTitle) => {
  await renderMember({}, { offScaleReadings: [createOffScaleReading(display, -60)] });

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.queryByText('No readings this week')).toBeNull();
});

it("summarises the week in the member's time zone", async () => {
  await renderMember({ timeZone: 'America/Chicago' });

  expect(screen.getByText('Their time: 8:00 pm')).toBeVisible();
  expect(screen.getByText('5 Jan to 11 Jan')).toBeVisible();
});

it("writes nothing of the member to the coach's storage", async () => {
  const { storedValues, initialValues } = await renderMember();

  await pressControl('tab', 'Logs');
  await screen.findByText('Shaky at the bus stop');
  for (const log of ['Food', 'Doses', 'Weight', 'Steps', 'Activity', 'Blood pressure', 'HbA1c']) {
    await pressControl('radio', log);
  }
  await pressControl('tab', 'Chat');
  await screen.findByText('Hi');
  await pressControl('tab', 'Notes');
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(storedValues).toEqual(initialValues);
});

it('offers no control on a dose', async () => {
  await renderMember();

  await pressControl('tab', 'Logs');
  await pressControl('radio', 'Doses');

  expect(screen.getAllByText(/Insulin glargine/).length).toBeGreaterThan(1);
  expect(screen.queryByRole('button', { name: /glargine|taken|skip/i })).toBeNull();
});

it('clears the member when access ends', async () => {
  const { server, socket } = await renderMember();
  server.handlers[`GET ${MEMBER_PATH}`] = () => createErrorReply(404, 'not_found');

  await act(async () => socket.receiveEvent('members:changed', { memberId: MEMBER_ID }));

  expect(await screen.findByText('No longer your member')).toBeVisible();
  expect(screen.queryByText(/^Lowest/)).toBeNull();
});

it('drops a record that the member deletes while the week is open', async () => {
  const { server } = await renderMember();
  Object.assign(server.handlers, createCoachedMember().handlers);

  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

  expect(screen.getByText('No readings this week')).toBeVisible();
});

it('drops the messages from memory when the coach leaves the member', async () => {
  const { getAccount } = await renderMember();
  await pressControl('tab', 'Chat');
  await screen.findByText('Hi');

  await pressControl('button', 'Back');

  const { history } = getChatSession(getAccount()).getConversation(MEMBER_ID);
  expect(history.state.getState().messages).toEqual([]);
});

it('opens a member who has not onboarded', async () => {
  await renderMember({ isOnboarded: false, condition: null, enrolment: null });

  expect(screen.getByText(/has not finished setting up/)).toBeVisible();
});

it('shows a saved target in the summary', async () => {
  await renderMember();
  await pressControl('button', 'Edit targets');

  fireEvent.changeText(await screen.findByLabelText('Steps a day'), '8500');
  await pressControl('button', 'Save targets');

  expect(await screen.findByText('8,500')).toBeVisible();
});

it('warns of lows before a target change for a member on insulin', async () => {
  await renderMember();

  await pressControl('button', 'Edit targets');

  expect(await screen.findByText(/can cause lows/)).toBeVisible();
});

it('sends no carb target under the minimum for pregnancy', async () => {
  const phone = await renderMember({ maternityStatus: 'pregnant', dailyCarbG: 175 });
  await pressControl('button', 'Edit targets');

  fireEvent.changeText(await screen.findByLabelText('Carbs a day'), '174');
  await pressControl('button', 'Save targets');

  expect(screen.getByText(/175 to 400/)).toBeVisible();
  expect(listWrites(phone)).toEqual([]);
});

it('puts a saved reply in the draft', async () => {
  const { server } = await renderMember();
  const results = [{ id: 'reply-1', text: 'Ask your doctor.', createdAt: '2027-01-01T00:00:00Z' }];
  server.handlers['GET /saved-replies'] = () => ({ data: { results, next: null } });
  await pressControl('tab', 'Chat');

  await pressControl('button', 'Saved replies');
  await pressControl('button', 'Ask your doctor.');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Ask your doctor.');
});

it("leads from the chat to the week's lows", async () => {
  await renderMember();
  await pressControl('tab', 'Chat');

  await pressControl('button', '1 low this week. See the week');

  expect(screen.getByText(/^Lowest 63/)).toBeVisible();
});

it.each([
  [false, 2],
  [true, undefined],
])('gives an automatic message with isSafety %s a line limit of %s', async (isSafety, expected) => {
  const { chat } = await renderMember();
  chat.storeMessage({ senderKind: 'auto', text: 'Advice', isSafety });

  await pressControl('tab', 'Chat');

  expect((await screen.findByText('Advice')).props.numberOfLines).toBe(expected);
});

it('repeats a waiting question after automatic messages', async () => {
  const { chat } = await renderMember();
  chat.storeMessage({ senderKind: 'auto' });

  await pressControl('tab', 'Chat');

  expect(await screen.findByText('“Hi”')).toBeVisible();
});

it('offers no resolution of a question that is not downloaded', async () => {
  const { chat } = await renderMember();
  Array.from({ length: 50 }, () => chat.storeMessage({ senderKind: 'auto' }));

  await pressControl('tab', 'Chat');
  await screen.findByText('Message 51');

  expect(screen.queryByRole('button', { name: 'No reply needed' })).toBeNull();
});

async function resolveWaitingMessage() {
  const phone = await renderMember();
  phone.server.handlers[`PUT ${MEMBER_PATH}/resolution`] = ({ body }) => {
    phone.chat.thread.waitingSince = null;
    return { data: { ...body, previousSequence: 0 } };
  };
  await pressControl('tab', 'Chat');
  await pressControl('button', 'No reply needed');
  return phone;
}

it('resolves the messages on screen without a reply', async () => {
  const phone = await resolveWaitingMessage();

  expect(listWrites(phone)).toMatchObject([{ body: { sequence: 1 } }]);
  expect(screen.queryByRole('button', { name: 'No reply needed' })).toBeNull();
});

it('undoes a resolution with the previous sequence', async () => {
  const phone = await resolveWaitingMessage();

  await pressControl('button', 'Undo');

  expect(listWrites(phone).at(-1)?.body).toEqual({ sequence: 0 });
});

async function typeNote(text: string) {
  await pressControl('tab', 'Notes');
  await pressControl('button', 'Add a note');
  fireEvent.changeText(screen.getByLabelText('Your note'), text);
}

it('retries a failed note with the same id and text', async () => {
  const phone = await renderMember();
  await typeNote('Prefers evenings');

  await pressControl('button', 'Save');
  await pressControl('button', 'Save');

  const [firstRequest, secondRequest] = listWrites(phone);
  expect(firstRequest.body).toEqual({ text: 'Prefers evenings' });
  expect(secondRequest).toEqual(firstRequest);
});

it('keeps an unsaved note after Keep editing', async () => {
  await renderMember();
  await typeNote('Prefers evenings');

  await pressControl('button', 'Close');
  await pressControl('button', 'Keep editing');

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Prefers evenings');
});

it('says above the chat that alerts are missing when the logs fail to load', async () => {
  await renderApp({
    route: `${MEMBER_PATH}?section=chat`,
    profile: COACH_PROFILE,
    handlers: {
      ...createCoachedMember().handlers,
      [`GET ${MEMBER_PATH}/records`]: () => createErrorReply(500, 'server_error'),
    },
    prepare: (phone) => void createFakeChat(phone, MEMBER_ID),
  });

  expect(await screen.findByText(/any alerts are missing/)).toBeVisible();
});
