import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, TimeOfDay } from './localDate';
import { getLocalDate, getZonedInstant, getZonedTimeOfDay } from './timeZone';

// The DateTimePicker service exchanges wall-clock times through the local fields of a Date.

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

export function convertFromPickerDate(pickerDate: Date, timeZone: string): Date {
  return getZonedInstant(getPickerLocalDate(pickerDate), getPickerTimeOfDay(pickerDate), timeZone);
}
