import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CustomFoodForm } from '../../../../components/nutrition/log/CustomFoodForm';

export default function NewCustomFoodRoute(): ReactElement {
  return <CustomFoodForm suggestedName={useLocalSearchParams<{ name?: string }>().name} />;
}
