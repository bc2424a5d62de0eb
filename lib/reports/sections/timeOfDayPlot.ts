import type { GlucoseUnit } from '../../api/generated';
import { getChartTime } from '../../charts/chartData';
import {
  GENERAL_MAXIMUM_MGDL,
  isLowGlucose,
  LOW_THRESHOLD_MGDL,
  VERY_HIGH_THRESHOLD_MGDL,
} from '../../glucose/classifyGlucose';
import type { GlucoseReading } from '../../glucose/glucoseReading';
import { formatGlucoseValue } from '../../glucose/glucoseUnits';
import { DAY_MS } from '../../time/localDate';
import { CONTENT_WIDTH_PX, type Block } from '../document/blocks';
import { markup } from '../document/markup';

const HEIGHT_PX = 156;
const PLOT = { left: 34, right: CONTENT_WIDTH_PX - 24, top: 28, bottom: HEIGHT_PX - 16 };
const AXIS_MINIMUM_MGDL = 10;
const AXIS_MARGIN_MGDL = 15;
/** The highest reading gets an axis label from here up, where it clears the label below it. */
const LABELLED_MAXIMUM_MGDL = 290;
const HOUR_LABELS = [
  'Midnight',
  '3 am',
  '6 am',
  '9 am',
  'Noon',
  '3 pm',
  '6 pm',
  '9 pm',
  'Midnight',
];

// Path commands relative to a point's centre. The shapes differ, so that the plot needs no colour.
const CIRCLE = 'm-2 0a2 2 0 1 0 4 0a2 2 0 1 0-4 0';
const TRIANGLE = 'm0 4l-4-7h8z';

export function createTimeOfDayPlot(
  readings: readonly GlucoseReading[],
  maximumMgdl: number,
  unit: GlucoseUnit,
): Block {
  const axisMaximumMgdl = Math.max(maximumMgdl, VERY_HIGH_THRESHOLD_MGDL) + AXIS_MARGIN_MGDL;
  const pixelsPerMgdl = (PLOT.bottom - PLOT.top) / (axisMaximumMgdl - AXIS_MINIMUM_MGDL);
  const scaleValue = (valueMgdl: number): number =>
    Math.round(10 * (PLOT.bottom - (valueMgdl - AXIS_MINIMUM_MGDL) * pixelsPerMgdl)) / 10;
  const scaleTime = (dayFraction: number): number =>
    Math.round(PLOT.left + dayFraction * (PLOT.right - PLOT.left));

  let circles = '';
  let triangles = '';
  for (const { valueMgdl, takenAt, utcOffsetMinutes } of readings) {
    const dayFraction = (getChartTime(takenAt, utcOffsetMinutes) % DAY_MS) / DAY_MS;
    const position = `M${scaleTime(dayFraction)} ${scaleValue(valueMgdl)}`;
    if (isLowGlucose(valueMgdl)) triangles += position + TRIANGLE;
    else circles += position + CIRCLE;
  }

  const axisValues = [LOW_THRESHOLD_MGDL, GENERAL_MAXIMUM_MGDL, VERY_HIGH_THRESHOLD_MGDL];
  if (maximumMgdl >= LABELLED_MAXIMUM_MGDL) axisValues.push(maximumMgdl);
  const valueAxis = axisValues.map((valueMgdl) => {
    const y = scaleValue(valueMgdl);
    return markup`<path d="M${PLOT.left} ${y}H${PLOT.right}" stroke="#999" stroke-width="0.6"/><text x="${PLOT.left - 5}" y="${y + 3}" text-anchor="end">${formatGlucoseValue(valueMgdl, unit)}</text>`;
  });
  const timeAxis = HOUR_LABELS.map((label, index) => {
    const x = scaleTime(index / (HOUR_LABELS.length - 1));
    return markup`<path d="M${x} ${PLOT.top}V${PLOT.bottom}" stroke="#ccc" stroke-width="0.6"/><text x="${x}" y="${HEIGHT_PX - 3}" text-anchor="middle">${label}</text>`;
  });
  const bandTop = scaleValue(GENERAL_MAXIMUM_MGDL);
  const bandLabel = `${formatGlucoseValue(LOW_THRESHOLD_MGDL, unit)}–${formatGlucoseValue(GENERAL_MAXIMUM_MGDL, unit)}`;

  return {
    heightPx: HEIGHT_PX,
    content: markup`<svg width="${CONTENT_WIDTH_PX}" height="${HEIGHT_PX}" role="img" aria-label="Every measured value by time of day">
<text x="4" y="19">Every measured value by time of day. Triangles are lows; the shaded band is a flat ${bandLabel}.</text>
<rect x="${PLOT.left}" y="${bandTop}" width="${PLOT.right - PLOT.left}" height="${scaleValue(LOW_THRESHOLD_MGDL) - bandTop}" fill="#e4eeed"/>
${valueAxis}${timeAxis}
<path d="${circles}" fill="none" stroke="#0b5555" stroke-width="0.9"/><path d="${triangles}" fill="#111"/>
</svg>`,
  };
}
