import { useMemo } from 'react';

import { useRecordsInRange } from '../accounts/useRecords';
import { useMeterReadingsInRange } from '../glucose/useGlucose';
import type { DateRange } from '../time/localDate';

import { summarizeProgramme, type ProgrammeSummary } from './programmeSummary';

interface SummaryResult {
  /** Incomplete while `isLoading`. */
  summary: ProgrammeSummary;
  isLoading: boolean;
  hasError: boolean;
  retry: () => void;
}

export function useProgrammeSummary(range: DateRange): SummaryResult {
  const activities = useRecordsInRange('activities', range);
  const foodLogs = useRecordsInRange('foodLogs', range);
  const glucose = useMeterReadingsInRange(range);
  const vitals = useRecordsInRange('vitals', range);
  const results = [activities, foodLogs, glucose, vitals];
  const summary = useMemo(
    () =>
      summarizeProgramme(
        {
          activities: activities.records,
          foodLogs: foodLogs.records,
          glucose: glucose.records,
          vitals: vitals.records,
        },
        range,
      ),
    [activities.records, foodLogs.records, glucose.records, vitals.records, range],
  );
  return {
    summary,
    isLoading: results.some(({ isLoading }) => isLoading),
    hasError: results.some(({ hasError }) => hasError),
    retry: () => results.forEach(({ retry }) => retry()),
  };
}
