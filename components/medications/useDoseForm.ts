import { useForm, useWatch, type Control } from 'react-hook-form';

import { getParsedValue, getValidationResult } from '../../lib/input/parseNumber';
import { listDoseItems } from '../../lib/medications/doseHistory';
import { getScheduleInForce } from '../../lib/medications/doseLogs';
import type { DoseOccurrence } from '../../lib/medications/doseOccurrences';
import {
  findNearbyOccurrence,
  NEARBY_DAY_COUNT,
  type DoseEntry,
} from '../../lib/medications/doseSafety';
import { isInsulinKind } from '../../lib/medications/drugClasses';
import { parseDoseAmount, validateTakenAt } from '../../lib/medications/medicationRules';
import type { DoseLog, DoseUnit } from '../../lib/medications/types';
import type { DoseData } from '../../lib/medications/useDoseData';
import { useServices } from '../../lib/services/ServicesContext';
import { addLocalDays } from '../../lib/time/localDate';
import { getLocalDate } from '../../lib/time/timeZone';
import { useDoseActions } from './useDoseActions';

export type DoseTarget = Pick<DoseEntry, 'medication' | 'occurrence' | 'existingLog'>;
export type TimeChoice = 'now' | 'scheduled' | 'other';

export interface DoseFormValues {
  amountText: string;
  /** Null until the member answers, for a dose that is marked late. */
  timeChoice: TimeChoice | null;
  otherTime: Date;
  injectionSite: DoseLog['injectionSite'];
  countsAsScheduled: boolean;
}

interface DoseForm {
  control: Control<DoseFormValues>;
  doseUnit: DoseUnit;
  timeChoice: TimeChoice | null;
  /** The unmarked scheduled dose that this unscheduled one can count as. */
  nearbyOccurrence: DoseOccurrence | undefined;
  isSubmitting: boolean;
  validateAmount: (text: string) => true | string;
  validateOtherTime: (time: Date) => true | string;
  submitForm: () => void;
}

export function useDoseForm(
  target: DoseTarget,
  isLate: boolean,
  data: DoseData,
  onSaved: () => void,
): DoseForm {
  const { medication, occurrence, existingLog } = target;
  const { clock } = useServices();
  const { markTaken } = useDoseActions();
  const schedule = occurrence?.schedule ?? getScheduleInForce(medication, data.now);
  const doseUnit = existingLog?.doseUnit ?? schedule.doseUnit;
  const storedAmount = existingLog?.amount ?? schedule.doseAmount;
  const { control, handleSubmit, formState } = useForm<DoseFormValues>({
    defaultValues: {
      // Unscheduled insulin starts empty, because a prefilled number would read as a suggestion.
      amountText:
        occurrence || existingLog || !isInsulinKind(medication.kind) ? String(storedAmount) : '',
      timeChoice: existingLog?.takenAt ? 'other' : isLate ? null : 'now',
      otherTime: new Date(
        existingLog?.takenAt ?? Math.min(occurrence?.scheduledAtMs ?? Infinity, data.now.getTime()),
      ),
      injectionSite: existingLog?.injectionSite ?? '',
      countsAsScheduled: true,
    },
  });
  const [timeChoice, otherTime] = useWatch({ control, name: ['timeChoice', 'otherTime'] });

  function getTakenAtMs(now: Date): number {
    if (timeChoice === 'scheduled' && occurrence) return occurrence.scheduledAtMs;
    return (timeChoice === 'other' ? otherTime : now).getTime();
  }

  function findOccurrenceToCount(): DoseOccurrence | undefined {
    const takenAtMs = getTakenAtMs(data.now);
    const date = getLocalDate(new Date(takenAtMs), data.timeZone);
    const range = {
      startDate: addLocalDays(date, -NEARBY_DAY_COUNT),
      endDate: addLocalDays(date, NEARBY_DAY_COUNT),
    };
    const unmarkedOccurrences = listDoseItems([medication], data.doseLogs, range, data.now).flatMap(
      (item) => (item.occurrence && !item.log ? [item.occurrence] : []),
    );
    return findNearbyOccurrence({ medication, takenAtMs }, unmarkedOccurrences, data.medications);
  }

  const nearbyOccurrence = occurrence || existingLog ? undefined : findOccurrenceToCount();
  const parseAmount = (text: string): ReturnType<typeof parseDoseAmount> =>
    parseDoseAmount(text, existingLog?.kind ?? medication.kind, doseUnit, storedAmount);

  async function saveDose(values: DoseFormValues): Promise<void> {
    const entry: DoseEntry = {
      ...target,
      occurrence: occurrence ?? (values.countsAsScheduled ? nearbyOccurrence : undefined),
      amount: getParsedValue(parseAmount(values.amountText)),
      takenAtMs: getTakenAtMs(clock.getNow()),
    };
    if (await markTaken([entry], values.injectionSite)) onSaved();
  }

  return {
    control,
    doseUnit,
    timeChoice,
    nearbyOccurrence,
    isSubmitting: formState.isSubmitting,
    validateAmount: (text) => getValidationResult(parseAmount(text)),
    validateOtherTime: (time) =>
      timeChoice !== 'other' || validateTakenAt(time.getTime(), clock.getNow(), occurrence),
    submitForm: () => void handleSubmit(saveDose)(),
  };
}
