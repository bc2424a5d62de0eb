import { isBloodPressureCrisis, parseDiastolic } from './bloodPressure';

describe('isBloodPressureCrisis', () => {
  it.each([
    [179, 119, false],
    [180, 90, true],
    [150, 120, true],
  ])('evaluates %d/%d as %s', (systolic, diastolic, expected) => {
    expect(isBloodPressureCrisis({ systolic, diastolic })).toBe(expected);
  });
});

describe('parseDiastolic', () => {
  it('names the cause when the two values are swapped', () => {
    expect(parseDiastolic('120', '80')).toEqual({
      isValid: false,
      message: expect.stringContaining('smaller than the top number'),
    });
  });

  it('skips the comparison while the systolic text is invalid', () => {
    expect(parseDiastolic('80', '12')).toEqual({ isValid: true, value: 80 });
  });
});
