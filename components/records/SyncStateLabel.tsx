import type { ReactElement } from 'react';

import type { RecordSyncState } from '../../lib/store/records';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';

export const SYNC_STATE_LABELS: Record<RecordSyncState, string> = {
  synced: '',
  pending: 'Pending',
  needs_attention: 'Needs attention',
};

/** Renders nothing for a synced record. */
export function SyncStateLabel({ state }: { state: RecordSyncState }): ReactElement | null {
  if (state === 'synced') return null;
  const isPending = state === 'pending';
  const color = isPending ? 'textSecondary' : 'danger';
  return (
    <Row gap="xs">
      <Icon name={isPending ? 'cloud-upload-outline' : 'alert-circle'} size="sm" color={color} />
      <StyledText variant="caption" color={color} isBold={!isPending}>
        {SYNC_STATE_LABELS[state]}
      </StyledText>
    </Row>
  );
}
