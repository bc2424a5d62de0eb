import type { Account } from '../accounts/Account';
import { describeApiError } from '../api/apiFailure';
import { getSubscription, type Subscription } from '../api/generated';
import type { BillingPlan } from '../services/Billing';

import { PENDING_RECEIPT, submitReceipt } from './receipts';

export interface UpgradeOffer {
  subscription: Subscription;
  /** Empty when the store sells nothing. */
  plans: BillingPlan[];
}

export type UpgradeOutcome =
  /** The server's answer. Its tier is still free when no coach has room. */
  | { status: 'answered'; subscription: Subscription }
  | { status: 'cancelled' | 'payment_failed' | 'nothing_to_restore' | 'unconfirmed' }
  | { status: 'error'; message: string };

export async function loadUpgradeOffer({ api, services }: Account): Promise<UpgradeOffer> {
  const { data: subscription } = await getSubscription({ client: api });
  const isAvailable = (await services.billing.getStatus()) === 'available';
  return { subscription, plans: isAvailable ? await services.billing.getPlans() : [] };
}

export async function confirmReceipt(account: Account, receipt: string): Promise<UpgradeOutcome> {
  try {
    const subscription = await submitReceipt(account, receipt);
    return subscription.tier === 'premium'
      ? { status: 'answered', subscription }
      : { status: 'nothing_to_restore' };
  } catch (error) {
    return account.localState.getValue(PENDING_RECEIPT)
      ? { status: 'unconfirmed' }
      : { status: 'error', message: describeApiError(error) };
  }
}

/** Checks for room again just before payment, since the screen may have been open for long. */
export async function purchasePremium(account: Account, planId: string): Promise<UpgradeOutcome> {
  try {
    const { data: subscription } = await getSubscription({ client: account.api });
    if (subscription.tier === 'premium' || !subscription.hasCoachCapacity) {
      return { status: 'answered', subscription };
    }
  } catch (error) {
    return { status: 'error', message: describeApiError(error) };
  }
  const result = await account.services.billing.purchasePlan(planId).catch(() => undefined);
  if (result?.status === 'success') return confirmReceipt(account, result.receipt);
  return { status: result?.status === 'cancelled' ? 'cancelled' : 'payment_failed' };
}

export async function restorePremium(account: Account): Promise<UpgradeOutcome> {
  try {
    const receipt = await account.services.billing.restorePurchases();
    return receipt ? confirmReceipt(account, receipt) : { status: 'nothing_to_restore' };
  } catch {
    return { status: 'error', message: 'We could not reach the store. Please try again.' };
  }
}
