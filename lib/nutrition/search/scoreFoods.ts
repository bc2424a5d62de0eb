import type { IndexedName, IndexEntry, SearchableFood } from './foodIndex';
import type { WordMatches } from './matchWords';

export interface Hit<Item> {
  entry: IndexEntry<Item>;
  /** The mean match quality of the typed words. */
  quality: number;
  score: number;
}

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

/** Returns a function that scores an entry which matches `matchesByWord` with `quality`. */
export function createHitScorer<Item extends SearchableFood>(
  matchesByWord: WordMatches[],
): (entry: IndexEntry<Item>, quality: number) => Hit<Item> {
  const allMatches: WordMatches = new Map(matchesByWord.flatMap((matches) => [...matches]));
  return (entry, quality) => ({
    entry,
    quality,
    score: SCORE_WEIGHTS.quality * quality + scoreEntry(entry, allMatches, matchesByWord.length),
  });
}
