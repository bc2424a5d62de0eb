import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { Clock } from '../Clock';

/** Timers stop in the background, so a return to the foreground counts as a jump in time. */
export function createDeviceClock(): Clock {
  return {
    getNow: () => new Date(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
