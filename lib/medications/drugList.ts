import drugProducts from '../../server/medications/content/drugs.json';
import type { DrugClass, MedicationKind } from './types';

/** One combination of ingredients and form, under all the names that it is sold by. */
export interface DrugProduct {
  /** The generic name first, then brands. */
  names: string[];
  /** Recognised in free text, but never suggested. */
  aliases?: string[];
  /** The ingredients that a suffix adds to any of the names, as `M` adds metformin. */
  suffixes?: Record<string, string[]>;
  ingredients: string[];
  drugClasses: DrugClass[];
  /** Null when the aliases do not tell the form, as in "Humulin". */
  kind: MedicationKind | null;
  isWeekly?: boolean;
}

export const DRUG_PRODUCTS = drugProducts as DrugProduct[];

interface NamePattern {
  words: string[];
  products: DrugProduct[];
}

/** A word this short is a suffix, and counts only directly after the word that it belongs to. */
const MAX_SUFFIX_LENGTH = 2;
/** The unit of `1 g` or `8 pm` would otherwise read as a suffix. */
const TIME_OR_GRAMS_PATTERN = /\d ?[ap]m\b|(?:^|[^\d.])(?:[12]|[01]\.5) ?gm?\b/g;
/** Short words that tell the release form or strength, and add no ingredient. */
const FORM_WORDS = 'sr er xr mr pr cr ir xl od md dt ds ls ld mg tab usp ip hcl'.split(' ');
const COMBINATION_WORD_PATTERN = /^([a-z]{1,3}|plus|trio|total|rapid|gold)$/;

/** `Glycomet™-GP2` becomes `glycomet`, `gp`, `2`. */
export function splitIntoWords(text: string): string[] {
  return (
    text
      .replace(/™/g, ' ')
      .normalize('NFKC')
      .toLowerCase()
      .replace(TIME_OR_GRAMS_PATTERN, ' ')
      .match(/[a-z]+|\d+/g) ?? []
  );
}

function isLetterWord(word: string): boolean {
  return word >= 'a';
}

function listNamePatterns(product: DrugProduct): NamePattern[] {
  return [...product.names, ...(product.aliases ?? [])].map((name) => ({
    words: splitIntoWords(name),
    products: [product],
  }));
}

function listSuffixPatterns(product: DrugProduct): NamePattern[] {
  return Object.entries(product.suffixes ?? {}).flatMap(([suffix, ingredients]) => {
    const addedProducts = DRUG_PRODUCTS.filter(({ names }) =>
      ingredients.includes(names[0]?.toLowerCase()),
    );
    return listNamePatterns(product).map(({ words }) => ({
      words: [...words, suffix.toLowerCase()],
      products: [product, ...addedProducts],
    }));
  });
}

/** A listed name replaces the suffix pattern with the same words. */
function createPatterns(): NamePattern[] {
  const getKey = ({ words }: NamePattern): string => [...words].sort().join();
  const namePatterns = DRUG_PRODUCTS.flatMap(listNamePatterns);
  const nameKeys = new Set(namePatterns.map(getKey));
  return [
    ...namePatterns,
    ...DRUG_PRODUCTS.flatMap(listSuffixPatterns).filter(
      (pattern) => !nameKeys.has(getKey(pattern)),
    ),
  ];
}

let patterns: NamePattern[] | undefined;

function containsPattern(words: string[], pattern: NamePattern): boolean {
  return pattern.words.every((word, index) => {
    if (!words.includes(word)) return false;
    if (index === 0 || word.length > MAX_SUFFIX_LENGTH || !isLetterWord(word)) return true;
    return ` ${words.filter(isLetterWord).join(' ')} `.includes(
      ` ${pattern.words[index - 1]} ${word} `,
    );
  });
}

/** The most specific name wins, so `Glycomet GP 2` is the combination and not plain `Glycomet`. */
function matchPatterns(words: string[]): NamePattern[] {
  patterns ??= createPatterns();
  const matches = patterns.filter((pattern) => containsPattern(words, pattern));
  return matches.filter(
    (match) =>
      !matches.some(
        (other) =>
          other.words.length > match.words.length &&
          match.words.every((word) => other.words.includes(word)),
      ),
  );
}

/**
 * Returns the products that free text names. Typos are not corrected here, because many real
 * brands are one letter away from an unrelated drug.
 */
export function matchDrugProducts(text: string): DrugProduct[] {
  const products = [
    ...new Set(matchPatterns(splitIntoWords(text)).flatMap((pattern) => pattern.products)),
  ];
  // In `Lantus insulin`, the word without a form only repeats the class of the brand.
  return products.filter(
    ({ kind, drugClasses }) =>
      kind !== null ||
      !products.some((other) => other.kind !== null && other.drugClasses.includes(drugClasses[0])),
  );
}

export function listIngredients(text: string): string[] {
  return [...new Set(matchDrugProducts(text).flatMap((product) => product.ingredients))];
}

/** True when a known name has an unknown suffix or the prefix `Tri`, which can stand for an ingredient. */
export function hasUnknownSuffix(text: string): boolean {
  const words = splitIntoWords(text);
  const knownWords = matchPatterns(words).flatMap((pattern) => pattern.words);
  if (words.includes('tri') && !knownWords.includes('tri')) return true;
  return words
    .filter((word) => isLetterWord(word) && !FORM_WORDS.includes(word))
    .some(
      (word, index, letterWords) =>
        knownWords.includes(letterWords[index - 1]) &&
        !knownWords.includes(word) &&
        COMBINATION_WORD_PATTERN.test(word),
    );
}
