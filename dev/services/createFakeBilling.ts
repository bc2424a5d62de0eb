import type { Billing, BillingPlan, PurchaseResult } from '../../lib/services/Billing';
import type { Clock } from '../../lib/services/Clock';
import { DAY_MS } from '../../lib/time/localDate';

export type FakeBillingResult = PurchaseResult['status'] | 'unavailable';

export interface FakeBilling extends Billing {
  /** The outcome of the next purchase. `unavailable` behaves like a release build. */
  result: FakeBillingResult;
  /** The receipt that `restorePurchases` returns. */
  latestReceipt: string | null;
  purchasedPlanIds: string[];
}

const PLANS: BillingPlan[] = [
  { id: 'premium_monthly', period: 'month', priceLabel: '$29.99' },
  { id: 'premium_yearly', period: 'year', priceLabel: '$239.99', monthlyPriceLabel: '$20.00' },
];

/** Issues receipts in the format that server/dev/billing.py verifies. */
export function createFakeBilling({ clock }: { clock: Pick<Clock, 'getNow'> }): FakeBilling {
  const billing: FakeBilling = {
    result: 'success',
    latestReceipt: null,
    purchasedPlanIds: [],
    getStatus: async () => (billing.result === 'unavailable' ? 'unavailable' : 'available'),
    getPlans: async () => PLANS,
    async purchasePlan(planId) {
      if (billing.result === 'cancelled') return { status: 'cancelled' };
      if (billing.result !== 'success') return { status: 'failure' };
      const dayCount = planId === 'premium_yearly' ? 365 : 30;
      const periodEnd = new Date(clock.getNow().getTime() + dayCount * DAY_MS).toISOString();
      const receipt = `fake|${Math.random().toString(36).slice(2)}|${periodEnd}`;
      billing.latestReceipt = receipt;
      billing.purchasedPlanIds.push(planId);
      return { status: 'success', receipt };
    },
    restorePurchases: async () => billing.latestReceipt,
  };
  return billing;
}
