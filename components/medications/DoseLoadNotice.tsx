import type { ReactElement } from 'react';

import { Notice } from '../ui/Notice';

/** Compact, because the last 7 days are always loaded and stay usable below it. */
export function DoseLoadNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice
      tone="danger"
      message="We could not open your older doses."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
