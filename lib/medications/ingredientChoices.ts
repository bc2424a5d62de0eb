import { hasUnknownSuffix, listIngredients } from './drugList';

/** The ingredients of nearly all diabetes tablets. */
const TABLET_INGREDIENTS = [
  'acarbose',
  'dapagliflozin',
  'empagliflozin',
  'glibenclamide',
  'gliclazide',
  'glimepiride',
  'glipizide',
  'linagliptin',
  'metformin',
  'pioglitazone',
  'remogliflozin',
  'repaglinide',
  'sitagliptin',
  'teneligliptin',
  'vildagliptin',
  'voglibose',
];

/** Syllables that brands take from those ingredients. They open the question, and never answer it. */
const DIABETES_BRAND_PATTERN =
  /gl[iyu]|pride|ryl\b|zide\b|vog|bose\b|\bvo[bl]i|\bdapa|\bsita|\bvild|\btene|\bpio|\bdia|formin|met\b|\bmet(?![hor])|\b(m|mf|mv|mp|gm|gp|pm|pg|vg|trio)\d*\b/i;

export interface IngredientChoices {
  /** The name without the chosen ingredients. */
  brandName: string;
  /** Excludes the ingredients that `brandName` already resolves to. */
  options: string[];
  chosenIngredients: string[];
  /** `optional` for an unknown name that does not look like a diabetes tablet. */
  need: 'none' | 'optional' | 'likely';
}

/** The name is the only record of the choice: `Sugarex M (glimepiride + metformin)`. */
export function formatNameWithIngredients(brandName: string, ingredients: string[]): string {
  return ingredients.length > 0 ? `${brandName} (${ingredients.join(' + ')})` : brandName;
}

function splitName(name: string): Pick<IngredientChoices, 'brandName' | 'chosenIngredients'> {
  const match = /^(.+) \(([a-z +]+)\)$/.exec(name);
  const chosenIngredients = match?.[2].split(' + ') ?? [];
  return match && chosenIngredients.every((ingredient) => TABLET_INGREDIENTS.includes(ingredient))
    ? { brandName: match[1], chosenIngredients }
    : { brandName: name, chosenIngredients: [] };
}

/** Returns what to ask about the ingredients of a tablet named `name`. */
export function getIngredientChoices(name: string): IngredientChoices {
  const { brandName, chosenIngredients } = splitName(name.trim());
  const knownIngredients = listIngredients(brandName);
  const options = TABLET_INGREDIENTS.filter((option) => !knownIngredients.includes(option));
  const choices = { brandName, options, chosenIngredients };
  if (brandName === '') return { ...choices, need: 'none' };
  if (chosenIngredients.length > 0) return { ...choices, need: 'likely' };
  if (knownIngredients.length === 0)
    return { ...choices, need: DIABETES_BRAND_PATTERN.test(brandName) ? 'likely' : 'optional' };
  const isDiabetesTablet = options.length < TABLET_INGREDIENTS.length;
  return { ...choices, need: isDiabetesTablet && hasUnknownSuffix(brandName) ? 'likely' : 'none' };
}
