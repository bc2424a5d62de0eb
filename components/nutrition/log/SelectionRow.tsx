import type { ReactElement } from 'react';

import { resolveAmount } from '../../../lib/nutrition/loggableFoods';
import { FoodRow, type FoodRowProps } from '../FoodRow';

import type { FoodSelection } from './FoodSheet';

interface SelectionRowProps extends Pick<FoodRowProps, 'status' | 'action'> {
  selection: FoodSelection;
  onSelect: (selection: FoodSelection) => void;
}

/** Shows a food at the amount with which its sheet will open. */
export function SelectionRow({
  selection,
  onSelect,
  ...rowProps
}: SelectionRowProps): ReactElement {
  const { serving, servings } = resolveAmount(selection.food, selection.initialAmount);
  return (
    <FoodRow food={serving} servings={servings} onPress={() => onSelect(selection)} {...rowProps} />
  );
}
