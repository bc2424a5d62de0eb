import type { ReactElement } from 'react';

import { LogDoseScreen } from '../../../components/medications/LogDoseScreen';

export default function LogDoseRoute(): ReactElement {
  return <LogDoseScreen />;
}
