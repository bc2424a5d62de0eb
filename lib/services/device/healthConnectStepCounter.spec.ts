import { NativeModules } from 'react-native';

import { healthConnectStepCounter } from './healthConnectStepCounter';

// Only the native module is replaced, so the library's JavaScript and constants run.
jest.mock('react-native', () => ({
  Platform: { select: (options: Record<string, unknown>) => options.android },
  NativeModules: {
    HealthConnect: {
      getSdkStatus: jest.fn(),
      initialize: jest.fn(),
      getGrantedPermissions: jest.fn(),
      requestPermission: jest.fn(),
      aggregateRecord: jest.fn(),
      openHealthConnectSettings: jest.fn(),
    },
  },
}));

const nativeModule: Record<string, jest.Mock> = NativeModules.HealthConnect;
const SDK_UNAVAILABLE = 1;
const SDK_UPDATE_REQUIRED = 2;
const SDK_AVAILABLE = 3;
const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
const READ_IN_BACKGROUND = { accessType: 'read', recordType: 'BackgroundAccessPermission' };
const START = new Date('2027-01-10T05:00:00Z');
const END = new Date('2027-01-11T05:00:00Z');

/** The native module rejects every data call until `initialize` has run in this process. */
function resolveAfterInitialization(method: jest.Mock, result: unknown) {
  method.mockImplementation(async () => {
    if (nativeModule.initialize.mock.calls.length === 0) throw new Error('ClientNotInitialized');
    return result;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  nativeModule.initialize.mockResolvedValue(true);
});

describe('healthConnectStepCounter', () => {
  it.each([SDK_UNAVAILABLE, SDK_UPDATE_REQUIRED])(
    'reports unavailable for SDK status %d',
    async (sdkStatus) => {
      nativeModule.getSdkStatus.mockResolvedValue(sdkStatus);
      nativeModule.initialize.mockRejectedValue(new Error('Service not available'));

      expect(await healthConnectStepCounter.getPermissionStatus()).toBe('unavailable');
    },
  );

  it.each([
    [[READ_STEPS], 'granted'],
    [[READ_IN_BACKGROUND], 'undetermined'],
    [[], 'undetermined'],
  ])('maps the granted permissions %j to %s', async (permissions, expectedStatus) => {
    resolveAfterInitialization(nativeModule.getGrantedPermissions, permissions);

    expect(await healthConnectStepCounter.getPermissionStatus()).toBe(expectedStatus);
  });

  it('requests step and background read access only', async () => {
    resolveAfterInitialization(nativeModule.requestPermission, []);

    await healthConnectStepCounter.requestPermission();

    expect(nativeModule.requestPermission).toHaveBeenCalledWith([READ_STEPS, READ_IN_BACKGROUND]);
  });

  it.each([
    [[READ_STEPS], 'granted'],
    [[], 'denied'],
  ])('maps the prompt result %j to %s', async (permissions, expectedStatus) => {
    resolveAfterInitialization(nativeModule.requestPermission, permissions);

    expect(await healthConnectStepCounter.requestPermission()).toBe(expectedStatus);
  });

  it('returns the aggregated total for the requested interval', async () => {
    resolveAfterInitialization(nativeModule.aggregateRecord, {
      COUNT_TOTAL: 4200,
      dataOrigins: [],
    });

    expect(await healthConnectStepCounter.countSteps(START, END)).toBe(4200);
    expect(nativeModule.aggregateRecord).toHaveBeenCalledWith({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-01-10T05:00:00.000Z',
        endTime: '2027-01-11T05:00:00.000Z',
      },
    });
  });

  it('rejects when a background read is not permitted, instead of returning zero', async () => {
    nativeModule.aggregateRecord.mockRejectedValue(new Error('SecurityException'));

    await expect(healthConnectStepCounter.countSteps(START, END)).rejects.toThrow('Security');
  });

  it('opens the Health Connect settings', async () => {
    await healthConnectStepCounter.openSettings();

    expect(nativeModule.openHealthConnectSettings).toHaveBeenCalled();
  });
});
