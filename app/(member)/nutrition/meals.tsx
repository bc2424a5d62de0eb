import type { ReactElement } from 'react';

import { MealsScreen } from '../../../components/nutrition/plan/MealsScreen';

export default function MealsRoute(): ReactElement {
  return <MealsScreen />;
}
