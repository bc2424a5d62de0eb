import { useMemo } from 'react';

import { getEmergencyNumber } from '../accounts/countries';
import { mergeLoadStatuses, type LoadStatus } from '../accounts/loadStatus';
import { useLocalValue, useProfile } from '../accounts/useAccount';
import { useRecords, useRecordsInRange } from '../accounts/useRecords';
import type { GlucoseContext } from '../api/generated';
import { useActiveDrugClasses } from '../medications/useActiveDrugClasses';
import type { DateRange } from '../time/localDate';
import { getLocalDate, getZonedTimeOfDay } from '../time/timeZone';
import { useNow, useTimeZone } from '../time/useClock';

import { STARTED_LOW_IDS } from './glucoseActions';
import { suggestContext } from './glucoseEntry';
import { buildGuidanceText, type GuidanceText, type LowTreatmentKind } from './guidanceText';
import { findActiveLow, type ActiveLow } from './lowFlow';
import type { MeterReading } from './meterReading';

/** Returns the loaded measured and off-scale readings, unordered. */
export function useMeterReadings(): MeterReading[] {
  const measured = useRecords('glucose');
  const offScale = useRecords('offScaleReadings');
  return useMemo(() => [...measured, ...offScale], [measured, offScale]);
}

/** `useRecordsInRange` over the measured and the off-scale readings. */
export function useMeterReadingsInRange(
  range: DateRange,
): LoadStatus & { records: MeterReading[] } {
  const measured = useRecordsInRange('glucose', range);
  const offScale = useRecordsInRange('offScaleReadings', range);
  const records = useMemo(
    () => [...measured.records, ...offScale.records],
    [measured.records, offScale.records],
  );
  return { records, ...mergeLoadStatuses(measured, offScale) };
}

export function useActiveLow(): ActiveLow | null {
  const readings = useMeterReadings();
  const [startedLowIds] = useLocalValue(STARTED_LOW_IDS);
  const now = useNow();
  return useMemo(() => findActiveLow(readings, startedLowIds, now), [now, readings, startedLowIds]);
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
