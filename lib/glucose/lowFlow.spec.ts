import { createGlucoseReading, getTestInstant } from '../../test/glucoseFactories';

import { findActiveLow, formatCountdown, shouldStartLowFlow } from './lowFlow';

const LOW = createGlucoseReading(62);

it.each([
  [69, 0, true],
  [70, 0, false],
  [62, 14, true],
  [62, 15, false],
])(
  'for %d mg/dL saved %d minutes after it was taken, starts the flow: %s',
  (valueMgdl, minute, expectedResult) => {
    expect(shouldStartLowFlow(createGlucoseReading(valueMgdl), getTestInstant(minute))).toBe(
      expectedResult,
    );
  },
);

function getRecheckTime(readings, startedLowIds, now) {
  return findActiveLow(readings, startedLowIds, now)?.recheckAt ?? null;
}

describe('recheck time', () => {
  it('returns takenAt plus 15 minutes', () => {
    expect(getRecheckTime([LOW], [LOW.id], getTestInstant(5))).toEqual(getTestInstant(15));
  });

  it('returns null after a newer reading', () => {
    expect(
      getRecheckTime([LOW, createGlucoseReading(90, 4)], [LOW.id], getTestInstant(5)),
    ).toBeNull();
  });

  it('returns null after the deletion of the low', () => {
    expect(getRecheckTime([], [LOW.id], getTestInstant(5))).toBeNull();
  });

  it('returns null for a low that arrived by sync', () => {
    expect(getRecheckTime([LOW], [], getTestInstant(5))).toBeNull();
  });

  it.each([
    ['an older reading', -120],
    ['a reading from a wrong clock', 600],
    ['a higher reading at the same instant', 0],
  ])('is not cancelled by %s', (_name, minute) => {
    const other = createGlucoseReading(110, minute, { id: 'other' });

    expect(getRecheckTime([LOW, other], [LOW.id], getTestInstant(5))).toEqual(getTestInstant(15));
  });
});

describe('findActiveLow', () => {
  it('keeps an overdue recheck active for 60 minutes after the reading', () => {
    expect(findActiveLow([LOW], [LOW.id], getTestInstant(60))).toMatchObject({ reading: LOW });
  });

  it('ends the flow after 60 minutes', () => {
    expect(findActiveLow([LOW], [LOW.id], getTestInstant(61))).toBeNull();
  });

  it.each([
    [[62], 1, null],
    [[62, 64, 66], 3, null],
    [[62, 64, 66, 67], 4, 'persistent'],
    [[53], 1, 'severe'],
    [[50, 62], 2, 'severe'],
    [[50, 90, 62], 1, null],
  ])('after %j gives round %d and emergency %s', (values, roundNumber, emergency) => {
    const readings = values.map((valueMgdl, index) => createGlucoseReading(valueMgdl, index * 15));

    const activeLow = findActiveLow(
      readings,
      readings.map(({ id }) => id),
      getTestInstant(values.length * 15 - 10),
    );

    expect(activeLow).toMatchObject({ roundNumber, emergency });
  });
});

it.each([
  [900_400, '15:00'],
  [845_200, '14:06'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formats %d ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
