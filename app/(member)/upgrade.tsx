import type { ReactElement } from 'react';

import { UpgradeScreen } from '../../components/billing/UpgradeScreen';

export default function UpgradeRoute(): ReactElement {
  return <UpgradeScreen />;
}
