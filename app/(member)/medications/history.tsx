import type { ReactElement } from 'react';

import { DoseHistoryScreen } from '../../../components/medications/DoseHistoryScreen';

export default function DoseHistoryRoute(): ReactElement {
  return <DoseHistoryScreen />;
}
