import { useStore } from 'zustand';

import { useAccount, useProfile } from '../accounts/useAccount';

/** False for a member with prediabetes and no active medication. */
export function useExpectsDoses(): boolean {
  const { store } = useAccount();
  const { condition } = useProfile();
  const hasActiveMedication = useStore(store.state, () =>
    store.getRecords('medications').some(({ active }) => active),
  );
  return hasActiveMedication || condition !== 'prediabetes';
}
