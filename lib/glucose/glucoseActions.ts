import type { Account } from '../accounts/Account';
import type { LocalValue } from '../store/openLocalState';
import { getLocalStamp } from '../time/timeZone';

import { classifyGlucose } from './classifyGlucose';
import type { GlucoseReading } from './glucoseReading';
import { shouldStartLowFlow } from './lowFlow';

const MAX_STARTED_LOW_COUNT = 10;

/** Ids of the most recent readings whose low flow started on this phone. */
export const STARTED_LOW_IDS: LocalValue<string[]> = {
  name: 'glucose.startedLowIds',
  defaultValue: [],
};

export interface GlucoseEntry extends Pick<GlucoseReading, 'valueMgdl' | 'context' | 'note'> {
  takenAt: Date;
}

/** Saves a new reading, or an edit of `original`. An edit of other fields keeps the local date and offset. */
export async function saveGlucoseReading(
  account: Account,
  entry: GlucoseEntry,
  original?: GlucoseReading,
): Promise<GlucoseReading> {
  const { store, localState, services } = account;
  const { valueMgdl, context, note, takenAt } = entry;
  const isTimeUnchanged = original && Date.parse(original.takenAt) === takenAt.getTime();
  const timeFields = isTimeUnchanged
    ? {
        takenAt: original.takenAt,
        localDate: original.localDate,
        utcOffsetMinutes: original.utcOffsetMinutes,
      }
    : { takenAt: takenAt.toISOString(), ...getLocalStamp(takenAt, services.clock.getTimeZone()) };
  const reading: GlucoseReading = {
    id: original?.id ?? services.createId(),
    valueMgdl,
    context,
    note: note.trim(),
    lowCause: original?.lowCause ?? '',
    feedback: classifyGlucose(valueMgdl, context),
    ...timeFields,
  };

  // Written first, because the reminder planner reads it when the record store changes.
  const startedLowIds = localState.getValue(STARTED_LOW_IDS);
  const otherIds = startedLowIds.filter((id) => id !== reading.id);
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
