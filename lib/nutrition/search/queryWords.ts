import {
  isNegation,
  isStopWord,
  normalizeNoSugar,
  splitWords,
  UNSWEETENED_WORD,
} from './searchTerms';

const MAX_WORD_COUNT = 8;
const SIDE_DISH_PATTERN = /\s(?:with|w\/?|on|aur)\s|[+,]/;
const CONJUNCTION_PATTERN = /\s(?:and|n)\s|&/;
const MIN_DISH_WORD_LENGTH = 4;

export function parseQuery(query: string): string[] {
  const words = splitWords(normalizeNoSugar(query));
  const keywords = words.filter((word) => !isStopWord(word));
  return (keywords.length > 0 ? keywords : words).slice(0, MAX_WORD_COUNT);
}

/** Returns the words before the first side dish: `paratha` of `paratha with curd`. */
export function parseMainDish(query: string): string[] {
  return parseQuery(query.split(SIDE_DISH_PATTERN)[0]);
}

/** Returns the last word, which usually names the dish, unless it may name a side or an omission. */
export function findDishWord(query: string): string | undefined {
  const words = parseQuery(query);
  const lastWord = words.at(-1) ?? '';
  const hasSeveralFoods = SIDE_DISH_PATTERN.test(query) || CONJUNCTION_PATTERN.test(query);
  const isDish = lastWord.length >= MIN_DISH_WORD_LENGTH && containsFoodWord([lastWord]);
  return isDish && !hasSeveralFoods && !words.some(isNegation) ? lastWord : undefined;
}

function containsFoodWord(words: string[]): boolean {
  return (
    words.some((word) => word !== UNSWEETENED_WORD && !/^\d/.test(word)) && !isNegation(words[0])
  );
}

/**
 * Returns shorter queries, grouped by length, longest first: all but one word, then ever shorter
 * runs. `no` stays with its word, so `chicken rice no skin` never becomes `chicken no rice`.
 */
export function listPartialQueries(words: string[]): string[][][] {
  const phrases: string[][] = [];
  words.forEach((word, index) => {
    if (index > 0 && isNegation(words[index - 1])) phrases[phrases.length - 1].push(word);
    else phrases.push([word]);
  });
  const groups = [phrases.map((dropped) => phrases.filter((phrase) => phrase !== dropped).flat())];
  for (let length = phrases.length - 2; length >= 1; length -= 1) {
    groups.push(
      phrases
        .slice(length - 1)
        .map((_phrase, start) => phrases.slice(start, start + length).flat()),
    );
  }
  return groups.map((queries) => queries.filter(containsFoodWord));
}
