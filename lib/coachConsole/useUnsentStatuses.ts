import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../accounts/useAccount';
import { COACH_OUTBOXES, getUnsentStatus } from '../chat/outboxStorage';

import type { UnsentStatuses } from './memberRows';

/** Re-renders when a status changes, and not on each keystroke of a draft. */
export function useUnsentStatuses(): UnsentStatuses {
  const { localState } = useAccount();
  return useStore(
    localState.state,
    useShallow(() =>
      Object.fromEntries(
        Object.entries(localState.getValue(COACH_OUTBOXES)).map(([memberId, outbox]) => [
          memberId,
          getUnsentStatus(outbox),
        ]),
      ),
    ),
  );
}
