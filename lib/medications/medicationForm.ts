import { getParsedValue } from '../input/parseNumber';
import { formatLocalDate } from '../time/formatTime';
import { getIsoWeekday, type LocalDate, type TimeOfDay } from '../time/localDate';
import { isDifferentDrug, isInsulinKind } from './drugClasses';
import { matchDrugProducts } from './drugList';
import { formatDayAndTime } from './formatMedication';
import { parseDoseAmount } from './medicationRules';
import { findFirstDose } from './nextDose';
import {
  ALL_WEEKDAYS,
  createMedication,
  editMedication,
  isSameRegimen,
  type EditContext,
  type MedicationInput,
} from './scheduleEdits';
import type { DoseUnit, Medication, MedicationKind } from './types';

export type Frequency = 'daily' | 'weekly' | 'weekdays' | 'as_needed';

export interface MedicationFormValues {
  name: string;
  kind: MedicationKind;
  amountText: string;
  doseUnit: DoseUnit;
  frequency: Frequency;
  /** Applies to the frequency `weekly`. */
  weekday: number | null;
  /** Applies to the frequency `weekdays`. */
  weekdays: number[];
  times: TimeOfDay[];
}

const SUGGESTED_TIMES = ['08:00', '20:00', '13:00', '22:00', '06:00', '10:00', '16:00', '18:00'];

/** Returns a starting value for one more time, which the member then adjusts. */
export function suggestNextTime(times: readonly TimeOfDay[]): TimeOfDay {
  return SUGGESTED_TIMES.find((time) => !times.includes(time)) ?? SUGGESTED_TIMES[0];
}

/** A new medication has no amount: the app never suggests one. */
export function getFormValues(medication?: Medication): MedicationFormValues {
  const defaultTiming = { weekday: null, weekdays: [], times: [suggestNextTime([])] };
  if (!medication)
    return {
      name: '',
      kind: 'oral',
      amountText: '',
      doseUnit: 'mg',
      frequency: 'daily',
      ...defaultTiming,
    };
  const { name, kind, doseAmount, doseUnit, weekdays, times } = medication;
  const values = { name, kind, doseUnit, amountText: String(doseAmount), ...defaultTiming };
  if (times.length === 0) return { ...values, frequency: 'as_needed' };
  if (weekdays.length === ALL_WEEKDAYS.length) return { ...values, frequency: 'daily', times };
  if (weekdays.length === 1) return { ...values, frequency: 'weekly', weekday: weekdays[0], times };
  return { ...values, frequency: 'weekdays', weekdays, times };
}

export function getFormDoseUnit({
  kind,
  doseUnit,
}: Pick<MedicationFormValues, 'kind' | 'doseUnit'>): DoseUnit {
  return isInsulinKind(kind) ? 'units' : doseUnit;
}

function getTiming({
  frequency,
  weekday,
  weekdays,
  times,
}: MedicationFormValues): Pick<MedicationInput, 'times' | 'weekdays'> {
  if (frequency === 'as_needed') return { times: [], weekdays: ALL_WEEKDAYS };
  if (frequency === 'weekly') return { times, weekdays: weekday === null ? [] : [weekday] };
  return { times, weekdays: frequency === 'weekdays' ? weekdays : ALL_WEEKDAYS };
}

/** `values` must have passed validation. */
export function getMedicationInput(
  values: MedicationFormValues,
  original?: Medication,
): MedicationInput {
  const { name, kind, amountText } = values;
  const doseUnit = getFormDoseUnit(values);
  return {
    name: name.trim().replace(/\s+/g, ' '),
    kind,
    doseAmount: getParsedValue(parseDoseAmount(amountText, kind, doseUnit, original?.doseAmount)),
    doseUnit,
    ...getTiming(values),
  };
}

/** Returns when `values` would take effect, or null if they change no schedule or are incomplete. */
export function describeScheduleStart(
  values: MedicationFormValues,
  original: Medication | undefined,
  context: EditContext & { timeZone: string },
): string | null {
  const { now, timeZone } = context;
  const doseUnit = getFormDoseUnit(values);
  if (!parseDoseAmount(values.amountText, values.kind, doseUnit, original?.doseAmount).isValid)
    return null;
  const input = getMedicationInput(values, original);
  const isEdit = original !== undefined && !isDifferentDrug(original.name, input.name);
  if (isEdit && isSameRegimen(original, input)) return null;

  const medication = isEdit
    ? editMedication(original, input, context)
    : createMedication('preview', input, now, original?.timeZone ?? timeZone);
  const firstDose = findFirstDose(medication);
  const startText = firstDose && formatDayAndTime(firstDose.scheduledAtMs, now, timeZone);
  if (!isEdit) return startText ? `This schedule starts ${startText}.` : null;
  const startDateText = `on ${formatLocalDate(medication.startDate, 'EEEE d MMMM')}`;
  return `This change starts ${startText ?? startDateText}. Earlier doses stay as they are.`;
}

export type DrugDefaults = Pick<MedicationFormValues, 'kind' | 'frequency' | 'weekday'>;

/** A weekly drug starts on today's weekday, and rescue glucagon has no schedule. */
export function getDrugDefaults(name: string, today: LocalDate): DrugDefaults {
  const products = matchDrugProducts(name);
  const product = products.length === 1 ? products[0] : undefined;
  const kind = product?.kind ?? 'oral';
  if (product?.isWeekly) return { kind, frequency: 'weekly', weekday: getIsoWeekday(today) };
  return {
    kind,
    frequency: product?.drugClasses.includes('glucagon') ? 'as_needed' : 'daily',
    weekday: null,
  };
}
