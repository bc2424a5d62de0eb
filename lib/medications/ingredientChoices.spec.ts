import { listIngredients } from './drugList';
import { getIngredientChoices } from './ingredientChoices';

it.each([
  ['', 'none'],
  ['Metformin', 'none'],
  ['Glycomet GP 2 Forte SR tablet', 'none'],
  ['Telma CT', 'none'],
  ['Glycomet ZX', 'likely'],
  ['Tri Glimy', 'likely'],
  ['Glimexample', 'likely'],
  ['Sugarex MV2', 'likely'],
  ['Omeprazole', 'optional'],
  ['Methotrexate', 'optional'],
])('rates the need to ask about %j as %s', (name, expectedNeed) => {
  expect(getIngredientChoices(name).need).toBe(expectedNeed);
});

it('resolves no ingredient from the syllables of an unknown brand', () => {
  expect(listIngredients('Glimexample M')).toEqual([]);
});

it('offers only ingredients that the drug list recognises', () => {
  const { options } = getIngredientChoices('Sugarex');

  expect(options.flatMap(listIngredients)).toEqual(options);
});

it('does not offer an ingredient that the brand already has', () => {
  expect(getIngredientChoices('Glycomet ZX').options).not.toContain('metformin');
});

it.each([
  ['Sugarex (gliclazide + metformin)', 'Sugarex', ['gliclazide', 'metformin']],
  ['Sugarex (the pink one)', 'Sugarex (the pink one)', []],
])('reads the chosen ingredients of %s', (name, brandName, chosenIngredients) => {
  expect(getIngredientChoices(name)).toMatchObject({ brandName, chosenIngredients });
});
