import { createMessage } from '../../test/createFakeChat';
import { TEST_NOW } from '../../test/createProfile';
import { HOUR_MS } from '../time/localDate';

import { selectNudge } from './selectNudge';

const KINDS = {
  auto: { senderKind: 'auto' },
  safety: { senderKind: 'auto', isSafety: true },
  reply: { senderKind: 'coach' },
} as const;

it.each([
  { kinds: ['auto', 'auto'], readSequence: 2, ageHours: 71, expectedSequence: 2 },
  { kinds: ['auto', 'auto'], readSequence: 0, ageHours: 72, expectedSequence: undefined },
  { kinds: ['safety', 'reply', 'auto'], readSequence: 0, ageHours: 48, expectedSequence: 1 },
  { kinds: ['safety', 'reply', 'auto'], readSequence: 1, ageHours: 1, expectedSequence: 2 },
  { kinds: ['safety', 'reply', 'auto'], readSequence: 3, ageHours: 23, expectedSequence: 1 },
  { kinds: ['safety', 'reply', 'auto'], readSequence: 3, ageHours: 24, expectedSequence: 3 },
] as const)(
  'selects $expectedSequence of $kinds, read to $readSequence, after $ageHours h',
  ({ kinds, readSequence, ageHours, expectedSequence }) => {
    const messages = kinds.map((kind, index) =>
      createMessage({ sequence: index + 1, ...KINDS[kind] }),
    );
    const now = new Date(Date.parse(TEST_NOW) + ageHours * HOUR_MS);

    const nudge = selectNudge({ thread: null, messages, readSequence }, now);

    expect(nudge?.sequence).toBe(expectedSequence);
  },
);
