import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { CheckboxRow, type CheckboxRowProps } from './CheckboxRow';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { MultiOptionChips, type MultiOptionChipsProps } from './MultiOptionChips';
import { NumberInput, type NumberInputProps } from './NumberInput';
import { OptionCards, type OptionCardsProps } from './OptionCards';
import { OptionChips, type OptionChipsProps } from './OptionChips';
import { SelectInput, type SelectInputProps } from './SelectInput';
import { TextInputField, type TextInputFieldProps } from './TextInputField';
import { TimeOfDayInput, type TimeOfDayInputProps } from './TimeOfDayInput';
import { ToggleRow, type ToggleRowProps } from './ToggleRow';

/** A control's props, with the react-hook-form binding in place of its value, handler and error. */
type BoundProps<Props, Values extends FieldValues, Name extends FieldPath<Values>, Output> = Pick<
  UseControllerProps<Values, Name, Output>,
  'control' | 'name' | 'rules'
> &
  Omit<Props, 'value' | 'values' | 'onChange' | 'onChangeText' | 'error'>;

export function FormTextInput<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  rules,
  ...props
}: BoundProps<TextInputFieldProps, Values, Name, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextInputField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormNumberInput<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  rules,
  ...props
}: BoundProps<NumberInputProps, Values, Name, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <NumberInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormOptionChips<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  rules,
  ...props
}: BoundProps<OptionChipsProps<Values[Name]>, Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <OptionChips
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormMultiOptionChips<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  rules,
  ...props
}: BoundProps<MultiOptionChipsProps<unknown>, Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <MultiOptionChips
      values={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormOptionCards<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  rules,
  ...props
}: BoundProps<OptionCardsProps<Values[Name]>, Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <OptionCards
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSelectInput<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  rules,
  ...props
}: BoundProps<SelectInputProps<string | number>, Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <SelectInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateTimeInput<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  rules,
  ...props
}: BoundProps<DateTimeInputProps, Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <DateTimeInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormTimeOfDayInput<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  rules,
  ...props
}: BoundProps<TimeOfDayInputProps, Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TimeOfDayInput
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormToggleRow<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  rules,
  ...props
}: BoundProps<ToggleRowProps, Values, Name, Output>): ReactElement {
  const { field } = useController({ control, name, rules });
  return <ToggleRow value={field.value} onChange={field.onChange} {...props} />;
}

export function FormCheckboxRow<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({
  control,
  name,
  rules,
  ...props
}: BoundProps<CheckboxRowProps, Values, Name, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <CheckboxRow
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
