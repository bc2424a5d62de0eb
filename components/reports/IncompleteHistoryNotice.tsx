import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../lib/accounts/useAccount';
import { isHistoryIncomplete } from '../../lib/reports/reportActions';
import { Notice } from '../ui/Notice';

export function IncompleteHistoryNotice(): ReactElement | null {
  const { store } = useAccount();
  if (!useStore(store.state, () => isHistoryIncomplete(store))) return null;
  return (
    <Notice
      tone="warning"
      message="This phone does not have all your older entries yet, so the file may miss some. Stay online for a moment."
    />
  );
}
