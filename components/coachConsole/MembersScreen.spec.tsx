import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { MemberRow } from '../../lib/api/generated';
import { getChatSession } from '../../lib/chat/chatSession';
import { COACH_PROFILE, createMemberRow } from '../../test/coachFactories';
import { createErrorReply } from '../../test/createFakeServer';
import { getTestInstant } from '../../test/glucoseFactories';
import { renderApp } from '../../test/renderApp';

const WAITING = createMemberRow({
  displayName: 'Anita',
  waitingSince: getTestInstant(-24 * 60).toISOString(),
});
const AT_RISK = createMemberRow({ displayName: 'Omar', risks: ['lows'], lowEpisodeCount: 2 });

function renderList(results: MemberRow[], options: Parameters<typeof renderApp>[0] = {}) {
  const handlers = {
    'GET /members': () => ({ data: { results, next: null } }),
    [`GET /members/${WAITING.id}`]: () => createErrorReply(500, 'server_error'),
  };
  return renderApp({ profile: COACH_PROFILE, handlers, ...options });
}

it('opens on the members who are waiting', async () => {
  await renderList([WAITING, AT_RISK]);

  expect(await screen.findByText('Anita')).toBeVisible();
  expect(screen.queryByText('Omar')).toBeNull();
});

it('flags a member once the wait passes 24 hours', async () => {
  const { services } = await renderList([WAITING]);
  await screen.findByLabelText(/^Anita. Waiting 24 h/);

  await act(async () => services.clock.setNow(getTestInstant(1)));

  expect(screen.getByLabelText(/^Anita. Overdue, waiting 24 h/)).toBeVisible();
});

it('names the risk under the at-risk filter', async () => {
  await renderList([WAITING, AT_RISK]);

  fireEvent.press(await screen.findByRole('tab', { name: 'At risk 1' }));

  expect(screen.getByText('2 lows this week')).toBeVisible();
});

it('lists the members whom the coach has not welcomed', async () => {
  await renderList([WAITING, createMemberRow({ displayName: 'Nadia', isNew: true })]);

  fireEvent.press(await screen.findByRole('checkbox', { name: '1 new' }));

  expect(screen.getByText('Nadia')).toBeVisible();
});

it('opens a waiting member on the chat', async () => {
  await renderList([WAITING]);
  const card = await screen.findByRole('button', { name: /^Anita/ });

  await act(async () => fireEvent.press(card));

  expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
});

it('names a member whose profile does not load', async () => {
  await renderList([WAITING]);
  const card = await screen.findByRole('button', { name: /^Anita/ });

  await act(async () => fireEvent.press(card));

  expect(screen.getByRole('heading', { name: 'Anita' })).toBeVisible();
});

async function renderListWithDraft(results: MemberRow[]) {
  const phone = await renderList(results);
  await screen.findByText('Anita');
  const { outbox } = getChatSession(phone.getAccount()).getConversation(WAITING.id);
  await act(async () => outbox.updateDraft({ text: 'Half a reply' }));
  return phone;
}

it('marks a member with a draft', async () => {
  await renderListWithDraft([WAITING]);

  expect(screen.getByText('Draft')).toBeVisible();
});

it('deletes the draft for a member who has left the list, and says so', async () => {
  const results = [WAITING];
  const { socket, storedValues } = await renderListWithDraft(results);

  results.pop();
  await act(async () => socket.receiveEvent('members:changed', { memberId: WAITING.id }));

  expect(await screen.findByText('Your unsent text to 1 former member was deleted.')).toBeVisible();
  expect([...storedValues.values()].join()).not.toContain('Half a reply');
});

it('searches all members, whatever the filter', async () => {
  await renderList([WAITING, AT_RISK]);

  fireEvent.changeText(await screen.findByLabelText('Search 2 members'), 'om');

  expect(screen.getByText('Omar')).toBeVisible();
});

it('adds a waiting member on a socket event', async () => {
  const results = [AT_RISK];
  const { socket } = await renderList(results);
  await screen.findByText('All caught up');

  results.push(WAITING);
  await act(async () => socket.receiveEvent('members:changed', { memberId: WAITING.id }));

  expect(await screen.findByText('Anita')).toBeVisible();
});

it('does not reload the list behind another screen', async () => {
  const { server, socket } = await renderList([WAITING]);
  const settingsTab = await screen.findByRole('tab', { name: 'Settings' });
  await act(async () => fireEvent.press(settingsTab));
  server.requests.length = 0;

  await act(async () => socket.receiveEvent('members:changed', { memberId: WAITING.id }));

  expect(server.requests).toEqual([]);
});

it('tells a new coach that members will appear', async () => {
  await renderList([]);

  expect(await screen.findByText('No members yet')).toBeVisible();
});

it('loads the list on reconnection', async () => {
  const { services } = await renderList([WAITING], { isOnline: false });
  await screen.findByText('You are offline');

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByText('Anita')).toBeVisible();
});

it('retries after a server error', async () => {
  const handlers = { 'GET /members': () => createErrorReply(500, 'server_error') };
  const { server } = await renderList([], { handlers });
  server.handlers['GET /members'] = () => ({ data: { results: [WAITING], next: null } });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Anita')).toBeVisible();
});

it('turns off e-mail reminders from Settings', async () => {
  const { server } = await renderList([], { route: '/account' });
  const toggle = await screen.findByLabelText('E-mail reminders');

  await act(async () => fireEvent(toggle, 'valueChange', false));
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(server.profile.replyAlertsEnabled).toBe(false);
});

it('signs a coach out from Settings', async () => {
  const { session } = await renderList([], { route: '/account' });

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  const button = screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!;
  await act(async () => fireEvent.press(button));

  expect(session.state.getState().account).toBeUndefined();
});

it('keeps a member out of the console', async () => {
  const { server } = await renderApp({ route: '/members' });

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeVisible();
  expect(server.requests.map(({ path }) => path)).not.toContain('/members');
});

it('takes a coach from sign-in to the list', async () => {
  const { signIn } = await renderList([WAITING], { isSignedIn: false });

  await act(signIn);

  expect(await screen.findByText('Anita')).toBeVisible();
});
