import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount, useProfile } from '../accounts/useAccount';
import type { DateRange } from '../time/localDate';
import { loadReportRecords } from './reportActions';
import { summarizeReport, type ReportSummary } from './summarizeReport';

interface ReportSummaryResult {
  /** Null until the records of the range have loaded. */
  summary: ReportSummary | null;
  hasError: boolean;
  retry: () => void;
}

/** `range` must keep its identity between renders. */
export function useReportSummary(range: DateRange): ReportSummaryResult {
  const { store, services } = useAccount();
  const profile = useProfile();
  const loadedRecords = useStore(store.state, (state) => state.records);
  const [summary, setSummary] = useState<ReportSummary | null>(null);
  const [hasError, setHasError] = useState(false);

  useEffect(() => {
    if (hasError) return undefined;
    let isCurrent = true;
    loadReportRecords(store, range)
      .then((records) => {
        const { clock } = services;
        const scope = { profile, range, now: clock.getNow(), timeZone: clock.getTimeZone() };
        if (isCurrent) setSummary(summarizeReport(records, scope));
      })
      .catch(() => setHasError(true));
    return () => {
      isCurrent = false;
    };
  }, [store, services, profile, range, loadedRecords, hasError]);

  return {
    summary: summary?.range === range ? summary : null,
    hasError,
    retry: () => setHasError(false),
  };
}
