import type { FoodIndex, IndexedName, IndexEntry, SearchableFood } from './foodIndex';
import {
  createWordMatcher,
  EXACT_QUALITY,
  listCompoundVariants,
  PREFIX_QUALITY,
  type WordMatches,
} from './matchWords';
import { findDishWord, listPartialQueries, parseMainDish, parseQuery } from './queryWords';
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

interface Hit<Item> {
  entry: IndexEntry<Item>;
  /** The mean match quality of the typed words. */
  quality: number;
  score: number;
}

export const MAX_QUERY_LENGTH = 80;
const MAX_SECTION_FOOD_COUNT = 25;
/** Caps the entries scored for one query; the index lists everyday foods first. */
const MAX_EXACT_CANDIDATE_COUNT = 200;
const MAX_INEXACT_CANDIDATE_COUNT = 80;

/** Once a word is dropped, a lone prefix or typo is too weak a match to show. */
const MIN_PARTIAL_QUALITY = 0.8;

/** With fewer hits than this for `toast with butter`, the hits for `toast` follow them. */
const MIN_HIT_COUNT = 3;
const SECONDARY_HIT_PENALTY = 3;

const SCORE_WEIGHTS = {
  quality: 10,
  headCoverage: 2,
  /** The last word of the head: `white rice` is rice, and `rice noodles` is not. */
  headNoun: 0.5,
  nameCoverage: 1,
  queryCoverage: 2,
};
/** An alias counts almost like the name if the query covers it, and for less if not. */
const WHOLE_ALIAS_PENALTY = 0.2;
const PARTIAL_ALIAS_PENALTY = 0.8;
/** `Fish soup, no rice` has every word of `fish soup with rice`, and a tenth of its carbs. */
const OMITTED_WORD_PENALTY = 3;
const LOWEST_EVERYDAY_RANK = 3;
const PENALTY_BY_EVERYDAY_RANK = [0, 0.6, 2.4, 3];

/** Favours a name that the query covers whole, so `banana` ranks the fruit above banana bread. */
function scoreName(
  { terms, headTermCount }: IndexedName,
  isAlias: boolean,
  matches: WordMatches,
  wordCount: number,
): number {
  let matchCount = 0;
  let headMatchCount = 0;
  for (let index = 0; index < terms.length; index += 1) {
    if (!matches.has(terms[index])) continue;
    matchCount += 1;
    if (index < headTermCount) headMatchCount += 1;
  }
  if (matchCount === 0) return 0;
  const aliasPenalty = matchCount === terms.length ? WHOLE_ALIAS_PENALTY : PARTIAL_ALIAS_PENALTY;
  return (
    SCORE_WEIGHTS.headCoverage * (headMatchCount / Math.max(headTermCount, 1)) ** 2 +
    SCORE_WEIGHTS.headNoun * Number(matches.has(terms[headTermCount - 1])) +
    SCORE_WEIGHTS.nameCoverage * (matchCount / terms.length) +
    SCORE_WEIGHTS.queryCoverage * Math.min(matchCount / wordCount, 1) -
    (isAlias ? aliasPenalty : 0)
  );
}

function scoreEntry(
  { food, names, omission }: IndexEntry<SearchableFood>,
  matches: WordMatches,
  wordCount: number,
): number {
  let bestScore = 0;
  for (let index = 0; index < names.length; index += 1) {
    bestScore = Math.max(bestScore, scoreName(names[index], index > 0, matches, wordCount));
  }
  const lacksTypedFood =
    omission && matches.has(omission.omitted) && !matches.has(omission.negation);
  if (lacksTypedFood) bestScore -= OMITTED_WORD_PENALTY;
  return bestScore - PENALTY_BY_EVERYDAY_RANK[food.everydayRank ?? 0];
}

/** Returns each entry's mean match quality, or 0 for an entry that lacks one of the words. */
function intersectMatches(entryCount: number, matchesByWord: WordMatches[]): Float64Array {
  let totals = new Float64Array(entryCount).fill(Number.MIN_VALUE);
  for (const matches of matchesByWord) {
    const nextTotals = new Float64Array(entryCount);
    for (const [{ entryIndices }, quality] of matches) {
      for (let offset = 0; offset < entryIndices.length; offset += 1) {
        const index = entryIndices[offset];
        if (totals[index] > 0 && totals[index] + quality > nextTotals[index]) {
          nextTotals[index] = totals[index] + quality;
        }
      }
    }
    totals = nextTotals;
  }
  return totals;
}

function findHits<Item extends SearchableFood>(
  { entries }: FoodIndex<Item>,
  matchesByWord: WordMatches[],
): Hit<Item>[] {
  if (matchesByWord.some((matches) => matches.size === 0)) return [];
  const wordCount = matchesByWord.length;
  const totals = intersectMatches(entries.length, matchesByWord);
  const allMatches: WordMatches = new Map(matchesByWord.flatMap((matches) => [...matches]));
  const hits: Hit<Item>[] = [];
  let exactCount = 0;
  let inexactCount = 0;
  for (let index = 0; index < totals.length; index += 1) {
    if (totals[index] === 0) continue;
    const quality = totals[index] / wordCount;
    const isOverCap =
      quality === EXACT_QUALITY
        ? (exactCount += 1) > MAX_EXACT_CANDIDATE_COUNT
        : (inexactCount += 1) > MAX_INEXACT_CANDIDATE_COUNT;
    if (isOverCap) continue;
    const entry = entries[index];
    const score = SCORE_WEIGHTS.quality * quality + scoreEntry(entry, allMatches, wordCount);
    hits.push({ entry, quality, score });
  }
  return hits;
}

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

/** Returns a function that finds the foods that have every one of `words`. */
function createHitFinder<Item extends SearchableFood>(
  index: FoodIndex<Item>,
): (words: string[], allowsTypos?: boolean) => Hit<Item>[] {
  const matchWord = createWordMatcher(index.vocabulary);
  return (words, allowsTypos = false) =>
    words.length === 0
      ? []
      : findHits(
          index,
          words.map((word) => matchWord(word, allowsTypos)),
        );
}

/** Drops ever more words. A short list is followed by the hits for the word that names the dish. */
function findPartialHits<Item>(
  query: string,
  findWordHits: (words: string[]) => Hit<Item>[],
): Hit<Item>[] {
  let hits: Hit<Item>[] = [];
  for (const partialQueries of listPartialQueries(parseQuery(query))) {
    hits = partialQueries
      .flatMap((words) => findWordHits(words))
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
  const findWordHits = createHitFinder(index);
  const findCompoundHits = (phrase: string[]): Hit<Item>[] =>
    [phrase, ...listCompoundVariants(phrase, index.vocabulary)].flatMap((variant) =>
      findWordHits(variant),
    );
  const { foodText } = splitAmount(query);
  const typedWords = parseQuery(query);
  const words = parseQuery(foodText);

  // What looks like an amount may be part of a name, as in `100 plus` or `cup noodles`.
  const nameHits = typedWords.length > words.length ? findWordHits(typedWords) : [];
  const exactHits = [...nameHits, ...findCompoundHits(words)];
  if (words.length < 2) return { hits: exactHits, isApproximate: false };
  const hits = exactHits.length > 0 ? exactHits : findWordHits(words, true);

  const mainWords = parseMainDish(foodText);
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
