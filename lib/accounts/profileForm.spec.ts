import { isMaternityRelevant } from './profileForm';

it.each([
  ['female', '1968', 'none', true],
  ['female', '1967', 'none', false],
  ['female', '1967', 'pregnant', true],
  ['other', '', 'none', true],
  ['male', '1990', 'none', false],
] as const)(
  'maternity for %s, born %s, answer %s is relevant: %s',
  (sex, birthYear, maternityStatus, expected) => {
    expect(isMaternityRelevant({ sex, birthYear, maternityStatus }, 2027)).toBe(expected);
  },
);
