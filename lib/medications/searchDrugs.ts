import MiniSearch from 'minisearch';

import { DRUG_PRODUCTS, splitIntoWords, type DrugProduct } from './drugList';

export interface DrugSuggestion {
  name: string;
  product: DrugProduct;
}

interface SuggestionIndex {
  suggestions: DrugSuggestion[];
  nameSearch: MiniSearch;
}

const MAX_SUGGESTION_COUNT = 5;
const MIN_QUERY_LENGTH = 2;

function createSuggestionIndex(): SuggestionIndex {
  const suggestions = DRUG_PRODUCTS.flatMap((product) =>
    product.names.map((name) => ({ name, product })),
  );
  const nameSearch = new MiniSearch({ fields: ['name'], tokenize: splitIntoWords });
  nameSearch.addAll(suggestions.map(({ name }, id) => ({ id, name })));
  return { suggestions, nameSearch };
}

let suggestionIndex: SuggestionIndex | undefined;

/** Names that start with `query` come first (exact, then single generics); the rest rank by relevance. */
export function searchDrugs(query: string): DrugSuggestion[] {
  const queryText = splitIntoWords(query).join(' ');
  if (queryText.length < MIN_QUERY_LENGTH) return [];
  const { suggestions, nameSearch } = (suggestionIndex ??= createSuggestionIndex());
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
