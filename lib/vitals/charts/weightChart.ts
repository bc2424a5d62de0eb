import type { Profile } from '../../api/generated';
import { getChartTime, type ReferenceLine } from '../../charts/chartData';
import { DAY_MS } from '../../time/localDate';
import { formatCount } from '../formatVital';
import { calculateChangeStatistics } from '../vitalStatistics';
import { resolveWeightGoal } from '../weightGoal';
import { calculateWeightTrend } from '../weightTrend';
import {
  convertWeightFromKg,
  formatWeight,
  formatWeightChange,
  formatWeightValue,
} from '../weightUnits';
import {
  createVitalPoint,
  describeVital,
  selectInRange,
  type ChartInput,
  type PreparedChart,
} from './preparedChart';

/** Days of earlier weights to pass in, so that the trend starts from the same value in every range. */
export const TREND_LOOKBACK_DAY_COUNT = 28;
const MAX_TREND_GAP_MS = 15 * DAY_MS;
const MINIMUM_SPAN_KG = 4;

/** Weight is expected to change in pregnancy and after it, so those members get no line. */
function getGoalLine(profile: Profile): ReferenceLine | null {
  const goal = resolveWeightGoal(profile);
  if (goal === null || profile.maternityStatus !== 'none') return null;
  const [name, weightKg] =
    goal.kind === 'lose' ? ['Goal', goal.goalWeightKg] : ['Keep steady near', goal.startWeightKg];
  return {
    value: convertWeightFromKg(weightKg, profile.weightUnit),
    color: 'inRangeFill',
    label: `${name} ${formatWeight(weightKg, profile.weightUnit)}`,
  };
}

export function prepareWeightChart(input: ChartInput): PreparedChart {
  const { range, profile } = input;
  const unit = profile.weightUnit;
  const weights = selectInRange(input);
  const statistics = calculateChangeStatistics(weights);
  const goalLine = getGoalLine(profile);

  const rangeStartMs = Date.parse(range.startDate);
  const trend = calculateWeightTrend(
    input.vitals
      .filter((vital) => vital.localDate <= range.endDate)
      .map((vital) => ({
        timeMs: getChartTime(vital.recordedAt, vital.utcOffsetMinutes),
        weightKg: vital.value1,
      })),
  ).filter(({ timeMs }) => timeMs >= rangeStartMs);

  const data: PreparedChart['data'] = {
    range,
    series: [
      {
        kind: 'points',
        color: 'outline',
        label: 'Weigh-ins',
        points: weights.map((vital) =>
          createVitalPoint(vital, convertWeightFromKg(vital.value1, unit), profile),
        ),
      },
      {
        kind: 'line',
        color: 'weight',
        label: 'Trend',
        maxGapMs: MAX_TREND_GAP_MS,
        points: trend.map(({ timeMs, weightKg }) => ({
          timeMs,
          value: convertWeightFromKg(weightKg, unit),
        })),
      },
    ],
    referenceLines: goalLine ? [goalLine] : [],
    formatAxisValue: String,
    minimumSpan: convertWeightFromKg(MINIMUM_SPAN_KG, unit),
  };
  if (statistics === null || statistics.change === null) return { data, figures: [], summary: '' };

  const { count, first, latest, change } = statistics;
  return {
    data,
    figures: [
      { value: formatWeightValue(latest.value1, unit), label: `${unit} latest` },
      { value: formatWeightChange(change, unit), label: `${unit} change` },
      { value: formatWeightValue(trend[trend.length - 1].weightKg, unit), label: `${unit} trend` },
    ],
    summary:
      `Weight chart, ${formatCount(count, 'weigh-in')}: from ${describeVital(first, profile)} ` +
      `to ${describeVital(latest, profile)}.${goalLine ? ` ${goalLine.label}.` : ''}`,
  };
}
