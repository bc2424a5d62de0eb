import type { Clock } from '../../lib/services/Clock';
import type { PermissionStatus } from '../../lib/services/PermissionStatus';
import type { StepCounter } from '../../lib/services/StepCounter';
import type { LocalDate } from '../../lib/time/localDate';
import { getLocalDate } from '../../lib/time/timeZone';
import { getToday } from '../../lib/time/useClock';

export interface FakeStepCounter extends StepCounter {
  /** Sets the total of `localDate`, which defaults to today. */
  setStepCount(stepCount: number, localDate?: LocalDate): void;
  /** A prompt grants an `undetermined` permission and changes no other status. */
  setPermissionStatus(status: PermissionStatus): void;
}

interface FakeStepCounterOptions {
  clock: Clock;
  initialPermission?: PermissionStatus;
  onPermissionChange?: (status: PermissionStatus) => void;
}

export function createFakeStepCounter({
  clock,
  initialPermission = 'undetermined',
  onPermissionChange,
}: FakeStepCounterOptions): FakeStepCounter {
  const stepCountsByDate = new Map<LocalDate, number>();
  let permissionStatus = initialPermission;

  function setPermissionStatus(status: PermissionStatus): void {
    permissionStatus = status;
    onPermissionChange?.(status);
  }

  return {
    sourceName: 'Motion & Fitness',
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') setPermissionStatus('granted');
      return permissionStatus;
    },
    countSteps: async (start) =>
      stepCountsByDate.get(getLocalDate(start, clock.getTimeZone())) ?? 0,
    /** Acts as a member who grants the permission in the system settings. */
    async openSettings() {
      if (permissionStatus === 'denied') setPermissionStatus('granted');
    },
    setStepCount(stepCount, localDate = getToday(clock)) {
      stepCountsByDate.set(localDate, stepCount);
    },
    setPermissionStatus,
  };
}
