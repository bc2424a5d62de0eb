import { useLocalValue } from '../accounts/useAccount';
import { useRecords } from '../accounts/useRecords';
import { useToday } from '../time/useClock';
import { getStepRecordId } from './steps';
import { STEP_SYNC_STATUS } from './syncSteps';
import type { Vital } from './vitalRecords';

export interface TodaySteps {
  record: Vital | undefined;
  /** This phone is known to lack the permission or the sensor. */
  isCountingOff: boolean;
}

export function useTodaySteps(): TodaySteps {
  const recordId = getStepRecordId(useToday());
  const [status] = useLocalValue(STEP_SYNC_STATUS);
  return {
    record: useRecords('vitals').find(({ id }) => id === recordId),
    isCountingOff: status !== null && status.permission !== 'granted',
  };
}
