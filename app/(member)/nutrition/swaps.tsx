import type { ReactElement } from 'react';

import { SwapsScreen } from '../../../components/nutrition/insights/SwapsScreen';

export default function SwapsRoute(): ReactElement {
  return <SwapsScreen />;
}
