import { createLog } from '../../test/nutritionFactories';

import { createFoodLog, editFoodLog, listRecentFoods, listRepeatableMeals } from './foodLogs';

const breakfastTime = { meal: 'breakfast', eatenAt: new Date('2027-01-12T07:30:00+08:00') };

it('stamps a log with the local date and offset', () => {
  const log = createFoodLog('id', createLog(), breakfastTime, 'Asia/Singapore');
  expect(log).toMatchObject({ localDate: '2027-01-12', utcOffsetMinutes: 480 });
});

it('keeps the date of a log that is edited in another time zone', () => {
  const log = createFoodLog('id', createLog(), breakfastTime, 'Asia/Singapore');
  const editedLog = editFoodLog(log, { ...log, servings: 2 }, breakfastTime, 'America/Los_Angeles');
  expect(editedLog).toEqual({ ...log, servings: 2 });
});

it('offers the meals of the last logged day for repeating', () => {
  const logs = [
    createLog({ localDate: '2027-01-09', meal: 'dinner' }),
    createLog({ localDate: '2027-01-10', meal: 'breakfast' }),
    createLog({ localDate: '2027-01-12', meal: 'lunch' }),
  ];
  expect(listRepeatableMeals(logs, '2027-01-12')).toMatchObject([
    { localDate: '2027-01-10', meal: 'breakfast' },
  ]);
});

it('never offers a low treatment for repeating', () => {
  const logs = [createLog({ localDate: '2027-01-11', isLowTreatment: true })];
  expect(listRepeatableMeals(logs, '2027-01-12')).toEqual([]);
});

it('lists each recent food once, with its latest amount', () => {
  const logs = [
    createLog({ servings: 2, loggedAt: '2027-01-12T04:00:00Z' }),
    createLog({ servings: 1, loggedAt: '2027-01-11T04:00:00Z' }),
  ];
  expect(listRecentFoods(logs)).toMatchObject([{ servings: 2 }]);
});
