import type { Account } from '../accounts/Account';
import type { LocalValue } from '../store/openLocalState';
import { getEntryStamp, type LoggedTime } from '../time/entryStamp';

import { classifyGlucose } from './classifyGlucose';
import type { GlucoseReading } from './glucoseReading';
import { findActiveLow, shouldStartLowFlow, type ActiveLow } from './lowFlow';
import { getReadingCollection, type MeterReading, type OffScaleReading } from './meterReading';

const MAX_STARTED_LOW_COUNT = 10;

/** Ids of the most recent readings whose low flow started on this phone. */
export const STARTED_LOW_IDS: LocalValue<string[]> = {
  name: 'glucose.startedLowIds',
  defaultValue: [],
};

export type ReadingResult =
  Pick<GlucoseReading, 'valueMgdl' | 'context'> | Pick<OffScaleReading, 'display'>;

export type ReadingEntry = ReadingResult & { id: string; note: string; takenAt: Date };

export function getLoggedTime({ takenAt, localDate, utcOffsetMinutes }: MeterReading): LoggedTime {
  return { instant: takenAt, localDate, utcOffsetMinutes };
}

/** The non-React counterpart of `useActiveLow`. */
export function getActiveLow({ store, localState, services }: Account): ActiveLow | null {
  return findActiveLow(
    [...store.getRecords('glucose'), ...store.getRecords('offScaleReadings')],
    localState.getValue(STARTED_LOW_IDS),
    services.clock.getNow(),
  );
}

/** Saves a new reading, or an edit of `original`. */
export async function saveGlucoseReading(
  account: Account,
  entry: ReadingEntry,
  original?: MeterReading,
): Promise<MeterReading> {
  const { store, localState, services } = account;
  const { id, note, takenAt } = entry;
  const isTimeUnchanged = original && Date.parse(original.takenAt) === takenAt.getTime();
  const details = {
    note: note.trim(),
    lowCause: original?.lowCause ?? '',
    takenAt: isTimeUnchanged ? original.takenAt : takenAt.toISOString(),
    ...getEntryStamp(takenAt, services.clock.getTimeZone(), original && getLoggedTime(original)),
  };
  const reading: MeterReading =
    'display' in entry
      ? { ...entry, ...details }
      : { ...entry, ...details, feedback: classifyGlucose(entry.valueMgdl, entry.context) };

  // Written first, because the reminder planner reads it when the record store changes.
  const startedLowIds = localState.getValue(STARTED_LOW_IDS);
  const otherIds = startedLowIds.filter((lowId) => lowId !== id);
  if (shouldStartLowFlow(reading, services.clock.getNow())) {
    await localState.setValue(STARTED_LOW_IDS, [...otherIds, id].slice(-MAX_STARTED_LOW_COUNT));
  } else if (!isTimeUnchanged && startedLowIds.includes(id)) {
    await localState.setValue(STARTED_LOW_IDS, otherIds);
  }
  await store.saveRecord(getReadingCollection(reading), reading);
  return reading;
}
