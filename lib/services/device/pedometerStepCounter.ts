import { Pedometer } from 'expo-sensors';
import { Linking } from 'react-native';

import type { StepCounter } from '../StepCounter';

/** Core Motion on iOS. It keeps seven days of history. */
export const pedometerStepCounter: StepCounter = {
  sourceName: 'Motion & Fitness',

  async getPermissionStatus() {
    if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
    return (await Pedometer.getPermissionsAsync()).status;
  },

  async requestPermission() {
    if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
    return (await Pedometer.requestPermissionsAsync()).status;
  },

  async countSteps(start, end) {
    return (await Pedometer.getStepCountAsync(start, end)).steps;
  },

  openSettings: () => Linking.openSettings(),
};
