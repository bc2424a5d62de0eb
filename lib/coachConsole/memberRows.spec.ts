import { createMemberRow } from '../../test/coachFactories';
import { HOUR_MS } from '../time/localDate';

import {
  classifyWait,
  describeLastMessage,
  describeProgress,
  filterMembers,
  searchMembers,
} from './memberRows';

it.each([
  [12 * HOUR_MS, 'on_time'],
  [12 * HOUR_MS + 1, 'late'],
  [24 * HOUR_MS, 'late'],
  [24 * HOUR_MS + 1, 'overdue'],
])('classifies a wait of %d ms as %s', (durationMs, expected) => {
  expect(classifyWait(durationMs)).toBe(expected);
});

it('orders members at risk by urgency', () => {
  const members = [
    createMemberRow({ id: 'none' }),
    createMemberRow({ id: 'silent', risks: ['silence'] }),
    createMemberRow({ id: 'high', risks: ['very_highs'] }),
    createMemberRow({ id: 'low', risks: ['lows', 'silence'] }),
    createMemberRow({ id: 'severe', risks: ['lows'], hasSevereLow: true }),
  ];

  const ids = filterMembers(members, 'at_risk').map(({ id }) => id);

  expect(ids).toEqual(['severe', 'low', 'high', 'silent']);
});

it.each([
  ['jose', 1],
  ['  GARCÍA  jos ', 1],
  ['jg@example', 1],
  ['jose smith', 0],
  ['.*', 0],
])('finds %j in %d member', (query, expectedCount) => {
  const member = createMemberRow({ displayName: 'José García', email: 'jg@example.com' });

  expect(searchMembers([member], query)).toHaveLength(expectedCount);
});

it.each(['o’brien', 'obrien'])('ignores the apostrophe in a search for %s', (query) => {
  expect(searchMembers([createMemberRow({ displayName: "Tom O'Brien" })], query)).toHaveLength(1);
});

it.each<[Parameters<typeof createMemberRow>[0], string]>([
  [{ readingCount: 7, inRangeCount: 5 }, 'Type 2 · week 6 · 71% of readings in range'],
  [{ condition: 'prediabetes', weightLossPercent: 5.2 }, 'Prediabetes · week 6 · 5.2% weight lost'],
  [{ weightLossPercent: -1.5 }, 'Type 2 · week 6'],
  [{ weightLossPercent: 5.2, risks: ['very_highs'] }, 'Type 2 · week 6'],
  [{ condition: null, currentWeek: null }, 'Still setting up'],
])('describes %j as %s', (fields, expected) => {
  expect(describeProgress(createMemberRow(fields))).toBe(expected);
});

it.each([
  [{ senderKind: 'member', text: '' }, 'Sent a photo'],
  [{ senderKind: 'member', text: 'One\n\ntwo' }, 'One two'],
  [{ senderKind: 'coach', text: 'Hello' }, 'Coach: Hello'],
] as const)('previews %j as %s', (lastMessage, expected) => {
  expect(describeLastMessage(createMemberRow({ lastMessage }))).toBe(expected);
});
