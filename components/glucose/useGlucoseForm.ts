import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import type { GlucoseContext, GlucoseUnit } from '../../lib/api/generated';
import { saveGlucoseReading, type ReadingResult } from '../../lib/glucose/glucoseActions';
import { formatGlucoseValue } from '../../lib/glucose/glucoseUnits';
import {
  compareReadingValues,
  getContextLabel,
  getReadingCollection,
  isMeasured,
  type MeterReading,
} from '../../lib/glucose/meterReading';
import { useSuggestedContext } from '../../lib/glucose/useGlucose';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { playSuccessHaptic } from '../ui/haptics';
import { navigateBack } from '../ui/PageHeader';
import { useToast } from '../ui/ToastHost';
import { useDiscardGuard } from '../ui/useDiscardGuard';

export interface GlucoseFormValues {
  valueText: string;
  context: GlucoseContext;
  /** Null means the moment of saving. */
  takenAt: Date | null;
  note: string;
}

interface GlucoseFormController {
  form: UseFormReturn<GlucoseFormValues>;
  unit: GlucoseUnit;
  /** Saves `result` with the form's time and note, then leaves. Resolves to false if the write fails. */
  saveResult: (result: ReadingResult) => Promise<boolean>;
  removeMeterReading: (reading: MeterReading) => Promise<void>;
}

function hasEqualFeedback(first: MeterReading, second: MeterReading): boolean {
  return (
    compareReadingValues(first, second) === 0 &&
    getContextLabel(first) === getContextLabel(second) &&
    first.takenAt === second.takenAt
  );
}

export function useGlucoseForm(original?: MeterReading): GlucoseFormController {
  const account = useAccount();
  const { clock, createId } = account.services;
  // Fixed at mount: a repeated press writes the same record again.
  const [id] = useState(() => original?.id ?? createId());
  // Fixed at mount: a unit change that arrives by sync must not reinterpret the typed number.
  const [unit] = useState(useProfile().glucoseUnit);
  const showToast = useToast();
  const collection = original ? getReadingCollection(original) : 'glucose';
  const deleteRecord = useDeleteRecord(collection, 'Reading deleted');
  const suggestedContext = useSuggestedContext();
  const measured = original && isMeasured(original) ? original : undefined;
  const form = useForm<GlucoseFormValues>({
    // Partial input such as "1" on the way to "112" must not raise an out-of-range error.
    reValidateMode: 'onSubmit',
    defaultValues: {
      valueText: measured ? formatGlucoseValue(measured.valueMgdl, unit) : '',
      context: measured?.context ?? suggestedContext,
      takenAt: original ? new Date(original.takenAt) : null,
      note: original?.note ?? '',
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  async function saveResult(result: ReadingResult): Promise<boolean> {
    const { takenAt, note } = form.getValues();
    const entry = { ...result, id, note, takenAt: takenAt ?? clock.getNow() };
    let reading: MeterReading;
    try {
      reading = await saveGlucoseReading(account, entry, original);
    } catch {
      showToast({ kind: 'error', message: 'We could not save your reading. Please try again.' });
      return false;
    }
    allowLeave();
    if (original && hasEqualFeedback(original, reading)) {
      showToast({ message: 'Reading updated' });
      navigateBack();
    } else {
      playSuccessHaptic();
      router.replace({ pathname: '/glucose/result', params: { id, source: 'form' } });
    }
    return true;
  }

  async function removeMeterReading(reading: MeterReading): Promise<void> {
    allowLeave();
    navigateBack();
    await deleteRecord(reading);
  }

  return { form, unit, saveResult, removeMeterReading };
}
