import { screen } from 'expo-router/testing-library';

import { STARTED_LOW_IDS } from '../../../lib/glucose/glucoseActions';
import { createGlucoseReading } from '../../../test/glucoseFactories';
import { createFood } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { openChickenRice, renderNutrition, typeText } from '../../../test/renderNutrition';

const route = '/nutrition/log';

it('is not mentioned to a member with no meter and no medicine', async () => {
  await renderNutrition({ route, profile: { condition: 'prediabetes', hasMeter: false } });
  await openChickenRice();
  expect(screen.queryByText('I had this to treat a low')).toBeNull();
});

it('keeps a food logged during a low out of the total', async () => {
  const reading = createGlucoseReading(62, -5);
  await renderNutrition({
    route,
    records: { glucose: [reading] },
    prepare: (phone) => phone.getAccount().localState.setValue(STARTED_LOW_IDS, [reading.id]),
  });
  await openChickenRice();
  await pressControl('Add to breakfast');
  expect(screen.getByText('0 of 160 g carbs')).toBeOnTheScreen();
});

it('keeps glucose tablets logged after the low out of the total', async () => {
  const foods = [createFood({ id: 'dish:glucose_tablet_4_g', name: 'Glucose tablet' })];
  await renderNutrition({ route, handlers: { 'GET /foods': () => ({ data: { foods } }) } });
  await typeText('Search foods', 'glucose');
  await pressControl(/^Glucose tablet/);
  await pressControl('Add to breakfast');
  expect(screen.getByText('0 of 160 g carbs')).toBeOnTheScreen();
});

it('keeps quick carbs for a low out of the total', async () => {
  await renderNutrition({ route });
  await pressControl('Quick carbs');
  await typeText('Carbs', '15');
  await pressControl('I had this to treat a low', 'checkbox');
  await pressControl('Add to breakfast');
  expect(screen.getByText('0 of 160 g carbs')).toBeOnTheScreen();
  expect(screen.getByText(/Plus 15 g to treat a low/)).toBeOnTheScreen();
});
