import { findFullHits } from './findFullHits';
import type { FoodIndex, SearchableFood } from './foodIndex';
import {
  createWordMatcher,
  listCompoundVariants,
  PREFIX_QUALITY,
  type WordMatches,
} from './matchWords';
import { findDishWord, listPartialQueries, parseMainDish, parseQuery } from './queryWords';
import type { Hit } from './scoreFoods';
import { isDescriptiveWord } from './searchTerms';
import { splitAmount } from './splitAmount';

export interface FoodSearchSection<Item> {
  /** Whether the foods are the member's region's (or staples of every region). */
  isLocal: boolean;
  foods: Item[];
}

export interface FoodSearchResult<Item> {
  sections: FoodSearchSection<Item>[];
  /** No food has every typed word; these foods have some of them, or similar ones. */
  isApproximate: boolean;
}

export const MAX_QUERY_LENGTH = 80;
const MAX_SECTION_FOOD_COUNT = 25;
const LOWEST_EVERYDAY_RANK = 3;

/** With fewer hits than this for `toast with butter`, the hits for `toast` follow them. */
const MIN_HIT_COUNT = 3;
const SECONDARY_HIT_PENALTY = 3;
/** Once a word is dropped, a lone prefix or typo is too weak a match to show. */
const MIN_PARTIAL_QUALITY = 0.8;

/** The region's foods lead, unless another region has a closer match for the typed words. */
function groupHits<Item>(
  hits: Hit<Item>[],
  getScoreOffset: (food: Item) => number,
): FoodSearchSection<Item>[] {
  for (const hit of hits) hit.score += getScoreOffset(hit.entry.food);
  const rankedHits = hits.sort((first, second) => second.score - first.score);
  return [true, false]
    .map((isLocal) => ({
      isLocal,
      hits: rankedHits.filter((hit) => hit.entry.isLocal === isLocal),
    }))
    .filter((group) => group.hits.length > 0)
    .map((group) => ({ ...group, quality: Math.max(...group.hits.map((hit) => hit.quality)) }))
    .sort((first, second) => second.quality - first.quality)
    .map((group) => ({
      isLocal: group.isLocal,
      foods: [...new Set(group.hits.map((hit) => hit.entry.food))].slice(0, MAX_SECTION_FOOD_COUNT),
    }));
}

function demoteHits<Item>(hits: Hit<Item>[]): Hit<Item>[] {
  return hits.map((hit) => ({ ...hit, score: hit.score - SECONDARY_HIT_PENALTY }));
}

/** Drops ever more words. A short list is followed by the hits for the word that names the dish. */
function findPartialHits<Item>(
  query: string,
  findWordHits: (words: string[]) => Hit<Item>[],
): Hit<Item>[] {
  let hits: Hit<Item>[] = [];
  for (const partialQueries of listPartialQueries(parseQuery(query))) {
    hits = partialQueries
      .filter((words) => !words.every(isDescriptiveWord))
      // `cabbage sabzi dry` is closer to `cabbage sabzi` than to `sabzi dry`.
      .flatMap((words) =>
        words.some(isDescriptiveWord) ? demoteHits(findWordHits(words)) : findWordHits(words),
      )
      .filter((hit) => hit.quality >= MIN_PARTIAL_QUALITY);
    if (hits.length > 0) break;
  }
  const dishWord = hits.length < MIN_HIT_COUNT && findDishWord(query);
  return dishWord ? [...hits, ...demoteHits(findWordHits([dishWord]))] : hits;
}

/** Tries the words as typed, then with typos in known words, then without some of them. */
function findBestHits<Item extends SearchableFood>(
  index: FoodIndex<Item>,
  query: string,
): { hits: Hit<Item>[]; isApproximate: boolean } {
  const matchWord = createWordMatcher(index.vocabulary);
  const { foodText } = splitAmount(query);
  const mainWords = parseMainDish(foodText);
  const words = parseQuery(foodText);
  const noun = words.length > 1 && mainWords.filter((word) => !isDescriptiveWord(word)).at(-1);
  const nounMatches: WordMatches = noun ? matchWord(noun, false) : new Map();
  const findWordHits = (phrase: string[], allowsTypos = false): Hit<Item>[] =>
    findFullHits(
      index,
      phrase.map((word) => matchWord(word, allowsTypos)),
      nounMatches,
    );
  const findCompoundHits = (phrase: string[]): Hit<Item>[] =>
    [phrase, ...listCompoundVariants(phrase, index.vocabulary)].flatMap((variant) =>
      findWordHits(variant),
    );
  const typedWords = parseQuery(query);

  // What looks like an amount may be part of a name, as in `100 plus` or `cup noodles`.
  const nameHits = typedWords.length > words.length ? findWordHits(typedWords) : [];
  const exactHits = [...nameHits, ...findCompoundHits(words)];
  if (words.length < 2) return { hits: exactHits, isApproximate: false };
  const hits = exactHits.length > 0 ? exactHits : findWordHits(words, true);

  if (hits.length < MIN_HIT_COUNT && mainWords.length < words.length) {
    const exactMainHits = findCompoundHits(mainWords);
    const mainHits = demoteHits(
      exactMainHits.length > 0 ? exactMainHits : findWordHits(mainWords, true),
    );
    if (mainHits.length > 0)
      return { hits: [...hits, ...mainHits], isApproximate: hits.length === 0 };
  }

  // Respelling known words to reach a rare food is a poorer guess than dropping one of them.
  if (
    exactHits.length > 0 ||
    hits.some(({ entry }) => entry.food.everydayRank !== LOWEST_EVERYDAY_RANK)
  ) {
    return { hits, isApproximate: false };
  }
  const partialHits = findPartialHits(foodText, findWordHits);
  return { hits: [...partialHits, ...hits], isApproximate: partialHits.length > 0 };
}

/** `getScoreOffset` moves a food within its section. An exact word scores 3 more than a prefix. */
export function searchFoods<Item extends SearchableFood>(
  index: FoodIndex<Item>,
  query: string,
  getScoreOffset: (food: Item) => number = () => 0,
): FoodSearchResult<Item> {
  const { hits, isApproximate } = findBestHits(index, query.slice(0, MAX_QUERY_LENGTH));
  // `gammon` is one edit from `salmon`, so a match on misspellings alone is only a guess.
  const isFuzzyMatch = hits.length > 0 && hits.every((hit) => hit.quality < PREFIX_QUALITY);
  return {
    sections: groupHits(hits, getScoreOffset),
    isApproximate: isApproximate || isFuzzyMatch,
  };
}
