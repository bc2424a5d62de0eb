import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { getValidationResult } from '../../../lib/input/parseNumber';
import { MAX_FOOD_NAME_LENGTH } from '../../../lib/nutrition/customFoods';
import { parseQuickCarbs } from '../../../lib/nutrition/foodLogs';
import { FormNumberInput, FormTextInput } from '../../ui/FormFields';

export interface QuickCarbsText {
  carbsG: string;
  name: string;
}

interface QuickCarbsFieldsProps {
  control: Control<QuickCarbsText>;
  autoFocus?: boolean;
}

export function QuickCarbsFields({ control, autoFocus }: QuickCarbsFieldsProps): ReactElement {
  return (
    <>
      <FormNumberInput
        control={control}
        name="carbsG"
        rules={{ validate: (text) => getValidationResult(parseQuickCarbs(text)) }}
        label="Carbs"
        unit="g"
        autoFocus={autoFocus}
      />
      <FormTextInput
        control={control}
        name="name"
        label="What was it? (optional)"
        maxLength={MAX_FOOD_NAME_LENGTH}
      />
    </>
  );
}
