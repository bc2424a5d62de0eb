import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount } from '../../lib/accounts/useAccount';
import { getDrugKey, isDifferentDrug, isInsulinKind } from '../../lib/medications/drugClasses';
import { formatDoseAmount, formatRegimen } from '../../lib/medications/formatMedication';
import {
  getFormValues,
  getMedicationInput,
  type MedicationFormValues,
} from '../../lib/medications/medicationForm';
import {
  createMedication,
  editMedication,
  hasDoseHistory,
  stopMedication,
  type EditContext,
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
  const isComparable = isInsulinKind(input.kind) && original.doseUnit === input.doseUnit;
  if (!isComparable || input.doseAmount < 2 * original.doseAmount) return undefined;
  return {
    title: `Is ${formatDoseAmount(input.doseAmount, 'units')} right?`,
    message: `That is at least double the ${formatDoseAmount(original.doseAmount, original.doseUnit)} you had before. Check it against your prescription.`,
    confirmLabel: 'Yes, save it',
  };
}

function describeReplacement(input: MedicationInput, original: Medication): ConfirmOptions {
  return {
    title: `Replace ${original.name} with ${input.name}?`,
    message: `${original.name} stops now and keeps its past doses. ${input.name} starts as ${formatRegimen(input)}.`,
    confirmLabel: 'Replace it',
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
  const [{ newId, original, baseVersion }] = useState(() => ({
    newId: services.createId(),
    original: medication,
    baseVersion: medication && store.getRecordVersion('medications', medication.id),
  }));
  const form = useForm({ defaultValues: getFormValues(original) });

  function getEditContext(): EditContext {
    return { now: services.clock.getNow(), doseLogs: store.getRecords('doseLogs') };
  }

  function buildRecords(input: MedicationInput, isReplacement: boolean): Medication[] {
    const context = getEditContext();
    const { now } = context;
    if (!original) return [createMedication(newId, input, now, services.clock.getTimeZone())];
    if (!isReplacement) return [editMedication(original, input, context)];
    return [stopMedication(original, now), createMedication(newId, input, now, original.timeZone)];
  }

  async function saveValues(values: MedicationFormValues): Promise<void> {
    const input = getMedicationInput(values, original);
    const otherMedications = store
      .getRecords('medications')
      .filter((other) => other.id !== original?.id && other.id !== newId);
    // Renaming to another drug would credit the past doses to that drug.
    const isReplacement =
      original !== undefined &&
      isDifferentDrug(original.name, input.name) &&
      hasDoseHistory(original, getEditContext());
    const questions = [
      isReplacement && describeReplacement(input, original),
      (!original || isReplacement) && describeDuplicate(input, otherMedications),
      original && describeLargeIncrease(input, original),
    ];
    for (const question of questions) {
      if (question && !(await confirm({ ...question, cancelLabel: 'Go back' }))) return;
    }

    const records = buildRecords(input, isReplacement);
    const message = `${input.name} ${original && !isReplacement ? 'saved' : 'added'}`;
    if (await saveMedication(records, message, original && { id: original.id, baseVersion }))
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
