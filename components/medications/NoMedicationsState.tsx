import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui/EmptyState';

export function NoMedicationsState({
  hasPastMedications,
}: {
  hasPastMedications: boolean;
}): ReactElement {
  return (
    <EmptyState
      drawing="medication"
      title={hasPastMedications ? 'No current medications' : 'No medications yet'}
      message="Add what you take, and we will remind you when a dose is due."
      action={{
        label: 'Add a medication',
        icon: 'add',
        onPress: () => router.push('/medications/new'),
      }}
    />
  );
}
