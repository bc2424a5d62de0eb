import type { Food } from '../api/generated';

import { splitServingLabel } from './formatFood';
import {
  getPortionServing,
  listPortions,
  type InitialAmount,
  type LoggableFood,
} from './loggableFoods';
import { getAmount, parseServings, WEIGHED_PORTION } from './portions';
import { splitWords, stemWord } from './search/searchTerms';
import type { TypedAmount } from './search/splitAmount';

const UNITS_BY_SPELLING: Record<string, string | undefined> = {
  gm: 'g',
  gms: 'g',
  gram: 'g',
  nos: 'piece',
  pc: 'piece',
  pcs: 'piece',
  tablespoon: 'tbsp',
  teaspoon: 'tsp',
};

/** Units that stand for one whole item, so that a bare count applies to them. */
const ITEM_UNITS = ['piece', 'slice', 'small', 'medium', 'large', 'fruit'];

function normalizeUnit(unit: string): string {
  const stem = stemWord(unit);
  return UNITS_BY_SPELLING[stem] ?? stem;
}

/**
 * Converts the amount typed in a search to one of `food`'s portions. Returns undefined unless a
 * portion is counted in the typed unit: `10 almonds` is not ten servings of 1 oz.
 */
export function convertTypedAmount(
  { countText, count, unit }: TypedAmount,
  food: LoggableFood,
  aliases: Food['aliases'] = [],
): InitialAmount | undefined {
  const nameStems = [food.name, ...aliases].flatMap(splitWords).map(stemWord);
  // The number belongs to the name in `half boiled egg` and `12 grain bread`.
  if (unit === undefined && [...nameStems, 'half'].includes(countText)) return undefined;
  const units = unit === undefined ? [...ITEM_UNITS, ...nameStems] : [normalizeUnit(unit)];

  for (const [portionIndex, { label }] of listPortions(food).entries()) {
    const labelParts = splitServingLabel(label);
    if (!labelParts || !units.includes(normalizeUnit(labelParts.unit))) continue;
    if (labelParts.unit === 'g' && label !== WEIGHED_PORTION.label) continue;
    const serving = getPortionServing(food, portionIndex);
    const servings = count / labelParts.count;
    const isInRange = parseServings(String(getAmount(serving, servings)), serving).isValid;
    return isInRange ? { servingLabel: label, servings } : undefined;
  }
  return undefined;
}
