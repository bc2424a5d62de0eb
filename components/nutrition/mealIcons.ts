import type { Meal } from '../../lib/api/generated';
import type { IconName } from '../ui/Icon';

export const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: 'cafe',
  lunch: 'sunny',
  snack: 'nutrition',
  dinner: 'moon',
};
