import SearchableMap from 'minisearch/SearchableMap';

import { DRUG_PRODUCTS, splitIntoWords, type DrugProduct } from './drugList';

export interface DrugSuggestion {
  name: string;
  product: DrugProduct;
}

interface IndexEntry {
  suggestion: DrugSuggestion;
  words: string[];
  /** Position in the drug list, which breaks ties. */
  index: number;
}

/** The entries whose names contain each word. */
type Vocabulary = SearchableMap<IndexEntry[]>;

const MAX_SUGGESTION_COUNT = 5;
const MIN_QUERY_LENGTH = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
/** Between a whole word, at distance 0, and a word with one typo. */
const PREFIX_DISTANCE = 0.5;

function createVocabulary(): Vocabulary {
  const vocabulary: Vocabulary = new SearchableMap();
  const suggestions = DRUG_PRODUCTS.flatMap((product) =>
    product.names.map((name) => ({ name, product })),
  );
  suggestions.forEach((suggestion, index) => {
    const entry = { suggestion, words: splitIntoWords(suggestion.name), index };
    for (const word of entry.words) vocabulary.fetch(word, () => []).push(entry);
  });
  return vocabulary;
}

let cachedVocabulary: Vocabulary | undefined;

function getMaxEditDistance(word: string): number {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return 0;
  return word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

/** Returns each entry that has `word` whole, as a prefix or with typos, and its least distance. */
function matchWord(word: string): Map<IndexEntry, number> {
  const vocabulary = (cachedVocabulary ??= createVocabulary());
  const distances = new Map<IndexEntry, number>();
  for (const entries of vocabulary.atPrefix(word).values()) {
    for (const entry of entries) distances.set(entry, PREFIX_DISTANCE);
  }
  for (const [entries, distance] of vocabulary.fuzzyGet(word, getMaxEditDistance(word)).values()) {
    for (const entry of entries) {
      distances.set(entry, Math.min(distance, distances.get(entry) ?? distance));
    }
  }
  return distances;
}

/** Names that start with `query` come first (exact, then single generics); the rest rank by distance. */
export function searchDrugs(query: string): DrugSuggestion[] {
  const queryWords = splitIntoWords(query);
  const queryText = queryWords.join(' ');
  if (queryText.length < MIN_QUERY_LENGTH) return [];

  const wordMatches = queryWords.map(matchWord);
  const getDistance = (entry: IndexEntry): number =>
    wordMatches.reduce((sum, distances) => sum + (distances.get(entry) ?? Infinity), 0);
  const getPrefixRank = ({ words, suggestion: { name, product } }: IndexEntry): number =>
    words.join(' ') === queryText
      ? 0
      : 2 * product.ingredients.length + (name === product.names[0] ? 0 : 1);

  const results = [...wordMatches[0].keys()]
    .filter((entry) => Number.isFinite(getDistance(entry)))
    .sort(
      (first, second) =>
        getDistance(first) - getDistance(second) ||
        first.words.length - second.words.length ||
        first.index - second.index,
    );
  const prefixResults = results
    .filter(({ words }) => words.join(' ').startsWith(queryText))
    .sort(
      (first, second) => getPrefixRank(first) - getPrefixRank(second) || first.index - second.index,
    );
  return [...new Set([...prefixResults, ...results])]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ suggestion }) => suggestion);
}
