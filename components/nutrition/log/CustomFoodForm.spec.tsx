import { screen } from 'expo-router/testing-library';

import { pressControl } from '../../../test/pressControl';
import { renderNutrition, typeText } from '../../../test/renderNutrition';

const route = '/nutrition/log';

async function enterCustomFood(carbsText: string) {
  await pressControl('New food');
  await typeText('Name', 'Oat bar');
  await typeText('Serving weight', '40');
  await typeText('Total carbs', carbsText);
  await pressControl('Save food');
}

it('finds a saved food by search', async () => {
  await renderNutrition({ route });
  await enterCustomFood('22');
  await typeText('Search foods', 'oat');
  expect(await screen.findByRole('button', { name: /^Oat bar, 22/ })).toBeOnTheScreen();
});

it('marks a food saved offline as pending', async () => {
  await renderNutrition({ route, isOnline: false });
  await enterCustomFood('22');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('saves nothing when the nutrients cannot fit the weight', async () => {
  const { store } = await renderNutrition({ route });
  await enterCustomFood('55');
  expect(screen.getByText(/cannot fit in a 40 g serving/)).toBeOnTheScreen();
  expect(store.getRecords('customFoods')).toEqual([]);
});

it('works out a serving from the figures per 100 g', async () => {
  const { store } = await renderNutrition({ route });
  await pressControl('New food');
  await typeText('Name', 'Rusk');
  await typeText('Serving weight', '20');
  await pressControl(/^Per 100/, 'radio');
  await typeText('Total carbs', '75');
  await pressControl('Save food');
  expect(store.getRecords('customFoods')).toMatchObject([{ servingG: 20, carbsG: 15 }]);
});
