import { useRecordsInRange } from '../accounts/useRecords';
import type { LocalDate } from '../time/localDate';

import type { FoodLogRecord } from './foodLogs';

export function useDayLogs(localDate: LocalDate): FoodLogRecord[] {
  return useRecordsInRange('foodLogs', { startDate: localDate, endDate: localDate }).records;
}
