import { createProfile } from '../../test/createProfile';
import type { DailyTotals } from '../nutrition/totals';

import { describeWeekCarbs } from './weekFigures';

const TODAY = '2027-01-12';
const createTotals = (localDate: string, carbsG: number) => ({ localDate, carbsG }) as DailyTotals;

it('averages carbs over finished logged days', () => {
  const days = [
    createTotals('2027-01-08', 100),
    createTotals('2027-01-11', 200),
    createTotals(TODAY, 30),
  ];

  expect(describeWeekCarbs(days, createProfile(), TODAY)).toEqual({
    value: '150 g a day',
    detail: 'Target 160 g · 2 days logged',
  });
});

it('does not present an unfinished day as an average', () => {
  const figure = describeWeekCarbs([createTotals(TODAY, 30)], createProfile(), TODAY);

  expect(figure?.value).toBe('30 g so far today');
});
