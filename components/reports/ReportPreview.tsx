import type { ReactElement } from 'react';

import { describeOffScaleCounts } from '../../lib/glucose/describeReading';
import { formatReadingPercent } from '../../lib/glucose/glucoseStatistics';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS } from '../../lib/glucose/glucoseUnits';
import { formatNumber } from '../../lib/input/parseNumber';
import { formatReportDate } from '../../lib/reports/formatReport';
import type { ReportSummary } from '../../lib/reports/summarizeReport';
import { formatBloodPressure } from '../../lib/vitals/bloodPressure';
import { formatVital } from '../../lib/vitals/formatVital';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Row';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';

/** Returns the figures that have a value, as label and value. */
function listFigures(summary: ReportSummary): [string, string][] {
  const {
    profile,
    readings,
    lowEpisodes,
    latestHba1c,
    latestWeight,
    bloodPressure,
    weeklyActivityMinutes,
    steps,
    adherence,
  } = summary;
  const offScaleText = describeOffScaleCounts(readings);
  const figures: ([string, string] | null | undefined)[] = [
    readings.length === 0 ? null : ['Glucose readings', formatNumber(readings.length)],
    readings.length === 0 ? null : ['Low episodes', String(lowEpisodes.length)],
    offScaleText === null ? null : ['Meter showed', offScaleText],
    latestHba1c && [
      `HbA1c, ${formatReportDate(latestHba1c.localDate)}`,
      formatVital(latestHba1c, profile),
    ],
    latestWeight && ['Latest weight', formatVital(latestWeight, profile)],
    bloodPressure && ['Average blood pressure', formatBloodPressure(bloodPressure.mean)],
    weeklyActivityMinutes === null
      ? null
      : ['Active minutes a week', formatNumber(weeklyActivityMinutes)],
    steps && ['Steps a day', formatNumber(steps.dailyMean)],
    adherence.percent === null ? null : ['Doses marked taken', `${adherence.percent}%`],
  ];
  return figures.filter((figure) => figure !== null && figure !== undefined);
}

export function ReportPreview({ summary }: { summary: ReportSummary }): ReactElement {
  const { glucose, readings, profile, isEmpty } = summary;
  const figures = listFigures(summary);
  return (
    <>
      {isEmpty && (
        <EmptyState
          drawing="report"
          message="Nothing is logged in these dates. The report will say so."
        />
      )}
      {!isEmpty && readings.length === 0 && profile.hasMeter && (
        <StyledText color="textSecondary" align="center">
          No glucose readings in these dates.
        </StyledText>
      )}
      {glucose && (
        <Row wraps justify="around" align="start">
          <StatValue
            value={formatReadingPercent(glucose.percentInRange)}
            label="of readings in range"
          />
          <StatValue
            value={formatGlucoseValue(glucose.meanMgdl, profile.glucoseUnit)}
            label={`${GLUCOSE_UNIT_LABELS[profile.glucoseUnit]} average`}
          />
        </Row>
      )}
      {figures.length > 0 && <Divider />}
      {figures.map(([label, value]) => (
        <Row
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          role="group"
          wraps
          stacksWhenNarrow
          justify="between"
          gap="none"
        >
          <StyledText color="textSecondary">{label}</StyledText>
          <StyledText isBold>{value}</StyledText>
        </Row>
      ))}
    </>
  );
}
