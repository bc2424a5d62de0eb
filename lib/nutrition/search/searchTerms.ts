/** English connecting words, their shorthands, and Hindi's `ka`, `ke` and `ki` (of) and `aur` (and). */
const STOP_WORDS = new Set('a and aur in ka ke ki made n of or the w wala wali with'.split(' '));

/** The one term under which every way to say "no sugar" is indexed and searched. */
export const UNSWEETENED_WORD = 'unsweetened';
const NO_SUGAR_PATTERN =
  /\b(?:(?:no|without|w\/o|zero) (?:added )?sugar|sugar[ -]?(?:free|less)|bina (?:chee?ni|chini|shakkar))\b/i;

/** Words that describe a food without naming one. They are never taken for typos. */
const DESCRIPTIVE_WORDS = new Set(
  (
    'baked boiled chopped cold cooked dry fresh grilled homemade hot leftover organic peeled plain ' +
    'reheated ripe roasted sauteed sliced soaked spicy steamed stewed toasted warm'
  ).split(' '),
);

const NON_ASCII_PATTERN = /[^\x20-\x7e]/;

const STEMS_BY_SYNONYM = new Map([
  ['without', 'no'],
  ['veggie', 'vegetable'],
  ['veggies', 'vegetable'],
  ['chix', 'chicken'],
  ['spud', 'potato'],
  ['spuds', 'potato'],
]);

const SINGULAR_RULES: [pattern: RegExp, replacement: string][] = [
  [/(..)ies?$/, '$1y'],
  [/(..o)es?$/, '$1'],
  [/(ch|sh|x|ss)es$/, '$1'],
  [/(..[^s])s$/, '$1'],
];

/** Lower-cases `text`, drops accents and apostrophes, and splits it into words. */
export function splitWords(text: string): string[] {
  const unaccentedText = NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFKD').replace(/[\u0300-\u036f’]/g, '')
    : text;
  return (
    unaccentedText
      .toLowerCase()
      .replace(/'/g, '')
      .match(/[a-z]+|\d+|[\u0370-\u1fff\u2e80-\ud7ff]+/g) ?? []
  );
}

export function isUnsweetened(name: string): boolean {
  return NO_SUGAR_PATTERN.test(name);
}

/** Rewrites `sugar free` and its like as one word. */
export function normalizeNoSugar(query: string): string {
  return query.replace(NO_SUGAR_PATTERN, UNSWEETENED_WORD).replace(/\bw\/o\b/i, 'without');
}

export function isNegation(word: string): boolean {
  return word === 'no' || word === 'without';
}

export function isDescriptiveWord(word: string): boolean {
  return DESCRIPTIVE_WORDS.has(word);
}

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/**
 * Maps a word's singular and plural to one term, which need not be a word (`cookie` is `cooky`).
 * A few synonyms share a term too.
 */
export function stemWord(word: string): string {
  const synonymStem = STEMS_BY_SYNONYM.get(word);
  if (synonymStem) return synonymStem;
  const rule = SINGULAR_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(rule[0], rule[1]) : word;
}
