import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditVitalScreen } from '../../../components/vitals/EditVitalScreen';

export default function EditVitalRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditVitalScreen key={id} id={id} />;
}
