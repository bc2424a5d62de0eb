import { useState, type ReactElement } from 'react';

import { useServices } from '../../lib/services/ServicesContext';
import { formatTimeOfDay } from '../../lib/time/formatTime';
import type { TimeOfDay } from '../../lib/time/localDate';
import { createPickerDate, getPickerTimeOfDay } from '../../lib/time/pickerDate';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** A date without a daylight-saving transition, so that every time of day exists. */
const REFERENCE_DATE = '2025-01-15';

export interface TimeOfDayInputProps extends FieldProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimeOfDayInput({
  value,
  onChange,
  ...fieldProps
}: TimeOfDayInputProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pickerDate: Date): void {
    setIsOpen(false);
    onChange(getPickerTimeOfDay(pickerDate));
  }

  return (
    <FieldFrame {...fieldProps}>
      <PickerField
        label={fieldProps.label}
        icon="time-outline"
        valueText={formatTimeOfDay(value)}
        hasError={Boolean(fieldProps.error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          value={createPickerDate(REFERENCE_DATE, value)}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
