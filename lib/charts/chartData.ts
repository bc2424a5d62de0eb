import type { ColorName } from '../theme/palettes';
import { DAY_MS, MINUTE_MS, type DateRange, type LocalDate } from '../time/localDate';

export interface ChartPoint {
  /** Wall-clock time from `getChartTime` or `getChartDayTime`. */
  timeMs: number;
  value: number;
  /** Overrides the series colour for this point or bar. */
  color?: ColorName;
  /** Builds the text shown when the point is touched. A point without it cannot be selected. */
  describe?: () => string;
}

export interface ChartSeries {
  /** `line` has no markers, `points` has no line, and `connectedPoints` has both. */
  kind: 'line' | 'points' | 'connectedPoints' | 'bars';
  color: ColorName;
  /** In any order. */
  points: readonly ChartPoint[];
  /** Legend entry. */
  label?: string;
  /** The line breaks between points that are further apart. */
  maxGapMs?: number;
  /** Time that one bar covers. Defaults to a day. */
  barSpanMs?: number;
}

export interface ChartBand {
  minimum: number;
  maximum: number;
  color: ColorName;
  /** Legend entry. */
  label?: string;
}

export interface ReferenceLine {
  value: number;
  color: ColorName;
  /** Legend entry. */
  label?: string;
}

/** Values are in the unit that the member reads. */
export interface ChartData {
  range: DateRange;
  series: readonly ChartSeries[];
  bands?: readonly ChartBand[];
  referenceLines?: readonly ReferenceLine[];
  /** Axis values in priority order, in place of round numbers. Overlapping ones are dropped. */
  axisValues?: readonly number[];
  formatAxisValue: (value: number) => string;
  /** Smallest span of the value axis, so that noise is not magnified. */
  minimumSpan?: number;
}

/** Places a record at the wall-clock time at which it was logged, so travel never moves it. */
export function getChartTime(instant: string, utcOffsetMinutes: number): number {
  return Date.parse(instant) + utcOffsetMinutes * MINUTE_MS;
}

/** Places a daily total at the middle of its day. */
export function getChartDayTime(localDate: LocalDate): number {
  return Date.parse(localDate) + DAY_MS / 2;
}
