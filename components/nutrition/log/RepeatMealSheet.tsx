import { useState, type ReactElement } from 'react';

import type { LoggedMeal } from '../../../lib/nutrition/foodLogs';
import { formatGrams } from '../../../lib/nutrition/formatFood';
import { refreshEntry } from '../../../lib/nutrition/loggableFoods';
import { sumFoodLogs } from '../../../lib/nutrition/totals';
import { useFoodCatalog } from '../../../lib/nutrition/useFoodCatalog';
import { useFoodLookup } from '../../../lib/nutrition/useFoodLookup';
import { useMealTime } from '../../../lib/nutrition/useMealTime';
import type { LocalDate } from '../../../lib/time/localDate';
import { Divider } from '../../ui/Divider';
import { IconButton } from '../../ui/IconButton';
import { Stack } from '../../ui/Stack';
import { StyledText } from '../../ui/StyledText';
import { FoodRow } from '../FoodRow';

import { LogSheet, type SheetProps } from './LogSheet';
import { useLogFoods } from './useLogFoods';

interface RepeatMealSheetProps extends Omit<SheetProps, 'mealTime'> {
  loggedMeal: LoggedMeal;
  /** The day that receives the copy. Defaults to today. */
  localDate?: LocalDate;
}

/** Copies a meal into the same slot of another day, with each food's current nutrients. */
export function RepeatMealSheet({
  loggedMeal: { meal, logs },
  localDate,
  onClose,
  onLogged,
}: RepeatMealSheetProps): ReactElement {
  const mealTime = useMealTime({ meal, localDate });
  const logFoods = useLogFoods(mealTime, onLogged);
  const findFood = useFoodLookup(useFoodCatalog().foodsById);
  const entries = logs.map((log) => refreshEntry(log, findFood(log.foodId)));
  const [omittedIndices, setOmittedIndices] = useState<number[]>([]);
  const includedEntries = entries.filter((_entry, index) => !omittedIndices.includes(index));

  function renderToggle(index: number): ReactElement {
    const isOmitted = omittedIndices.includes(index);
    return (
      <IconButton
        icon={isOmitted ? 'square-outline' : 'checkbox'}
        label={`${isOmitted ? 'Include' : 'Leave out'} ${entries[index].name}`}
        isDisabled={!isOmitted && includedEntries.length === 1}
        onPress={() =>
          setOmittedIndices(
            isOmitted
              ? omittedIndices.filter((other) => other !== index)
              : [...omittedIndices, index],
          )
        }
      />
    );
  }

  return (
    <LogSheet
      title={`Repeat this ${meal}`}
      mealTime={mealTime}
      onClose={onClose}
      onSubmit={() => logFoods(includedEntries)}
    >
      <Stack gap="none">
        {entries.map((entry, index) => (
          <FoodRow
            key={logs[index].id}
            food={entry}
            servings={entry.servings}
            action={logs.length > 1 && renderToggle(index)}
          />
        ))}
      </Stack>
      {logs.length > 1 && (
        <StyledText isBold color="food" align="right">
          {formatGrams(sumFoodLogs(includedEntries).carbsG)} carbs in all
        </StyledText>
      )}
      <Divider />
    </LogSheet>
  );
}
