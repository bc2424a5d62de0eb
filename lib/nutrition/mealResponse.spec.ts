import { createLog } from '../../test/nutritionFactories';

import { listMealResponses } from './mealResponse';

const DAYS = [1, 2, 3];

function getInstant(day, minutesAfterNoon) {
  return new Date(Date.UTC(2027, 0, day, 12, minutesAfterNoon)).toISOString();
}

function createDailyLogs(minute = 0, fields = {}) {
  return DAYS.map((day) => createLog({ loggedAt: getInstant(day, minute), ...fields }));
}

function createDailyReadings(minute, values) {
  return values.map((valueMgdl, index) => ({ valueMgdl, takenAt: getInstant(index + 1, minute) }));
}

const readingsBefore = createDailyReadings(-10, [100, 100, 100]);
const readingsAfter = createDailyReadings(120, [150, 162, 240]);
const pairedReadings = [...readingsBefore, ...readingsAfter];

it('reports the median rise and the pair count', () => {
  expect(listMealResponses(createDailyLogs(), pairedReadings)).toMatchObject([
    { foodId: 'dish:chicken-rice', medianRiseMgdl: 62, pairCount: 3 },
  ]);
});

it('reports nothing from two pairs', () => {
  expect(listMealResponses(createDailyLogs().slice(1), pairedReadings)).toEqual([]);
});

it.each([
  [-60, 60, 1],
  [0, 180, 1],
  [-61, 120, 0],
  [1, 120, 0],
  [-10, 59, 0],
  [-10, 181, 0],
])(
  'readings at %d and %d minutes give %d responses',
  (minuteBefore, minuteAfter, expectedCount) => {
    const readings = [
      ...createDailyReadings(minuteBefore, [100, 100, 100]),
      ...createDailyReadings(minuteAfter, [150, 150, 150]),
    ];
    expect(listMealResponses(createDailyLogs(), readings)).toHaveLength(expectedCount);
  },
);

it('uses the reading nearest two hours after the meal', () => {
  const readings = [...pairedReadings, ...createDailyReadings(70, [300, 300, 300])];
  expect(listMealResponses(createDailyLogs(), readings)[0].medianRiseMgdl).toBe(62);
});

it('discards a pair with a snack between the meal and the later reading', () => {
  const logs = [...createDailyLogs(), ...createDailyLogs(90, { foodId: 'dish:kueh' })];
  expect(listMealResponses(logs, pairedReadings)).toEqual([]);
});

it('discards a pair with a snack between the earlier reading and the meal', () => {
  const logs = [...createDailyLogs(), ...createDailyLogs(-40, { foodId: 'dish:kueh' })];
  const readings = [...createDailyReadings(-50, [100, 100, 100]), ...readingsAfter];
  expect(listMealResponses(logs, readings)).toEqual([]);
});

it('credits each food of one meal', () => {
  const logs = [...createDailyLogs(), ...createDailyLogs(10, { foodId: 'dish:kopi' })];
  expect(listMealResponses(logs, pairedReadings)).toHaveLength(2);
});

it('counts a food logged twice in one meal as one pair', () => {
  const logs = [...createDailyLogs(), ...createDailyLogs(5)];
  expect(listMealResponses(logs, pairedReadings)).toMatchObject([{ pairCount: 3 }]);
});

it.each([
  ['a low treatment', { isLowTreatment: true }],
  ['quick carbs', { foodId: '' }],
])('reports nothing for %s', (_case, fields) => {
  expect(listMealResponses(createDailyLogs(0, fields), pairedReadings)).toEqual([]);
});

it('names the food that brought most of the carbs beside a lighter one', () => {
  const tea = createDailyLogs(0, { foodId: 'tea', name: 'Tea', carbsG: 3 });
  expect(listMealResponses([...createDailyLogs(), ...tea], pairedReadings)).toMatchObject([
    { name: 'Steamed chicken rice', mainFoodName: undefined },
    { name: 'Tea', mainFoodName: 'Steamed chicken rice' },
  ]);
});
