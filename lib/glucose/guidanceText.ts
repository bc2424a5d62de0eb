import type { GlucoseUnit } from '../api/generated';

import { LOW_THRESHOLD_MGDL } from './classifyGlucose';
import guidanceTemplates from './content/guidance.json';
import { BEDTIME_CAUTION_MGDL, LAB_TEST_THRESHOLD_MGDL } from './glucoseAdvice';
import { formatGlucose, GLUCOSE_UNIT_LABELS } from './glucoseUnits';

export type GuidanceText = typeof guidanceTemplates;

/** `glucoseOnly` applies with an alpha-glucosidase inhibitor, which delays the absorption of table sugar. */
export type LowTreatmentKind = keyof GuidanceText['treatment'];

export interface GuidanceMessage {
  title: string;
  text: string;
}

/** The spaces in `15 g`, `70 mg/dL` and `Call 995`, where a line must not break. */
const NO_BREAK_PATTERN = /(\d) (?=g\b|mg\/dL|mmol\/L)|(Call) (?=\d)/g;

/** Returns `content/guidance.json` with its `{placeholders}` filled for one member. */
export function buildGuidanceText(
  unit: GlucoseUnit,
  emergencyNumber: string,
  treatment: LowTreatmentKind,
): GuidanceText {
  const values: Record<string, string> = {
    emergencyNumber,
    treatment: guidanceTemplates.treatment[treatment],
    lowThreshold: formatGlucose(LOW_THRESHOLD_MGDL, unit),
    bedtimeThreshold: formatGlucose(BEDTIME_CAUTION_MGDL, unit),
    labTestThreshold: formatGlucose(LAB_TEST_THRESHOLD_MGDL, unit),
    otherUnit: GLUCOSE_UNIT_LABELS[unit === 'mgdl' ? 'mmol' : 'mgdl'],
  };
  return JSON.parse(JSON.stringify(guidanceTemplates), (_key, value: unknown) =>
    typeof value === 'string'
      ? value
          .replace(/\{(\w+)\}/g, (_match, name: string) => values[name])
          .replace(NO_BREAK_PATTERN, '$1$2\u00a0')
      : value,
  );
}
