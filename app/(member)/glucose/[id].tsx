import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditGlucoseScreen } from '../../../components/glucose/EditGlucoseScreen';

export default function EditGlucoseRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditGlucoseScreen readingId={id} />;
}
