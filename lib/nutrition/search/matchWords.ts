import type SearchableMap from 'minisearch/SearchableMap';

import type { IndexTerm } from './foodIndex';
import { isDescriptiveWord, stemWord } from './searchTerms';

/** The index terms that one typed word may mean, each with a quality from 0 to 1. */
export type WordMatches = Map<IndexTerm, number>;

type Vocabulary = SearchableMap<IndexTerm>;

export const EXACT_QUALITY = 1;
export const PREFIX_QUALITY = 0.7;
const QUALITY_BY_EDIT_DISTANCE = [EXACT_QUALITY, 0.65, 0.35];
/** People rarely mistype a word's first letter. */
const FIRST_LETTER_PENALTY = 0.15;
const MIN_LENGTH_FOR_ONE_EDIT = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MIN_COMPOUND_PART_LENGTH = 3;
const MAX_COMPOUND_PART_COUNT = 3;
const PARTICIPLE_PATTERN = /....ed$/;

/** Spellings that stand for one sound in romanised names: `amrud` and `amrood`. */
const EQUIVALENT_SPELLINGS = [
  ['u', 'oo'],
  ['oo', 'u'],
  ['i', 'ee'],
  ['ee', 'i'],
  ['f', 'ph'],
  ['ph', 'f'],
];

function addMatch(matches: WordMatches, term: IndexTerm | undefined, quality: number): void {
  if (term && quality > (matches.get(term) ?? 0)) matches.set(term, quality);
}

function differsByDoubling(word: string, spelling: string): boolean {
  const collapseLetters = (text: string): string => text.replace(/(.)\1/g, '$1');
  return word !== spelling && collapseLetters(word) === collapseLetters(spelling);
}

function addTypoMatches(matches: WordMatches, word: string, vocabulary: Vocabulary): void {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(word) || isDescriptiveWord(word)) return;
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const candidates = [...vocabulary.fuzzyGet(word, maxDistance)];
  // `piza` is one edit from both `pizza` and `pita`, and a doubled letter is the likelier error.
  const doubledCandidates = candidates.filter(([spelling]) => differsByDoubling(word, spelling));
  const likeliestCandidates = doubledCandidates.length > 0 ? doubledCandidates : candidates;
  for (const [spelling, [term, distance]] of likeliestCandidates) {
    // `sweetened` is two edits from `unsweetened`, and means the opposite.
    if (word === `un${spelling}` || spelling === `un${word}`) continue;
    const penalty = spelling[0] === word[0] ? 0 : FIRST_LETTER_PENALTY;
    addMatch(matches, term, QUALITY_BY_EDIT_DISTANCE[distance] - penalty);
  }
  for (const [typedSpelling, otherSpelling] of EQUIVALENT_SPELLINGS) {
    const respelledWord = word.replace(typedSpelling, otherSpelling);
    addMatch(matches, vocabulary.get(respelledWord), QUALITY_BY_EDIT_DISTANCE[1]);
  }
  // Levenshtein distance counts two swapped letters as two edits.
  for (let index = 1; index < word.length; index += 1) {
    const swappedWord =
      word.slice(0, index - 1) + word[index] + word[index - 1] + word.slice(index + 1);
    addMatch(matches, vocabulary.get(swappedWord), QUALITY_BY_EDIT_DISTANCE[1]);
  }
}

function matchSpelling(word: string, vocabulary: Vocabulary): WordMatches {
  const matches: WordMatches = new Map();
  for (const term of vocabulary.atPrefix(word).values()) matches.set(term, PREFIX_QUALITY);
  addMatch(matches, vocabulary.get(stemWord(word)), EXACT_QUALITY);
  // `sprouted` also means `sprouts`, and `toasted` means `toast`.
  if (PARTICIPLE_PATTERN.test(word))
    addMatch(matches, vocabulary.get(word.slice(0, -2)), PREFIX_QUALITY);
  return matches;
}

/**
 * Returns a function that matches a word whole and as a prefix, and with typos too if the word is
 * unknown or `allowsTypos` is set. It runs the costly fuzzy lookup at most once for each word.
 */
export function createWordMatcher(
  vocabulary: Vocabulary,
): (word: string, allowsTypos: boolean) => WordMatches {
  const typoMatchesByWord = new Map<string, WordMatches>();
  return (word, allowsTypos) => {
    const matches = matchSpelling(word, vocabulary);
    if (matches.size > 0 && !allowsTypos) return matches;
    const cachedMatches = typoMatchesByWord.get(word);
    if (cachedMatches) return cachedMatches;
    addTypoMatches(matches, word, vocabulary);
    typoMatchesByWord.set(word, matches);
    return matches;
  };
}

/** Returns each way to write `word` as two or more known words, up to `maxPartCount`. */
function splitCompound(
  word: string,
  maxPartCount: number,
  isKnown: (word: string) => boolean,
): string[][] {
  const splits: string[][] = [];
  const lastOffset = word.length - MIN_COMPOUND_PART_LENGTH;
  for (let offset = MIN_COMPOUND_PART_LENGTH; offset <= lastOffset; offset += 1) {
    const [head, tail] = [word.slice(0, offset), word.slice(offset)];
    if (!isKnown(head)) continue;
    if (isKnown(tail)) splits.push([head, tail]);
    else if (maxPartCount > 2) {
      splits.push(
        ...splitCompound(tail, maxPartCount - 1, isKnown).map((parts) => [head, ...parts]),
      );
    }
  }
  return splits;
}

/** Returns `words` with one pair joined (`corn flakes`) or one word split (`beehoon`). */
export function listCompoundVariants(words: string[], vocabulary: Vocabulary): string[][] {
  const isKnown = (word: string): boolean => vocabulary.has(stemWord(word));
  return words.flatMap((word, index) => {
    const variants = splitCompound(word, MAX_COMPOUND_PART_COUNT, isKnown).map((parts) => [
      ...words.slice(0, index),
      ...parts,
      ...words.slice(index + 1),
    ]);
    if (index + 1 < words.length && isKnown(word + words[index + 1])) {
      variants.push([...words.slice(0, index), word + words[index + 1], ...words.slice(index + 2)]);
    }
    return variants;
  });
}
