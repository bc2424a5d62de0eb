import { LOW_THRESHOLD_MGDL, SEVERE_LOW_THRESHOLD_MGDL } from '../../glucose/classifyGlucose';
import { LOW_CAUSE_LABELS } from '../../glucose/glucoseReading';
import { formatGlucose, formatGlucoseValue } from '../../glucose/glucoseUnits';
import type { LowEpisode } from '../../glucose/lowEpisodes';
import { formatReadingValue } from '../../glucose/meterReading';
import type { GlucoseUnit } from '../../api/generated';
import { formatClockTime, formatLocalDate } from '../../time/formatTime';
import { formatCount } from '../../vitals/formatVital';
import {
  CONTENT_WIDTH_PX,
  createHeading,
  createParagraph,
  createRow,
  createSection,
  type Block,
  type Cell,
  type Section,
} from '../document/blocks';
import type { ReportSummary } from '../summarizeReport';

const COLUMN_COUNT = 3;
const FIRST_PAGE_EPISODE_COUNT = 15;
const VALUE_WIDTH_PX = 30;

function createEpisodeCells(
  { readings, lowestReading, isSevere }: LowEpisode,
  unit: GlucoseUnit,
): Cell[] {
  const { localDate, takenAt, utcOffsetMinutes } = readings[0];
  const cause = readings.find((reading) => reading.lowCause)?.lowCause;
  const when = `${formatLocalDate(localDate, 'd MMM')}, ${formatClockTime(takenAt, utcOffsetMinutes)}`;
  return [
    {
      text: formatReadingValue(lowestReading, unit),
      widthPx: VALUE_WIDTH_PX,
      className: isSevere ? 'alert number' : 'strong number',
    },
    {
      text: cause ? `${when} · ${LOW_CAUSE_LABELS[cause]}` : when,
      widthPx: CONTENT_WIDTH_PX / COLUMN_COUNT - VALUE_WIDTH_PX,
    },
  ];
}

function createEpisodeRows(episodes: LowEpisode[], unit: GlucoseUnit): Block[] {
  return Array.from({ length: Math.ceil(episodes.length / COLUMN_COUNT) }, (_, rowIndex) =>
    createRow(
      episodes
        .slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)
        .flatMap((episode) => createEpisodeCells(episode, unit)),
    ),
  );
}

/** `latest` goes on page one. `earlier` has no rows unless there are more episodes than fit there. */
export function createLowSections({
  lowEpisodes,
  readings,
  profile,
}: ReportSummary): Record<'latest' | 'earlier', Section> {
  const unit = profile.glucoseUnit;
  const newestFirst = [...lowEpisodes].reverse();
  const earlierEpisodes = newestFirst.slice(FIRST_PAGE_EPISODE_COUNT);
  const severeCount = lowEpisodes.filter((episode) => episode.isSevere).length;
  const lowLimit = formatGlucose(LOW_THRESHOLD_MGDL, unit);

  const rows = createEpisodeRows(newestFirst.slice(0, FIRST_PAGE_EPISODE_COUNT), unit);
  if (earlierEpisodes.length > 0) {
    rows.push(
      createParagraph(
        `The summary ends with ${formatCount(earlierEpisodes.length, 'earlier episode')}.`,
        'muted',
      ),
    );
  }
  if (readings.length > 0 && lowEpisodes.length === 0)
    rows.push(createParagraph(`No reading was under ${lowLimit}.`));

  const severeText = `${severeCount || 'none'} under ${formatGlucoseValue(SEVERE_LOW_THRESHOLD_MGDL, unit)}${severeCount > 0 ? ' (on black)' : ''}`;
  const detail = `under ${lowLimit}; ${severeText}. Lowest value and start time, newest first`;
  const heading =
    lowEpisodes.length > 0
      ? createHeading(formatCount(lowEpisodes.length, 'low episode'), detail)
      : createHeading('Low episodes');
  return {
    latest: createSection([heading], rows),
    earlier: createSection(
      [createHeading('Earlier low episodes')],
      createEpisodeRows(earlierEpisodes, unit),
    ),
  };
}
