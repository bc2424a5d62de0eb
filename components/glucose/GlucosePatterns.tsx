import type { ReactElement } from 'react';

import type { GlucoseUnit } from '../../lib/api/generated';
import { GENERAL_MAXIMUM_MGDL, LOW_THRESHOLD_MGDL } from '../../lib/glucose/classifyGlucose';
import { GLUCOSE_CONTEXT_LABELS } from '../../lib/glucose/glucoseReading';
import {
  calculateGlucoseStatistics,
  calculateStatisticsByContext,
  calculateStatisticsByDayPeriod,
  formatReadingPercent,
  MINIMUM_VARIABILITY_COUNT,
  type DayPeriod,
  type GlucoseStatistics,
} from '../../lib/glucose/glucoseStatistics';
import { formatGlucose, formatGlucoseValue } from '../../lib/glucose/glucoseUnits';
import { listLowEpisodes } from '../../lib/glucose/lowEpisodes';
import type { MeterReading } from '../../lib/glucose/meterReading';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { OffScaleNote } from './OffScaleNote';

const DAY_PERIOD_LABELS: Record<DayPeriod, string> = {
  night: 'Night, 12 to 6\u00a0am',
  morning: 'Morning, 6\u00a0am to noon',
  afternoon: 'Afternoon, noon to 6\u00a0pm',
  evening: 'Evening, 6\u00a0pm to midnight',
};

function FigureRow({
  title,
  subtitle,
  value,
}: {
  title: string;
  subtitle?: string;
  value: string;
}): ReactElement {
  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      trailing={
        <StyledText isBold color="brand">
          {value}
        </StyledText>
      }
    />
  );
}

/** Figures by context, by time of day and overall. Renders nothing without readings. */
export function GlucosePatterns({
  readings,
  unit,
}: {
  readings: readonly MeterReading[];
  unit: GlucoseUnit;
}): ReactElement | null {
  const overall = calculateGlucoseStatistics(readings);
  if (!overall) return null;
  const { medianMgdl, standardDeviationMgdl, cvPercent, flatBandPercents } = overall;

  function renderGroup(
    title: string,
    { meanMgdl, readingCount, percentInRange }: GlucoseStatistics,
  ): ReactElement {
    const subtitle = `${readingCount} ${readingCount === 1 ? 'reading' : 'readings'} · ${formatReadingPercent(percentInRange)} in range`;
    return (
      <FigureRow
        key={title}
        title={title}
        subtitle={subtitle}
        value={formatGlucose(meanMgdl, unit)}
      />
    );
  }

  return (
    <Stack>
      <OffScaleNote readings={readings} />
      <SectionLabel>Average around meals</SectionLabel>
      <ListCard tone="neutral">
        {calculateStatisticsByContext(readings).map(({ key, statistics }) =>
          renderGroup(GLUCOSE_CONTEXT_LABELS[key], statistics),
        )}
      </ListCard>
      <SectionLabel>Average by time of day</SectionLabel>
      <ListCard tone="neutral">
        {calculateStatisticsByDayPeriod(readings).map(({ key, statistics }) =>
          renderGroup(DAY_PERIOD_LABELS[key], statistics),
        )}
      </ListCard>
      <SectionLabel>All readings</SectionLabel>
      <ListCard tone="neutral">
        <FigureRow
          title="Low episodes"
          subtitle="A low and its rechecks count once"
          value={String(listLowEpisodes(readings).length)}
        />
        <FigureRow
          title="Middle reading"
          subtitle="The median"
          value={formatGlucose(medianMgdl, unit)}
        />
        <FigureRow
          title={`From ${formatGlucoseValue(LOW_THRESHOLD_MGDL, unit)} to ${formatGlucose(GENERAL_MAXIMUM_MGDL, unit)}`}
          subtitle="One flat range, whatever the meal"
          value={formatReadingPercent(flatBandPercents.from70To180)}
        />
        {standardDeviationMgdl !== null && cvPercent !== null ? (
          [
            <FigureRow
              key="deviation"
              title="Typical swing"
              subtitle="Standard deviation"
              value={formatGlucose(standardDeviationMgdl, unit)}
            />,
            <FigureRow
              key="variation"
              title="Variability"
              subtitle="Swing as a share of your average (CV)"
              value={`${Math.round(cvPercent)}%`}
            />,
          ]
        ) : (
          <ListItem
            title="Variability"
            subtitle={`Shown once these days have ${MINIMUM_VARIABILITY_COUNT} readings`}
          />
        )}
      </ListCard>
    </Stack>
  );
}
