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

export function QuickCarbsFields({ control }: { control: Control<QuickCarbsText> }): ReactElement {
  return (
    <>
      <FormNumberInput
        control={control}
        name="carbsG"
        rules={{ validate: (text) => getValidationResult(parseQuickCarbs(text)) }}
        label="Carbs"
        unit="g"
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
