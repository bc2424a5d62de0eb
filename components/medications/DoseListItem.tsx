import type { ReactElement } from 'react';

import { useRecordSyncState } from '../../lib/accounts/useRecords';
import { describeDoseItem, type Viewpoint } from '../../lib/medications/describeDose';
import type { DoseItem } from '../../lib/medications/doseHistory';
import { SYNC_STATE_LABELS, SyncStateLabel } from '../records/SyncStateLabel';
import { ListItem } from '../ui/ListItem';
import { StatusBadge } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';
import { DOSE_BADGES, getKindIcon } from './doseAppearance';

interface DoseListItemProps {
  item: DoseItem;
  /** Shows times on the phone's current clock, not as they were logged. */
  viewpoint?: Viewpoint;
  onPress?: () => void;
}

export function DoseListItem({ item, viewpoint, onPress }: DoseListItemProps): ReactElement {
  const syncState = useRecordSyncState('doseLogs', item.log?.id ?? item.key);
  const dose = describeDoseItem(item, viewpoint);
  const badge = DOSE_BADGES[item.status];
  const details = [dose.amountText, dose.timeText].filter(Boolean);
  return (
    <ListItem
      icon={getKindIcon(dose.kind)}
      tone="medication"
      title={dose.name}
      subtitle={
        <>
          <StyledText variant="caption">{details.join(' · ')}</StyledText>
          {dose.noteText ? <StyledText variant="caption">{dose.noteText}</StyledText> : null}
          {dose.takenText ? <StyledText variant="caption">{dose.takenText}</StyledText> : null}
          <SyncStateLabel state={syncState} />
        </>
      }
      trailing={<StatusBadge {...badge} />}
      aria-label={[
        dose.name,
        ...details,
        dose.noteText,
        dose.takenText || badge.label,
        SYNC_STATE_LABELS[syncState],
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}
