import type { IndexedName, IndexEntry, SearchableFood } from './foodIndex';
import type { WordMatches } from './matchWords';

export interface Hit<Item> {
  entry: IndexEntry<Item>;
  /** The mean match quality of the typed words. */
  quality: number;
  score: number;
}

interface QueryMatches {
  matches: WordMatches;
  nounMatches: WordMatches;
  wordCount: number;
}

const SCORE_WEIGHTS = {
  quality: 10,
  headCoverage: 2,
  noun: 0.5,
  /** The name's noun is also the query's: `chocolate milk` is not `milk chocolate`. */
  sharedNoun: 0.7,
  nameCoverage: 1,
  queryCoverage: 2,
};
/** An alias counts almost like the name if the query covers it, and for less if not. */
const WHOLE_ALIAS_PENALTY = 0.2;
const PARTIAL_ALIAS_PENALTY = 0.8;
/** `Fish soup, no rice` has every word of `fish soup with rice`, and a tenth of its carbs. */
const OMITTED_WORD_PENALTY = 3;
const UNPREPARED_PENALTY = 1.5;
const PENALTY_BY_EVERYDAY_RANK = [0, 0.6, 2.4, 3];

/** Favours a name that the query covers whole, so `banana` ranks the fruit above banana bread. */
function scoreName(
  { terms, headTermCount, noun }: IndexedName,
  isAlias: boolean,
  { matches, nounMatches, wordCount }: QueryMatches,
  entryQuality: number,
): number {
  let matchCount = 0;
  let headMatchCount = 0;
  let bestQuality = 0;
  for (let index = 0; index < terms.length; index += 1) {
    const quality = matches.get(terms[index]);
    if (quality === undefined) continue;
    if (quality > bestQuality) bestQuality = quality;
    matchCount += 1;
    if (index < headTermCount) headMatchCount += 1;
  }
  if (matchCount === 0) return 0;
  const aliasPenalty = matchCount === terms.length ? WHOLE_ALIAS_PENALTY : PARTIAL_ALIAS_PENALTY;
  return (
    // `corn` is only a prefix of the alias `cornflakes`, though it is a whole word of the name.
    SCORE_WEIGHTS.quality * Math.min(bestQuality, entryQuality) +
    SCORE_WEIGHTS.headCoverage * (headMatchCount / Math.max(headTermCount, 1)) ** 2 +
    SCORE_WEIGHTS.noun * Number(noun !== undefined && matches.has(noun)) +
    SCORE_WEIGHTS.sharedNoun * Number(noun !== undefined && nounMatches.has(noun)) +
    SCORE_WEIGHTS.nameCoverage * (matchCount / terms.length) +
    SCORE_WEIGHTS.queryCoverage * Math.min(matchCount / wordCount, 1) -
    (isAlias ? aliasPenalty : 0)
  );
}

function scoreEntry(
  { food, names, omission, isUnprepared }: IndexEntry<SearchableFood>,
  query: QueryMatches,
  quality: number,
): number {
  const { matches } = query;
  let bestScore = 0;
  for (let index = 0; index < names.length; index += 1) {
    bestScore = Math.max(bestScore, scoreName(names[index], index > 0, query, quality));
  }
  const lacksTypedFood =
    omission && matches.has(omission.omitted) && !matches.has(omission.negation);
  if (lacksTypedFood) bestScore -= OMITTED_WORD_PENALTY;
  if (isUnprepared) bestScore -= UNPREPARED_PENALTY;
  return bestScore - PENALTY_BY_EVERYDAY_RANK[food.everydayRank ?? 0];
}

/** Returns a function that scores an entry which matches `matchesByWord` with `quality`. */
export function createHitScorer<Item extends SearchableFood>(
  matchesByWord: WordMatches[],
  nounMatches: WordMatches,
): (entry: IndexEntry<Item>, quality: number) => Hit<Item> {
  const matches: WordMatches = new Map(matchesByWord.flatMap((wordMatches) => [...wordMatches]));
  const query = { matches, nounMatches, wordCount: matchesByWord.length };
  return (entry, quality) => ({ entry, quality, score: scoreEntry(entry, query, quality) });
}
