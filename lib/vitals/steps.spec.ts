import cases from '../../server/contracts/step_merge_cases.json';
import { parseSteps, shouldStoreDeviceCount, type StepEntry } from './steps';

describe('shouldStoreDeviceCount', () => {
  it.each(cases)('$name', ({ stored, deviceCount, expectedCount }) => {
    expect(shouldStoreDeviceCount(deviceCount, stored as StepEntry)).toBe(
      expectedCount === deviceCount,
    );
  });

  it('stores the first count of a day', () => {
    expect(shouldStoreDeviceCount(200, undefined)).toBe(true);
  });
});

describe('parseSteps', () => {
  it('reads a thousands separator', () => {
    expect(parseSteps('7,000')).toEqual({ isValid: true, value: 7000 });
  });
});
