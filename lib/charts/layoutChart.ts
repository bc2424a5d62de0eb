import type { ColorName } from '../theme/palettes';
import { DAY_MS } from '../time/localDate';

import { getDateTickPattern, getValueDomain, listDateTicks, listRoundValues } from './chartAxes';
import { getChartDayTime, type ChartData, type ChartPoint, type ChartSeries } from './chartData';

const AXIS_GAP = 6;
/** Keeps the markers at both ends of the range inside the plot. */
const PLOT_INSET = 6;
const MAX_BAR_WIDTH = 26;
/** Mean advance of a character of Inter, in em, with a margin. */
const CHARACTER_WIDTH_EM = 0.64;
/** Touch selection is mainly horizontal; vertical distance separates points at similar times. */
const VERTICAL_DISTANCE_WEIGHT = 0.25;

export interface ChartViewport {
  width: number;
  height: number;
  fontSize: number;
}

export interface PositionedPoint {
  x: number;
  y: number;
  color: ColorName;
  source: ChartPoint;
}

/** One SVG path for all marks of a colour, so that the view count is independent of the point count. */
export interface ChartPath {
  role: 'line' | 'connector' | 'marks';
  color: ColorName;
  commands: string;
}

export interface ChartLayout {
  plotLeft: number;
  paths: ChartPath[];
  points: PositionedPoint[];
  bands: { y: number; height: number; color: ColorName }[];
  referenceLines: { y: number; color: ColorName }[];
  valueTicks: { y: number; label: string }[];
  dateTicks: { left: number; width: number; label: string; align: 'left' | 'center' | 'right' }[];
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function buildLine(points: PositionedPoint[], maxGapMs = Infinity): string {
  return points
    .map(({ x, y, source }, index) => {
      const isConnected = index > 0 && source.timeMs - points[index - 1].source.timeMs <= maxGapMs;
      return `${isConnected ? 'L' : 'M'}${x} ${y}`;
    })
    .join('');
}

function buildMarks(
  points: PositionedPoint[],
  buildMark: (point: PositionedPoint) => string,
): ChartPath[] {
  const commandsByColor = new Map<ColorName, string>();
  for (const point of points)
    commandsByColor.set(point.color, (commandsByColor.get(point.color) ?? '') + buildMark(point));
  return Array.from(commandsByColor, ([color, commands]) => ({ role: 'marks', color, commands }));
}

function buildMarkers(points: PositionedPoint[], plotWidth: number): ChartPath[] {
  const radius = roundCoordinate(Math.min(Math.max(plotWidth / points.length / 1.5, 2), 4.5));
  const circle = `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return buildMarks(points, ({ x, y }) => `M${x} ${y}${circle}`);
}

function buildBars(points: PositionedPoint[], slotWidth: number, baselineY: number): ChartPath[] {
  const half = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH) / 2;
  return buildMarks(points, ({ x, y }) => {
    const radius = Math.min(half, 6, baselineY - y);
    const corner = `a${radius} ${radius} 0 0 1 ${radius}`;
    return `M${x - half} ${baselineY}V${y + radius}${corner} ${-radius}H${x + half - radius}${corner} ${radius}V${baselineY}Z`;
  });
}

/** Converts data to coordinates. `data` must contain at least one point. */
export function layoutChart(
  data: ChartData,
  { width, height, fontSize }: ChartViewport,
): ChartLayout {
  const domain = getValueDomain(data);
  const scaleValue = (value: number): number =>
    roundCoordinate((height * (domain.maximum - value)) / (domain.maximum - domain.minimum));
  const getTextWidth = (characterCount: number): number =>
    Math.ceil(characterCount * fontSize * CHARACTER_WIDTH_EM);

  const valueTicks: ChartLayout['valueTicks'] = [];
  for (const value of data.axisValues ?? listRoundValues(domain)) {
    const tick = { y: scaleValue(value), label: data.formatAxisValue(value) };
    const isDistinct = valueTicks.every(
      ({ y, label }) => Math.abs(y - tick.y) > fontSize && label !== tick.label,
    );
    if (isDistinct && tick.y >= 0 && tick.y <= height) valueTicks.push(tick);
  }

  const plotLeft =
    getTextWidth(Math.max(0, ...valueTicks.map(({ label }) => label.length))) + AXIS_GAP;
  const plotWidth = width - plotLeft - 2 * PLOT_INSET;
  const startMs = Date.parse(data.range.startDate);
  const widthPerMs = plotWidth / (Date.parse(data.range.endDate) + DAY_MS - startMs);
  const scaleTime = (timeMs: number): number =>
    roundCoordinate(plotLeft + PLOT_INSET + (timeMs - startMs) * widthPerMs);

  function buildPaths(
    { kind, color, maxGapMs, barSpanMs = DAY_MS }: ChartSeries,
    points: PositionedPoint[],
  ): ChartPath[] {
    if (kind === 'bars') return buildBars(points, barSpanMs * widthPerMs, height);
    if (kind === 'points') return buildMarkers(points, plotWidth);
    const commands = buildLine(points, maxGapMs);
    if (kind === 'line') return [{ role: 'line', color, commands }];
    return [{ role: 'connector', color, commands }, ...buildMarkers(points, plotWidth)];
  }

  const positionedSeries = data.series.map((series) =>
    series.points
      .map((source) => ({
        x: scaleTime(source.timeMs),
        y: scaleValue(source.value),
        color: source.color ?? series.color,
        source,
      }))
      .sort((first, second) => first.source.timeMs - second.source.timeMs),
  );

  const pattern = getDateTickPattern(data.range);
  const tickWidth = getTextWidth(pattern.length + 1);
  // The outer labels shift inwards by up to half their width.
  const maxTickCount =
    Math.floor(plotWidth / (tickWidth * (pattern === 'EEE' ? 1.1 : 1.35))) +
    (pattern === 'EEE' ? 0 : 1);
  const dateTicks = listDateTicks(data.range, maxTickCount).map(({ date, label }) => {
    const left = scaleTime(getChartDayTime(date)) - tickWidth / 2;
    if (left + tickWidth > width)
      return { left: width - tickWidth, width: tickWidth, label, align: 'right' as const };
    return { left: Math.max(left, 0), width: tickWidth, label, align: 'center' as const };
  });

  return {
    plotLeft,
    paths: data.series.flatMap((series, index) => buildPaths(series, positionedSeries[index])),
    points: positionedSeries.flat(),
    bands: (data.bands ?? []).map(({ minimum, maximum, color }) => ({
      y: scaleValue(maximum),
      height: scaleValue(minimum) - scaleValue(maximum),
      color,
    })),
    referenceLines: (data.referenceLines ?? []).map(({ value, color }) => ({
      y: scaleValue(value),
      color,
    })),
    valueTicks,
    dateTicks,
  };
}

/** Returns the selectable point nearest to a touch at `x`, `y`. */
export function findNearestPoint(
  points: readonly PositionedPoint[],
  x: number,
  y: number,
): PositionedPoint | undefined {
  let nearest: PositionedPoint | undefined;
  let nearestDistance = Infinity;
  for (const point of points) {
    const distance = Math.hypot(point.x - x, (point.y - y) * VERTICAL_DISTANCE_WEIGHT);
    if (!point.source.describe || distance >= nearestDistance) continue;
    nearest = point;
    nearestDistance = distance;
  }
  return nearest;
}
