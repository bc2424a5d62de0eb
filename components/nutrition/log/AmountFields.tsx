import { useState, type ReactElement } from 'react';

import {
  formatGrams,
  formatKcal,
  formatServing,
  formatServingCount,
  joinDetails,
} from '../../../lib/nutrition/formatFood';
import {
  isWeighed,
  scaleNutrients,
  type FoodServing,
  type Portion,
} from '../../../lib/nutrition/portions';
import type { FoodAmountState } from '../../../lib/nutrition/useFoodAmount';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { FieldFrame } from '../../ui/FieldFrame';
import { NumberInput } from '../../ui/NumberInput';
import { Row } from '../../ui/Row';
import { SelectInput } from '../../ui/SelectInput';
import { Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { NutrientTiles } from '../NutrientTiles';

function formatPortion({ label, grams }: Portion): string {
  const serving = { servingLabel: label, servingG: grams };
  return isWeighed(serving) ? 'Grams' : formatServing(serving);
}

function ServingTiles({
  serving,
  servings,
}: {
  serving: FoodServing;
  servings: number;
}): ReactElement {
  const { fiberG, proteinG, fatG } = scaleNutrients(serving, servings);
  const weightG = serving.servingG && serving.servingG * servings;
  return (
    <NutrientTiles
      gramsByLabel={{ Weight: weightG, Fibre: fiberG, Protein: proteinG, Fat: fatG }}
    />
  );
}

interface AmountFieldsProps {
  amount: FoodAmountState;
  /** Shows the error while the field has focus too. "0." is on the way to "0.5". */
  isSubmitted: boolean;
}

export function AmountFields({ amount, isSubmitted }: AmountFieldsProps): ReactElement {
  const { serving, servings } = amount;
  const { isNarrow } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isByWeight = isWeighed(serving);
  const weight = servings.isValid && formatGrams((serving.servingG ?? 0) * servings.value);
  const count = servings.isValid && formatServingCount(serving.servingLabel, servings.value);
  const caption =
    servings.isValid &&
    joinDetails(
      `${formatGrams(serving.carbsG * servings.value)} carbs`,
      serving.kcal !== null && formatKcal(serving.kcal * servings.value),
    );
  const error = !servings.isValid && (isSubmitted || !isFocused) ? servings.message : undefined;

  return (
    <Stack>
      <Stepper
        label="amount"
        valueText={(isByWeight ? weight : count) || '–'}
        caption={caption || 'Enter an amount'}
        onDecrement={() => amount.changeAmount(-1)}
        onIncrement={() => amount.changeAmount(1)}
      />
      <FieldFrame label="Amount" isLabelHidden error={error}>
        <Row stacksWhenNarrow align="start">
          <Stack flex={!isNarrow}>
            <NumberInput
              label={isByWeight ? 'Grams' : 'Servings'}
              value={amount.amountText}
              selectTextOnFocus
              onChangeText={amount.setAmountText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
          </Stack>
          {amount.portions.length > 1 && (
            <Stack flex={!isNarrow && 2}>
              <SelectInput
                label="Serving size"
                options={amount.portions.map((portion, index) => ({
                  value: index,
                  label: formatPortion(portion),
                }))}
                value={amount.portionIndex}
                onChange={amount.selectPortion}
              />
            </Stack>
          )}
        </Row>
      </FieldFrame>
      {servings.isValid && <ServingTiles serving={serving} servings={servings.value} />}
    </Stack>
  );
}
