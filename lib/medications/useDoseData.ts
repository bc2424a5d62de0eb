import { useMemo } from 'react';

import { useRecords, useRecordsInRange } from '../accounts/useRecords';
import { addLocalDays, type LocalDate } from '../time/localDate';
import { useNow, useTimeZone, useToday } from '../time/useClock';
import { DOSE_LOOKBACK_DAY_COUNT, NEARBY_DAY_COUNT } from './doseSafety';
import { indexTakenDoses, type TakenDoseIndex } from './takenDoses';
import type { DoseLog, Medication } from './types';

export interface DoseData {
  /** Sorted by name. Includes stopped and archived ones. */
  medications: Medication[];
  doseLogs: DoseLog[];
  takenDoseIndex: TakenDoseIndex;
  now: Date;
  today: LocalDate;
  timeZone: string;
  /** The last 7 days are always loaded; these flags concern the older ones. */
  isLoading: boolean;
  hasError: boolean;
  retry: () => void;
}

/** Loads the dose logs of the last `dayCount` days, and at least those that the checks need. */
export function useDoseData(dayCount = 0): DoseData {
  const now = useNow();
  const today = useToday();
  const timeZone = useTimeZone();
  const unsortedMedications = useRecords('medications');
  const { records: doseLogs, ...loadStatus } = useRecordsInRange('doseLogs', {
    startDate: addLocalDays(today, -Math.max(dayCount, DOSE_LOOKBACK_DAY_COUNT)),
    // A weekly dose can be marked early, on a schedule that is up to two dates ahead of the phone.
    endDate: addLocalDays(today, NEARBY_DAY_COUNT + 2),
  });
  const medications = useMemo(
    () =>
      [...unsortedMedications].sort(
        (first, second) =>
          first.name.localeCompare(second.name) || first.id.localeCompare(second.id),
      ),
    [unsortedMedications],
  );
  const takenDoseIndex = useMemo(() => indexTakenDoses(doseLogs), [doseLogs]);
  return { medications, doseLogs, takenDoseIndex, now, today, timeZone, ...loadStatus };
}
