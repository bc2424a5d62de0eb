import { HOUR_MS } from '../time/localDate';

import { classifyWait } from './replyTime';

it.each([
  [12 * HOUR_MS, 'on_time'],
  [12 * HOUR_MS + 1, 'late'],
  [24 * HOUR_MS, 'late'],
  [24 * HOUR_MS + 1, 'overdue'],
])('classifies a wait of %d ms as %s', (durationMs, expected) => {
  expect(classifyWait(durationMs)).toBe(expected);
});
