import { isDateInRange, type DateRange, type LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/timeZone';
import { listSchedules } from './doseOccurrences';
import { formatDoseAmount, formatRegimen, formatTiming, formatZoneName } from './formatMedication';
import { isSameRegimen } from './scheduleEdits';
import type { Medication, Schedule } from './types';

export interface ScheduleChange {
  medication: Medication;
  date: LocalDate;
  type: 'added' | 'changed' | 'moved' | 'stopped' | 'resumed';
  schedule: Schedule;
  /** A sentence for the member or a doctor, without the medication's name or the date. */
  description: string;
}

/** True when an edit was changed back before it came into force. */
function isRevertedEdit(schedule: Schedule, previous: Schedule | undefined): boolean {
  return (
    previous?.stoppedAt === null &&
    previous.timeZone === schedule.timeZone &&
    isSameRegimen(previous, schedule)
  );
}

function describeStart(
  schedule: Schedule,
  previous: Schedule | undefined,
): Pick<ScheduleChange, 'type' | 'description'> {
  const regimenText = formatRegimen(schedule);
  if (!previous) return { type: 'added', description: `Added: ${regimenText}` };
  if (previous.stoppedAt !== null)
    return { type: 'resumed', description: `Restarted: ${regimenText}` };
  if (isSameRegimen(previous, schedule)) {
    return { type: 'moved', description: `Moved to ${formatZoneName(schedule.timeZone)} time` };
  }
  if (formatTiming(previous) === formatTiming(schedule)) {
    const [before, after] = [previous, schedule].map(({ doseAmount, doseUnit }) =>
      formatDoseAmount(doseAmount, doseUnit),
    );
    return { type: 'changed', description: `Changed from ${before} to ${after}` };
  }
  return {
    type: 'changed',
    description: `Changed from ${formatRegimen(previous)} to ${regimenText}`,
  };
}

/** Returns one medication's additions, changes, stops and restarts, oldest first. */
export function listMedicationChanges(medication: Medication): ScheduleChange[] {
  return listSchedules(medication).flatMap((schedule, index, schedules) => {
    const start: ScheduleChange = {
      medication,
      schedule,
      date: schedule.startDate,
      ...describeStart(schedule, schedules[index - 1]),
    };
    const starts = isRevertedEdit(schedule, schedules[index - 1]) ? [] : [start];
    if (schedule.stoppedAt === null) return starts;
    const stopDate = getLocalDate(new Date(schedule.stoppedAt), schedule.timeZone);
    const stop: ScheduleChange = {
      medication,
      schedule,
      date: stopDate,
      type: 'stopped',
      description: 'Stopped',
    };
    // A schedule that was stopped before its start date never came into force.
    return stopDate < schedule.startDate ? [stop] : [...starts, stop];
  });
}

/** Returns the medications that were in use on at least one date of `range`, deleted ones too. */
export function listMedicationsInUse(
  medications: readonly Medication[],
  range: DateRange,
): Medication[] {
  return medications.filter((medication) => {
    const changes = listMedicationChanges(medication);
    const earlierChange = changes.filter((change) => change.date < range.startDate).pop();
    return (
      (earlierChange !== undefined && earlierChange.type !== 'stopped') ||
      changes.some((change) => isDateInRange(change.date, range))
    );
  });
}
