import type { Account } from '../accounts/Account';
import type { LocalValue } from '../store/openLocalState';
import { getEntryStamp, type LoggedTime } from '../time/entryStamp';

import { classifyGlucose } from './classifyGlucose';
import type { GlucoseReading } from './glucoseReading';
import { shouldStartLowFlow } from './lowFlow';

const MAX_STARTED_LOW_COUNT = 10;

/** Ids of the most recent readings whose low flow started on this phone. */
export const STARTED_LOW_IDS: LocalValue<string[]> = {
  name: 'glucose.startedLowIds',
  defaultValue: [],
};

export interface GlucoseEntry extends Pick<
  GlucoseReading,
  'id' | 'valueMgdl' | 'context' | 'note'
> {
  takenAt: Date;
}

export function getLoggedTime({
  takenAt,
  localDate,
  utcOffsetMinutes,
}: GlucoseReading): LoggedTime {
  return { instant: takenAt, localDate, utcOffsetMinutes };
}

/** Saves a new reading, or an edit of `original`. */
export async function saveGlucoseReading(
  account: Account,
  entry: GlucoseEntry,
  original?: GlucoseReading,
): Promise<GlucoseReading> {
  const { store, localState, services } = account;
  const { id, valueMgdl, context, note, takenAt } = entry;
  const isTimeUnchanged = original && Date.parse(original.takenAt) === takenAt.getTime();
  const reading: GlucoseReading = {
    id,
    valueMgdl,
    context,
    note: note.trim(),
    lowCause: original?.lowCause ?? '',
    feedback: classifyGlucose(valueMgdl, context),
    takenAt: isTimeUnchanged ? original.takenAt : takenAt.toISOString(),
    ...getEntryStamp(takenAt, services.clock.getTimeZone(), original && getLoggedTime(original)),
  };

  // Written first, because the reminder planner reads it when the record store changes.
  const startedLowIds = localState.getValue(STARTED_LOW_IDS);
  const otherIds = startedLowIds.filter((lowId) => lowId !== id);
  if (shouldStartLowFlow(reading, services.clock.getNow())) {
    await localState.setValue(
      STARTED_LOW_IDS,
      [...otherIds, reading.id].slice(-MAX_STARTED_LOW_COUNT),
    );
  } else if (!isTimeUnchanged && startedLowIds.includes(reading.id)) {
    await localState.setValue(STARTED_LOW_IDS, otherIds);
  }
  await store.saveRecord('glucose', reading);
  return reading;
}
