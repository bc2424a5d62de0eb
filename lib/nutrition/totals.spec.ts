import { createLog } from '../../test/nutritionFactories';

import { listDailyTotals, sumFoodLogs } from './totals';

it('counts two servings as double the carbs and energy', () => {
  const totals = sumFoodLogs([createLog({ carbsG: 68, kcal: 560, servings: 2 })]);
  expect(totals).toMatchObject({ carbsG: 136, kcal: 1120 });
});

it('keeps sugar taken for a low out of the carb total', () => {
  const logs = [createLog({ carbsG: 68 }), createLog({ carbsG: 15, isLowTreatment: true })];
  expect(sumFoodLogs(logs)).toMatchObject({ carbsG: 68, lowTreatmentCarbsG: 15 });
});

it('flags an energy total that omits a log', () => {
  const logs = [createLog({ kcal: 560 }), createLog({ kcal: null })];
  expect(sumFoodLogs(logs)).toMatchObject({ kcal: 560, hasUnknownKcal: true });
});

it('totals each logged date separately, oldest first', () => {
  const logs = [
    createLog({ localDate: '2027-01-12', carbsG: 10 }),
    createLog({ localDate: '2027-01-10', carbsG: 20 }),
    createLog({ localDate: '2027-01-12', carbsG: 30 }),
  ];
  expect(listDailyTotals(logs)).toMatchObject([
    { localDate: '2027-01-10', carbsG: 20 },
    { localDate: '2027-01-12', carbsG: 40 },
  ]);
});
