import { Platform } from 'react-native';

import type { StepCounter } from '../StepCounter';
import { healthConnectStepCounter } from './healthConnectStepCounter';
import { pedometerStepCounter } from './pedometerStepCounter';

export function createDeviceStepCounter(): StepCounter {
  return Platform.OS === 'android' ? healthConnectStepCounter : pedometerStepCounter;
}
