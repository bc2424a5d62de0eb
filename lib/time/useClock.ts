import { useEffect, useState } from 'react';

import type { Clock } from '../services/Clock';
import { useServices } from '../services/ServicesContext';

import { MINUTE_MS, type LocalDate } from './localDate';
import { getLocalDate } from './timeZone';

/** Re-reads the clock at each multiple of `intervalMs`, and whenever the clock reports a change. */
function useClockValue<Value>(readValue: (clock: Clock) => Value, intervalMs: number): Value {
  const { clock } = useServices();
  const [value, setValue] = useState(() => readValue(clock));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timer = setTimeout(updateValue, intervalMs - (clock.getNow().getTime() % intervalMs));
    }
    function updateValue(): void {
      clearTimeout(timer);
      setValue(readValue(clock));
      scheduleUpdate();
    }
    scheduleUpdate();
    const unsubscribe = clock.subscribe(updateValue);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, readValue, intervalMs]);

  return value;
}

const readNow = (clock: Clock): Date => clock.getNow();
const readTimeZone = (clock: Clock): string => clock.getTimeZone();

export function getToday(clock: Clock): LocalDate {
  return getLocalDate(clock.getNow(), clock.getTimeZone());
}

/** For display: the value lags by up to `intervalMs`. An action reads `clock.getNow()` instead. */
export function useNow(intervalMs = MINUTE_MS): Date {
  return useClockValue(readNow, intervalMs);
}

/** Re-renders at local midnight and when the device's zone changes the date. */
export function useToday(): LocalDate {
  return useClockValue(getToday, MINUTE_MS);
}

export function useTimeZone(): string {
  return useClockValue(readTimeZone, MINUTE_MS);
}
