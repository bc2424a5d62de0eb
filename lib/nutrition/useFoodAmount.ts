import { useState } from 'react';

import type { ParseResult } from '../input/parseNumber';

import {
  getPortionServing,
  listPortions,
  resolveAmount,
  type InitialAmount,
  type LoggableFood,
} from './loggableFoods';
import {
  getAmount,
  isWeighed,
  parseServings,
  stepAmount,
  type FoodServing,
  type Portion,
} from './portions';

export interface FoodAmountState {
  portions: Portion[];
  portionIndex: number;
  /** The food restated for the selected portion. */
  serving: FoodServing;
  amountText: string;
  servings: ParseResult;
  isEdited: boolean;
  setAmountText: (text: string) => void;
  selectPortion: (portionIndex: number) => void;
  changeAmount: (direction: 1 | -1) => void;
}

export function useFoodAmount(food: LoggableFood, initialAmount?: InitialAmount): FoodAmountState {
  const initial = resolveAmount(food, initialAmount);
  const initialText = String(getAmount(initial.serving, initial.servings));

  const [portionIndex, setPortionIndex] = useState(initial.portionIndex);
  const [amountText, setAmountText] = useState(initialText);
  const serving = getPortionServing(food, portionIndex);
  const isEdited = portionIndex !== initial.portionIndex || amountText !== initialText;
  // The text is rounded, so an untouched amount keeps its exact value.
  const servings: ParseResult = isEdited
    ? parseServings(amountText, serving)
    : { isValid: true, value: initial.servings };

  function selectPortion(nextIndex: number): void {
    const grams = (serving.servingG ?? 0) * (servings.isValid ? servings.value : 1);
    setAmountText(
      isWeighed(getPortionServing(food, nextIndex)) ? String(Math.round(grams) || 1) : '1',
    );
    setPortionIndex(nextIndex);
  }

  function changeAmount(direction: 1 | -1): void {
    const amount = getAmount(serving, servings.isValid ? servings.value : 1);
    setAmountText(String(servings.isValid ? stepAmount(amount, direction, serving) : amount));
  }

  return {
    portions: listPortions(food),
    portionIndex,
    serving,
    amountText,
    servings,
    isEdited,
    setAmountText,
    selectPortion,
    changeAmount,
  };
}
