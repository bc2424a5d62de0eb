import type { Aisle, Recipe } from '../api/generated';

const PLATE_GROUPS = [
  'vegetables',
  'fruit',
  'starch',
  'dairy',
  'plantProtein',
  'meatAndFish',
] as const;

export type PlateGroup = (typeof PLATE_GROUPS)[number];

export interface PlateSector {
  group: PlateGroup;
  /** Fractions of a full turn. */
  startTurn: number;
  endTurn: number;
}

const AISLES_BY_GROUP: Record<PlateGroup, Aisle[]> = {
  vegetables: ['produce'],
  fruit: ['fruit'],
  starch: ['grains', 'bakery'],
  dairy: ['dairy'],
  plantProtein: ['chilled', 'pulses', 'nuts'],
  meatAndFish: ['meat', 'fish'],
};

/** Anything less in a serving is a garnish. */
const MIN_GROUP_G = 10;
const MAX_SECTOR_COUNT = 3;

/** Sizes the largest groups by the square root of their weight, so that dry grains stay visible. */
export function listPlateSectors({ ingredientAmounts, servings }: Recipe): PlateSector[] {
  const groups = PLATE_GROUPS.map((group) => {
    const items = ingredientAmounts.filter(({ aisle }) => AISLES_BY_GROUP[group].includes(aisle));
    return { group, grams: items.reduce((total, { grams }) => total + grams, 0) / servings };
  })
    .filter(({ grams }) => grams >= MIN_GROUP_G)
    .sort((first, second) => second.grams - first.grams)
    .slice(0, MAX_SECTOR_COUNT)
    .map(({ group, grams }) => ({ group, size: Math.sqrt(grams) }));
  const sumSizes = (count: number): number =>
    groups.slice(0, count).reduce((total, { size }) => total + size, 0);
  return groups.map(({ group }, index) => ({
    group,
    startTurn: sumSizes(index) / sumSizes(groups.length),
    endTurn: sumSizes(index + 1) / sumSizes(groups.length),
  }));
}
