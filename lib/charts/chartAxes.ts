import { formatLocalDate } from '../time/formatTime';
import { addLocalDays, countDaysBetween, type DateRange, type LocalDate } from '../time/localDate';

import type { ChartData } from './chartData';

const DOMAIN_MARGIN = 0.08;
const TARGET_INTERVAL_COUNT = 4;

export interface ValueDomain {
  minimum: number;
  maximum: number;
}

/** Covers every point, band and reference line. A chart with bars starts at zero. */
export function getValueDomain({
  series,
  bands = [],
  referenceLines = [],
  minimumSpan = 1,
}: ChartData): ValueDomain {
  const values = [
    ...series.flatMap(({ points }) => points.map((point) => point.value)),
    ...bands.flatMap((band) => [band.minimum, band.maximum]),
    ...referenceLines.map((line) => line.value),
  ];
  const lowest = values.reduce((result, value) => Math.min(result, value), Infinity);
  const highest = values.reduce((result, value) => Math.max(result, value), -Infinity);
  if (series.some(({ kind }) => kind === 'bars')) {
    return { minimum: 0, maximum: Math.max(highest, minimumSpan) * (1 + DOMAIN_MARGIN) };
  }
  const halfSpan = Math.max(highest - lowest, minimumSpan) * (0.5 + DOMAIN_MARGIN);
  const midpoint = (lowest + highest) / 2;
  return { minimum: midpoint - halfSpan, maximum: midpoint + halfSpan };
}

/** Returns multiples of 1, 2 or 5 × 10ⁿ within the domain. */
export function listRoundValues({ minimum, maximum }: ValueDomain): number[] {
  const unroundedStep = (maximum - minimum) / (TARGET_INTERVAL_COUNT + 1);
  const magnitude = 10 ** Math.floor(Math.log10(unroundedStep));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= unroundedStep) ?? 10) * magnitude;
  const firstIndex = Math.ceil(minimum / step);
  const count = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(10)),
  );
}

export function getDateTickPattern(range: DateRange): string {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  if (dayCount <= 7) return 'EEE';
  return dayCount <= 300 ? 'd MMM' : 'MMM yyyy';
}

/** Returns at most `maxCount` evenly spaced dates, the last being the end of the range. */
export function listDateTicks(
  range: DateRange,
  maxCount: number,
): { date: LocalDate; label: string }[] {
  const daySpan = countDaysBetween(range.startDate, range.endDate);
  const intervalCount = Math.min(Math.max(maxCount - 1, 1), Math.max(daySpan, 1));
  const stepDays =
    daySpan < 7
      ? Math.max(Math.ceil(daySpan / intervalCount), 1)
      : Math.floor(daySpan / intervalCount);
  const count = Math.min(Math.floor(daySpan / stepDays), intervalCount) + 1;
  const pattern = getDateTickPattern(range);
  return Array.from({ length: count }, (_, index) => {
    const date = addLocalDays(range.endDate, (index + 1 - count) * stepDays);
    return { date, label: formatLocalDate(date, pattern) };
  });
}
