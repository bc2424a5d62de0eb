import { useMemo } from 'react';

import { getEmergencyNumber } from '../accounts/countries';
import { useLocalValue, useProfile } from '../accounts/useAccount';
import { useRecords } from '../accounts/useRecords';
import type { GlucoseContext } from '../api/generated';
import { useActiveDrugClasses } from '../medications/useActiveDrugClasses';
import { getLocalDate, getZonedTimeOfDay } from '../time/timeZone';
import { useNow, useTimeZone } from '../time/useClock';

import { STARTED_LOW_IDS } from './glucoseActions';
import { suggestContext } from './glucoseEntry';
import { buildGuidanceText, type GuidanceText, type LowTreatmentKind } from './guidanceText';
import { findActiveLow, type ActiveLow } from './lowFlow';
import { METER_LO_READINGS } from './meterLo';

export function useActiveLow(): ActiveLow | null {
  const readings = useRecords('glucose');
  const [meterLoReadings] = useLocalValue(METER_LO_READINGS);
  const [startedLowIds] = useLocalValue(STARTED_LOW_IDS);
  const now = useNow();
  return useMemo(
    () => findActiveLow([...readings, ...meterLoReadings], startedLowIds, now),
    [meterLoReadings, now, readings, startedLowIds],
  );
}

export function useGuidance(): {
  text: GuidanceText;
  emergencyNumber: string;
  treatment: LowTreatmentKind;
} {
  const profile = useProfile();
  const emergencyNumber = getEmergencyNumber(profile);
  const treatment = useActiveDrugClasses().has('alpha_glucosidase_inhibitor')
    ? 'glucoseOnly'
    : 'sugar';
  const text = useMemo(
    () => buildGuidanceText(profile.glucoseUnit, emergencyNumber, treatment),
    [emergencyNumber, profile.glucoseUnit, treatment],
  );
  return { text, emergencyNumber, treatment };
}

export function useSuggestedContext(): GlucoseContext {
  const readings = useRecords('glucose');
  const foodLogs = useRecords('foodLogs');
  const isRecheck = useActiveLow() !== null;
  const now = useNow();
  const timeZone = useTimeZone();

  return useMemo(() => {
    const today = getLocalDate(now, timeZone);
    const elapsedTimesMs = foodLogs
      .filter((log) => !log.isLowTreatment)
      .map((log) => now.getTime() - Date.parse(log.loggedAt))
      .filter((elapsedMs) => elapsedMs >= 0);
    return suggestContext({
      timeOfDay: getZonedTimeOfDay(now, timeZone),
      sinceLastMealMs:
        elapsedTimesMs.length > 0
          ? elapsedTimesMs.reduce((shortest, elapsedMs) => Math.min(shortest, elapsedMs))
          : null,
      hasFastingReadingToday: readings.some(
        ({ localDate, context }) => localDate === today && context === 'fasting',
      ),
      isRecheck,
    });
  }, [foodLogs, isRecheck, now, readings, timeZone]);
}
