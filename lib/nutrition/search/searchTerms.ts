const STOP_WORDS = new Set(['a', 'and', 'in', 'n', 'of', 'or', 'the', 'with']);
const NON_ASCII_PATTERN = /[^\x20-\x7e]/;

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

export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** Maps a word's singular and plural to one term, which need not be a word (`cookie` is `cooky`). */
export function stemWord(word: string): string {
  const rule = SINGULAR_RULES.find(([pattern]) => pattern.test(word));
  return rule ? word.replace(rule[0], rule[1]) : word;
}
