import { addLocalDays } from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import { listDoseItems } from './doseHistory';
import { listDoseOccurrences, type DoseOccurrence } from './doseOccurrences';
import type { EditContext } from './scheduleEdits';
import type { Medication } from './types';

/** A weekly schedule whose nearest dose is already marked has its next one within two weeks. */
const SEARCH_DAY_COUNT = 14;

/** Returns the first dose of the latest schedule, or undefined if it is as-needed. */
export function findFirstDose(medication: Medication): DoseOccurrence | undefined {
  const { startDate } = medication;
  const endDate = addLocalDays(startDate, SEARCH_DAY_COUNT);
  return listDoseOccurrences([medication], { startDate, endDate })[0];
}

/** Returns the earliest dose that is neither marked nor missed. */
export function findNextDose(
  medication: Medication,
  { now, doseLogs }: EditContext,
): DoseOccurrence | undefined {
  const today = getLocalDate(now, medication.timeZone);
  const range = {
    startDate: addLocalDays(today, -1),
    endDate: addLocalDays(today, SEARCH_DAY_COUNT),
  };
  return listDoseItems([medication], doseLogs, range, now).find(
    ({ status }) => status === 'due' || status === 'upcoming',
  )?.occurrence;
}
