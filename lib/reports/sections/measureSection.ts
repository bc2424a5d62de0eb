import { formatNumber } from '../../input/parseNumber';
import { formatGrams } from '../../nutrition/formatFood';
import { listDailyTotals } from '../../nutrition/totals';
import {
  CRISIS_DIASTOLIC_MMHG,
  CRISIS_SYSTOLIC_MMHG,
  formatBloodPressure,
} from '../../vitals/bloodPressure';
import { formatCount, formatVital } from '../../vitals/formatVital';
import { formatHba1c } from '../../vitals/hba1c';
import { selectVitals } from '../../vitals/vitalRecords';
import { calculateBmi, calculateWeightProgress, resolveWeightGoal } from '../../vitals/weightGoal';
import { formatWeight, formatWeightChange } from '../../vitals/weightUnits';
import { createHeading, createRowFactory, createSection, type Section } from '../document/blocks';
import { formatReportDate } from '../formatReport';
import type { ReportSummary } from '../summarizeReport';
import { createWeightPlot } from './weightPlot';

type Measure = [value: string, detail: string];

const NOT_LOGGED: Measure = ['–', 'None in these dates'];

const createMeasureRow = createRowFactory([
  { widthPx: 96 },
  { widthPx: 112, className: 'strong' },
  { widthPx: 464 },
]);

function joinClauses(clauses: (string | false | null)[]): string {
  return clauses.filter(Boolean).join('; ');
}

function describeHba1c({ latestHba1c, profile, range }: ReportSummary): Measure {
  if (!latestHba1c) return ['–', 'No result logged'];
  const { value1, localDate } = latestHba1c;
  const otherUnit = profile.hba1cUnit === 'percent' ? 'mmolmol' : 'percent';
  const dateText = `${formatReportDate(localDate)}${localDate < range.startDate ? ' (before these dates)' : ''}`;
  return [
    formatVital(latestHba1c, profile),
    `${dateText}; equals ${formatHba1c(value1, otherUnit)}`,
  ];
}

function describeWeightGoal({ profile }: ReportSummary, weightKg: number): string | null {
  const goal = resolveWeightGoal(profile);
  if (!goal) return null;
  const startText = `start ${formatWeight(goal.startWeightKg, profile.weightUnit)}`;
  if (goal.kind === 'keep_steady') return `${startText}, no weight-loss goal`;
  const { percent } = calculateWeightProgress(goal, weightKg);
  return `${startText}, goal ${formatWeight(goal.goalWeightKg, profile.weightUnit)} (${percent}% of the way)`;
}

function describeWeight(summary: ReportSummary): Measure {
  const { latestWeight, weight, profile } = summary;
  if (!latestWeight) return ['–', 'No weight logged'];
  const { weightUnit, heightCm } = profile;
  const changeKg = weight?.change ?? null;
  return [
    formatVital(latestWeight, profile),
    joinClauses([
      formatReportDate(latestWeight.localDate),
      heightCm !== null && `BMI ${formatNumber(calculateBmi(latestWeight.value1, heightCm), 1)}`,
      changeKg !== null &&
        `${formatWeightChange(changeKg, weightUnit)} ${weightUnit} in these dates`,
      describeWeightGoal(summary, latestWeight.value1),
    ]),
  ];
}

function describeBloodPressure({ bloodPressure, profile }: ReportSummary): Measure {
  if (!bloodPressure) return NOT_LOGGED;
  const { mean, count, latest, crisisCount } = bloodPressure;
  return [
    `${formatBloodPressure(mean)} mmHg`,
    joinClauses([
      `Mean of ${formatCount(count, 'reading')}`,
      `latest ${formatVital(latest, profile)}, ${formatReportDate(latest.localDate)}`,
      crisisCount > 0 &&
        `${crisisCount} at or over ${CRISIS_SYSTOLIC_MMHG} systolic or ${CRISIS_DIASTOLIC_MMHG} diastolic`,
    ]),
  ];
}

function describeActivity({ weeklyActivityMinutes, steps, profile }: ReportSummary): Measure {
  const stepsText =
    steps &&
    `${formatNumber(steps.dailyMean)} steps a day (${formatCount(steps.dayCount, 'day')} recorded)`;
  if (weeklyActivityMinutes === null)
    return stepsText ? ['–', `No minutes logged; ${stepsText}`] : NOT_LOGGED;
  return [
    `${weeklyActivityMinutes} min a week`,
    joinClauses([`Goal ${profile.weeklyActivityMinutes} min`, stepsText]),
  ];
}

function describeCarbs({ records }: ReportSummary): Measure {
  const days = listDailyTotals(records.foodLogs).filter((day) => day.carbsG > 0);
  if (days.length === 0) return NOT_LOGGED;
  const meanCarbsG = days.reduce((sum, day) => sum + day.carbsG, 0) / days.length;
  return [
    `${formatGrams(meanCarbsG)} a day`,
    `Mean of ${formatCount(days.length, 'day')} with food logged; a day may be incomplete`,
  ];
}

export function createMeasureSection(summary: ReportSummary): Section {
  const { records, glucose, range, profile } = summary;
  const weights = selectVitals(records.vitals, 'weight');
  // Page one has room for one plot, and glucose takes precedence.
  const hasWeightPlot = !glucose && weights.length >= 2;
  return createSection(
    [createHeading('Health measures')],
    [
      createMeasureRow(['Latest HbA1c', ...describeHba1c(summary)]),
      createMeasureRow(['Weight', ...describeWeight(summary)]),
      createMeasureRow(['Blood pressure', ...describeBloodPressure(summary)]),
      createMeasureRow(['Activity', ...describeActivity(summary)]),
      createMeasureRow(['Carbohydrate', ...describeCarbs(summary)]),
      ...(hasWeightPlot ? [createWeightPlot(weights, range, profile.weightUnit)] : []),
    ],
  );
}
