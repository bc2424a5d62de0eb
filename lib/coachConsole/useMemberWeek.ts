import { useMemo } from 'react';

import { useRecordsInRange } from '../accounts/useRecords';
import type { MeterReading } from '../glucose/meterReading';
import { useMeterReadingsInRange } from '../glucose/useGlucose';
import type { StoredRecord, TimeSeriesName } from '../store/records';
import { getTrailingRange, type DateRange } from '../time/localDate';
import { useToday } from '../time/useClock';

export const WEEK_DAY_COUNT = 7;

/** The member's last 7 local dates, today included. */
export function useWeekRange(): DateRange {
  const today = useToday();
  return useMemo(() => getTrailingRange(today, WEEK_DAY_COUNT), [today]);
}

/** The store always holds the last 7 days, so there is no loading state. */
export function useWeekRecords<Name extends TimeSeriesName>(
  collection: Name,
): StoredRecord<Name>[] {
  return useRecordsInRange(collection, useWeekRange()).records;
}

export function useWeekReadings(): readonly MeterReading[] {
  return useMeterReadingsInRange(useWeekRange()).records;
}
