import type { Profile } from '../api/generated';
import { formatNumber } from '../input/parseNumber';
import type { Adherence } from '../medications/adherence';
import type { DailyTotals } from '../nutrition/totals';
import type { LocalDate } from '../time/localDate';
import { formatBloodPressure } from '../vitals/bloodPressure';
import { formatCount } from '../vitals/formatVital';
import { selectVitals, type Vital } from '../vitals/vitalRecords';
import {
  calculateBloodPressureStatistics,
  calculateChangeStatistics,
  calculateStepStatistics,
} from '../vitals/vitalStatistics';
import { formatWeight, formatWeightChange } from '../vitals/weightUnits';

/** One row of the week's summary. Each function returns null for a week without records. */
export interface WeekFigure {
  value: string;
  detail: string;
}

export function describeWeekWeight(vitals: readonly Vital[], profile: Profile): WeekFigure | null {
  const statistics = calculateChangeStatistics(selectVitals(vitals, 'weight'));
  if (!statistics) return null;
  const { weightUnit, startWeightKg } = profile;
  const weightKg = statistics.latest.value1;
  const formatChange = (changeKg: number): string =>
    `${formatWeightChange(changeKg, weightUnit)} ${weightUnit}`;
  const changes = [
    statistics.change !== null && `${formatChange(statistics.change)} this week`,
    startWeightKg !== null && `${formatChange(weightKg - startWeightKg)} since the start`,
  ];
  return { value: formatWeight(weightKg, weightUnit), detail: changes.filter(Boolean).join('\n') };
}

/** Today is unfinished, so it counts only when it is the only logged day. */
export function describeWeekCarbs(
  dailyTotals: readonly DailyTotals[],
  { dailyCarbG }: Profile,
  today: LocalDate,
): WeekFigure | null {
  if (dailyTotals.length === 0) return null;
  const days = dailyTotals.filter(({ localDate }) => localDate !== today);
  if (days.length === 0) {
    const value = `${formatNumber(dailyTotals[0].carbsG)} g so far today`;
    return { value, detail: `Target ${dailyCarbG} g` };
  }
  const meanG = days.reduce((sum, day) => sum + day.carbsG, 0) / days.length;
  return {
    value: `${formatNumber(meanG)} g a day`,
    detail: `Target ${dailyCarbG} g · ${formatCount(days.length, 'day')} logged`,
  };
}

export function describeWeekDoses(adherence: Adherence): WeekFigure | null {
  const { takenCount, skippedCount, missedCount, totalCount } = adherence;
  if (totalCount === 0) return null;
  return {
    value: `${takenCount} of ${totalCount} taken`,
    detail: `${skippedCount} skipped · ${missedCount} missed`,
  };
}

export function describeWeekSteps(
  vitals: readonly Vital[],
  { stepGoal }: Profile,
  today: LocalDate,
): WeekFigure | null {
  const statistics = calculateStepStatistics(selectVitals(vitals, 'steps'), stepGoal, today);
  if (!statistics) return null;
  return {
    value: `${formatNumber(statistics.dailyMean)} a day`,
    detail: `Reached ${formatNumber(stepGoal)} on ${formatCount(statistics.goalDayCount, 'day')}`,
  };
}

export function describeWeekActivity(minuteCount: number, profile: Profile): WeekFigure | null {
  if (minuteCount === 0) return null;
  return {
    value: `${formatNumber(minuteCount)} min`,
    detail: `Target ${profile.weeklyActivityMinutes} min a week`,
  };
}

export function describeWeekBloodPressure(vitals: readonly Vital[]): WeekFigure | null {
  const statistics = calculateBloodPressureStatistics(selectVitals(vitals, 'bp'));
  if (!statistics) return null;
  return {
    value: `${formatBloodPressure(statistics.mean)} mmHg`,
    detail: `Average of ${formatCount(statistics.count, 'reading')}`,
  };
}
