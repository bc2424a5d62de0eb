import type { Billing } from '../Billing';

/** The app ships no billing library, so a release build sells nothing. See docs/billing.md. */
export function createDeviceBilling(): Billing {
  return {
    getStatus: async () => 'unavailable',
    getPlans: async () => [],
    purchasePlan: async () => ({ status: 'failure' }),
    restorePurchases: async () => null,
  };
}
