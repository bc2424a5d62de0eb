import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  ActivityEntryScreen,
  EditActivityScreen,
} from '../../../components/vitals/ActivityEntryScreen';

export default function ActivityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <EditActivityScreen key={id} id={id} /> : <ActivityEntryScreen />;
}
