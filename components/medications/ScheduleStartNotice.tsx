import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useRecords } from '../../lib/accounts/useRecords';
import {
  describeScheduleStart,
  type MedicationFormValues,
} from '../../lib/medications/medicationForm';
import type { Medication } from '../../lib/medications/types';
import { useNow, useTimeZone } from '../../lib/time/useClock';
import { Notice } from '../ui/Notice';

interface ScheduleStartNoticeProps {
  control: Control<MedicationFormValues>;
  original?: Medication;
}

/** Says when the form's schedule would start. A weekly time that has passed starts a week later. */
export function ScheduleStartNotice({
  control,
  original,
}: ScheduleStartNoticeProps): ReactElement | null {
  const values = useWatch({ control, compute: (formValues: MedicationFormValues) => formValues });
  const context = { now: useNow(), doseLogs: useRecords('doseLogs'), timeZone: useTimeZone() };
  const message = describeScheduleStart(values, original, context);
  return message ? <Notice tone="medication" icon="calendar" message={message} /> : null;
}
