import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditCustomFoodScreen } from '../../../../components/nutrition/log/EditCustomFoodScreen';

export default function EditCustomFoodRoute(): ReactElement {
  return <EditCustomFoodScreen foodId={useLocalSearchParams<{ id: string }>().id} />;
}
