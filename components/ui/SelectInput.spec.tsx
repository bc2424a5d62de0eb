import { act, fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

it('selects from a list of wrapping labels at a large font scale', async () => {
  await renderApp({
    route: '/settings/region',
    prepare: ({ services }) => (services.deviceInfo.fontScale = 3),
  });
  await pressButton('Country');

  const option = await screen.findByRole('radio', { name: 'United Kingdom' });
  await act(async () => fireEvent.press(option));

  expect(screen.getByLabelText('Emergency number')).toHaveDisplayValue('999');
});
