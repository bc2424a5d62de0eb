import type { ReactElement } from 'react';

import { MeterLimitScreen } from '../../../components/glucose/MeterLimitScreen';

export default function MeterHighRoute(): ReactElement {
  return <MeterLimitScreen display="hi" />;
}
