import medicationCases from '../../server/contracts/medication_cases.json';
import {
  parseDoseAmount,
  validateKind,
  validateName,
  validateTimes,
  validateWeekdays,
} from './medicationRules';

describe('parseDoseAmount', () => {
  it.each(medicationCases)(
    '$kind $doseAmount $doseUnit is valid: $isValid',
    ({ kind, doseUnit, doseAmount, isValid }) => {
      expect(parseDoseAmount(String(doseAmount), kind, doseUnit).isValid).toBe(isValid);
    },
  );

  it('names the insulin range', () => {
    expect(parseDoseAmount('120', 'insulin_bolus', 'units').message).toContain('0.5 to 100 units');
  });

  it('keeps an unchanged amount that would be ambiguous if typed', () => {
    expect(parseDoseAmount('1.125', 'oral', 'mg', 1.125)).toEqual({ isValid: true, value: 1.125 });
  });

  it('rejects an unchanged amount once the kind is insulin', () => {
    expect(parseDoseAmount('500', 'insulin_basal', 'units', 500).isValid).toBe(false);
  });
});

describe('medication fields', () => {
  it.each(['', '   ', 'x'.repeat(101)])('rejects the name %j', (name) => {
    expect(validateName(name)).not.toBe(true);
  });

  it('names a repeated time', () => {
    expect(validateTimes(['08:00', '20:00', '08:00'])).toContain('8:00\u00A0am is there twice');
  });

  it('rejects an empty set of weekdays', () => {
    expect(validateWeekdays([])).toBe('Choose at least one day.');
  });

  it('rejects a known insulin under another kind', () => {
    expect(validateKind('oral', 'Lantus')).not.toBe(true);
  });
});
