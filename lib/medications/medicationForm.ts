import { getParsedValue } from '../input/parseNumber';
import { getIsoWeekday, type LocalDate, type TimeOfDay } from '../time/localDate';
import { isInsulinKind } from './drugClasses';
import { matchDrugProducts } from './drugList';
import { parseDoseAmount } from './medicationRules';
import { ALL_WEEKDAYS, type MedicationInput } from './scheduleEdits';
import type { DoseUnit, Medication, MedicationKind } from './types';

export type Frequency = 'daily' | 'weekdays' | 'as_needed';

export interface MedicationFormValues {
  name: string;
  kind: MedicationKind;
  amountText: string;
  doseUnit: DoseUnit;
  frequency: Frequency;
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
  const defaultTiming = { weekdays: [], times: [suggestNextTime([])] };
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
  return { ...values, frequency: 'weekdays', weekdays, times };
}

export function getFormDoseUnit({
  kind,
  doseUnit,
}: Pick<MedicationFormValues, 'kind' | 'doseUnit'>): DoseUnit {
  return isInsulinKind(kind) ? 'units' : doseUnit;
}

/** `values` must have passed validation. */
export function getMedicationInput(
  values: MedicationFormValues,
  original?: Medication,
): MedicationInput {
  const { name, kind, amountText, frequency } = values;
  const doseUnit = getFormDoseUnit(values);
  return {
    name: name.trim().replace(/\s+/g, ' '),
    kind,
    doseAmount: getParsedValue(parseDoseAmount(amountText, kind, doseUnit, original?.doseAmount)),
    doseUnit,
    times: frequency === 'as_needed' ? [] : values.times,
    weekdays: frequency === 'weekdays' ? values.weekdays : ALL_WEEKDAYS,
  };
}

export type DrugDefaults = Pick<MedicationFormValues, 'kind' | 'frequency' | 'weekdays'>;

/** A weekly drug starts on today's weekday alone, and rescue glucagon has no schedule. */
export function getDrugDefaults(name: string, today: LocalDate): DrugDefaults {
  const products = matchDrugProducts(name);
  const product = products.length === 1 ? products[0] : undefined;
  const kind = product?.kind ?? 'oral';
  if (product?.isWeekly) return { kind, frequency: 'weekdays', weekdays: [getIsoWeekday(today)] };
  return {
    kind,
    frequency: product?.drugClasses.includes('glucagon') ? 'as_needed' : 'daily',
    weekdays: [],
  };
}
