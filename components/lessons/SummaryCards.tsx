import type { ReactElement, ReactNode } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { getChartDayTime, type ChartData } from '../../lib/charts/chartData';
import { formatReadingPercent } from '../../lib/glucose/glucoseStatistics';
import { formatNumber } from '../../lib/input/parseNumber';
import { getLastProgrammeDate } from '../../lib/lessons/programme';
import type { GlucoseSummary, ProgrammeSummary } from '../../lib/lessons/programmeSummary';
import type { Tone } from '../../lib/theme/palettes';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { addLocalDays, DAY_MS } from '../../lib/time/localDate';
import { formatHba1cValue, HBA1C_UNIT_LABELS } from '../../lib/vitals/hba1c';
import { calculateWeightProgress, resolveWeightGoal } from '../../lib/vitals/weightGoal';
import { formatWeightDifference, formatWeightValue } from '../../lib/vitals/weightUnits';
import { TimeChart } from '../charts/TimeChart';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

interface SummaryCardProps {
  title: string;
  icon: IconName;
  tone: Tone;
  children: ReactNode;
}

function SummaryCard({ title, icon, tone, children }: SummaryCardProps): ReactElement {
  return (
    <SurfaceCard>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <StyledText flex variant="subtitle" role="heading">
          {title}
        </StyledText>
      </Row>
      {children}
    </SurfaceCard>
  );
}

interface ComparisonProps {
  values: [string, string];
  labels: [string, string];
  unit?: string;
}

function Comparison({ values, labels, unit }: ComparisonProps): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <Row stacksWhenNarrow justify="around">
      <StatValue value={values[0]} unit={unit} label={labels[0]} />
      {!isNarrow && <Icon name="arrow-forward" color="textSecondary" />}
      <StatValue value={values[1]} unit={unit} label={labels[1]} />
    </Row>
  );
}

export function WeightSummaryCard({
  lastWeightKg,
  hasRecentVeryHighs,
}: {
  lastWeightKg: number;
  hasRecentVeryHighs: boolean;
}): ReactElement {
  const profile = useMemberProfile();
  const { startWeightKg, weightUnit } = profile;
  const goal = resolveWeightGoal(profile);
  const progress = goal?.kind === 'lose' ? calculateWeightProgress(goal, lastWeightKg) : null;

  function renderComment(): ReactElement {
    if (hasRecentVeryHighs && lastWeightKg < startWeightKg) {
      return (
        <Notice
          tone="warning"
          title="Please see your doctor"
          message="Your weight went down while some readings were very high. High blood sugar can cause that, so it needs a check."
        />
      );
    }
    if (!progress)
      return (
        <StyledText color="textSecondary">Your goal is to keep steady and well fed.</StyledText>
      );
    if (progress.percent === 0) {
      return (
        <StyledText color="textSecondary">
          The scale tells only part of the story. Every walk and balanced meal still helped.
        </StyledText>
      );
    }
    return (
      <>
        <ProgressBar
          tone="weight"
          label="Progress to your weight goal"
          progress={progress.percent / 100}
        />
        <StyledText color="textSecondary">
          {`You lost ${formatWeightDifference(startWeightKg, lastWeightKg, weightUnit)}. ${progress.isReached ? 'You reached your goal.' : `That is ${progress.percent}% of the way to your goal.`}`}
        </StyledText>
      </>
    );
  }

  return (
    <SummaryCard title="Weight" icon="scale" tone="weight">
      <Comparison
        unit={weightUnit}
        labels={['At the start', 'Last logged']}
        values={[
          formatWeightValue(startWeightKg, weightUnit),
          formatWeightValue(lastWeightKg, weightUnit),
        ]}
      />
      {renderComment()}
    </SummaryCard>
  );
}

export function ActivitySummaryCard({
  summary: { weeklyActivityMinutes, stepCount },
}: {
  summary: ProgrammeSummary;
}): ReactElement {
  const { enrolment, weeklyActivityMinutes: goalMinutes } = useMemberProfile();
  const totalMinutes = weeklyActivityMinutes.reduce((sum, minutes) => sum + minutes, 0);
  const goalWeekCount = weeklyActivityMinutes.filter((minutes) => minutes >= goalMinutes).length;
  const chartData: ChartData = {
    range: { startDate: enrolment.startDate, endDate: getLastProgrammeDate(enrolment.startDate) },
    series: [
      {
        kind: 'bars',
        color: 'activity',
        label: 'Minutes each week',
        barSpanMs: 7 * DAY_MS,
        points: weeklyActivityMinutes.map((value, index) => ({
          value,
          timeMs: getChartDayTime(addLocalDays(enrolment.startDate, 7 * index + 3)),
          describe: () => `Week ${index + 1}: ${value} minutes`,
        })),
      },
    ],
    referenceLines: [{ value: goalMinutes, color: 'success', label: 'Your goal' }],
    formatAxisValue: formatNumber,
  };
  const chartSummary = `Active minutes by week: ${weeklyActivityMinutes.join(', ')}.`;
  return (
    <SummaryCard title="Movement" icon="walk" tone="activity">
      <Row wraps justify="around">
        {totalMinutes > 0 && (
          <StatValue value={formatNumber(totalMinutes)} label="active minutes" />
        )}
        {stepCount > 0 && <StatValue value={formatNumber(stepCount)} label="steps" />}
      </Row>
      {totalMinutes > 0 && weeklyActivityMinutes.length > 1 && (
        <TimeChart data={chartData} summary={chartSummary} />
      )}
      {goalWeekCount > 0 && (
        <StyledText color="textSecondary">{`You reached ${goalMinutes} minutes in ${goalWeekCount} of these weeks.`}</StyledText>
      )}
    </SummaryCard>
  );
}

export function GlucoseSummaryCard({
  glucose: { comparison, percentInRange, readingCount },
}: {
  glucose: GlucoseSummary;
}): ReactElement {
  return (
    <SummaryCard title="Readings in range" icon="water" tone="brand">
      {comparison ? (
        <Comparison
          labels={['First 4 weeks', 'Last 4 weeks']}
          values={[
            formatReadingPercent(comparison.firstPercent),
            formatReadingPercent(comparison.lastPercent),
          ]}
        />
      ) : (
        <StatValue value={formatReadingPercent(percentInRange)} label="of readings in range" />
      )}
      <StyledText color="textSecondary">{`You logged ${readingCount === 1 ? '1 reading' : `${formatNumber(readingCount)} readings`}.`}</StyledText>
    </SummaryCard>
  );
}

export function Hba1cSummaryCard({
  firstPercent,
  lastPercent,
}: NonNullable<ProgrammeSummary['hba1c']>): ReactElement {
  const { hba1cUnit } = useMemberProfile();
  return (
    <SummaryCard title="HbA1c" icon="flask" tone="medication">
      <Comparison
        unit={HBA1C_UNIT_LABELS[hba1cUnit]}
        labels={['First result', 'Last result']}
        values={[
          formatHba1cValue(firstPercent, hba1cUnit),
          formatHba1cValue(lastPercent, hba1cUnit),
        ]}
      />
    </SummaryCard>
  );
}

export function FoodSummaryCard({ dayCount }: { dayCount: number }): ReactElement {
  return (
    <SummaryCard title="Food diary" icon="restaurant" tone="food">
      <StatValue
        value={String(dayCount)}
        label={dayCount === 1 ? 'day with food logged' : 'days with food logged'}
      />
    </SummaryCard>
  );
}
