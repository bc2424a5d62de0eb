import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '../../lib/accounts/useAccount';
import { getDrugKey, isInsulinKind } from '../../lib/medications/drugClasses';
import { formatDoseAmount, formatRegimen } from '../../lib/medications/formatMedication';
import {
  getFormValues,
  getMedicationInput,
  type MedicationFormValues,
} from '../../lib/medications/medicationForm';
import {
  createMedication,
  editMedication,
  type MedicationInput,
} from '../../lib/medications/scheduleEdits';
import type { Medication } from '../../lib/medications/types';
import { useConfirm, type ConfirmOptions } from '../ui/ConfirmDialog';
import { useSaveWithUndo } from './useSaveWithUndo';

export interface MedicationForm {
  form: UseFormReturn<MedicationFormValues>;
  /** The medication as it was when the form opened. Absent for a new one. */
  original?: Medication;
  isDirty: boolean;
  isSubmitting: boolean;
  submitForm: () => void;
}

function describeDuplicate(
  input: MedicationInput,
  medications: readonly Medication[],
): ConfirmOptions | undefined {
  const drugKey = getDrugKey(input.name, input.kind);
  const duplicate = medications.find(
    ({ active, name, kind }) => active && getDrugKey(name, kind) === drugKey,
  );
  return (
    duplicate && {
      title: `${duplicate.name} is already on your list`,
      message: `${formatRegimen(duplicate)}. Add another entry only if you take both. If this one replaces it, edit or stop the old one.`,
      confirmLabel: 'Add it as well',
    }
  );
}

function describeLargeIncrease(
  input: MedicationInput,
  original: Medication,
): ConfirmOptions | undefined {
  if (!isInsulinKind(input.kind) || input.doseAmount < 2 * original.doseAmount) return undefined;
  return {
    title: `Is ${formatDoseAmount(input.doseAmount, 'units')} right?`,
    message: `That is at least double the ${formatDoseAmount(original.doseAmount, original.doseUnit)} you had before. Check it against your prescription.`,
    confirmLabel: 'Yes, save it',
  };
}

/** Adds a medication, or edits `medication`. It needs an account but no finished profile. */
export function useMedicationForm(
  medication: Medication | undefined,
  onSaved: () => void,
): MedicationForm {
  const { store, services } = useAccount();
  const confirm = useConfirm();
  const saveMedication = useSaveWithUndo('medications');
  const [{ id, original, baseVersion }] = useState(() => ({
    id: medication?.id ?? services.createId(),
    original: medication,
    baseVersion: medication && store.getRecordVersion('medications', medication.id),
  }));
  const form = useForm({ defaultValues: getFormValues(original) });

  async function saveValues(values: MedicationFormValues): Promise<void> {
    const input = getMedicationInput(values, original);
    const otherMedications = store.getRecords('medications').filter((other) => other.id !== id);
    const question = original
      ? describeLargeIncrease(input, original)
      : describeDuplicate(input, otherMedications);
    if (question && !(await confirm({ ...question, cancelLabel: 'Go back' }))) return;

    const now = services.clock.getNow();
    const record = original
      ? editMedication(original, input, { now, doseLogs: store.getRecords('doseLogs') })
      : createMedication(id, input, now, services.clock.getTimeZone());
    if (
      await saveMedication([record], `${record.name} ${original ? 'saved' : 'added'}`, {
        baseVersion,
      })
    )
      onSaved();
  }

  const { isDirty, isSubmitting } = form.formState;
  return {
    form,
    original,
    isDirty,
    isSubmitting,
    submitForm: () => void form.handleSubmit(saveValues)(),
  };
}
