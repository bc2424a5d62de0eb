import type { Profile } from '../api/generated';
import { hasLowRisk } from '../medications/lowRisk';
import type { DrugClass } from '../medications/types';
import { DAY_MS, HOUR_MS } from '../time/localDate';

import type guidanceTemplates from './content/guidance.json';
import { listLowEpisodes, type LowEpisode } from './lowEpisodes';
import { findActiveLow, type ActiveLow } from './lowFlow';
import {
  classifyReading,
  findLatestReading,
  getComparableMgdl,
  isLowReading,
  isMeasured,
  type MeterReading,
} from './meterReading';

/** From this value the very-high advice is urgent. */
const URGENT_HIGH_MGDL = 300;
/** Below this value a bedtime reading carries a caution for members at risk of lows. */
export const BEDTIME_CAUTION_MGDL = 100;
export const LAB_TEST_THRESHOLD_MGDL = 126;
export const LAB_TEST_WINDOW_DAYS = 14;
/** A latest reading up to this age is described in the present tense. */
const CURRENT_READING_AGE_MS = HOUR_MS;

export type AdviceKey = keyof typeof guidanceTemplates.advice;

export interface AssessmentInput {
  reading: MeterReading;
  /** Includes `reading` and the `LAB_TEST_WINDOW_DAYS` before it. */
  readings: readonly MeterReading[];
  startedLowIds: readonly string[];
  profile: Pick<Profile, 'condition' | 'maternityStatus'>;
  drugClasses: ReadonlySet<DrugClass>;
  now: Date;
}

export interface ReadingAssessment {
  tense: 'current' | 'past';
  /** Set while `reading` is the low being treated. */
  activeLow: ActiveLow | null;
  /** The episode that `reading` belongs to or ends. */
  episode: LowEpisode | null;
  /** The reading of the episode that stores its likely cause: the first, unless another has one. */
  causeReading: MeterReading | null;
  /** `reading` is current and ends a low episode. */
  isRecovery: boolean;
  /** Most urgent first. */
  adviceKeys: AdviceKey[];
}

function needsLabTest({ reading, readings, profile }: AssessmentInput): boolean {
  const isRaisedFasting = (candidate: MeterReading): boolean =>
    isMeasured(candidate) &&
    candidate.context === 'fasting' &&
    candidate.valueMgdl >= LAB_TEST_THRESHOLD_MGDL;
  if (profile.condition !== 'prediabetes' || !isRaisedFasting(reading)) return false;
  return readings.some(
    (other) =>
      other.id !== reading.id &&
      isRaisedFasting(other) &&
      Math.abs(Date.parse(reading.takenAt) - Date.parse(other.takenAt)) <=
        LAB_TEST_WINDOW_DAYS * DAY_MS,
  );
}

function needsBedtimeCaution({ reading, profile, drugClasses }: AssessmentInput): boolean {
  return (
    hasLowRisk(profile, drugClasses) &&
    isMeasured(reading) &&
    reading.context === 'bedtime' &&
    !isLowReading(reading) &&
    reading.valueMgdl < BEDTIME_CAUTION_MGDL
  );
}

export function assessReading(input: AssessmentInput): ReadingAssessment {
  const { reading, readings, startedLowIds, profile, drugClasses, now } = input;
  const feedback = classifyReading(reading);
  const isLow = isLowReading(reading);
  const isVeryHigh = feedback === 'very_high';
  const isUrgentHigh = getComparableMgdl(reading) >= URGENT_HIGH_MGDL;
  const isLatest = findLatestReading(readings, now)?.id === reading.id;
  const isRecent = now.getTime() - Date.parse(reading.takenAt) <= CURRENT_READING_AGE_MS;
  const activeLow = isLatest ? findActiveLow(readings, startedLowIds, now) : null;
  const isCurrent = isLow ? activeLow !== null : isLatest && isRecent;
  const episode =
    listLowEpisodes(readings).find(
      ({ readings: lows, recovery }) =>
        recovery?.id === reading.id || lows.some(({ id }) => id === reading.id),
    ) ?? null;
  const causeReading =
    episode && (episode.readings.find((low) => low.lowCause) ?? episode.readings[0]);
  const isRecovery = isCurrent && !isLow && episode !== null;
  const hasBedtimeCaution = needsBedtimeCaution(input);
  const hasLabTest = needsLabTest(input);
  const isPregnant = profile.maternityStatus === 'pregnant';

  const conditions: Record<AdviceKey, boolean> = {
    urgentHigh: isUrgentHigh,
    veryHigh: isVeryHigh && !isUrgentHigh,
    warningSigns: isVeryHigh && !drugClasses.has('sglt2_inhibitor'),
    pastLow: isLow && !activeLow && isLatest,
    pastSevereLow: !activeLow && episode?.isSevere === true,
    recoverySnack: isRecovery && !isVeryHigh,
    recoveryDriving: isRecovery,
    lowCanReturn: episode !== null && drugClasses.has('sulfonylurea'),
    bedtimeCaution: hasBedtimeCaution,
    labTest: hasLabTest,
    high: feedback === 'high' && !episode && !hasLabTest,
    inRange:
      feedback === 'in_range' && !episode && !hasBedtimeCaution && !hasLabTest && !isPregnant,
    sglt2Signs: drugClasses.has('sglt2_inhibitor'),
    pregnancy: isPregnant,
  };
  const adviceKeys = (Object.keys(conditions) as AdviceKey[]).filter((key) => conditions[key]);
  return {
    tense: isCurrent ? 'current' : 'past',
    activeLow,
    episode,
    causeReading,
    isRecovery,
    adviceKeys,
  };
}
