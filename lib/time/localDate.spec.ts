import { getTrailingRange, getWeekRange, listDatesInRange } from './localDate';

it('counts the end date in a trailing range', () => {
  expect(getTrailingRange('2027-01-03', 7).startDate).toBe('2026-12-28');
});

it('puts Sunday at the end of its week', () => {
  expect(getWeekRange('2027-01-10')).toEqual({ startDate: '2027-01-04', endDate: '2027-01-10' });
});

it('lists a leap day', () => {
  expect(listDatesInRange({ startDate: '2028-02-28', endDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});
