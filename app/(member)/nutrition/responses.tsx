import type { ReactElement } from 'react';

import { MealResponsesScreen } from '../../../components/nutrition/insights/MealResponsesScreen';

export default function MealResponsesRoute(): ReactElement {
  return <MealResponsesScreen />;
}
