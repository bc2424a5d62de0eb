export interface TypedAmount {
  /** The number as typed, such as `2`, `1/2` or `half`. */
  countText: string;
  count: number;
  /** As typed, in lower case. Absent for a bare count, as in `2 eggs`. */
  unit?: string;
}

const COUNTS_BY_WORD: Record<string, number | undefined> = {
  '½': 0.5,
  half: 0.5,
  aadha: 0.5,
  a: 1,
  an: 1,
  one: 1,
  ek: 1,
  two: 2,
  do: 2,
  three: 3,
  teen: 3,
  four: 4,
};

const NUMBER = String.raw`\d+/[1-9]\d*|\d+(?:\.\d+)?|½`;
const NUMBER_WORD = Object.keys(COUNTS_BY_WORD).join('|');
const SIZE = 'small|medium|large';
const MEASURE =
  '(?:bottle|bowl|can|cup|glass|handful|katori|mug|nos|packet|pc|piece|pint|plate|scoop|serving|slice|spoon|stick|strip|tablespoon|tbsp|teaspoon|tsp)(?:e?s)?';
const UNIT = `g|gms?|grams?|ml|oz|${MEASURE}`;

/** `2 eggs`, `1 1/2 cups oats`, `150g rice`, `half a small bowl of soup`, `slice of bread`. */
const LEADING_PATTERN = new RegExp(
  String.raw`^(?:(?<count>(?:\d+ )?(?:${NUMBER})|(?:${NUMBER_WORD})(?= ))(?: ?x| an?)?(?: |(?=(?:${UNIT}) )))?` +
    String.raw`(?:(?<size>${SIZE}) )?(?:(?<unit>${UNIT}) )?`,
);
/** `thepla 2`, `weetabix x2`, `pizza 2 slices`, `rice 150g`. */
const TRAILING_PATTERN = new RegExp(
  String.raw` (?:x ?)?(?<count>(?:\d+ )?(?:${NUMBER})|half) ?(?<unit>${UNIT})?$`,
);

/** `pumpkin pie slice`, `muffin large`. */
const TRAILING_UNIT_PATTERN = new RegExp(` (?:${SIZE}|slices?|pieces?)$`);

function parseCount(countText: string): number {
  return countText.split(' ').reduce((total, part) => {
    const [numerator, denominator = 1] = part.split('/').map(Number);
    return total + (COUNTS_BY_WORD[part] ?? numerator / denominator);
  }, 0);
}

/** Separates a leading or trailing amount from the food's name. `foodText` is in lower case. */
export function splitAmount(query: string): { foodText: string; amount?: TypedAmount } {
  const text = query.toLowerCase().trim().replace(/\s+/g, ' ');
  const leadingMatch = LEADING_PATTERN.exec(text);
  const match = leadingMatch?.[0] ? leadingMatch : TRAILING_PATTERN.exec(text);
  if (!match) return { foodText: text.replace(TRAILING_UNIT_PATTERN, '') };
  const foodText = text.slice(0, match.index) + text.slice(match.index + match[0].length);
  const { count: countText, size, unit = size } = match.groups ?? {};
  if (!countText) return { foodText };
  return { foodText, amount: { countText, count: parseCount(countText), unit } };
}
