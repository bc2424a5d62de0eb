import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useServices } from '../../lib/services/ServicesContext';
import { validateEntryTime } from '../../lib/time/entryStamp';
import { EntryTimeInput, type EntryTimeInputProps } from '../records/EntryTimeInput';

interface EntryTimeFieldProps<Values extends FieldValues> extends Pick<
  EntryTimeInputProps,
  'label' | 'mode' | 'original'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Date>;
}

export function EntryTimeField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: EntryTimeFieldProps<Values>): ReactElement {
  const { clock } = useServices();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (instant: Date) => validateEntryTime(instant, clock.getNow()) },
  });
  return (
    <EntryTimeInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
