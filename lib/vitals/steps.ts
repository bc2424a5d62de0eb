import { parseNumber, type ParseResult } from '../input/parseNumber';
import type { LocalDate } from '../time/localDate';
import { getLocalStamp, getZonedInstant } from '../time/timeZone';
import type { Vital } from './vitalRecords';

export const MAX_DAILY_STEPS = 100_000;

export type StepEntry = Pick<Vital, 'value1' | 'source'>;

interface StepDay {
  localDate: LocalDate;
  stepCount: number;
  source: Vital['source'];
  timeZone: string;
}

/** The id derives from the date, so that every phone writes the same record. */
export function getStepRecordId(localDate: LocalDate): string {
  return `steps:${localDate}`;
}

export function createStepRecord({ localDate, stepCount, source, timeZone }: StepDay): Vital {
  const dayStart = getZonedInstant(localDate, '00:00', timeZone);
  return {
    id: getStepRecordId(localDate),
    type: 'steps',
    value1: stepCount,
    value2: null,
    source,
    recordedAt: dayStart.toISOString(),
    ...getLocalStamp(dayStart, timeZone),
  };
}

export function parseSteps(text: string): ParseResult {
  return parseNumber(text, {
    minimum: 0,
    maximum: MAX_DAILY_STEPS,
    isInteger: true,
    unitLabel: 'steps',
  });
}

/**
 * A manual entry wins over the device, and between device counts the greater wins. The server
 * applies the same rule; `server/contracts/step_merge_cases.json` holds the shared cases.
 */
export function shouldStoreDeviceCount(stepCount: number, stored: StepEntry | undefined): boolean {
  return stored === undefined || (stored.source === 'device' && stepCount > stored.value1);
}
