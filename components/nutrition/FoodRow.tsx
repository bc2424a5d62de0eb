import type { ReactElement, ReactNode } from 'react';

import {
  formatGrams,
  formatKcal,
  formatServing,
  joinDetails,
} from '../../lib/nutrition/formatFood';
import type { FoodServing } from '../../lib/nutrition/portions';
import { ListItem, type ListItemProps } from '../ui/ListItem';
import { StyledText } from '../ui/StyledText';

import { CarbAmount } from './CarbAmount';

export interface FoodRowProps extends Pick<ListItemProps, 'onPress' | 'action'> {
  food: Pick<FoodServing, 'name' | 'servingLabel' | 'servingG' | 'kcal' | 'carbsG'>;
  servings?: number;
  note?: string;
  /** Shown under the details, with `statusText` as its spoken form. */
  status?: ReactNode;
  statusText?: string;
}

export function FoodRow({
  food,
  servings = 1,
  note,
  status,
  statusText,
  ...itemProps
}: FoodRowProps): ReactElement {
  const carbsG = food.carbsG * servings;
  const details = joinDetails(
    formatServing(food, servings),
    food.kcal !== null && formatKcal(food.kcal * servings),
  );
  const spokenParts = [food.name, `${formatGrams(carbsG)} carbs`, details, note, statusText];
  return (
    <ListItem
      title={food.name}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      subtitle={
        <>
          {details ? <StyledText variant="caption">{details}</StyledText> : null}
          {note ? <StyledText variant="caption">{note}</StyledText> : null}
          {status}
        </>
      }
      trailing={<CarbAmount carbsG={carbsG} />}
      {...itemProps}
    />
  );
}
