import type { ReactElement } from 'react';

import { FoodDiaryScreen } from '../../../components/nutrition/diary/FoodDiaryScreen';

export default function FoodDiaryRoute(): ReactElement {
  return <FoodDiaryScreen />;
}
