import { parseNumber, type ParseResult } from '../input/parseNumber';
import type { StoredRecord } from '../store/records';

import { formatGrams } from './formatFood';
import { roundTo } from './portions';

export type CustomFoodRecord = StoredRecord<'customFoods'>;

const NUMBER_FIELDS = ['servingG', 'carbsG', 'fiberG', 'proteinG', 'fatG', 'kcal'] as const;

export type CustomFoodNumberField = (typeof NUMBER_FIELDS)[number];

type CustomFoodNumbers = Pick<CustomFoodRecord, CustomFoodNumberField>;

/** The form's fields as typed. */
export interface CustomFoodText extends Record<
  CustomFoodNumberField | 'name' | 'servingLabel',
  string
> {
  /** The label's column that the nutrients come from. */
  nutrientBasis: 'serving' | 'per100g';
}

export type CustomFoodErrors = Partial<Record<keyof CustomFoodText, string>>;

export const MAX_FOOD_NAME_LENGTH = 200;
export const MAX_SERVING_LABEL_LENGTH = 120;

const DEFAULT_SERVING_LABEL = '1 serving';
/** Pure fat, the densest food, has 9.02 kcal/g. */
const MAX_KCAL_PER_G = 9.1;

const NUMBER_RULES = {
  servingG: { minimum: 0.1, maximum: 5000, unitLabel: 'g' },
  carbsG: { minimum: 0, maximum: 1000, unitLabel: 'g' },
  fiberG: { minimum: 0, maximum: 1000, unitLabel: 'g' },
  proteinG: { minimum: 0, maximum: 1000, unitLabel: 'g' },
  fatG: { minimum: 0, maximum: 1000, unitLabel: 'g' },
  kcal: { minimum: 0, maximum: 10_000, unitLabel: 'kcal' },
};

export function formatCustomFoodText(food?: Partial<CustomFoodRecord>): CustomFoodText {
  return {
    name: food?.name ?? '',
    servingLabel: food?.servingLabel ?? DEFAULT_SERVING_LABEL,
    nutrientBasis: 'serving',
    servingG: String(food?.servingG ?? ''),
    carbsG: String(food?.carbsG ?? ''),
    fiberG: String(food?.fiberG ?? ''),
    proteinG: String(food?.proteinG ?? ''),
    fatG: String(food?.fatG ?? ''),
    kcal: String(food?.kcal ?? ''),
  };
}

/** Returns an error for each figure that cannot fit in `food.servingG`, which `serving` names. */
function findWeightErrors(food: CustomFoodNumbers, serving: string): CustomFoodErrors {
  const errors: CustomFoodErrors = {};
  const macronutrientsG = roundTo(food.carbsG + (food.proteinG ?? 0) + (food.fatG ?? 0), 6);
  if (macronutrientsG > food.servingG) {
    const nutrients = food.carbsG === macronutrientsG ? 'carbs' : 'carbs, protein and fat';
    errors.carbsG = `${macronutrientsG}\u00a0g of ${nutrients} cannot fit in ${serving}. Check the label.`;
  }
  if ((food.fiberG ?? 0) > food.servingG) {
    errors.fiberG = `That much fibre cannot fit in ${serving}. Check the label.`;
  }
  if ((food.kcal ?? 0) > MAX_KCAL_PER_G * food.servingG) {
    errors.kcal = `That is more energy than ${serving} can hold. Check that it is kcal, not kJ.`;
  }
  return errors;
}

function parseField(field: CustomFoodNumberField, text: string): ParseResult<number | null> {
  const isOptional = field !== 'servingG' && field !== 'carbsG';
  if (isOptional && text.trim() === '') return { isValid: true, value: null };
  return parseNumber(text, NUMBER_RULES[field]);
}

/** Rounds down, so that figures which fill 100 g still fit in the serving. */
function convertFromPer100g(numbers: CustomFoodNumbers): CustomFoodNumbers {
  const convertValue = (value: number): number =>
    Math.floor(roundTo(value * numbers.servingG, 6)) / 100;
  const convertOptionalValue = (value: number | null): number | null =>
    value === null ? null : convertValue(value);
  return {
    servingG: numbers.servingG,
    carbsG: convertValue(numbers.carbsG),
    fiberG: convertOptionalValue(numbers.fiberG),
    proteinG: convertOptionalValue(numbers.proteinG),
    fatG: convertOptionalValue(numbers.fatG),
    kcal: convertOptionalValue(numbers.kcal),
  };
}

/** `food` is null if there is any error. */
export function parseCustomFood(text: CustomFoodText): {
  food: Omit<CustomFoodRecord, 'id'> | null;
  errors: CustomFoodErrors;
} {
  const errors: CustomFoodErrors = {};
  const numbers: Record<string, number | null> = {};
  for (const field of NUMBER_FIELDS) {
    const result = parseField(field, text[field]);
    if (result.isValid) numbers[field] = result.value;
    else errors[field] = result.message;
  }
  const typedNumbers = numbers as CustomFoodNumbers;
  const isPer100g = text.nutrientBasis === 'per100g';
  if (Object.keys(errors).length === 0) {
    Object.assign(
      errors,
      isPer100g
        ? findWeightErrors({ ...typedNumbers, servingG: 100 }, formatGrams(100))
        : findWeightErrors(typedNumbers, `a ${formatGrams(typedNumbers.servingG)} serving`),
    );
  }
  const name = text.name.trim();
  if (name === '') errors.name = 'Give this food a name.';
  if (Object.keys(errors).length > 0) return { food: null, errors };
  const servingLabel = text.servingLabel.trim() || DEFAULT_SERVING_LABEL;
  const servingNumbers = isPer100g ? convertFromPer100g(typedNumbers) : typedNumbers;
  return { food: { name, servingLabel, ...servingNumbers }, errors };
}
