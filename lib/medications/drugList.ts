import MiniSearch from 'minisearch';

import drugProducts from '../../server/medications/content/drugs.json';
import type { DrugClass, MedicationKind } from './types';

/** One combination of ingredients and form, under all the names that it is sold by. */
export interface DrugProduct {
  /** The generic name first, then brands. */
  names: string[];
  /** Recognised in free text, but never suggested. */
  aliases?: string[];
  ingredients: string[];
  drugClasses: DrugClass[];
  /** Null when the aliases do not tell the form, as in "Humulin". */
  kind: MedicationKind | null;
  isWeekly?: boolean;
}

export interface DrugSuggestion {
  name: string;
  product: DrugProduct;
}

const PRODUCTS = drugProducts as DrugProduct[];
const MAX_SUGGESTION_COUNT = 5;
const MIN_QUERY_LENGTH = 2;

/** `Glycomet-GP2` becomes `glycomet`, `gp`, `2`. */
function splitIntoWords(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[a-z]+|\d+/g) ?? []
  );
}

function createDrugIndex() {
  const suggestions = PRODUCTS.flatMap((product) =>
    product.names.map((name): DrugSuggestion => ({ name, product })),
  );
  const nameSearch = new MiniSearch({ fields: ['name'], tokenize: splitIntoWords });
  nameSearch.addAll(suggestions.map(({ name }, id) => ({ id, name })));

  const patterns = PRODUCTS.flatMap((product) =>
    [...product.names, ...(product.aliases ?? [])].map((name) => ({
      words: splitIntoWords(name),
      product,
    })),
  );
  return { suggestions, nameSearch, patterns };
}

let drugIndex: ReturnType<typeof createDrugIndex> | undefined;

function getDrugIndex(): ReturnType<typeof createDrugIndex> {
  return (drugIndex ??= createDrugIndex());
}

/** Names that start with `query` come first (exact, then single generics); the rest rank by relevance. */
export function searchDrugs(query: string): DrugSuggestion[] {
  const queryText = splitIntoWords(query).join(' ');
  if (queryText.length < MIN_QUERY_LENGTH) return [];
  const { suggestions, nameSearch } = getDrugIndex();
  const results = nameSearch
    .search(queryText, {
      prefix: true,
      fuzzy: (word) => (word.length > 3 ? 0.25 : false),
      maxFuzzy: 2,
      combineWith: 'AND',
    })
    .map(({ id }) => id as number);
  const hasPrefix = (id: number): boolean =>
    splitIntoWords(suggestions[id].name).join(' ').startsWith(queryText);
  const getRank = (id: number): number => {
    const { name, product } = suggestions[id];
    if (splitIntoWords(name).join(' ') === queryText) return 0;
    return 2 * product.ingredients.length + (name === product.names[0] ? 0 : 1);
  };
  const prefixResults = results
    .filter(hasPrefix)
    .sort((first, second) => getRank(first) - getRank(second) || first - second);
  return [...new Set([...prefixResults, ...results])]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((id) => suggestions[id]);
}

/**
 * Returns the products that free text names. The most specific name wins, so `Glycomet GP 2` is
 * the combination and not plain `Glycomet`. Typos are not corrected here, because many real
 * brands are one letter away from an unrelated drug.
 */
export function matchDrugProducts(text: string): DrugProduct[] {
  const words = splitIntoWords(text);
  const containsAll = (superset: string[], subset: string[]): boolean =>
    subset.every((word) => superset.includes(word));
  const matches = getDrugIndex().patterns.filter((pattern) => containsAll(words, pattern.words));
  const specificMatches = matches.filter(
    (match) =>
      !matches.some(
        (other) => other.words.length > match.words.length && containsAll(other.words, match.words),
      ),
  );
  return [...new Set(specificMatches.map((match) => match.product))];
}

export function listIngredients(text: string): string[] {
  return [...new Set(matchDrugProducts(text).flatMap((product) => product.ingredients))];
}
