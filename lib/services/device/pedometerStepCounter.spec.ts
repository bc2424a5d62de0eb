import { Pedometer } from 'expo-sensors';

import { pedometerStepCounter } from './pedometerStepCounter';

jest.mock('react-native', () => ({ Linking: { openSettings: jest.fn() } }));
jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
  },
}));

const pedometer = Pedometer as unknown as Record<keyof typeof Pedometer, jest.Mock>;
const START = new Date('2027-01-10T05:00:00Z');
const END = new Date('2027-01-11T05:00:00Z');

beforeEach(() => {
  jest.resetAllMocks();
  pedometer.isAvailableAsync.mockResolvedValue(true);
});

describe('pedometerStepCounter', () => {
  it.each(['granted', 'denied', 'undetermined'])('reports the %s status', async (status) => {
    pedometer.getPermissionsAsync.mockResolvedValue({ status });

    expect(await pedometerStepCounter.getPermissionStatus()).toBe(status);
  });

  it('reports unavailable on a device without a step sensor', async () => {
    pedometer.isAvailableAsync.mockResolvedValue(false);

    expect(await pedometerStepCounter.getPermissionStatus()).toBe('unavailable');
  });

  it('returns the answer to the permission prompt', async () => {
    pedometer.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await pedometerStepCounter.requestPermission()).toBe('denied');
  });

  it('shows no prompt on a device without a step sensor', async () => {
    pedometer.isAvailableAsync.mockResolvedValue(false);

    await pedometerStepCounter.requestPermission();

    expect(pedometer.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the count for the requested interval', async () => {
    pedometer.getStepCountAsync.mockResolvedValue({ steps: 4200 });

    expect(await pedometerStepCounter.countSteps(START, END)).toBe(4200);
    expect(pedometer.getStepCountAsync).toHaveBeenCalledWith(START, END);
  });

  it('rejects when the query fails, instead of returning zero', async () => {
    pedometer.getStepCountAsync.mockRejectedValue(new Error('PedometerQueryException'));

    await expect(pedometerStepCounter.countSteps(START, END)).rejects.toThrow('PedometerQuery');
  });
});
