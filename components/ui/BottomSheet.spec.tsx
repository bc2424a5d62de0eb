import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../test/renderApp';

it('hides an open sheet when another screen opens above its screen', async () => {
  await renderApp({ route: '/' });
  fireEvent.press(await screen.findByRole('button', { name: 'Add an entry' }));

  await act(async () => router.navigate('/medications/log'));

  expect(screen.queryByRole('button', { name: 'Close', includeHiddenElements: true })).toBeNull();
});
