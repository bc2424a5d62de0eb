import limits from '../../server/contracts/input_limits.json';
import { getParsedValue } from '../input/parseNumber';

import { classifyGlucose } from './classifyGlucose';
import { MAX_NOTE_LENGTH } from './glucoseEntry';
import {
  formatGlucose,
  formatGlucoseValue,
  GLUCOSE_INPUT_RULES,
  parseGlucose,
} from './glucoseUnits';

it.each([
  ['7.0', 'mmol', 126],
  ['6,4', 'mmol', 115],
  [' 1.1 ', 'mmol', 20],
  ['33.3', 'mmol', 599],
  ['20', 'mgdl', 20],
  ['600', 'mgdl', 600],
])('parses "%s" %s as %d mg/dL', (text, unit, expectedMgdl) => {
  expect(parseGlucose(text, unit)).toEqual({ isValid: true, value: expectedMgdl });
});

it.each([
  ['19', 'mgdl', '20 to 600 mg/dL'],
  ['601', 'mgdl', '20 to 600 mg/dL'],
  ['5.5', 'mgdl', '20 to 600 mg/dL'],
  ['12abc', 'mgdl', '20 to 600 mg/dL'],
  ['', 'mgdl', '20 to 600 mg/dL'],
  ['1.0', 'mmol', '1.1 to 33.3 mmol/L'],
  ['33.4', 'mmol', '1.1 to 33.3 mmol/L'],
  ['6,4,1', 'mmol', '1.1 to 33.3 mmol/L'],
])('refuses "%s" %s and names the range', (text, unit, expectedRange) => {
  expect(parseGlucose(text, unit)).toEqual({
    isValid: false,
    message: expect.stringContaining(expectedRange),
  });
});

it.each([
  ['1.1', 'severe_low'],
  ['3.0', 'low'],
  ['3.8', 'low'],
  ['3.9', 'in_range'],
  ['7.2', 'in_range'],
  ['7.3', 'high'],
  ['13.9', 'high'],
  ['14.0', 'very_high'],
])('classifies a fasting %s mmol/L as %s', (text, expectedFeedback) => {
  expect(classifyGlucose(getParsedValue(parseGlucose(text, 'mmol')), 'fasting')).toBe(
    expectedFeedback,
  );
});

it('displays every mmol/L value as typed', () => {
  const typedValues = Array.from({ length: 323 }, (_, index) => ((index + 11) / 10).toFixed(1));

  const displayedValues = typedValues.map((text) =>
    formatGlucoseValue(getParsedValue(parseGlucose(text, 'mmol')), 'mmol'),
  );

  expect(displayedValues).toEqual(typedValues);
});

it('keeps every stored value when its mmol/L text is unchanged', () => {
  const storedValues = Array.from({ length: 581 }, (_, index) => index + 20);

  const savedValues = storedValues.map((value) =>
    getParsedValue(parseGlucose(formatGlucoseValue(value, 'mmol'), 'mmol', value)),
  );

  expect(savedValues).toEqual(storedValues);
});

it('formats a value with its unit', () => {
  expect([formatGlucose(126, 'mgdl'), formatGlucose(126, 'mmol')]).toEqual([
    '126 mg/dL',
    '7.0 mmol/L',
  ]);
});

it('has the same limits as the server', () => {
  expect(limits.glucose).toMatchObject({
    valueMgdl: { min: GLUCOSE_INPUT_RULES.mgdl.minimum, max: GLUCOSE_INPUT_RULES.mgdl.maximum },
    noteLength: { max: MAX_NOTE_LENGTH },
  });
});
