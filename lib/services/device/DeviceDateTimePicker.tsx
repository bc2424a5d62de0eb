import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/ThemeProvider';
import type { DateTimePickerProps } from '../DateTimePicker';

/** Android's picker is a dialog of its own. It reopens if its props change, so they are fixed at mount. */
function AndroidPicker(props: DateTimePickerProps): ReactElement {
  const [{ onConfirm, onCancel, ...pickerProps }] = useState(props);
  const [handleValueChange] = useState(() => (_: unknown, date: Date) => onConfirm(date));
  return (
    <NativeDateTimePicker {...pickerProps} onValueChange={handleValueChange} onDismiss={onCancel} />
  );
}

/** The iOS picker is an inline wheel, so it needs a sheet and buttons. */
function IosPicker({ onConfirm, onCancel, ...pickerProps }: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(pickerProps.value);
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable aria-label="Cancel" role="button" style={styles.backdrop} onPress={onCancel} />
      <View style={{ backgroundColor: colors.card, paddingBottom: bottom }}>
        <View style={styles.toolbar}>
          <Button title="Cancel" color={colors.brand} onPress={onCancel} />
          <Button title="Done" color={colors.brand} onPress={() => onConfirm(value)} />
        </View>
        <NativeDateTimePicker
          {...pickerProps}
          value={value}
          display="spinner"
          themeVariant={colorScheme}
          style={styles.wheel}
          onValueChange={(_, date) => setValue(date)}
        />
      </View>
    </Modal>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: 12 },
  wheel: { alignSelf: 'center' },
});
