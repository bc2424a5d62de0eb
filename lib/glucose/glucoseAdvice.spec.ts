import { createGlucoseReading, getTestInstant } from '../../test/glucoseFactories';

import { assessReading } from './glucoseAdvice';
import { buildGuidanceText } from './guidanceText';

const DAY_MINUTES = 24 * 60;

function getAssessment(
  reading,
  { earlierReadings = [], drugClasses = [], profile = {}, startedLowIds = [] } = {},
) {
  return assessReading({
    reading,
    readings: [...earlierReadings, reading],
    startedLowIds,
    profile: { condition: 'type2', maternityStatus: 'none', ...profile },
    drugClasses: new Set(drugClasses),
    now: getTestInstant(0),
  });
}

it.each([
  [110, ['inRange']],
  [250, ['high']],
  [251, ['veryHigh', 'warningSigns']],
  [299, ['veryHigh', 'warningSigns']],
  [300, ['urgentHigh', 'warningSigns']],
])('advises on %d mg/dL with %j', (valueMgdl, expectedKeys) => {
  expect(getAssessment(createGlucoseReading(valueMgdl)).adviceKeys).toEqual(expectedKeys);
});

it.each([62, 110, 320])(
  'gives the warning signs at %d mg/dL with an SGLT2 inhibitor',
  (valueMgdl) => {
    expect(
      getAssessment(createGlucoseReading(valueMgdl), { drugClasses: ['sglt2_inhibitor'] })
        .adviceKeys,
    ).toContain('sglt2Signs');
  },
);

it.each([
  [99, 'bedtime', 'insulin', true],
  [70, 'bedtime', 'sulfonylurea', true],
  [100, 'bedtime', 'insulin', false],
  [99, 'bedtime', 'biguanide', false],
  [99, 'fasting', 'insulin', false],
])(
  'for %d mg/dL, %s, with %s, cautions about overnight lows: %s',
  (valueMgdl, context, drugClass, expectedResult) => {
    const { adviceKeys } = getAssessment(createGlucoseReading(valueMgdl, 0, { context }), {
      drugClasses: [drugClass],
    });

    expect(adviceKeys.includes('bedtimeCaution')).toBe(expectedResult);
  },
);

it.each([
  ['prediabetes', 126, 14, true],
  ['prediabetes', 125, 1, false],
  ['prediabetes', 126, 15, false],
  ['type2', 126, 1, false],
])(
  'with %s and a fasting %d mg/dL %d days earlier, suggests a lab test: %s',
  (condition, earlierMgdl, dayCount, expectedResult) => {
    const earlierReadings = [createGlucoseReading(earlierMgdl, -dayCount * DAY_MINUTES)];

    const { adviceKeys } = getAssessment(createGlucoseReading(126), {
      earlierReadings,
      profile: { condition },
    });

    expect(adviceKeys.includes('labTest')).toBe(expectedResult);
  },
);

it('describes a low that did not start the flow in the past tense', () => {
  expect(getAssessment(createGlucoseReading(62, -5))).toMatchObject({
    tense: 'past',
    activeLow: null,
    adviceKeys: ['pastLow'],
  });
});

it('says that a low can return with a sulfonylurea', () => {
  const reading = createGlucoseReading(62);

  expect(
    getAssessment(reading, { drugClasses: ['sulfonylurea'], startedLowIds: [reading.id] })
      .adviceKeys,
  ).toEqual(['lowCanReturn']);
});

it('advises a snack and no driving after a recovery', () => {
  expect(
    getAssessment(createGlucoseReading(95), { earlierReadings: [createGlucoseReading(62, -15)] })
      .adviceKeys,
  ).toEqual(['recoverySnack', 'recoveryDriving']);
});

it('advises no snack when the recheck is very high', () => {
  expect(
    getAssessment(createGlucoseReading(280), { earlierReadings: [createGlucoseReading(62, -15)] })
      .adviceKeys,
  ).not.toContain('recoverySnack');
});

it('replaces praise with the pregnancy notice', () => {
  expect(
    getAssessment(createGlucoseReading(120), { profile: { maternityStatus: 'pregnant' } })
      .adviceKeys,
  ).toEqual(['pregnancy']);
});

describe('guidance text', () => {
  const text = buildGuidanceText('mmol', '995', 'glucoseOnly');

  it('states thresholds in the unit of the member', () => {
    expect(text.lowSteps.recheck.text).toContain('3.9\u00a0mmol/L');
  });

  it('names glucose in the advice for a refused entry with an alpha-glucosidase inhibitor', () => {
    expect(text.entry.belowRange.text).toContain('not table sugar');
  });

  it('fills every placeholder', () => {
    expect(JSON.stringify(text)).not.toMatch(/\{\w+\}|undefined/);
  });

  it('suggests neither exercise nor insulin for a high reading', () => {
    const { high, veryHigh, urgentHigh, warningSigns } = text.advice;

    expect(
      JSON.stringify([high, veryHigh, urgentHigh, warningSigns, text.meter.hi, text.entry]),
    ).not.toMatch(/exercis|walk|insulin|dose/i);
  });
});
