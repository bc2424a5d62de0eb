import type { ComponentType, ReactElement } from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { CheckboxRow } from './CheckboxRow';
import { MultiOptionChips } from './MultiOptionChips';
import { NumberInput } from './NumberInput';
import { OptionCards } from './OptionCards';
import { OptionChips } from './OptionChips';
import { SelectInput } from './SelectInput';
import { TextInputField } from './TextInputField';

type BindingName = 'value' | 'values' | 'onChange' | 'onChangeText' | 'error';

/** A control that takes `control`, `name` and `rules` in place of its value, handler and error. */
type BoundField<Props> = <Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  props: Pick<UseControllerProps<Values, Name, Output>, 'control' | 'name' | 'rules'> &
    Omit<Props, BindingName>,
) => ReactElement;

type FieldBinding = Pick<ControllerRenderProps, 'ref' | 'value' | 'onChange' | 'onBlur'>;

function bindField<Props extends object>(
  Input: ComponentType<Props>,
  getBinding: (field: FieldBinding) => Partial<Props>,
): BoundField<Props> {
  return function BoundInput({ control, name, rules, ...props }) {
    const { field, fieldState } = useController({ control, name, rules });
    const inputProps = { ...getBinding(field), error: fieldState.error?.message, ...props };
    return <Input {...(inputProps as unknown as Props)} />;
  };
}

const bindValue = ({ value, onChange }: FieldBinding) => ({ value, onChange });
const bindValues = ({ value, onChange }: FieldBinding) => ({ values: value, onChange });
const bindText = ({ onChange, ref, value, onBlur }: FieldBinding) => ({
  ref,
  value,
  onBlur,
  onChangeText: onChange,
});

export const FormTextInput = bindField(TextInputField, bindText);
export const FormNumberInput = bindField(NumberInput, bindText);
export const FormOptionChips = bindField(OptionChips, bindValue);
export const FormMultiOptionChips = bindField(MultiOptionChips, bindValues);
export const FormOptionCards = bindField(OptionCards, bindValue);
export const FormSelectInput = bindField(SelectInput, bindValue);
export const FormCheckboxRow = bindField(CheckboxRow, bindValue);
