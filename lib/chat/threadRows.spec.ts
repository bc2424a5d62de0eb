import { createMessage } from '../../test/createFakeChat';

import { listThreadRows } from './threadRows';

const messages = [
  createMessage({ sequence: 1, sentAt: '2027-01-11T15:59:00.000Z' }),
  createMessage({ sequence: 2, sentAt: '2027-01-11T16:00:00.000Z' }),
];

it.each([
  ['Asia/Singapore', ['message-2', '2027-01-12', 'message-1', '2027-01-11']],
  ['America/New_York', ['message-2', 'message-1', '2027-01-11']],
])('separates days at midnight in %s', (timeZone, expectedKeys) => {
  expect(listThreadRows(messages, [], timeZone).map(({ key }) => key)).toEqual(expectedKeys);
});

it('lists an unsent message last, without repeating its earlier day', () => {
  const unsent = { clientId: 'a', createdAt: '2027-01-11T02:00:00.000Z', text: 'Hi', image: null };

  const rows = listThreadRows(messages, [unsent], 'Asia/Singapore');

  expect(rows.slice(0, 2).map(({ key }) => key)).toEqual(['a', 'message-2']);
});
