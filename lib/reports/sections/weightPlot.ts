import type { WeightUnit } from '../../api/generated';
import { formatLocalDate } from '../../time/formatTime';
import { countDaysBetween, type DateRange } from '../../time/localDate';
import type { Vital } from '../../vitals/vitalRecords';
import { formatWeightValue } from '../../vitals/weightUnits';
import { CONTENT_WIDTH_PX, type Block } from '../document/blocks';
import { markup } from '../document/markup';

const HEIGHT_PX = 156;
const PLOT = { left: 40, right: CONTENT_WIDTH_PX - 24, top: 34, bottom: HEIGHT_PX - 22 };
/** Keeps a change of a few hundred grams from filling the plot. */
const MINIMUM_SPAN_KG = 4;

/** `weights` holds at least two weigh-ins of `range`. */
export function createWeightPlot(
  weights: readonly Vital[],
  range: DateRange,
  unit: WeightUnit,
): Block {
  const weightsKg = weights.map((weight) => weight.value1);
  const [minimumKg, maximumKg] = [Math.min(...weightsKg), Math.max(...weightsKg)];
  const spanKg = Math.max(maximumKg - minimumKg, MINIMUM_SPAN_KG);
  const middleKg = (minimumKg + maximumKg) / 2;
  const lastDayIndex = countDaysBetween(range.startDate, range.endDate);
  const scaleWeight = (weightKg: number): number =>
    Math.round(
      (PLOT.top + PLOT.bottom) / 2 - ((weightKg - middleKg) / spanKg) * (PLOT.bottom - PLOT.top),
    );
  const scaleDate = (date: string): number =>
    Math.round(
      PLOT.left +
        (countDaysBetween(range.startDate, date) / lastDayIndex) * (PLOT.right - PLOT.left),
    );

  const circles = weights.map(
    ({ localDate, value1 }) =>
      markup`<circle cx="${scaleDate(localDate)}" cy="${scaleWeight(value1)}" r="2.2"/>`,
  );
  const weightAxis = [middleKg - spanKg / 2, middleKg, middleKg + spanKg / 2].map((weightKg) => {
    const y = scaleWeight(weightKg);
    return markup`<path d="M${PLOT.left} ${y}H${PLOT.right}" stroke="#999" stroke-width="0.6"/><text x="${PLOT.left - 7}" y="${y + 3}" text-anchor="end">${formatWeightValue(weightKg, unit)}</text>`;
  });
  const dateAxis = [range.startDate, range.endDate].map(
    (date) =>
      markup`<text x="${scaleDate(date)}" y="${HEIGHT_PX - 5}" text-anchor="middle">${formatLocalDate(date, 'd MMM')}</text>`,
  );

  return {
    heightPx: HEIGHT_PX,
    content: markup`<svg width="${CONTENT_WIDTH_PX}" height="${HEIGHT_PX}" role="img" aria-label="Every weigh-in by date">
<text x="4" y="19">Every weigh-in by date, in ${unit}.</text>
${weightAxis}${dateAxis}<g fill="#0b5555">${circles}</g>
</svg>`,
  };
}
