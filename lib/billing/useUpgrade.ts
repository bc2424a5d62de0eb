import { useCallback, useEffect, useState } from 'react';

import { useAccount, useLocalValue, useProfile } from '../accounts/useAccount';
import { useIsOnline } from '../services/ServicesContext';

import { PENDING_RECEIPT } from './receipts';
import {
  confirmReceipt,
  loadUpgradeOffer,
  purchasePremium,
  restorePremium,
  type UpgradeOffer,
  type UpgradeOutcome,
} from './upgrade';

type UpgradeAction = 'purchase' | 'confirm' | 'restore';

export interface Upgrade {
  offer: UpgradeOffer | undefined;
  hasLoadError: boolean;
  /** The member has paid, and the server has not confirmed it yet. */
  hasPendingReceipt: boolean;
  runningAction: UpgradeAction | undefined;
  outcome: UpgradeOutcome | undefined;
  reloadOffer(): void;
  /** Confirms the pending receipt instead, if there is one, so that nobody pays twice. */
  purchasePlan(planId: string): Promise<void>;
  restorePurchase(): Promise<void>;
}

export function useUpgrade(): Upgrade {
  const account = useAccount();
  const { tier } = useProfile();
  const isOnline = useIsOnline();
  const [pendingReceipt] = useLocalValue(PENDING_RECEIPT);
  const [offer, setOffer] = useState<UpgradeOffer>();
  const [hasLoadError, setHasLoadError] = useState(false);
  const [runningAction, setRunningAction] = useState<UpgradeAction>();
  const [outcome, setOutcome] = useState<UpgradeOutcome>();

  const loadOffer = useCallback(() => {
    if (isOnline) loadUpgradeOffer(account).then(setOffer, () => setHasLoadError(true));
  }, [account, isOnline]);
  useEffect(loadOffer, [loadOffer, tier]);

  async function runAction(
    action: UpgradeAction,
    getOutcome: () => Promise<UpgradeOutcome>,
  ): Promise<void> {
    setRunningAction(action);
    setOutcome(undefined);
    const nextOutcome = await getOutcome();
    if (nextOutcome.status === 'answered') {
      setOffer((current) => current && { ...current, subscription: nextOutcome.subscription });
    }
    setOutcome(nextOutcome);
    setRunningAction(undefined);
  }

  return {
    offer,
    hasLoadError,
    hasPendingReceipt: pendingReceipt !== null,
    runningAction,
    outcome,
    reloadOffer() {
      setHasLoadError(false);
      loadOffer();
    },
    purchasePlan: (planId) =>
      pendingReceipt
        ? runAction('confirm', () => confirmReceipt(account, pendingReceipt))
        : runAction('purchase', () => purchasePremium(account, planId)),
    restorePurchase: () => runAction('restore', () => restorePremium(account)),
  };
}
