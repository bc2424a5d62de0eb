import { HOUR_MS } from '../time/localDate';

import { isLowGlucose, SEVERE_LOW_THRESHOLD_MGDL } from './classifyGlucose';
import { sortReadings, type TimedReading } from './glucoseReading';

/** Longest interval between two consecutive readings of one episode, inclusive. */
export const EPISODE_GAP_MS = HOUR_MS;

export interface LowEpisode<Reading> {
  /** The low readings, oldest first. Never empty. */
  readings: Reading[];
  lowestMgdl: number;
  isSevere: boolean;
  /** The reading of 70 mg/dL or more that followed within `EPISODE_GAP_MS`. */
  recovery: Reading | null;
}

/** Groups low readings into episodes, oldest first. `readings` may be in any order. */
export function listLowEpisodes<Reading extends TimedReading>(
  readings: readonly Reading[],
): LowEpisode<Reading>[] {
  const episodes: LowEpisode<Reading>[] = [];
  let openEpisode: LowEpisode<Reading> | null = null;
  let previousMs = -Infinity;

  for (const reading of sortReadings(readings)) {
    const takenAtMs = Date.parse(reading.takenAt);
    if (takenAtMs - previousMs > EPISODE_GAP_MS) openEpisode = null;
    previousMs = takenAtMs;

    if (!isLowGlucose(reading.valueMgdl)) {
      if (openEpisode) openEpisode.recovery = reading;
      openEpisode = null;
      continue;
    }
    if (!openEpisode) {
      openEpisode = {
        readings: [],
        lowestMgdl: reading.valueMgdl,
        isSevere: false,
        recovery: null,
      };
      episodes.push(openEpisode);
    }
    openEpisode.readings.push(reading);
    openEpisode.lowestMgdl = Math.min(openEpisode.lowestMgdl, reading.valueMgdl);
    openEpisode.isSevere = openEpisode.lowestMgdl < SEVERE_LOW_THRESHOLD_MGDL;
  }
  return episodes;
}
