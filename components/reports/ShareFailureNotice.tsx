import type { ReactElement } from 'react';

import type { ShareFailure } from '../../lib/reports/useFileShare';
import { Notice } from '../ui/Notice';

const MESSAGES: Record<ShareFailure['step'], string> = {
  create: 'We could not make the file. Check that your phone has free space.',
  share: 'We could not open the share sheet.',
};

export function ShareFailureNotice({ failure }: { failure: ShareFailure }): ReactElement {
  return (
    <Notice
      tone="danger"
      message={MESSAGES[failure.step]}
      action={{ label: 'Try again', onPress: failure.retry }}
    />
  );
}
