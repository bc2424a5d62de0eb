import type { Profile } from '../../api/generated';
import { getChartTime, type ChartData, type ChartPoint } from '../../charts/chartData';
import { formatLocalDate } from '../../time/formatTime';
import { isDateInRange, type DateRange } from '../../time/localDate';
import { formatVital } from '../formatVital';
import type { Vital } from '../vitalRecords';

export interface ChartInput {
  /** Records of one type, oldest first. They may start before `range`. */
  vitals: readonly Vital[];
  /** Ends today. */
  range: DateRange;
  profile: Profile;
}

export interface PreparedChart {
  data: ChartData;
  figures: { value: string; label: string }[];
  /** The text that a screen reader speaks in place of the drawing. */
  summary: string;
}

export function selectInRange({ vitals, range }: ChartInput): Vital[] {
  return vitals.filter((vital) => isDateInRange(vital.localDate, range));
}

/** Returns `80.0 kg on 8 January 2027`. */
export function describeVital(vital: Vital, profile: Profile): string {
  return `${formatVital(vital, profile)} on ${formatLocalDate(vital.localDate, 'd MMMM yyyy')}`;
}

export function createVitalPoint(vital: Vital, value: number, profile: Profile): ChartPoint {
  return {
    timeMs: getChartTime(vital.recordedAt, vital.utcOffsetMinutes),
    value,
    describe: () => describeVital(vital, profile),
  };
}
