import { screen } from 'expo-router/testing-library';

import { createLog } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { renderNutrition } from '../../../test/renderNutrition';

const route = '/nutrition/log';

const yesterdaysBreakfast = ['Kaya toast', 'Kopi'].map((name) =>
  createLog({
    foodId: name.slice(0, 4),
    name,
    meal: 'breakfast',
    localDate: '2027-01-11',
    loggedAt: '2027-01-11T00:00:00.000Z',
  }),
);

it("repeats a meal with the food's corrected nutrients", async () => {
  const foodLogs = [
    createLog({ ...yesterdaysBreakfast[0], foodId: 'dish:chicken-rice', carbsG: 680 }),
  ];
  await renderNutrition({ route, records: { foodLogs } });
  await pressControl(/^Yesterday’s breakfast/);
  await pressControl('Add to breakfast');
  expect(screen.getByText('68 of 160 g carbs')).toBeOnTheScreen();
});

it('offers no repeat of a meal that was already repeated', async () => {
  await renderNutrition({ route, records: { foodLogs: yesterdaysBreakfast } });
  await pressControl(/^Yesterday’s breakfast/);
  await pressControl('Add to breakfast');
  expect(screen.queryByText('Yesterday’s breakfast')).toBeNull();
});

it('offers Done after a repeat into another slot', async () => {
  await renderNutrition({
    route: `${route}?meal=lunch`,
    records: { foodLogs: yesterdaysBreakfast },
  });
  await pressControl(/^Yesterday’s breakfast/);
  await pressControl('Add to breakfast');
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

it("repeats yesterday's breakfast in three taps from Today, even in the evening", async () => {
  const { store } = await renderNutrition({
    route: '/',
    now: '2027-01-12T11:00:00.000Z',
    records: { foodLogs: yesterdaysBreakfast },
  });
  await pressControl('Log food');
  await pressControl(/^Yesterday’s breakfast/);
  await pressControl('Add to breakfast');
  const todaysLogs = store.getRecords('foodLogs').filter((log) => log.localDate === '2027-01-12');
  expect(todaysLogs.map((log) => log.name).sort()).toEqual(['Kaya toast', 'Kopi']);
});

it('leaves out a food that the member unticks', async () => {
  const { store } = await renderNutrition({ route, records: { foodLogs: yesterdaysBreakfast } });
  await pressControl(/^Yesterday’s breakfast/);
  await pressControl('Leave out Kopi');
  await pressControl('Add to breakfast');
  const todaysLogs = store.getRecords('foodLogs').filter((log) => log.localDate === '2027-01-12');
  expect(todaysLogs).toMatchObject([{ name: 'Kaya toast' }]);
});

it('lists the slot being logged first', async () => {
  const dinner = createLog({ meal: 'dinner', localDate: '2027-01-11' });
  await renderNutrition({
    route: `${route}?meal=dinner`,
    records: { foodLogs: [...yesterdaysBreakfast, dinner] },
  });
  const meals = await screen.findAllByRole('button', { name: /^Yesterday’s/ });
  expect(meals[0]).toHaveAccessibleName(/^Yesterday’s dinner/);
});
