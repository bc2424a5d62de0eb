import { MINUTE_MS } from '../time/localDate';

import { EPISODE_GAP_MS, listLowEpisodes } from './lowEpisodes';
import { findLatestReading, isLowReading, type MeterReading } from './meterReading';

export const RECHECK_DELAY_MS = 15 * MINUTE_MS;
/** A reading that is still low after this many treatments is an emergency. */
const MAX_ROUND_COUNT = 3;

export interface ActiveLow {
  reading: MeterReading;
  recheckAt: Date;
  /** 1 for the first low reading of the episode. */
  roundNumber: number;
  /** `severe`: a reading of the episode is LO or under 54 mg/dL. `persistent`: three rounds have failed. */
  emergency: 'severe' | 'persistent' | null;
}

function getRecheckDeadline(reading: MeterReading): Date {
  return new Date(Date.parse(reading.takenAt) + RECHECK_DELAY_MS);
}

/** True when saving `reading` at `now` starts the low flow: it is low and its recheck is still ahead. */
export function shouldStartLowFlow(reading: MeterReading, now: Date): boolean {
  return isLowReading(reading) && now < getRecheckDeadline(reading);
}

/**
 * Returns the low being treated. It stays active after its recheck time, until a newer reading,
 * its deletion or the end of the episode window. `startedLowIds` names the readings whose flow
 * started on this phone, which excludes back-dated lows and lows received by sync.
 */
export function findActiveLow(
  readings: readonly MeterReading[],
  startedLowIds: readonly string[],
  now: Date,
): ActiveLow | null {
  const reading = findLatestReading(readings, now);
  if (!reading || !isLowReading(reading)) return null;
  if (!startedLowIds.includes(reading.id)) return null;
  if (now.getTime() - Date.parse(reading.takenAt) > EPISODE_GAP_MS) return null;

  const episode = listLowEpisodes(readings).find((candidate) =>
    candidate.readings.includes(reading),
  );
  if (!episode) return null;
  const roundNumber = episode.readings.indexOf(reading) + 1;
  const severity = episode.isSevere ? 'severe' : null;
  return {
    reading,
    recheckAt: getRecheckDeadline(reading),
    roundNumber,
    emergency: roundNumber > MAX_ROUND_COUNT ? 'persistent' : severity,
  };
}

/** Formats the remaining time as `m:ss`, rounded up and limited to the recheck delay. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.ceil(Math.min(Math.max(remainingMs, 0), RECHECK_DELAY_MS) / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
