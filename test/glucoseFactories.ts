import type { OffScaleDisplay } from '../lib/api/generated';
import { classifyGlucose } from '../lib/glucose/classifyGlucose';
import type { GlucoseReading } from '../lib/glucose/glucoseReading';
import type { OffScaleReading } from '../lib/glucose/meterReading';
import { MINUTE_MS } from '../lib/time/localDate';
import { getLocalStamp } from '../lib/time/timeZone';

import { TEST_NOW, TEST_TIME_ZONE } from './createProfile';

/** Returns the instant `minuteOffset` minutes after `TEST_NOW`. */
export function getTestInstant(minuteOffset: number): Date {
  return new Date(Date.parse(TEST_NOW) + minuteOffset * MINUTE_MS);
}

/** A fasting reading taken `minuteOffset` minutes after `TEST_NOW`, with the id `reading:<minuteOffset>`. */
export function createGlucoseReading(
  valueMgdl: number,
  minuteOffset = 0,
  overrides: Partial<GlucoseReading> = {},
): GlucoseReading {
  const takenAt = getTestInstant(minuteOffset);
  const { context = 'fasting' } = overrides;
  return {
    id: `reading:${minuteOffset}`,
    valueMgdl,
    context,
    takenAt: takenAt.toISOString(),
    note: '',
    lowCause: '',
    feedback: classifyGlucose(valueMgdl, context),
    ...getLocalStamp(takenAt, TEST_TIME_ZONE),
    ...overrides,
  };
}

/** A LO or HI taken `minuteOffset` minutes after `TEST_NOW`, with the id `off-scale:<minuteOffset>`. */
export function createOffScaleReading(display: OffScaleDisplay, minuteOffset = 0): OffScaleReading {
  const takenAt = getTestInstant(minuteOffset);
  return {
    id: `off-scale:${minuteOffset}`,
    display,
    takenAt: takenAt.toISOString(),
    note: '',
    lowCause: '',
    ...getLocalStamp(takenAt, TEST_TIME_ZONE),
  };
}
