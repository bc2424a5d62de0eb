import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/ThemeProvider';
import { opacities, sizes, spacing } from '../../theme/tokens';
import { getTextMetrics } from '../../theme/typography';
import { convertFromPickerDate, convertToPickerDate } from '../../time/pickerDate';
import type { DateTimePickerProps } from '../DateTimePicker';

import { getDeviceTimeZone } from './createDeviceClock';

/** Android's picker is a dialog of its own. It reopens if its props change, so they are fixed at mount. */
function AndroidPicker(props: DateTimePickerProps): ReactElement {
  const [{ onConfirm, onCancel, ...pickerProps }] = useState(props);
  const [handleValueChange] = useState(() => (_: unknown, date: Date) => onConfirm(date));
  return (
    <NativeDateTimePicker {...pickerProps} onValueChange={handleValueChange} onDismiss={onCancel} />
  );
}

function ToolbarButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors, appTextScale } = useTheme();
  const { font, maxFontSizeMultiplier } = getTextMetrics('body', appTextScale, { isBold: true });
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && { opacity: opacities.pressed }]}
    >
      <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={[font, { color: colors.brand }]}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The iOS picker is an inline wheel, so it needs a sheet and buttons. */
function IosPicker({ onConfirm, onCancel, ...pickerProps }: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(pickerProps.value);
  const { colors, isDark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        style={[styles.backdrop, { backgroundColor: colors.scrim }]}
        onPress={onCancel}
      />
      <View
        onAccessibilityEscape={onCancel}
        style={{ backgroundColor: colors.card, paddingBottom: bottom }}
      >
        <View style={styles.toolbar}>
          <ToolbarButton label="Cancel" onPress={onCancel} />
          <ToolbarButton label="Done" onPress={() => onConfirm(value)} />
        </View>
        <NativeDateTimePicker
          {...pickerProps}
          value={value}
          display="spinner"
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.wheel}
          onValueChange={(_, date) => setValue(date)}
        />
      </View>
    </Modal>
  );
}

/**
 * The native pickers take instants and show them in the system's zone. Hermes keeps the zone in
 * which the app started for a Date's local fields, so after travel the two need a conversion.
 */
export function DeviceDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const PlatformPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
  const timeZone = getDeviceTimeZone();
  return (
    <PlatformPicker
      {...pickerProps}
      value={convertFromPickerDate(value, timeZone)}
      minimumDate={minimumDate && convertFromPickerDate(minimumDate, timeZone)}
      maximumDate={maximumDate && convertFromPickerDate(maximumDate, timeZone)}
      onConfirm={(instant) => onConfirm(convertToPickerDate(instant, timeZone))}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { minHeight: sizes.control, justifyContent: 'center', paddingHorizontal: spacing.md },
  wheel: { alignSelf: 'center' },
});
