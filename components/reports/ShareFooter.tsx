import type { ReactElement } from 'react';

import type { ShareFailure } from '../../lib/reports/useFileShare';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

const FAILURE_MESSAGES: Record<ShareFailure['step'], string> = {
  create: 'We could not make the file. Check that your phone has free space.',
  share: 'We could not open the share sheet.',
};

interface ShareFooterProps {
  label: string;
  isBusy: boolean;
  failure: ShareFailure | null;
  onShare: () => void;
}

export function ShareFooter({ label, isBusy, failure, onShare }: ShareFooterProps): ReactElement {
  return (
    <>
      {failure && (
        <Notice
          tone="danger"
          message={FAILURE_MESSAGES[failure.step]}
          action={{ label: 'Try again', onPress: failure.retry }}
        />
      )}
      <ActionButton label={label} icon="share-outline" isLoading={isBusy} onPress={onShare} />
    </>
  );
}
