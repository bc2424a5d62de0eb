import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { StepCounter } from '../StepCounter';

/** Returns false where Health Connect is missing or too old, because `initialize` rejects there. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

function hasStepPermission(permissions: { accessType: string; recordType: string }[]): boolean {
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps',
  );
}

/** Android's Health Connect. expo-sensors cannot return a day's total on Android. */
export const healthConnectStepCounter: StepCounter = {
  sourceName: 'Health Connect',

  async getPermissionStatus() {
    if (!(await initializeClient())) return 'unavailable';
    // Health Connect does not distinguish a denied permission from one never requested.
    return hasStepPermission(await getGrantedPermissions()) ? 'granted' : 'undetermined';
  },

  async requestPermission() {
    if (!(await initializeClient())) return 'unavailable';
    const grantedPermissions = await requestPermission([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
    return hasStepPermission(grantedPermissions) ? 'granted' : 'denied';
  },

  async countSteps(start, end) {
    await initialize();
    // Aggregation removes the overlap between sources, such as a phone and a watch.
    const result = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: start.toISOString(),
        endTime: end.toISOString(),
      },
    });
    return result.COUNT_TOTAL;
  },

  async openSettings() {
    openHealthConnectSettings();
  },
};
