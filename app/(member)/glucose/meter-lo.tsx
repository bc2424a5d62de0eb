import type { ReactElement } from 'react';

import { MeterLimitScreen } from '../../../components/glucose/MeterLimitScreen';

export default function MeterLowRoute(): ReactElement {
  return <MeterLimitScreen display="lo" />;
}
