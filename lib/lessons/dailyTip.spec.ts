import { createTestPhone } from '../../test/createTestPhone';
import { createTip } from '../../test/lessonFactories';

import { loadTipLookup, selectTip } from './dailyTip';

const START_DATE = '2027-01-12';
const TIPS = [
  createTip({ day: 1 }),
  createTip({ day: 2, audience: ['type2', 'meter'], text: 'Meter tip' }),
  createTip({ day: 2 }),
  createTip({ day: 112 }),
];

it.each([
  ['2027-01-11', 'Tip 1'],
  ['2027-01-12', 'Tip 1'],
  ['2027-01-13', 'Tip 2'],
  ['2027-05-03', 'Tip 112'],
  ['2027-05-04', 'Tip 1'],
])('selects the tip of %s', (localDate, expectedText) => {
  expect(selectTip(TIPS, new Set(['type2']), START_DATE, localDate)?.text).toBe(expectedText);
});

it('looks up the first tip that matches the member', async () => {
  const phone = createTestPhone({ handlers: { 'GET /tips': () => ({ data: { tips: TIPS } }) } });

  const getTip = await loadTipLookup(await phone.signIn());

  expect(getTip('2027-01-13')?.text).toBe('Meter tip');
});

it('looks up null when the tips cannot be downloaded', async () => {
  const getTip = await loadTipLookup(await createTestPhone().signIn());

  expect(getTip(START_DATE)).toBeNull();
});
