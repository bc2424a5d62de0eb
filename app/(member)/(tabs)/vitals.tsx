import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VitalsScreen } from '../../../components/vitals/VitalsScreen';

export default function VitalsRoute(): ReactElement {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <VitalsScreen requestedTab={tab} />;
}
