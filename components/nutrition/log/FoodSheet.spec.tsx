import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFood } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { pickDateTime } from '../../../test/renderApp';
import {
  openChickenRice,
  renderNutrition,
  selectOption,
  typeText,
} from '../../../test/renderNutrition';

const route = '/nutrition/log';

it("check 8: adds double the carbs of one serving to today's total", async () => {
  await renderNutrition({ route });
  await openChickenRice();
  await typeText('Servings', '2');
  await pressControl('Add to breakfast');
  expect(await screen.findByText('136 of 160 g carbs')).toBeOnTheScreen();
});

it('logs a weight in grams', async () => {
  await renderNutrition({ route });
  await openChickenRice();
  await selectOption('Serving size', 1, 1);
  await typeText('Grams', '190');
  await pressControl('Add to breakfast');
  expect(await screen.findByText('34 of 160 g carbs')).toBeOnTheScreen();
});

it.each(['0', '-1'])('saves nothing for %s servings', async (text) => {
  const { store } = await renderNutrition({ route });
  await openChickenRice();
  await typeText('Servings', text);
  await pressControl('Add to breakfast');
  expect(screen.getByText(/too low. Enter a number from 0.1 to 50/)).toBeOnTheScreen();
  expect(store.getRecords('foodLogs')).toEqual([]);
});

it('logs to the slot that the member picks', async () => {
  const { store } = await renderNutrition({ route });
  await openChickenRice();
  await pressControl('Change meal or time');
  await selectOption('Meal', 'snack', 2);
  await pressControl('Add to snack');
  expect(store.getRecords('foodLogs')).toMatchObject([{ meal: 'snack' }]);
});

it('saves nothing for a future time', async () => {
  const { store } = await renderNutrition({ route });
  await openChickenRice();
  await pressControl('Change meal or time');
  await pressControl(/^When you ate, time/);
  await pickDateTime('2027-01-12T18:00');
  await pressControl('Add to breakfast');
  expect(screen.getByText(/That time has not come yet/)).toBeOnTheScreen();
  expect(store.getRecords('foodLogs')).toEqual([]);
});

it('takes several foods in one visit', async () => {
  await renderNutrition({ route });
  await openChickenRice();
  await pressControl('Add to breakfast');
  await typeText('Search foods', 'fish');
  await pressControl(/^Sliced fish soup/);
  await pressControl('Add to breakfast');
  expect(await screen.findByText('76 of 160 g carbs')).toBeOnTheScreen();
});

it('writes one log for a double tap', async () => {
  const { store } = await renderNutrition({ route });
  await openChickenRice();
  const button = screen.getByRole('button', { name: 'Add to breakfast' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(store.getRecords('foodLogs')).toHaveLength(1);
});

it('removes the food on undo', async () => {
  const { store } = await renderNutrition({ route });
  await openChickenRice();
  await pressControl('Add to breakfast');
  await pressControl('Undo');
  expect(store.getRecords('foodLogs')).toEqual([]);
});

it('keeps the amount when the phone cannot save', async () => {
  const { store } = await renderNutrition({ route });
  await openChickenRice();
  await typeText('Servings', '2');
  jest.spyOn(store, 'saveRecord').mockRejectedValue(new Error('Disk full'));
  await pressControl('Add to breakfast');
  expect(screen.getByText(/We could not save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Servings')).toHaveDisplayValue('2');
});

it("names the food's source", async () => {
  await renderNutrition({ route });
  await openChickenRice();
  expect(screen.getByText(/Source: Test table/)).toBeOnTheScreen();
});

it('marks a computed dish as an estimate', async () => {
  await renderNutrition({ route });
  await openChickenRice();
  expect(screen.getByText(/An estimate/)).toBeOnTheScreen();
});

it('shows unknown fibre as unknown, not zero', async () => {
  const foods = [createFood({ fiberG: null })];
  await renderNutrition({ route, handlers: { 'GET /foods': () => ({ data: { foods } }) } });
  await openChickenRice();
  expect(screen.getByLabelText('Fibre not known')).toBeOnTheScreen();
});
