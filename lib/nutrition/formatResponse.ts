import type { GlucoseUnit } from '../api/generated';
import { convertFromMgdl, formatGlucose } from '../glucose/glucoseUnits';

/** Returns `rose about 62 mg/dL`, `fell about 0.5 mmol/L` or `stayed about the same`. */
export function describeGlucoseChange(riseMgdl: number, unit: GlucoseUnit): string {
  const changeMgdl = Math.round(Math.abs(riseMgdl));
  if (convertFromMgdl(changeMgdl, unit) === 0) return 'stayed about the same';
  return `${riseMgdl > 0 ? 'rose' : 'fell'} about ${formatGlucose(changeMgdl, unit)}`;
}

/** Says which food brought the carbs, so that unsweetened tea is not blamed for the toast with it. */
export function describeMainFood(mainFoodName: string): string {
  return `More of the carbs usually came from ${mainFoodName}`;
}
