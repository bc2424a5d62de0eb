import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, TimeOfDay } from '../../lib/time/localDate';
import { getLocalDate, getZonedTimeOfDay } from '../../lib/time/timeZone';

// The native picker exchanges wall-clock times through the local fields of a Date.

export function createPickerDate(localDate: LocalDate, timeOfDay: TimeOfDay): Date {
  return parseISO(`${localDate}T${timeOfDay}`);
}

export function convertToPickerDate(instant: Date, timeZone: string): Date {
  return createPickerDate(getLocalDate(instant, timeZone), getZonedTimeOfDay(instant, timeZone));
}

export function getPickerLocalDate(pickerDate: Date): LocalDate {
  return format(pickerDate, 'yyyy-MM-dd');
}

export function getPickerTimeOfDay(pickerDate: Date): TimeOfDay {
  return format(pickerDate, 'HH:mm');
}
