import { parsePastDate } from './routeParameters';

it('accepts an earlier date', () => {
  expect(parsePastDate('2027-01-10', '2027-01-12')).toBe('2027-01-10');
});

it.each([undefined, '', '2026-02-30', '2026-1-5', '2027-01-13', '12'])('ignores %j', (text) => {
  expect(parsePastDate(text, '2027-01-12')).toBeUndefined();
});
