import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useActiveLow } from '../../../lib/glucose/useGlucose';
import { getParsedValue } from '../../../lib/input/parseNumber';
import { parseQuickCarbs } from '../../../lib/nutrition/foodLogs';
import { createQuickCarbs } from '../../../lib/nutrition/loggableFoods';

import { LogSheet, type SheetProps } from './LogSheet';
import { LowTreatmentToggle } from './LowTreatmentToggle';
import { QuickCarbsFields, type QuickCarbsText } from './QuickCarbsFields';
import { useLogFoods } from './useLogFoods';

export function QuickCarbsSheet({ mealTime, onClose, onLogged }: SheetProps): ReactElement {
  const logFoods = useLogFoods(mealTime, onLogged);
  const isLowActive = useActiveLow() !== null;
  const [isLowTreatment, setIsLowTreatment] = useState(isLowActive);
  const { control, handleSubmit } = useForm<QuickCarbsText>({
    defaultValues: { carbsG: '', name: '' },
  });

  const submitCarbs = handleSubmit(({ name, carbsG }) => {
    const serving = createQuickCarbs(name, getParsedValue(parseQuickCarbs(carbsG)));
    return logFoods([{ ...serving, servings: 1, isLowTreatment }]);
  });

  return (
    <LogSheet title="Quick carbs" mealTime={mealTime} onClose={onClose} onSubmit={submitCarbs}>
      <QuickCarbsFields control={control} autoFocus />
      <LowTreatmentToggle value={isLowTreatment} onChange={setIsLowTreatment} />
    </LogSheet>
  );
}
