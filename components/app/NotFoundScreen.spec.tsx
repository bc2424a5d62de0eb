import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../test/renderApp';

it.each([
  [true, '/'],
  [false, '/welcome'],
])('opens the start screen when isSignedIn is %s', async (isSignedIn, expectedPathname) => {
  await renderApp({ route: '/no/such/page', isSignedIn });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to the start' }));
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(screen).toHavePathname(expectedPathname);
});
