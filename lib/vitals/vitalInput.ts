import { getParsedValue, type ParseResult } from '../input/parseNumber';
import type { Services } from '../services/Services';
import { getEntryStamp } from '../time/entryStamp';
import { getLocalDate } from '../time/timeZone';
import { parseDiastolic, parseSystolic } from './bloodPressure';
import type { VitalUnits } from './formatVital';
import { formatHba1cValue, parseHba1c } from './hba1c';
import { createStepRecord, parseSteps } from './steps';
import type { Vital, VitalType } from './vitalRecords';
import { formatWeightValue, parseWeight } from './weightUnits';

export interface VitalFormValues {
  value1: string;
  value2: string;
  recordedAt: Date;
}

export interface VitalFormContext {
  type: VitalType;
  units: VitalUnits;
  /** The record being edited. */
  original?: Vital;
}

function formatValue1({ type, value1 }: Vital, units: VitalUnits): string {
  if (type === 'weight') return formatWeightValue(value1, units.weightUnit);
  if (type === 'hba1c') return formatHba1cValue(value1, units.hba1cUnit);
  return String(value1);
}

export function getInitialValues(
  { units, original }: VitalFormContext,
  now: Date,
): VitalFormValues {
  if (!original) return { value1: '', value2: '', recordedAt: now };
  return {
    value1: formatValue1(original, units),
    value2: String(original.value2 ?? ''),
    recordedAt: new Date(original.recordedAt),
  };
}

/** Returns the value in the stored unit. */
export function parseValue1(
  text: string,
  { type, units, original }: VitalFormContext,
): ParseResult {
  switch (type) {
    case 'weight':
      return parseWeight(text, units.weightUnit, original?.value1);
    case 'hba1c':
      return parseHba1c(text, units.hba1cUnit, original?.value1);
    case 'bp':
      return parseSystolic(text);
    case 'steps':
      return parseSteps(text);
  }
}

/** `values` must have passed validation. */
export function buildVital(
  values: VitalFormValues,
  context: VitalFormContext,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
): Vital {
  const { type, original } = context;
  const value1 = getParsedValue(parseValue1(values.value1, context));
  const timeZone = clock.getTimeZone();

  if (type === 'steps' && original) {
    return value1 === original.value1 ? original : { ...original, value1, source: 'manual' };
  }
  if (type === 'steps') {
    const localDate = getLocalDate(values.recordedAt, timeZone);
    return createStepRecord({ localDate, stepCount: value1, source: 'manual', timeZone });
  }
  return {
    id: original?.id ?? createId(),
    type,
    value1,
    value2: type === 'bp' ? getParsedValue(parseDiastolic(values.value2, values.value1)) : null,
    source: 'manual',
    recordedAt: values.recordedAt.toISOString(),
    ...getEntryStamp(
      values.recordedAt,
      timeZone,
      original && { ...original, instant: original.recordedAt },
    ),
  };
}
