import { formatRelativeDate, formatTimeOfDay } from '../time/formatTime';
import { getLocalDate, getLocalStamp, getTimeOfDay } from '../time/timeZone';
import type { InsulinTotals } from './doseHistory';
import type { DoseUnit, InjectionSite, MedicationKind, Schedule } from './types';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const KIND_LABELS: Record<MedicationKind, string> = {
  oral: 'Tablet or capsule',
  insulin_basal: 'Basal (long-acting) insulin',
  insulin_bolus: 'Mealtime insulin',
  insulin_premixed: 'Premixed insulin',
  other: 'Injection or other',
};

export const DOSE_UNIT_LABELS: Record<DoseUnit, string> = {
  mg: 'mg',
  units: 'units',
  tablet: 'tablets',
};

export const INJECTION_SITE_LABELS: Record<InjectionSite, string> = {
  abdomen_left: 'Left belly',
  abdomen_right: 'Right belly',
  thigh_left: 'Left thigh',
  thigh_right: 'Right thigh',
  arm_left: 'Left arm',
  arm_right: 'Right arm',
  buttock_left: 'Left buttock',
  buttock_right: 'Right buttock',
};

/** Prints no trailing zero and no thousands separator: both are misread in doses. */
export function formatDoseAmount(amount: number, doseUnit: DoseUnit): string {
  const unitLabel = DOSE_UNIT_LABELS[doseUnit];
  return `${amount}\u00a0${amount === 1 ? unitLabel.replace(/s$/, '') : unitLabel}`;
}

export function joinWithAnd(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

function formatWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === 7) return 'every day';
  if (weekdays.length === 1) return `every ${WEEKDAY_NAMES[weekdays[0] - 1]}`;
  return joinWithAnd(weekdays.map((weekday) => WEEKDAY_NAMES[weekday - 1].slice(0, 3)));
}

/** `every day, 8:00 am and 8:00 pm`, or `as needed`. */
export function formatTiming({ times, weekdays }: Pick<Schedule, 'times' | 'weekdays'>): string {
  if (times.length === 0) return 'as needed';
  return `${formatWeekdays(weekdays)}, ${joinWithAnd(times.map(formatTimeOfDay))}`;
}

/** `500 mg · every day, 8:00 am`. */
export function formatRegimen(
  schedule: Pick<Schedule, 'doseAmount' | 'doseUnit' | 'times' | 'weekdays'>,
): string {
  return `${formatDoseAmount(schedule.doseAmount, schedule.doseUnit)} · ${formatTiming(schedule)}`;
}

/** `America/New_York` becomes `New York`. */
export function formatZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** `at 9:05 pm`, `yesterday at 9:05 pm` or `on Fri 8 January at 9:05 pm`, as seen at `now`. */
export function formatInstant(instantMs: number, now: Date, timeZone: string): string {
  const instant = new Date(instantMs);
  const { localDate, utcOffsetMinutes } = getLocalStamp(instant, timeZone);
  const timeText = `at ${formatTimeOfDay(getTimeOfDay(instant, utcOffsetMinutes))}`;
  const dateText = formatRelativeDate(localDate, getLocalDate(now, timeZone));
  if (dateText === 'Today') return timeText;
  return `${/\d/.test(dateText) ? `on ${dateText}` : dateText.toLowerCase()} ${timeText}`;
}

/** Like `formatInstant`, with `today` spelled out. */
export function formatDayAndTime(instantMs: number, now: Date, timeZone: string): string {
  return formatInstant(instantMs, now, timeZone).replace(/^at /, 'today at ');
}

/** Omits the kinds without units. */
export function listInsulinTotals(totals?: InsulinTotals): { label: string; units: number }[] {
  if (!totals) return [];
  return [
    { label: 'Basal', units: totals.basalUnits },
    { label: 'Mealtime', units: totals.mealtimeUnits },
    { label: 'Premixed', units: totals.premixedUnits },
  ].filter(({ units }) => units > 0);
}
