import type { Account } from '../accounts/Account';
import type { LocalValue } from '../store/openLocalState';

import type { FlowReading } from './glucoseReading';

const ID_PREFIX = 'meter-lo:';
/** Below the input range, so the low rules treat LO as severe. It is never displayed. */
const METER_LO_MGDL = 19;
const MAX_STORED_COUNT = 10;

/** The latest LO results. They have no value, so they join the low flow but are not records. */
export const METER_LO_READINGS: LocalValue<FlowReading[]> = {
  name: 'glucose.meterLoReadings',
  defaultValue: [],
};

export function isMeterLo({ id }: FlowReading): boolean {
  return id.startsWith(ID_PREFIX);
}

function storeMeterLoReadings({ localState }: Account, readings: FlowReading[]): void {
  // The value is visible at once, so a failed write must not delay or block the guidance.
  localState.setValue(METER_LO_READINGS, readings.slice(-MAX_STORED_COUNT)).catch(() => undefined);
}

/** Starts the low flow, or its next round, at the current time. */
export function addMeterLo(account: Account): void {
  const takenAt = account.services.clock.getNow().toISOString();
  storeMeterLoReadings(account, [
    ...account.localState.getValue(METER_LO_READINGS),
    { id: ID_PREFIX + takenAt, valueMgdl: METER_LO_MGDL, takenAt },
  ]);
}

export function removeMeterLo(account: Account, readingId: string): void {
  const readings = account.localState.getValue(METER_LO_READINGS);
  storeMeterLoReadings(
    account,
    readings.filter(({ id }) => id !== readingId),
  );
}
