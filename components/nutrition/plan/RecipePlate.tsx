import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Recipe } from '../../../lib/api/generated';
import { listPlateSectors, type PlateGroup } from '../../../lib/nutrition/plateSectors';
import type { ColorName } from '../../../lib/theme/palettes';
import { useTheme } from '../../../lib/theme/ThemeProvider';
import { radius, sizes, spacing } from '../../../lib/theme/tokens';

const FOOD_RADIUS = 33;
const TILE_SIZE = sizes.largeTile + spacing.lg;

const TILE_COLORS: ColorName[] = ['foodTint', 'activityTint', 'inRangeTint', 'weightTint'];

const LEAF_PATH = 'M-4 0 Q0 -4.5 4 0 Q0 4.5 -4 0Z';
const GRAIN_PATH = 'M-2.6 -1 H2.6 A1 1 0 0 1 2.6 1 H-2.6 A1 1 0 0 1 -2.6 -1Z';
const CUBE_PATH = 'M-2.4 -2.4 H2.4 V2.4 H-2.4Z';
const DOT_PATH = 'M-2.4 0 A2.4 2.4 0 0 1 2.4 0 A2.4 2.4 0 0 1 -2.4 0Z';

const GROUP_STYLES: Record<PlateGroup, { color: ColorName; opacity: number; markPath: string }> = {
  vegetables: { color: 'inRangeFill', opacity: 0.9, markPath: LEAF_PATH },
  fruit: { color: 'lowFill', opacity: 0.7, markPath: DOT_PATH },
  starch: { color: 'highFill', opacity: 0.8, markPath: GRAIN_PATH },
  dairy: { color: 'highFill', opacity: 0.35, markPath: DOT_PATH },
  plantProtein: { color: 'food', opacity: 0.6, markPath: CUBE_PATH },
  meatAndFish: { color: 'veryHighFill', opacity: 0.8, markPath: CUBE_PATH },
};

/** The rings of marks: their distance from the centre, and how many fill a whole turn. */
const MARK_RINGS = [
  { distance: 13, markCount: 4 },
  { distance: 25, markCount: 9 },
];

/** `turn` runs clockwise from 0 at the bottom to 1. */
function getPoint(turn: number, distance: number): string {
  const angle = 2 * Math.PI * turn;
  return `${(-distance * Math.sin(angle)).toFixed(2)} ${(distance * Math.cos(angle)).toFixed(2)}`;
}

function getSectorPath(startTurn: number, endTurn: number): string {
  // Two arcs, because one cannot draw a whole circle.
  const arcs = [(startTurn + endTurn) / 2, endTurn].map(
    (turn) => `A${FOOD_RADIUS} ${FOOD_RADIUS} 0 0 1 ${getPoint(turn, FOOD_RADIUS)}`,
  );
  const start = endTurn - startTurn < 1 ? 'M0 0 L' : 'M';
  return `${start}${getPoint(startTurn, FOOD_RADIUS)} ${arcs.join(' ')}Z`;
}

function listMarkPoints(startTurn: number, endTurn: number): string[] {
  return MARK_RINGS.flatMap(({ distance, markCount }) => {
    const length = Math.round(markCount * (endTurn - startTurn));
    return Array.from({ length }, (_, index) =>
      getPoint(startTurn + ((index + 0.5) / length) * (endTurn - startTurn), distance),
    );
  });
}

interface RecipePlateProps {
  recipe: Recipe;
  /** Fills the page's width, for the top of a recipe. */
  isBanner?: boolean;
}

/** Decorative: a plate divided roughly as the recipe's ingredients are. */
export function RecipePlate({ recipe, isBanner = false }: RecipePlateProps): ReactElement {
  const { colors } = useTheme();
  const size = isBanner ? sizes.chart - spacing.xl : TILE_SIZE;
  const tileColor = TILE_COLORS[recipe.title.length % TILE_COLORS.length];
  return (
    <View
      aria-hidden
      style={[isBanner ? styles.banner : styles.tile, { backgroundColor: colors[tileColor] }]}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle cy={2} r={40} fill={colors.shadow} />
        <Circle r={40} fill={colors.raised} />
        {listPlateSectors(recipe).map(({ group, startTurn, endTurn }) => (
          <G key={group}>
            <Path
              d={getSectorPath(startTurn, endTurn)}
              fill={colors[GROUP_STYLES[group].color]}
              fillOpacity={GROUP_STYLES[group].opacity}
              stroke={colors.raised}
              strokeWidth={3}
              strokeLinejoin="round"
            />
            {listMarkPoints(startTurn, endTurn).map((point, index) => (
              <Path
                key={point}
                d={GROUP_STYLES[group].markPath}
                transform={`translate(${point}) rotate(${50 * index + recipe.minutes})`}
                fill={colors.raised}
                opacity={0.5}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.input },
  banner: { alignItems: 'center', borderRadius: radius.card },
});
