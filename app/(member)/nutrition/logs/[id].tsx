import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditFoodLogScreen } from '../../../../components/nutrition/diary/EditFoodLogScreen';

export default function EditFoodLogRoute(): ReactElement {
  return <EditFoodLogScreen logId={useLocalSearchParams<{ id: string }>().id} />;
}
