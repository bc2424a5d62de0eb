import type { ReactElement } from 'react';

import { MedicationFormScreen } from '../../../components/medications/MedicationFormScreen';

export default function NewMedicationRoute(): ReactElement {
  return <MedicationFormScreen />;
}
