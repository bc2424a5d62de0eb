import type { FoodIndex, IndexedName, IndexEntry, SearchableFood } from './foodIndex';
import {
  createWordMatcher,
  EXACT_QUALITY,
  listCompoundVariants,
  type WordMatches,
} from './matchWords';
import { isStopWord, splitWords } from './searchTerms';

export interface FoodSearchSection<Item> {
  /** Whether the foods are the member's region's (or staples of every region). */
  isLocal: boolean;
  foods: Item[];
}

export interface FoodSearchResult<Item> {
  sections: FoodSearchSection<Item>[];
  /** No food has every typed word; these foods have all but one. */
  isApproximate: boolean;
}

interface Hit<Item> {
  entry: IndexEntry<Item>;
  /** The mean match quality of the typed words. */
  quality: number;
  score: number;
}

export const MAX_QUERY_LENGTH = 80;
const MAX_WORD_COUNT = 8;
const MAX_SECTION_FOOD_COUNT = 25;
/** Caps the entries scored for one query; the index lists everyday foods first. */
const MAX_EXACT_CANDIDATE_COUNT = 200;
const MAX_INEXACT_CANDIDATE_COUNT = 80;

/** Once a word is dropped, a lone prefix or typo is too weak a match to show. */
const MIN_PARTIAL_QUALITY = 0.8;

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
const PENALTY_BY_EVERYDAY_RANK = [0, 0.6, 2.4, 3];

/** A leading amount, as in `2 eggs`, `1/2 cup oats` or `a small slice of bread`. */
const AMOUNT_PATTERN =
  /^\s*(([\d./½]+|an?|one|two|three|half|small|medium|large)\s+|\d+\s*(g|ml|oz)\s+|(cup|slice|piece|bowl|plate|katori|tbsp|tsp|glass)(e?s)?\s+)+/i;

function parseQuery(query: string): string[] {
  const words = splitWords(query);
  const keywords = words.filter((word) => !isStopWord(word));
  return (keywords.length > 0 ? keywords : words).slice(0, MAX_WORD_COUNT);
}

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
  { food, names }: IndexEntry<SearchableFood>,
  matches: WordMatches,
  wordCount: number,
): number {
  let bestScore = 0;
  for (let index = 0; index < names.length; index += 1) {
    bestScore = Math.max(bestScore, scoreName(names[index], index > 0, matches, wordCount));
  }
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
function groupHits<Item>(hits: Hit<Item>[]): FoodSearchSection<Item>[] {
  const rankedHits = [...hits].sort((first, second) => second.score - first.score);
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

/** Finds foods with every typed word, then tries typos in known words, then drops one word. */
export function searchFoods<Item extends SearchableFood>(
  index: FoodIndex<Item>,
  query: string,
): FoodSearchResult<Item> {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  const typedWords = parseQuery(text);
  const words = parseQuery(text.replace(AMOUNT_PATTERN, '') || text);
  if (words.length === 0) return { sections: [], isApproximate: false };
  const matchWord = createWordMatcher(index.vocabulary);
  const findVariantHits = (variant: string[], allowsTypos = false): Hit<Item>[] =>
    findHits(
      index,
      variant.map((word) => matchWord(word, allowsTypos)),
    );

  // What looks like an amount may be part of a name, as in `100 plus` or `cup noodles`.
  const variants = [
    ...(typedWords.length > words.length ? [typedWords] : []),
    words,
    ...listCompoundVariants(words, index.vocabulary),
  ];
  const hits = variants.flatMap((variant) => findVariantHits(variant));
  if (hits.length > 0 || words.length === 1) {
    return { sections: groupHits(hits), isApproximate: false };
  }

  const typoHits = findVariantHits(words, true);
  if (typoHits.length > 0) return { sections: groupHits(typoHits), isApproximate: false };

  const partialHits = words
    .flatMap((_droppedWord, droppedIndex) =>
      findVariantHits(words.filter((_word, wordIndex) => wordIndex !== droppedIndex)),
    )
    .filter((hit) => hit.quality >= MIN_PARTIAL_QUALITY);
  return { sections: groupHits(partialHits), isApproximate: partialHits.length > 0 };
}
