import type { ReactElement } from 'react';

import { MeterLoScreen } from '../../../components/glucose/MeterLoScreen';

export default function MeterLowRoute(): ReactElement {
  return <MeterLoScreen />;
}
