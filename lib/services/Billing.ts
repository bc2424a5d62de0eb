export interface BillingPlan {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, formatted by the store in the buyer's currency. */
  priceLabel: string;
  /** The price divided by the period's months, for a plan longer than a month. */
  monthlyPriceLabel?: string;
}

export type PurchaseResult =
  { status: 'success'; receipt: string } | { status: 'cancelled' } | { status: 'failure' };

export type BillingStatus = 'available' | 'unavailable';

/** The app store. A receipt grants nothing until the server has verified it. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  getPlans(): Promise<BillingPlan[]>;
  /** Opens the store's payment sheet. */
  purchasePlan(planId: string): Promise<PurchaseResult>;
  /** Resolves to the receipt of the store account's newest purchase, or null if it has none. */
  restorePurchases(): Promise<string | null>;
}
