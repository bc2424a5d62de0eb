import { getTestInstant } from '../../test/glucoseFactories';
import { HOUR_MS } from '../time/localDate';

import { findEntryWarning, suggestContext, validateTakenAt } from './glucoseEntry';

it.each([
  ['20', 'mgdl', { kind: 'ambiguousUnit' }],
  ['33', 'mgdl', { kind: 'ambiguousUnit' }],
  ['34', 'mgdl', null],
  ['19.9', 'mmol', null],
  ['20', 'mmol', { kind: 'ambiguousUnit' }],
  ['69', 'mmol', { kind: 'ambiguousUnit' }],
  ['70', 'mmol', { kind: 'aboveRange', fitsOtherUnit: true }],
  ['19', 'mgdl', { kind: 'belowRange', fitsOtherUnit: true }],
  ['0.9', 'mmol', { kind: 'belowRange', fitsOtherUnit: false }],
  ['700', 'mgdl', { kind: 'aboveRange', fitsOtherUnit: false }],
  ['12abc', 'mgdl', null],
])('finds the warning for "%s" %s', (text, unit, expectedWarning) => {
  expect(findEntryWarning(text, unit)).toEqual(expectedWarning);
});

it('accepts the current instant', () => {
  expect(validateTakenAt(getTestInstant(0), getTestInstant(0))).toBe(true);
});

it('refuses a future instant', () => {
  expect(validateTakenAt(getTestInstant(1), getTestInstant(0))).toContain('has not happened yet');
});

it.each([
  [{ timeOfDay: '07:00' }, 'fasting'],
  [{ timeOfDay: '07:00', hasFastingReadingToday: true }, 'random'],
  [{ timeOfDay: '07:00', isRecheck: true }, 'random'],
  [{ timeOfDay: '09:00', sinceLastMealMs: 2 * HOUR_MS }, 'after_meal'],
  [{ timeOfDay: '09:00', sinceLastMealMs: 5 * HOUR_MS }, 'random'],
  [{ timeOfDay: '14:00', sinceLastMealMs: 0 }, 'before_meal'],
  [{ timeOfDay: '12:00' }, 'before_meal'],
  [{ timeOfDay: '14:05' }, 'after_meal'],
  [{ timeOfDay: '22:30' }, 'bedtime'],
  [{ timeOfDay: '03:00' }, 'random'],
])('suggests the context for %j as %s', (contextInput, expectedContext) => {
  expect(
    suggestContext({
      sinceLastMealMs: null,
      hasFastingReadingToday: false,
      isRecheck: false,
      ...contextInput,
    }),
  ).toBe(expectedContext);
});
