import type { ReactElement } from 'react';

import { MedicationsScreen } from '../../../components/medications/MedicationsScreen';

export default function MedicationsRoute(): ReactElement {
  return <MedicationsScreen />;
}
