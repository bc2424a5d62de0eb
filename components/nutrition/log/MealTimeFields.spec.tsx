import { act, screen } from 'expo-router/testing-library';

import { pressControl } from '../../../test/pressControl';
import { openChickenRice, renderNutrition } from '../../../test/renderNutrition';

const route = '/nutrition/log';

it('follows the clock again on a screen left open overnight', async () => {
  const { services } = await renderNutrition({ route, now: '2027-01-11T11:00:00.000Z' });
  await screen.findByText('Log dinner');
  await act(async () => services.clock.setNow('2027-01-12T00:00:00.000Z'));
  expect(screen.getByText('Log breakfast')).toBeOnTheScreen();
});

it('dates a dinner logged just after midnight on the day before', async () => {
  const { store } = await renderNutrition({
    route: `${route}?meal=dinner`,
    now: '2027-01-11T16:20:00.000Z',
  });
  await openChickenRice();
  await pressControl('Add to dinner');
  expect(store.getRecords('foodLogs')).toMatchObject([{ localDate: '2027-01-11' }]);
});
