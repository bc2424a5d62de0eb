import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SessionContext } from '../lib/accounts/useSession';
import type { DateTimePickerProps } from '../lib/services/DateTimePicker';
import { ServicesContext } from '../lib/services/ServicesContext';

import type { VideoViewProps } from '../lib/services/VideoView';
import { createTestPhone, type PhoneOptions, type TestPhone } from './createTestPhone';

interface AppOptions extends PhoneOptions {
  route?: string;
  isSignedIn?: boolean;
  /** False puts the phone offline after it has signed in and synced. */
  isOnline?: boolean;
  /** Runs after sign-in and before the first render. */
  prepare?: (phone: TestPhone) => unknown;
}

function TestDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

function TestVideoView(props: VideoViewProps) {
  return <View testID="video-view" {...props} />;
}

/** Confirms the open date or time picker. `value` is a wall-clock time such as `2027-01-12T07:30`. */
export async function pickDateTime(value: string) {
  const picker = await screen.findByTestId('date-time-picker');
  await act(async () => picker.props.onConfirm(new Date(value)));
}

/** Mounts the real routes on `phone`. Timers are fake from here on. */
export async function renderPhone(phone: TestPhone, route = '/') {
  const services = {
    ...phone.services,
    DateTimePicker: TestDateTimePicker,
    VideoView: TestVideoView,
  };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <SessionContext value={phone.session}>{children}</SessionContext>
    </ServicesContext>
  );
  renderRouter('./app', { initialUrl: route, wrapper });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Mounts the app at `route`, by default as a signed-in member whose records have synced. */
export async function renderApp(options: AppOptions = {}): Promise<TestPhone> {
  const { route, isSignedIn = true, isOnline = true } = options;
  const phone = createTestPhone(options);
  if (isSignedIn) await phone.signIn();
  await options.prepare?.(phone);
  phone.services.connectivity.setOnline(isOnline);
  await renderPhone(phone, route);
  return phone;
}
