import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

it('hides an open sheet when another screen opens above its screen', async () => {
  await renderApp({ route: '/' });
  fireEvent.press(await screen.findByRole('button', { name: 'Add an entry' }));

  await act(async () => router.navigate('/medications/log'));

  expect(screen.queryByRole('button', { name: 'Close', includeHiddenElements: true })).toBeNull();
});

it('hides a toast from before the sheet opened', async () => {
  await renderApp({ route: '/settings/targets' });
  fireEvent.changeText(await screen.findByLabelText('Steps a day'), '9000');
  await pressButton('Save changes');
  await screen.findByRole('alert');

  await act(async () => router.navigate('/'));
  await pressButton('Add an entry');

  expect(screen.queryByRole('alert', { includeHiddenElements: true })).toBeNull();
});
