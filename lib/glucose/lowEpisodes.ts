import { HOUR_MS } from '../time/localDate';

import {
  classifyReading,
  compareReadingValues,
  isLowReading,
  sortReadings,
  type MeterReading,
} from './meterReading';

/** Longest interval between two consecutive readings of one episode, inclusive. */
export const EPISODE_GAP_MS = HOUR_MS;

export interface LowEpisode {
  /** The low readings, oldest first. Never empty. */
  readings: MeterReading[];
  lowestReading: MeterReading;
  isSevere: boolean;
  /** The reading of 70 mg/dL or more that followed within `EPISODE_GAP_MS`. */
  recovery: MeterReading | null;
}

/** Groups low readings into episodes, oldest first. `readings` may be in any order. */
export function listLowEpisodes(readings: readonly MeterReading[]): LowEpisode[] {
  const episodes: LowEpisode[] = [];
  let openEpisode: LowEpisode | null = null;
  let previousMs = -Infinity;

  for (const reading of sortReadings(readings)) {
    const takenAtMs = Date.parse(reading.takenAt);
    if (takenAtMs - previousMs > EPISODE_GAP_MS) openEpisode = null;
    previousMs = takenAtMs;

    if (!isLowReading(reading)) {
      if (openEpisode) openEpisode.recovery = reading;
      openEpisode = null;
      continue;
    }
    if (!openEpisode) {
      openEpisode = { readings: [], lowestReading: reading, isSevere: false, recovery: null };
      episodes.push(openEpisode);
    }
    openEpisode.readings.push(reading);
    if (compareReadingValues(reading, openEpisode.lowestReading) < 0) {
      openEpisode.lowestReading = reading;
    }
    openEpisode.isSevere = classifyReading(openEpisode.lowestReading) === 'severe_low';
  }
  return episodes;
}
