import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFood, createRecipeBook } from './nutritionFactories';
import { pressControl } from './pressControl';
import { renderApp } from './renderApp';

const FOODS = [
  createFood({ id: 'us-soup', name: 'Chicken and rice soup', region: 'us', carbsG: 20 }),
  createFood({ id: 'dish:chicken-rice', swapIds: ['fish-soup'], isEstimate: true }),
  createFood({ id: 'fish-soup', name: 'Sliced fish soup', servingLabel: '1 bowl', carbsG: 8 }),
];

/** Mounts the app with a small catalog and recipe book on its server. The clock reads 10:00. */
export async function renderNutrition(options: Parameters<typeof renderApp>[0]) {
  const recipes = createRecipeBook();
  const phone = await renderApp({
    ...options,
    handlers: {
      'GET /foods': () => ({ data: { foods: FOODS } }),
      'GET /recipes': () => ({ data: { recipes } }),
      ...options?.handlers,
    },
  });
  return { ...phone, store: phone.getAccount().store };
}

export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function selectOption(label: string, value: string | number, index: number) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value, index));
}

/** On Log food, searches for the catalog's Singaporean dish and opens its sheet. */
export async function openChickenRice() {
  await typeText('Search foods', 'chicken rice');
  await pressControl(/^Steamed chicken rice/);
}
