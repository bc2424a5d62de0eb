import type { ReactElement } from 'react';

import { StyledText } from '../ui/StyledText';

export function PremiumTerms({ hasRenewal = false }: { hasRenewal?: boolean }): ReactElement {
  return (
    <StyledText variant="caption" align="center">
      {hasRenewal && 'Your plan renews until you cancel it in your app store. '}
      With Premium, your coach can read your logs. Coaches never change a medicine or a dose.
    </StyledText>
  );
}
