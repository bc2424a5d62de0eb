import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  RecipeScreen,
  type RecipeParameters,
} from '../../../../components/nutrition/plan/RecipeScreen';

export default function RecipeRoute(): ReactElement {
  return <RecipeScreen {...useLocalSearchParams<RecipeParameters>()} />;
}
