import SearchableMap from 'minisearch/SearchableMap';

import {
  isNegation,
  isStopWord,
  isUnsweetened,
  splitWords,
  stemWord,
  UNSWEETENED_WORD,
} from './searchTerms';

export interface SearchableFood {
  name: string;
  aliases?: string[];
  region?: string;
  /** 0 for a staple of every region, up to 3 for a rare food. */
  everydayRank?: number;
  isEstimate?: boolean;
}

/** A stem, with the ascending indices of the entries that contain it. */
export interface IndexTerm {
  stem: string;
  entryIndices: number[];
}

export interface IndexedName {
  terms: IndexTerm[];
  /** How many terms precede the first comma or bracket. They say what the food is. */
  headTermCount: number;
  /** The head's last term before any `with`: `white rice` is rice, and `rice noodles` is not. */
  noun: IndexTerm | undefined;
}

export interface IndexEntry<Item> {
  food: Item;
  /** The name, then each alias. */
  names: IndexedName[];
  /** `no` and the word after it, if the name has them, as in `Fish soup, no rice`. */
  omission?: { negation: IndexTerm; omitted: IndexTerm };
  /** A powder, mix or other form that is not eaten as it is. */
  isUnprepared: boolean;
  isLocal: boolean;
}

export interface FoodIndex<Item> {
  entries: IndexEntry<Item>[];
  /** Keyed by every stem and every spelling, so that a half-typed plural matches as a prefix. */
  vocabulary: SearchableMap<IndexTerm>;
}

const BATCH_FOOD_COUNT = 200;
/** In the name of a dish, `dry` means without soup or gravy. */
const UNPREPARED_PATTERN =
  /\b(?:unprepared|uncooked|unheated|undiluted|dehydrated|powder|dry mix)\b|, (?:dry|condensed)(?:,|$)/;

function isLocalFood(food: SearchableFood, region: string): boolean {
  return food.region === undefined || food.region === region || food.everydayRank === 0;
}

/** Local and everyday foods come first, so a search can stop collecting candidates early. */
function sortByPriority<Item extends SearchableFood>(foods: Item[], region: string): Item[] {
  const buckets: Item[][] = [];
  for (const food of foods) {
    const priority = (isLocalFood(food, region) ? 0 : 4) + (food.everydayRank ?? 0);
    (buckets[priority] ??= []).push(food);
  }
  return buckets.flat();
}

function findOmission({ terms }: IndexedName): IndexEntry<unknown>['omission'] {
  const index = terms.findIndex(({ stem }) => isNegation(stem));
  return index >= 0 && index + 1 < terms.length
    ? { negation: terms[index], omitted: terms[index + 1] }
    : undefined;
}

/** Indexes `foods`, yielding after each batch, and returns the finished index. */
function* indexInBatches<Item extends SearchableFood>(
  foods: Item[],
  region: string,
): Generator<void, FoodIndex<Item>> {
  const entries: IndexEntry<Item>[] = [];
  const vocabulary = new SearchableMap<IndexTerm>();
  const termsByWord = new Map<string, IndexTerm>();

  function addTerm(word: string): IndexTerm {
    const stem = stemWord(word);
    const term = vocabulary.fetch(stem, () => ({ stem, entryIndices: [] }));
    vocabulary.set(word, term);
    termsByWord.set(word, term);
    return term;
  }

  function indexWords(text: string, terms: IndexTerm[]): void {
    for (const word of splitWords(text)) {
      if (isStopWord(word)) continue;
      const term = termsByWord.get(word) ?? addTerm(word);
      if (!terms.includes(term)) terms.push(term);
      if (term.entryIndices.at(-1) !== entries.length) term.entryIndices.push(entries.length);
    }
  }

  function indexName(name: string): IndexedName {
    const headLength = name.search(/[,(]|$/);
    const nounLength = name.search(/ with |[,(]|$/);
    const terms: IndexTerm[] = [];
    indexWords(name.slice(0, nounLength), terms);
    const noun = terms.at(-1);
    if (nounLength < headLength) indexWords(name.slice(nounLength, headLength), terms);
    const headTermCount = terms.length;
    indexWords(name.slice(headLength), terms);
    if (isUnsweetened(name)) indexWords(UNSWEETENED_WORD, terms);
    return { terms, headTermCount, noun };
  }

  for (const food of sortByPriority(foods, region)) {
    const names = [food.name, ...(food.aliases ?? [])].map(indexName);
    entries.push({
      food,
      names,
      omission: findOmission(names[0]),
      isUnprepared: !food.isEstimate && UNPREPARED_PATTERN.test(food.name),
      isLocal: isLocalFood(food, region),
    });
    if (entries.length % BATCH_FOOD_COUNT === 0) yield;
  }
  return { entries, vocabulary };
}

export function buildFoodIndex<Item extends SearchableFood>(
  foods: Item[],
  region: string,
): FoodIndex<Item> {
  const batches = indexInBatches(foods, region);
  let batch = batches.next();
  while (!batch.done) batch = batches.next();
  return batch.value;
}

/** Returns to the event loop between batches, so that typing stays responsive meanwhile. */
export async function buildFoodIndexAsync<Item extends SearchableFood>(
  foods: Item[],
  region: string,
): Promise<FoodIndex<Item>> {
  const batches = indexInBatches(foods, region);
  let batch = batches.next();
  while (!batch.done) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    batch = batches.next();
  }
  return batch.value;
}
