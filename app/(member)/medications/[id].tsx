import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MedicationDetailScreen } from '../../../components/medications/MedicationDetailScreen';

export default function MedicationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MedicationDetailScreen key={id} id={id} />;
}
