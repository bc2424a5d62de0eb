import type { TimeOfDay } from '../time/localDate';
import { getZonedTimeOfDay } from '../time/timeZone';
import { useNow, useTimeZone } from '../time/useClock';

function getGreeting(timeOfDay: TimeOfDay): string {
  if (timeOfDay < '04:00' || timeOfDay >= '18:00') return 'Good evening';
  return timeOfDay < '12:00' ? 'Good morning' : 'Good afternoon';
}

export function useGreeting(): string {
  return getGreeting(getZonedTimeOfDay(useNow(), useTimeZone()));
}
