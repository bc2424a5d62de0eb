import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../lib/theme/tokens';
import { getTextMetrics } from '../../lib/theme/typography';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { Option } from './option';
import { OptionCards } from './OptionCards';
import { PickerField } from './PickerField';
import { useInputBoxStyle } from './useInputBoxStyle';

const ANDROID_PICKER_PROPS = Platform.select({ android: { numberOfLines: 3 } });

export interface SelectInputProps<Value extends string | number> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface PlatformSelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  hasError: boolean;
  onValueChange: (value: Value) => void;
}

export function SelectInput<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectInputProps<Value>): ReactElement {
  const NativeSelect = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;
  const PlatformSelect = useTheme().isNarrow ? ListSelect : NativeSelect;
  return (
    <FieldFrame {...fieldProps}>
      <PlatformSelect
        label={fieldProps.label}
        options={options}
        value={value}
        hasError={Boolean(fieldProps.error)}
        onValueChange={onChange}
      />
    </FieldFrame>
  );
}

function getValueText<Value>({ options, value }: PlatformSelectProps<Value>): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

function NativePicker<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
}: PlatformSelectProps<Value>): ReactElement {
  const { colors, appTextScale } = useTheme();
  // Android takes the font from each item's style, and iOS from `itemStyle`.
  const { font } = getTextMetrics('body', appTextScale);
  const textStyle = { ...font, color: colors.textPrimary };
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      {...ANDROID_PICKER_PROPS}
      selectedValue={value}
      onValueChange={(_value, index) => {
        const option = options[index];
        if (option) onValueChange(option.value);
      }}
      dropdownIconColor={colors.textSecondary}
      itemStyle={textStyle}
      style={[styles.picker, textStyle, { backgroundColor: colors.card }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} style={font} />
      ))}
    </Picker>
  );
}

function DropdownSelect<Value extends string | number>(
  props: PlatformSelectProps<Value>,
): ReactElement {
  const boxStyle = useInputBoxStyle({ hasError: props.hasError });
  return (
    <View style={[boxStyle, styles.dropdown]}>
      <NativePicker {...props} />
    </View>
  );
}

/** The iOS picker is an inline wheel, so it opens in a sheet and commits on Done. */
function WheelSelect<Value extends string | number>(
  props: PlatformSelectProps<Value>,
): ReactElement {
  const { label, value, hasError, onValueChange } = props;
  const [draftValue, setDraftValue] = useState<Value | null>(null);

  function commitDraft(): void {
    if (draftValue !== null && draftValue !== value) onValueChange(draftValue);
    setDraftValue(null);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={getValueText(props)}
        hasError={hasError}
        onPress={() => setDraftValue(value)}
      />
      <BottomSheet
        title={label}
        isOpen={draftValue !== null}
        onClose={() => setDraftValue(null)}
        isScrollable={false}
        footer={<ActionButton label="Done" onPress={commitDraft} />}
      >
        <NativePicker {...props} value={draftValue ?? value} onValueChange={setDraftValue} />
      </BottomSheet>
    </>
  );
}

/** The native pickers cut a long label off at large text sizes. These labels wrap. */
function ListSelect<Value extends string | number>(
  props: PlatformSelectProps<Value>,
): ReactElement {
  const { label, options, value, hasError, onValueChange } = props;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) onValueChange(nextValue);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={getValueText(props)}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <OptionCards
          label={label}
          isLabelHidden
          options={options}
          value={value}
          onChange={selectValue}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  dropdown: { paddingHorizontal: spacing.sm, overflow: 'hidden' },
  picker: {
    width: '100%',
    minHeight: sizes.control - spacing.xxs,
    borderWidth: 0,
    borderRadius: radius.small,
  },
});
