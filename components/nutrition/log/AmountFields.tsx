import { useState, type ReactElement } from 'react';

import {
  formatGrams,
  formatKcal,
  formatServing,
  formatServingCount,
  joinDetails,
} from '../../../lib/nutrition/formatFood';
import { isWeighed, type Portion } from '../../../lib/nutrition/portions';
import type { FoodAmountState } from '../../../lib/nutrition/useFoodAmount';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { NumberInput } from '../../ui/NumberInput';
import { Row } from '../../ui/Row';
import { SelectInput } from '../../ui/SelectInput';
import { Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { StyledText } from '../../ui/StyledText';

function formatPortion({ label, grams }: Portion): string {
  const serving = { servingLabel: label, servingG: grams };
  return isWeighed(serving) ? 'Grams' : formatServing(serving);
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
      // At large text, the picker can cut off the serving's weight.
      isNarrow && !isByWeight && `Weighs\u00a0${weight}`,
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
      {error ? (
        <StyledText role="alert" color="danger">
          {error}
        </StyledText>
      ) : null}
    </Stack>
  );
}
