import type { Diet, Food } from '../../api/generated';
import { violatesDiet } from '../recipes';

const FAMILIAR_FOOD_BONUS = 2;
const DIET_PENALTY = 1;

/** Returns the `getScoreOffset` of a member who logs or favours `familiarFoodIds` and keeps `diet`. */
export function createPersonalRanking(
  familiarFoodIds: ReadonlySet<string>,
  diet: Diet,
): (food: Food) => number {
  return (food) => {
    if (familiarFoodIds.has(food.id)) return FAMILIAR_FOOD_BONUS;
    return violatesDiet(food, diet) ? -DIET_PENALTY : 0;
  };
}
