import type { FoodIndex, SearchableFood } from './foodIndex';
import { EXACT_QUALITY, type WordMatches } from './matchWords';
import { createHitScorer, type Hit } from './scoreFoods';

/** Caps the entries scored for one query; the index lists everyday foods first. */
const MAX_EXACT_CANDIDATE_COUNT = 200;
const MAX_INEXACT_CANDIDATE_COUNT = 80;

/** Returns each entry's total match quality, or 0 for an entry that lacks one of the words. */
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

/** Returns the foods that match every word. `nounMatches` are those of the word that names the food. */
export function findFullHits<Item extends SearchableFood>(
  { entries }: FoodIndex<Item>,
  matchesByWord: WordMatches[],
  nounMatches: WordMatches,
): Hit<Item>[] {
  if (matchesByWord.length === 0 || matchesByWord.some((matches) => matches.size === 0)) return [];
  const wordCount = matchesByWord.length;
  const totals = intersectMatches(entries.length, matchesByWord);
  const createHit = createHitScorer<Item>(matchesByWord, nounMatches);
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
    if (!isOverCap) hits.push(createHit(entries[index], quality));
  }
  return hits;
}
