import { createMemberRow } from '../../test/coachFactories';

import { describeLastMessage, filterMembers, listProgressFacts, searchMembers } from './memberRows';

const NOW = new Date('2027-01-12T12:00:00Z');
const SENT_AT = '2027-01-10T09:00:00Z';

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

it('puts the member written to most recently last among equal risks', () => {
  const createRow = (id: string, sentAt: string) =>
    createMemberRow({
      id,
      risks: ['lows'],
      lastMessage: { senderKind: 'coach', text: '', sentAt },
    });
  const members = [
    createRow('recent', NOW.toISOString()),
    createRow('earlier', SENT_AT),
    createMemberRow({ id: 'never', risks: ['lows'] }),
    createMemberRow({ id: 'silent', risks: ['silence'] }),
  ];

  const ids = filterMembers(members, 'at_risk').map(({ id }) => id);

  expect(ids).toEqual(['never', 'earlier', 'recent', 'silent']);
});

it('lists a member as waiting while a message to them has failed', () => {
  const members = [createMemberRow({ id: 'failed' }), createMemberRow({ id: 'drafted' })];

  const rows = filterMembers(members, 'waiting', { failed: 'failed', drafted: 'draft' });

  expect(rows).toEqual([members[0]]);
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
  expect(listProgressFacts(createMemberRow(fields)).join(' · ')).toBe(expected);
});

it.each([
  [{ senderKind: 'member', text: '' }, 'Sent a photo'],
  [{ senderKind: 'member', text: 'One\n\ntwo' }, 'One two'],
  [{ senderKind: 'coach', text: 'Hello' }, 'Coach, 2 days ago: Hello'],
] as const)('previews %j as %s', (message, expected) => {
  const lastMessage = { ...message, sentAt: SENT_AT };

  expect(describeLastMessage(createMemberRow({ lastMessage }), NOW)).toBe(expected);
});
