import { DAY_MS, getIsoWeekday, HOUR_MS, MINUTE_MS, type TimeOfDay } from '../time/localDate';
import type { DoseOccurrence } from './doseOccurrences';
import { getDrugKey, isInsulinKind } from './drugClasses';
import { findLastDose, listTakenDoses, type TakenDose, type TakenDoseIndex } from './takenDoses';
import type { DoseLog, Medication, MedicationKind, Schedule } from './types';

/** How far back the dose checks and "last taken" look. */
export const DOSE_LOOKBACK_DAY_COUNT = 30;
/** How far a dose can be from the scheduled one that it counts as: half a week, rounded up. */
export const NEARBY_DAY_COUNT = 4;

const WEEK_MS = 7 * DAY_MS;
/** A closer dose in another entry of the same drug is a duplicate entry, not a split regimen. */
const MIN_SPLIT_REGIMEN_GAP_MS = 3 * HOUR_MS;
const SIMILAR_TIME_OF_DAY_MS = 2 * HOUR_MS;
const USUAL_AMOUNT_SAMPLE_SIZE = 7;
const MIN_USUAL_AMOUNT_SAMPLE_SIZE = 3;

/** Two entries of one drug closer than this need confirmation, whatever the schedule says. */
const DUPLICATE_WINDOW_MS: Record<MedicationKind, number> = {
  insulin_bolus: 2 * HOUR_MS,
  insulin_premixed: 4 * HOUR_MS,
  insulin_basal: 3 * HOUR_MS,
  oral: HOUR_MS,
  other: HOUR_MS,
};

/** Returns the period after which `schedule` repeats, which no dosing interval exceeds. */
export function getCycleMs(schedule: Schedule): number {
  return schedule.weekdays.length === 7 ? DAY_MS : WEEK_MS;
}

function getWeekOffsetMs(weekday: number, time: TimeOfDay): number {
  return weekday * DAY_MS + Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

/** Returns the wall-clock time back to each weekly slot of `schedule`; its own slot is a week. */
function listGapsMs(schedule: Schedule, weekOffsetMs: number): number[] {
  return schedule.weekdays.flatMap((weekday) =>
    schedule.times.map(
      (time) => (weekOffsetMs - getWeekOffsetMs(weekday, time) + WEEK_MS) % WEEK_MS || WEEK_MS,
    ),
  );
}

/**
 * Returns the time since the preceding slot of the drug. Other active entries of the same drug
 * count, because a member with different morning and evening amounts has one entry for each.
 */
export function getDosingIntervalMs(
  occurrence: DoseOccurrence,
  medications: readonly Medication[],
): number {
  const { medication, schedule, date, time } = occurrence;
  const weekOffsetMs = getWeekOffsetMs(getIsoWeekday(date), time);
  const drugKey = getDrugKey(medication.name, medication.kind);
  const otherEntryGaps = medications
    .filter(
      (other) =>
        other.active &&
        other.id !== medication.id &&
        getDrugKey(other.name, other.kind) === drugKey,
    )
    .flatMap((other) => listGapsMs(other, weekOffsetMs))
    .filter((gapMs) => gapMs >= MIN_SPLIT_REGIMEN_GAP_MS);
  return Math.min(...listGapsMs(schedule, weekOffsetMs), ...otherEntryGaps);
}

/** Returns the last taken dose if a prompt at `promptAtMs` falls within half a dosing interval. */
export function findRecentDose(
  occurrence: DoseOccurrence,
  promptAtMs: number,
  takenDoseIndex: TakenDoseIndex,
  medications: readonly Medication[],
): TakenDose | undefined {
  const lastDose = findLastDose(takenDoseIndex, occurrence.medication);
  if (!lastDose) return undefined;
  const elapsedMs = promptAtMs - lastDose.takenAtMs;
  if (elapsedMs >= getCycleMs(occurrence.schedule) / 2) return undefined;
  return elapsedMs < getDosingIntervalMs(occurrence, medications) / 2 ? lastDose : undefined;
}

function getMedianOfLatest(amounts: readonly number[]): number | undefined {
  if (amounts.length < MIN_USUAL_AMOUNT_SAMPLE_SIZE) return undefined;
  const sample = amounts.slice(0, USUAL_AMOUNT_SAMPLE_SIZE).sort((first, second) => first - second);
  return sample[Math.floor(sample.length / 2)];
}

/**
 * Returns the median of the latest doses at a similar time of day, because breakfast and bedtime
 * amounts often differ. With too few of those it uses any time, then the medication's amount.
 */
function getUsualAmount(
  { medication, takenAtMs }: DoseEntry,
  takenDoses: readonly TakenDose[],
): number {
  const ownDoses = takenDoses.filter(
    ({ log }) => log.medicationId === medication.id && log.doseUnit === medication.doseUnit,
  );
  const similarTimeDoses = ownDoses.filter((dose) => {
    const offsetMs = Math.abs(takenAtMs - dose.takenAtMs) % DAY_MS;
    return Math.min(offsetMs, DAY_MS - offsetMs) <= SIMILAR_TIME_OF_DAY_MS;
  });
  const listAmounts = (doses: TakenDose[]): number[] =>
    doses.flatMap(({ log }) => log.amount ?? []);
  return (
    getMedianOfLatest(listAmounts(similarTimeDoses)) ??
    getMedianOfLatest(listAmounts(ownDoses)) ??
    medication.doseAmount
  );
}

/** Returns the shortest time between two doses of `schedule`, or 0 if it is as-needed. */
function getShortestIntervalMs(schedule: Schedule): number {
  const gapsMs = schedule.weekdays.flatMap((weekday) =>
    schedule.times.flatMap((time) => listGapsMs(schedule, getWeekOffsetMs(weekday, time))),
  );
  return gapsMs.length > 0 ? Math.min(...gapsMs) : 0;
}

export type DoseWarning =
  { type: 'recent_dose'; dose: TakenDose } | { type: 'large_amount'; usualAmount: number };

export interface DoseEntry {
  medication: Medication;
  /** The scheduled dose that the entry marks, if any. */
  occurrence?: DoseOccurrence;
  /** The log that the entry corrects, if any. */
  existingLog?: DoseLog;
  amount: number;
  takenAtMs: number;
}

/** Returns what the member must confirm before `entry` is recorded. No warning blocks it. */
export function listDoseWarnings(
  entry: DoseEntry,
  takenDoseIndex: TakenDoseIndex,
  medications: readonly Medication[],
): DoseWarning[] {
  const { medication, occurrence, existingLog, amount, takenAtMs } = entry;
  const otherDoses = listTakenDoses(takenDoseIndex, medication).filter(
    ({ log }) => log.id !== (existingLog?.id ?? occurrence?.key),
  );
  const halfIntervalMs =
    (occurrence
      ? getDosingIntervalMs(occurrence, medications)
      : getShortestIntervalMs(medication)) / 2;
  const warnings: DoseWarning[] = [];

  const nearbyDose = otherDoses.find((dose) => {
    const elapsedMs = takenAtMs - dose.takenAtMs;
    return (
      Math.abs(elapsedMs) < DUPLICATE_WINDOW_MS[medication.kind] ||
      (elapsedMs > 0 && elapsedMs < halfIntervalMs)
    );
  });
  if (nearbyDose) warnings.push({ type: 'recent_dose', dose: nearbyDose });

  const usualAmount = getUsualAmount(entry, otherDoses);
  if (isInsulinKind(medication.kind) && amount >= 2 * usualAmount)
    warnings.push({ type: 'large_amount', usualAmount });
  return warnings;
}

/** Returns the closest of `unmarkedOccurrences` that an unscheduled dose can count as. */
export function findNearbyOccurrence(
  { medication, takenAtMs }: Pick<DoseEntry, 'medication' | 'takenAtMs'>,
  unmarkedOccurrences: readonly DoseOccurrence[],
  medications: readonly Medication[],
): DoseOccurrence | undefined {
  const getDistanceMs = (occurrence: DoseOccurrence): number =>
    Math.abs(occurrence.scheduledAtMs - takenAtMs);
  return unmarkedOccurrences
    .filter(
      (occurrence) =>
        occurrence.medication.id === medication.id &&
        getDistanceMs(occurrence) < getDosingIntervalMs(occurrence, medications) / 2,
    )
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}
