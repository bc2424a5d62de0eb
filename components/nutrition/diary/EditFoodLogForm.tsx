import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount } from '../../../lib/accounts/useAccount';
import { getParsedValue } from '../../../lib/input/parseNumber';
import {
  editFoodLog,
  getFoodLogTime,
  parseQuickCarbs,
  type FoodEntry,
  type FoodLogRecord,
} from '../../../lib/nutrition/foodLogs';
import { createQuickCarbs } from '../../../lib/nutrition/loggableFoods';
import { roundTo } from '../../../lib/nutrition/portions';
import { useFoodAmount } from '../../../lib/nutrition/useFoodAmount';
import { useMealTime } from '../../../lib/nutrition/useMealTime';
import { useDeleteRecord } from '../../records/useDeleteRecord';
import { useTimeZone } from '../../../lib/time/useClock';
import { ActionButton } from '../../ui/ActionButton';
import { PageContainer } from '../../ui/PageContainer';
import { navigateBack } from '../../ui/PageHeader';
import { StyledText } from '../../ui/StyledText';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { useToast } from '../../ui/ToastHost';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { AmountFields } from '../log/AmountFields';
import { LowTreatmentToggle } from '../log/LowTreatmentToggle';
import { MealTimeFields } from '../log/MealTimeFields';
import { QuickCarbsFields, type QuickCarbsText } from '../log/QuickCarbsFields';

/** Works from the log's own copy of the food, so a later catalog change never alters it. */
export function EditFoodLogForm({ log }: { log: FoodLogRecord }): ReactElement {
  const { store } = useAccount();
  const timeZone = useTimeZone();
  const showToast = useToast();
  const deleteLog = useDeleteRecord('foodLogs', 'Removed from your diary');
  const isQuickCarbs = log.servingG === null;
  const amount = useFoodAmount(log, log);
  const mealTime = useMealTime({ meal: log.meal, eatenAt: new Date(log.loggedAt) });
  const [isLowTreatment, setIsLowTreatment] = useState(log.isLowTreatment);
  const { control, handleSubmit, formState } = useForm<QuickCarbsText>({
    defaultValues: { name: log.name, carbsG: String(roundTo(log.carbsG * log.servings, 2)) },
  });
  const { isDirty, isSubmitted, isSubmitting } = formState;
  const { allowLeave } = useDiscardGuard(
    isDirty || amount.isEdited || mealTime.isEdited || isLowTreatment !== log.isLowTreatment,
  );

  function closeForm(): void {
    allowLeave();
    navigateBack();
  }

  function readEntry({ name, carbsG }: QuickCarbsText): FoodEntry | null {
    if (!isQuickCarbs) {
      const { serving, servings } = amount;
      return servings.isValid ? { ...serving, servings: servings.value, isLowTreatment } : null;
    }
    if (!isDirty) return { ...log, isLowTreatment };
    const serving = createQuickCarbs(name, getParsedValue(parseQuickCarbs(carbsG)));
    return { ...serving, servings: 1, isLowTreatment };
  }

  const saveLog = handleSubmit(async (text) => {
    const entry = readEntry(text);
    const resolvedTime = mealTime.resolveMealTime();
    if (!entry || !resolvedTime) return;
    try {
      await store.saveRecord('foodLogs', editFoodLog(log, entry, resolvedTime, timeZone));
    } catch {
      showToast({ kind: 'error', message: 'We could not save that. Please try again.' });
      return;
    }
    showToast({ message: 'Changes saved' });
    closeForm();
  });

  return (
    <PageContainer
      title="Edit food"
      footer={
        <ActionButton
          label="Save changes"
          icon="checkmark"
          isLoading={isSubmitting}
          onPress={saveLog}
        />
      }
    >
      {isQuickCarbs ? (
        <QuickCarbsFields control={control} />
      ) : (
        <SurfaceCard>
          <StyledText variant="subtitle">{log.name}</StyledText>
          <AmountFields amount={amount} isSubmitted={isSubmitted} />
        </SurfaceCard>
      )}
      <MealTimeFields mealTime={mealTime} original={getFoodLogTime(log)} />
      <LowTreatmentToggle value={isLowTreatment} onChange={setIsLowTreatment} />
      <ActionButton
        label="Delete entry"
        icon="trash-outline"
        variant="dangerText"
        onPress={async () => (await deleteLog(log)) && closeForm()}
      />
    </PageContainer>
  );
}
