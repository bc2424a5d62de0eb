import type { Profile } from '../api/generated';
import { formatNumber } from '../input/parseNumber';
import { formatBloodPressure } from './bloodPressure';
import { formatHba1c } from './hba1c';
import { getBloodPressure, type Vital } from './vitalRecords';
import { formatWeight } from './weightUnits';

export type VitalUnits = Pick<Profile, 'weightUnit' | 'hba1cUnit'>;

/** Returns `1 reading` or `1,200 readings`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Returns the value with its unit, in the member's units. */
export function formatVital(vital: Vital, { weightUnit, hba1cUnit }: VitalUnits): string {
  switch (vital.type) {
    case 'weight':
      return formatWeight(vital.value1, weightUnit);
    case 'hba1c':
      return formatHba1c(vital.value1, hba1cUnit);
    case 'bp':
      return `${formatBloodPressure(getBloodPressure(vital))} mmHg`;
    case 'steps':
      return formatCount(vital.value1, 'step');
  }
}
