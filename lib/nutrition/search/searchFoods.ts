import type { FoodIndex, IndexedName, IndexEntry, SearchableFood } from './foodIndex';
import { EXACT_QUALITY, listCompoundVariants, matchWord, type WordMatches } from './matchWords';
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

const SCORE_WEIGHTS = {
  quality: 5,
  headCoverage: 2,
  nameCoverage: 1,
  queryCoverage: 2,
  aliasPenalty: 0.2,
  everydayRankPenalty: 0.8,
};

function parseQuery(query: string): string[] {
  const words = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  const keywords = words.filter((word) => !isStopWord(word));
  return (keywords.length > 0 ? keywords : words).slice(0, MAX_WORD_COUNT);
}

/** Favours a name that the query covers whole, so `banana` ranks the fruit above banana bread. */
function scoreName(name: IndexedName, matches: WordMatches, wordCount: number): number {
  let matchCount = 0;
  let headMatchCount = 0;
  for (let index = 0; index < name.terms.length; index += 1) {
    if (!matches.has(name.terms[index])) continue;
    matchCount += 1;
    if (index < name.headTermCount) headMatchCount += 1;
  }
  if (matchCount === 0) return 0;
  return (
    SCORE_WEIGHTS.headCoverage * (headMatchCount / Math.max(name.headTermCount, 1)) ** 2 +
    SCORE_WEIGHTS.nameCoverage * (matchCount / name.terms.length) +
    SCORE_WEIGHTS.queryCoverage * Math.min(matchCount / wordCount, 1)
  );
}

function scoreEntry(
  { food, names }: IndexEntry<SearchableFood>,
  matches: WordMatches,
  wordCount: number,
): number {
  let bestScore = 0;
  for (let index = 0; index < names.length; index += 1) {
    const penalty = index === 0 ? 0 : SCORE_WEIGHTS.aliasPenalty;
    bestScore = Math.max(bestScore, scoreName(names[index], matches, wordCount) - penalty);
  }
  return bestScore - SCORE_WEIGHTS.everydayRankPenalty * (food.everydayRank ?? 0);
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
  const words = parseQuery(query);
  if (words.length === 0) return { sections: [], isApproximate: false };
  const matchWords = (variant: string[], allowsTypos: boolean): WordMatches[] =>
    variant.map((word) => matchWord(word, index.vocabulary, allowsTypos));

  const matchesByWord = matchWords(words, false);
  const hits = [
    matchesByWord,
    ...listCompoundVariants(words, index.vocabulary).map((variant) => matchWords(variant, false)),
  ].flatMap((matches) => findHits(index, matches));
  if (hits.length > 0 || words.length === 1) {
    return { sections: groupHits(hits), isApproximate: false };
  }

  const typoHits = findHits(index, matchWords(words, true));
  if (typoHits.length > 0) return { sections: groupHits(typoHits), isApproximate: false };

  const partialHits = matchesByWord.flatMap((droppedMatches) =>
    findHits(
      index,
      matchesByWord.filter((matches) => matches !== droppedMatches),
    ),
  );
  return { sections: groupHits(partialHits), isApproximate: partialHits.length > 0 };
}
