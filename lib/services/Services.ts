import type { ComponentType } from 'react';

import type { BackgroundScheduler } from './BackgroundScheduler';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { Connectivity } from './Connectivity';
import type { DateTimePickerProps } from './DateTimePicker';
import type { DeviceInfo } from './DeviceInfo';
import type { DocumentExporter } from './DocumentExporter';
import type { ImageSource } from './ImageSource';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifier } from './Notifier';
import type { CreateSocketClient } from './SocketClient';
import type { StepCounter } from './StepCounter';
import type { TokenStorage } from './TokenStorage';
import type { VideoViewProps } from './VideoView';

/** Everything that the app takes from the phone. An entry point supplies it to `registerApp`. */
export interface Services {
  /** The server's base address, without a trailing slash. */
  apiUrl: string;
  backgroundScheduler: BackgroundScheduler;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  documentExporter: DocumentExporter;
  imageSource: ImageSource;
  notifier: Notifier;
  stepCounter: StepCounter;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** Returns a random UUID. */
  createId: () => string;
  createSocketClient: CreateSocketClient;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  VideoView: ComponentType<VideoViewProps>;
}
