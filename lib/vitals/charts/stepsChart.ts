import { getChartDayTime } from '../../charts/chartData';
import { formatNumber } from '../../input/parseNumber';
import { formatCount } from '../formatVital';
import { calculateStepStatistics } from '../vitalStatistics';
import { describeVital, selectInRange, type ChartInput, type PreparedChart } from './preparedChart';

export function prepareStepsChart(input: ChartInput): PreparedChart {
  const { range, profile } = input;
  const days = selectInRange(input);
  const statistics = calculateStepStatistics(days, profile.stepGoal, range.endDate);
  const goalText = formatNumber(profile.stepGoal);
  const points = days.map((vital) => ({
    timeMs: getChartDayTime(vital.localDate),
    value: vital.value1,
    describe: () => describeVital(vital, profile),
  }));
  const data: PreparedChart['data'] = {
    range,
    series: [{ kind: 'bars', color: 'activity', points }],
    referenceLines: [{ value: profile.stepGoal, color: 'inRangeFill', label: `Goal ${goalText}` }],
    formatAxisValue: (value) => (value >= 1000 ? `${value / 1000}k` : String(value)),
  };
  if (statistics === null) return { data, figures: [], summary: '' };

  const { dayCount, dailyMean, maxStepCount, goalDayCount } = statistics;
  return {
    data,
    figures: [
      { value: formatNumber(dailyMean), label: 'daily average' },
      { value: formatNumber(maxStepCount), label: 'best day' },
      { value: String(goalDayCount), label: goalDayCount === 1 ? 'day at goal' : 'days at goal' },
    ],
    summary:
      `Steps chart, ${formatCount(dayCount, 'day')}: average ${formatNumber(dailyMean)} a day, ` +
      `best day ${formatNumber(maxStepCount)}. Goal of ${goalText} reached on ${formatCount(goalDayCount, 'day')}.`,
  };
}
