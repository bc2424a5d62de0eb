import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { VitalEntryScreen } from '../../../components/vitals/VitalEntryScreen';
import { isVitalType } from '../../../lib/vitals/vitalRecords';

export default function NewVitalRoute(): ReactElement {
  const { type } = useLocalSearchParams<{ type?: string }>();
  return <VitalEntryScreen key={type} type={isVitalType(type) ? type : 'weight'} />;
}
