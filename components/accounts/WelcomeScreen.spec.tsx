import { AxiosError } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createErrorReply, VALID_CODE } from '../../test/createFakeServer';
import { renderApp } from '../../test/renderApp';

function submitEmail(email = 'mei@example.com') {
  fireEvent.changeText(screen.getByLabelText('Your e-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

it('opens Today for a returning member as soon as six digits are entered', async () => {
  await renderApp({ isSignedIn: false });
  submitEmail();

  await enterCode(VALID_CODE);

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

it('ignores letter case and spaces in the address', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  submitEmail(' Mei @Example.com ');

  await screen.findByLabelText('6-digit code');
  expect(server.requests[0].body).toEqual({ email: 'mei@example.com' });
});

it('keeps an invalid address in the field and sends nothing', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  submitEmail('mei@example');

  expect(await screen.findByText('Enter an e-mail like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your e-mail')).toHaveDisplayValue('mei@example');
  expect(server.requests).toEqual([]);
});

it('shows a wrong code as an inline error', async () => {
  await renderApp({ isSignedIn: false });
  submitEmail();

  await enterCode('000000');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

it('offers a retry when the server is unreachable', async () => {
  await renderApp({ isSignedIn: false, isOnline: false });

  submitEmail();

  expect(await screen.findByText(/We could not reach Steadyleaf/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('reports a timeout', async () => {
  const timeoutError = new AxiosError('timeout of 15000ms exceeded', 'ECONNABORTED');
  const handlers = { 'POST /auth/request-code': () => Promise.reject(timeoutError) };
  await renderApp({ isSignedIn: false, handlers });

  submitEmail();

  expect(await screen.findByText(/That took too long/)).toBeOnTheScreen();
});

it('offers a new code after 30 seconds', async () => {
  const { services } = await renderApp({ isSignedIn: false, now: '2027-01-12T02:00:00Z' });
  submitEmail();
  await screen.findByLabelText('6-digit code');

  await act(async () => services.clock.setNow('2027-01-12T02:00:30Z'));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

it('asks for sign-in when the server ends the session', async () => {
  await renderApp({
    prepare: ({ server }) => {
      server.handlers['GET /me'] = () => createErrorReply(401, 'not_authenticated');
    },
  });

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

it('marks the button busy while the code request is pending', async () => {
  const handlers = { 'POST /auth/request-code': () => new Promise<never>(() => undefined) };
  await renderApp({ isSignedIn: false, handlers });

  submitEmail();

  expect(
    await screen.findByRole('button', { name: 'Send me a code', busy: true }),
  ).toBeOnTheScreen();
});
