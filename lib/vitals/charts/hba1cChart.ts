import { getTrailingRange } from '../../time/localDate';
import { formatCount } from '../formatVital';
import {
  convertHba1cFromPercent,
  formatHba1cChange,
  formatHba1cValue,
  HBA1C_UNIT_LABELS,
} from '../hba1c';
import { calculateChangeStatistics } from '../vitalStatistics';
import {
  createVitalPoint,
  describeVital,
  selectInRange,
  type ChartInput,
  type PreparedChart,
} from './preparedChart';

/** The day count of the "All" range: longer than any member's history. */
export const ALL_HISTORY_DAY_COUNT = 100 * 365;
const LONGEST_FIXED_DAY_COUNT = 90;
const MINIMUM_SPANS = { percent: 2, mmolmol: 20 };

/** The chart has no target band: an HbA1c target is personal, and a doctor sets it. */
export function prepareHba1cChart(input: ChartInput): PreparedChart {
  const { range, profile } = input;
  const unit = profile.hba1cUnit;
  const results = selectInRange(input);
  const statistics = calculateChangeStatistics(results);
  const points = results.map((vital) =>
    createVitalPoint(vital, convertHba1cFromPercent(vital.value1, unit), profile),
  );
  // The time axis of the "All" range starts at the first result.
  const longestFixedRange = getTrailingRange(range.endDate, LONGEST_FIXED_DAY_COUNT);
  const isAllHistory = range.startDate < longestFixedRange.startDate;
  const startDate = isAllHistory && statistics ? statistics.first.localDate : range.startDate;
  const data: PreparedChart['data'] = {
    range: { startDate, endDate: range.endDate },
    series: [{ kind: 'connectedPoints', color: 'brand', points }],
    formatAxisValue: String,
    minimumSpan: MINIMUM_SPANS[unit],
  };
  if (statistics === null || statistics.change === null) return { data, figures: [], summary: '' };

  const { count, first, latest } = statistics;
  return {
    data,
    figures: [
      { value: formatHba1cValue(latest.value1, unit), label: `${HBA1C_UNIT_LABELS[unit]} latest` },
      { value: formatHba1cChange(first.value1, latest.value1, unit), label: 'since first' },
      { value: String(count), label: 'tests' },
    ],
    summary:
      `HbA1c chart, ${formatCount(count, 'test')}: from ${describeVital(first, profile)} ` +
      `to ${describeVital(latest, profile)}.`,
  };
}
