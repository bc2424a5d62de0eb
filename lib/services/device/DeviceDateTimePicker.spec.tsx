import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ThemeProvider } from '../../theme/ThemeProvider';
import { createPickerDate, getPickerTimeOfDay } from '../../time/pickerDate';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
// The system's zone differs from the runtime's, as it does on Hermes after travel.
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Kathmandu' }] }));

function renderPicker() {
  const onConfirm = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ThemeProvider>
        <DeviceDateTimePicker
          mode="time"
          value={createPickerDate('2027-01-12', '08:00')}
          onConfirm={onConfirm}
          onCancel={jest.fn()}
        />
      </ThemeProvider>
    </SafeAreaInsetsContext>,
  );
  return { onConfirm, nativeProps: NativeDateTimePicker.mock.lastCall[0] };
}

function pickInstant(nativeProps, instant) {
  act(() => nativeProps.onValueChange({}, new Date(instant)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

it("opens at the wall-clock time in the system's zone", () => {
  const { nativeProps } = renderPicker();

  expect(nativeProps.value).toEqual(new Date('2027-01-12T08:00:00+05:45'));
});

it('confirms the wall-clock time that the native picker showed', () => {
  const { nativeProps, onConfirm } = renderPicker();

  pickInstant(nativeProps, '2027-01-12T21:00:00+05:45');

  expect(getPickerTimeOfDay(onConfirm.mock.lastCall[0])).toBe('21:00');
});
