import type { ReactElement } from 'react';

import { MeterHiScreen } from '../../../components/glucose/MeterHiScreen';

export default function MeterHighRoute(): ReactElement {
  return <MeterHiScreen />;
}
