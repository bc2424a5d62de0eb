import { getChartDayTime } from '../../charts/chartData';
import { formatNumber } from '../../input/parseNumber';
import { formatLocalDate } from '../../time/formatTime';
import { isDateInRange, type DateRange, type LocalDate } from '../../time/localDate';
import {
  calculateWeeklyMeanMinutes,
  sumActivityMinutes,
  sumMinutesByDate,
  type Activity,
} from '../activity';
import { formatCount } from '../formatVital';
import type { PreparedChart } from './preparedChart';

const MINIMUM_SPAN_MINUTES = 30;

export function prepareActivityChart(
  activities: readonly Activity[],
  range: DateRange,
  enrolmentDate?: LocalDate,
): PreparedChart {
  const days = [...sumMinutesByDate(activities)].filter(([date]) => isDateInRange(date, range));
  const points = days.map(([localDate, minutes]) => ({
    timeMs: getChartDayTime(localDate),
    value: minutes,
    describe: () => `${formatCount(minutes, 'minute')} on ${formatLocalDate(localDate)}`,
  }));
  const data: PreparedChart['data'] = {
    range,
    series: [{ kind: 'bars', color: 'activity', points }],
    formatAxisValue: String,
    minimumSpan: MINIMUM_SPAN_MINUTES,
  };
  if (days.length === 0) return { data, figures: [], summary: '' };

  const totalMinutes = sumActivityMinutes(activities, range);
  const weeklyMinutes = calculateWeeklyMeanMinutes(activities, range, enrolmentDate);
  return {
    data,
    figures: [
      { value: formatNumber(weeklyMinutes), label: 'min a week' },
      { value: String(days.length), label: days.length === 1 ? 'active day' : 'active days' },
    ],
    summary:
      `Activity chart: ${formatCount(totalMinutes, 'minute')} on ${formatCount(days.length, 'day')}, ` +
      `an average of ${formatCount(weeklyMinutes, 'minute')} a week.`,
  };
}
