import { act, fireEvent, screen } from 'expo-router/testing-library';

import { STARTED_LOW_IDS } from '../../../lib/glucose/glucoseActions';
import { createGlucoseReading } from '../../../test/glucoseFactories';
import { createTestInsulin } from '../../../test/medicationFactories';
import { createFood, createLog } from '../../../test/nutritionFactories';
import { pressControl } from '../../../test/pressControl';
import { pickDateTime } from '../../../test/renderApp';
import { renderNutrition, selectOption, typeText } from '../../../test/renderNutrition';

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

async function openChickenRice() {
  await typeText('Search foods', 'chicken rice');
  await pressControl(/^Steamed chicken rice/);
}

describe('search', () => {
  it("check 8: lists the region's dish first, with its serving, energy and carbs", async () => {
    await renderNutrition({ route });
    await typeText('Search foods', 'chicken rice');
    const results = await screen.findAllByRole('button', { name: /kcal/ });
    expect(results[0]).toHaveAccessibleName(
      'Steamed chicken rice, 68 g carbs, 1 plate (380 g) · 560 kcal',
    );
  });

  it('offers a custom food named after a query with no result', async () => {
    await renderNutrition({ route });
    await typeText('Search foods', 'zyxquv');
    await screen.findByText('No match');
    await pressControl('Add my own food');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('zyxquv');
  });

  it('says to connect once when the phone has no catalog', async () => {
    await renderNutrition({ route, isOnline: false });
    await typeText('Search foods', 'rice');
    expect(await screen.findByText(/Connect once to download the food list/)).toBeOnTheScreen();
  });

  it('leaves the catalog unloaded on Today', async () => {
    const { getAccount } = await renderNutrition({ route: '/' });
    await screen.findByText('Nothing logged yet today');
    expect(getAccount().content.state.getState().foods).toBeUndefined();
  });
});

describe('adding a food', () => {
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
});

describe('the meal slot', () => {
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
});

describe('treating a low', () => {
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
});

describe('shortcuts', () => {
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

  it('opens a recent food at its last amount', async () => {
    const foodLogs = [createLog({ servings: 1.5, localDate: '2027-01-11' })];
    await renderNutrition({ route, records: { foodLogs } });
    await pressControl(/^Steamed chicken rice, 102/);
    expect(screen.getByLabelText('Servings')).toHaveDisplayValue('1.5');
  });

  it('lists a favourite', async () => {
    await renderNutrition({ route });
    await openChickenRice();
    await pressControl('Add to favourites');
    await pressControl('Close');
    await pressControl('Clear search');
    await pressControl('Favourites', 'tab');
    expect(screen.getByRole('button', { name: /^Steamed chicken rice/ })).toBeOnTheScreen();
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
});

describe('custom foods', () => {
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
});

describe('insights', () => {
  it("shows the member's own response to the dish, in their unit", async () => {
    const mealMinutes = [-1440, -2880, -4320];
    const glucose = mealMinutes.flatMap((minute) => [
      createGlucoseReading(100, minute),
      createGlucoseReading(154, minute + 120),
    ]);
    const foodLogs = mealMinutes.map((minute) => {
      const { takenAt, localDate } = createGlucoseReading(100, minute);
      return createLog({ loggedAt: takenAt, localDate });
    });
    await renderNutrition({
      route,
      profile: { glucoseUnit: 'mmol' },
      records: { foodLogs, glucose },
    });
    await openChickenRice();
    expect(await screen.findByText(/Across 3 meals .* rose about 3.0 mmol\/L/)).toBeOnTheScreen();
  });

  it('logs a lower-carb swap in place of the dish', async () => {
    const { store } = await renderNutrition({ route });
    await openChickenRice();
    await pressControl(/60 g fewer carbs/);
    await pressControl('Add to breakfast');
    expect(store.getRecords('foodLogs')).toMatchObject([{ name: 'Sliced fish soup' }]);
  });

  it('warns a member on insulin about lows beside a swap', async () => {
    await renderNutrition({ route, records: { medications: [createTestInsulin()] } });
    await openChickenRice();
    expect(screen.getByText(/can cause a low/)).toBeOnTheScreen();
  });

  it('warns a member who is starting insulin and has not listed it', async () => {
    await renderNutrition({ route, profile: { condition: 'insulin_start' } });
    await openChickenRice();
    expect(screen.getByText(/can cause a low/)).toBeOnTheScreen();
  });

  it('suggests no swap for a food that treats a low', async () => {
    await renderNutrition({ route });
    await openChickenRice();
    await pressControl('I had this to treat a low', 'checkbox');
    expect(screen.queryByText('Lower-carb swaps')).toBeNull();
  });
});
