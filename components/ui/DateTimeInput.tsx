import { useState, type ReactElement } from 'react';

import { useServices } from '../../lib/services/ServicesContext';
import { formatRelativeDate, formatTimeOfDay } from '../../lib/time/formatTime';
import {
  convertToPickerDate,
  getPickerLocalDate,
  getPickerTimeOfDay,
} from '../../lib/time/pickerDate';
import { getLocalDate, getZonedInstant, getZonedTimeOfDay } from '../../lib/time/timeZone';
import { useTimeZone, useToday } from '../../lib/time/useClock';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { Row } from './Row';

export interface DateTimeInputProps extends FieldProps {
  value: Date;
  onChange: (value: Date) => void;
  /** `date` keeps the time of day of `value`. */
  mode?: 'datetime' | 'date';
  /** The limits apply to the date picker only. The form validates the resulting instant. */
  minimumDate?: Date;
  maximumDate?: Date;
  /** Zone in which `value` is shown and edited. Defaults to the device's. */
  timeZone?: string;
}

/** The buttons are named "{label}, date" and "{label}, time". */
export function DateTimeInput({
  value,
  onChange,
  mode = 'datetime',
  minimumDate,
  maximumDate,
  timeZone: requestedZone,
  ...fieldProps
}: DateTimeInputProps): ReactElement {
  const { DateTimePicker } = useServices();
  const deviceZone = useTimeZone();
  const today = useToday();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const timeZone = requestedZone ?? deviceZone;
  const localDate = getLocalDate(value, timeZone);
  const timeOfDay = getZonedTimeOfDay(value, timeZone);
  const hasError = Boolean(fieldProps.error);

  function handleConfirm(pickerDate: Date): void {
    const nextDate = pickerMode === 'date' ? getPickerLocalDate(pickerDate) : localDate;
    const nextTime = pickerMode === 'time' ? getPickerTimeOfDay(pickerDate) : timeOfDay;
    setPickerMode(null);
    if (nextDate !== localDate || nextTime !== timeOfDay)
      onChange(getZonedInstant(nextDate, nextTime, timeZone));
  }

  function convertLimit(limit: Date | undefined): Date | undefined {
    return limit && pickerMode === 'date' ? convertToPickerDate(limit, timeZone) : undefined;
  }

  return (
    <FieldFrame {...fieldProps}>
      <Row wraps gap="xs">
        <PickerField
          label={`${fieldProps.label}, date`}
          icon="calendar-outline"
          valueText={formatRelativeDate(localDate, today)}
          hasError={hasError}
          onPress={() => setPickerMode('date')}
        />
        {mode === 'datetime' && (
          <PickerField
            label={`${fieldProps.label}, time`}
            icon="time-outline"
            valueText={formatTimeOfDay(timeOfDay)}
            hasError={hasError}
            onPress={() => setPickerMode('time')}
          />
        )}
      </Row>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          value={convertToPickerDate(value, timeZone)}
          minimumDate={convertLimit(minimumDate)}
          maximumDate={convertLimit(maximumDate)}
          onConfirm={handleConfirm}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </FieldFrame>
  );
}
