import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import type { Clock } from '../Clock';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Timers stop in the background, so a return to the foreground counts as a jump in time. */
export function createDeviceClock(): Clock {
  return {
    getNow: () => new Date(),
    getTimeZone: getDeviceTimeZone,
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
