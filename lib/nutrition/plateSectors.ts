import type { Aisle, Recipe } from '../api/generated';

const PLATE_GROUPS = ['produce', 'starch', 'protein'] as const;

export type PlateGroup = (typeof PLATE_GROUPS)[number];

export interface PlateSector {
  group: PlateGroup;
  /** Fractions of a full turn. */
  startTurn: number;
  endTurn: number;
}

const AISLES_BY_GROUP: Record<PlateGroup, Aisle[]> = {
  produce: ['produce'],
  starch: ['grains', 'bakery'],
  protein: ['meat', 'fish', 'dairy', 'chilled', 'pulses', 'nuts'],
};

/** Sizes each group by the square root of its weight, so that dry grains stay visible. */
export function listPlateSectors({ ingredientAmounts }: Recipe): PlateSector[] {
  const groups = PLATE_GROUPS.map((group) => {
    const items = ingredientAmounts.filter(({ aisle }) => AISLES_BY_GROUP[group].includes(aisle));
    return { group, size: Math.sqrt(items.reduce((total, { grams }) => total + grams, 0)) };
  }).filter(({ size }) => size > 0);
  const sumSizes = (count: number): number =>
    groups.slice(0, count).reduce((total, { size }) => total + size, 0);
  return groups.map(({ group }, index) => ({
    group,
    startTurn: sumSizes(index) / sumSizes(groups.length),
    endTurn: sumSizes(index + 1) / sumSizes(groups.length),
  }));
}
