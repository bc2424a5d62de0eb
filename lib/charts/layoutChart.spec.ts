import { DAY_MS } from '../time/localDate';

import { getValueDomain, listDateTicks, listRoundValues } from './chartAxes';
import { getChartDayTime, getChartTime } from './chartData';
import { findNearestPoint, layoutChart } from './layoutChart';

const VIEWPORT = { width: 320, height: 200, fontSize: 14 };
const WEEK = { startDate: '2027-01-01', endDate: '2027-01-07' };

function createChart(valuesByDay, seriesOverrides = {}, chartOverrides = {}) {
  const points = Object.entries(valuesByDay).map(([day, value]) => ({
    timeMs: getChartDayTime(`2027-01-0${day}`),
    value,
    describe: () => `day ${day}`,
  }));
  return {
    range: WEEK,
    series: [{ kind: 'line', color: 'brand', points, ...seriesOverrides }],
    formatAxisValue: String,
    ...chartOverrides,
  };
}

it('spaces points by time', () => {
  const [first, second, third] = layoutChart(createChart({ 1: 80, 2: 81, 7: 79 }), VIEWPORT).points;

  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(5, 1);
});

it('breaks the line at a gap', () => {
  const { paths } = layoutChart(
    createChart({ 1: 80, 2: 81, 6: 79, 7: 78 }, { maxGapMs: DAY_MS }),
    VIEWPORT,
  );

  expect(paths[0].commands.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

it('centres equal values vertically', () => {
  expect(layoutChart(createChart({ 1: 80, 2: 80 }), VIEWPORT).points.map(({ y }) => y)).toEqual([
    100, 100,
  ]);
});

it('draws bars of zero with finite coordinates', () => {
  expect(
    layoutChart(createChart({ 1: 0, 2: 0 }, { kind: 'bars' }), VIEWPORT).paths[0].commands,
  ).not.toMatch(/NaN|Infinity/);
});

it('starts a bar chart at zero', () => {
  expect(getValueDomain(createChart({ 1: 5000, 2: 7000 }, { kind: 'bars' })).minimum).toBe(0);
});

it('includes a reference line in the domain', () => {
  expect(
    getValueDomain(
      createChart({ 1: 100, 2: 99 }, {}, { referenceLines: [{ value: 93, color: 'weight' }] }),
    ).minimum,
  ).toBeLessThan(93);
});

it('drops an axis value that overlaps one of higher priority', () => {
  const { valueTicks } = layoutChart(
    createChart({ 1: 20, 2: 600 }, {}, { axisValues: [70, 54, 180] }),
    VIEWPORT,
  );

  expect(valueTicks.map(({ label }) => label)).toEqual(['70', '180']);
});

it.each([
  [7, '2027-01-01'],
  [30, '2026-12-09'],
  [90, '2026-10-10'],
  [1826, '2022-01-08'],
])('keeps the date labels of %d days apart at 320 pt with large text', (_dayCount, startDate) => {
  const chart = createChart({ 1: 80, 2: 81 }, {}, { range: { ...WEEK, startDate } });

  const { dateTicks } = layoutChart(chart, { width: 248, height: 190, fontSize: 18 });

  expect(
    dateTicks
      .slice(1)
      .filter(({ left }, index) => left < dateTicks[index].left + dateTicks[index].width),
  ).toEqual([]);
});

it('lists round axis values without floating-point noise', () => {
  expect(listRoundValues({ minimum: 6.05, maximum: 6.9 })).toEqual([6.2, 6.4, 6.6, 6.8]);
});

it('labels alternate weekdays when seven do not fit', () => {
  expect(listDateTicks(WEEK, 5).map(({ label }) => label)).toEqual(['Fri', 'Sun', 'Tue', 'Thu']);
});

it('places a record at the wall-clock time of its offset', () => {
  expect(getChartTime('2027-01-01T23:30:00Z', 480)).toBe(Date.parse('2027-01-02T07:30:00Z'));
});

it('selects the point nearest to a touch', () => {
  const { points } = layoutChart(createChart({ 1: 80, 4: 81, 7: 79 }), VIEWPORT);

  expect(findNearestPoint(points, points[1].x + 10, 150).source.describe()).toBe('day 4');
});
