import type { ReactElement } from 'react';

import type { UpgradeOutcome } from '../../lib/billing/upgrade';
import { Notice } from '../ui/Notice';

/** Explains why the last purchase or restore did not start Premium. */
export function UpgradeNotice({ outcome }: { outcome: UpgradeOutcome }): ReactElement | null {
  switch (outcome.status) {
    case 'cancelled':
      return <Notice tone="neutral" message="You cancelled the payment. Nothing has changed." />;
    case 'payment_failed':
      return <Notice tone="danger" message="The payment did not go through. Please try again." />;
    case 'nothing_to_restore':
      return <Notice tone="neutral" message="We found no active purchase to restore." />;
    case 'error':
      return <Notice tone="danger" message={outcome.message} />;
    case 'answered':
    case 'unconfirmed':
      return null;
  }
}
