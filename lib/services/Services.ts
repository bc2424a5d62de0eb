import type { ComponentType } from 'react';

import type { BackgroundScheduler } from './BackgroundScheduler';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DeviceInfo } from './DeviceInfo';
import type { KeyValueStorage } from './KeyValueStorage';
import type { TokenStorage } from './TokenStorage';

/** Everything that the app takes from the phone. An entry point supplies it to `registerApp`. */
export interface Services {
  /** The server's base address, without a trailing slash. */
  apiUrl: string;
  backgroundScheduler: BackgroundScheduler;
  clock: Clock;
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** Returns a random UUID. */
  createId: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
