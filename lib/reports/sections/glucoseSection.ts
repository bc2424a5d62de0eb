import type { GlucoseUnit } from '../../api/generated';
import {
  GENERAL_MAXIMUM_MGDL,
  getTargetMaximumMgdl,
  LOW_THRESHOLD_MGDL,
  SEVERE_LOW_THRESHOLD_MGDL,
  VERY_HIGH_THRESHOLD_MGDL,
} from '../../glucose/classifyGlucose';
import { describeOffScaleCounts } from '../../glucose/describeReading';
import { GLUCOSE_CONTEXT_LABELS, type GlucoseReading } from '../../glucose/glucoseReading';
import {
  calculateStatisticsByContext,
  formatReadingPercent,
  MINIMUM_VARIABILITY_COUNT,
  type GlucoseStatistics,
} from '../../glucose/glucoseStatistics';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS } from '../../glucose/glucoseUnits';
import { formatNumber } from '../../input/parseNumber';
import { formatCount } from '../../vitals/formatVital';
import {
  createColumns,
  createHeading,
  createParagraph,
  createRowFactory,
  createSection,
  type Block,
  type Section,
} from '../document/blocks';
import { markup } from '../document/markup';
import { FIGURES_HEIGHT_PX } from '../document/styles';
import type { ReportSummary } from '../summarizeReport';
import { createTimeOfDayPlot } from './timeOfDayPlot';

const createContextRow = createRowFactory([
  { widthPx: 86 },
  { widthPx: 64, className: 'number' },
  { widthPx: 48, className: 'strong number' },
  { widthPx: 96, className: 'number' },
  { widthPx: 74, className: 'number' },
  { widthPx: 72, className: 'number' },
]);
const createBandRow = createRowFactory([
  { widthPx: 136 },
  { widthPx: 72, className: 'strong number' },
]);

function createFigures(statistics: GlucoseStatistics, unit: GlucoseUnit): Block {
  const { meanMgdl, medianMgdl, percentInRange, standardDeviationMgdl, cvPercent } = statistics;
  const variability =
    standardDeviationMgdl === null || cvPercent === null
      ? [['–', `SD and CV need ${MINIMUM_VARIABILITY_COUNT} readings`]]
      : [
          [formatGlucoseValue(standardDeviationMgdl, unit), 'SD'],
          [`${formatNumber(cvPercent)}%`, 'CV'],
        ];
  const figures = [
    [formatGlucoseValue(meanMgdl, unit), `mean, ${GLUCOSE_UNIT_LABELS[unit]}`],
    [formatGlucoseValue(medianMgdl, unit), 'median'],
    ...variability,
    [formatReadingPercent(percentInRange), 'of readings in range for their context'],
  ];
  return {
    content: markup`<div class="figures">${figures.map(([value, label]) => markup`<div><b>${value}</b> ${label}</div>`)}</div>`,
    heightPx: FIGURES_HEIGHT_PX,
  };
}

function createContextTable(readings: readonly GlucoseReading[], unit: GlucoseUnit): Block[] {
  const formatSpan = (minimumMgdl: number, maximumMgdl: number): string =>
    `${formatGlucoseValue(minimumMgdl, unit)}–${formatGlucoseValue(maximumMgdl, unit)}`;
  return [
    createContextRow(['Context', 'Readings', 'Mean', 'Min–max', 'Target', 'In range'], 'labels'),
    ...calculateStatisticsByContext(readings).map(({ key: context, statistics }) =>
      createContextRow([
        GLUCOSE_CONTEXT_LABELS[context],
        formatNumber(statistics.readingCount),
        formatGlucoseValue(statistics.meanMgdl, unit),
        formatSpan(statistics.minimumMgdl, statistics.maximumMgdl),
        formatSpan(LOW_THRESHOLD_MGDL, getTargetMaximumMgdl(context)),
        formatReadingPercent(statistics.percentInRange),
      ]),
    ),
  ];
}

function createBandTable({ flatBandPercents }: GlucoseStatistics, unit: GlucoseUnit): Block[] {
  const formatLimit = (valueMgdl: number): string => formatGlucoseValue(valueMgdl, unit);
  const bands: [string, number][] = [
    [`Over ${formatLimit(VERY_HIGH_THRESHOLD_MGDL)}`, flatBandPercents.above250],
    [`Over ${formatLimit(GENERAL_MAXIMUM_MGDL)} (all)`, flatBandPercents.above180],
    [
      `${formatLimit(LOW_THRESHOLD_MGDL)}–${formatLimit(GENERAL_MAXIMUM_MGDL)}`,
      flatBandPercents.from70To180,
    ],
    [`Under ${formatLimit(LOW_THRESHOLD_MGDL)} (all)`, flatBandPercents.below70],
    [`Under ${formatLimit(SEVERE_LOW_THRESHOLD_MGDL)}`, flatBandPercents.below54],
  ];
  return [
    createBandRow(['Flat band, any context', 'Readings'], 'labels'),
    ...bands.map(([label, percent]) => createBandRow([label, formatReadingPercent(percent)])),
  ];
}

export function createGlucoseSection({
  glucose,
  records,
  readings,
  profile,
}: ReportSummary): Section {
  if (readings.length === 0) {
    const blocks = profile.hasMeter ? [createParagraph('No readings in these dates.')] : [];
    return createSection([createHeading('Glucose')], blocks);
  }
  const unit = profile.glucoseUnit;
  const dayCount = new Set(readings.map((reading) => reading.localDate)).size;
  const detail = `${formatCount(readings.length, 'reading')} on ${formatCount(dayCount, 'day')}. Percentages are shares of readings, not of time`;
  const offScaleText = describeOffScaleCounts(readings);
  const blocks: Block[] = [];
  if (offScaleText) {
    blocks.push(
      createParagraph(
        `The meter showed ${offScaleText} (outside its range, so no value).`,
        'strong',
      ),
    );
  }
  if (offScaleText && glucose) {
    blocks.push(
      createParagraph(
        'These count in the overall percentages, and are left out of the mean, median, SD, CV, context table and plot.',
        'muted',
      ),
    );
  }
  if (glucose) {
    blocks.push(
      createFigures(glucose, unit),
      createColumns(createContextTable(records.glucose, unit), createBandTable(glucose, unit)),
      createTimeOfDayPlot(records.glucose, glucose.maximumMgdl, unit),
    );
  }
  return createSection([createHeading('Glucose', detail)], blocks);
}
