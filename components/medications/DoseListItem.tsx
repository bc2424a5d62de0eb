import type { ReactElement } from 'react';

import { useRecordSyncState } from '../../lib/accounts/useRecords';
import { describeDoseItem } from '../../lib/medications/describeDose';
import type { DoseItem } from '../../lib/medications/doseHistory';
import { SYNC_STATE_LABELS, SyncStateLabel } from '../records/SyncStateLabel';
import { ListItem } from '../ui/ListItem';
import { StatusBadge } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';
import { DOSE_BADGES, getKindIcon } from './doseAppearance';

interface DoseListItemProps {
  item: DoseItem;
  /** Replaces the schedule's wall-clock time. */
  timeText?: string;
  onPress?: () => void;
}

export function DoseListItem({ item, timeText, onPress }: DoseListItemProps): ReactElement {
  const syncState = useRecordSyncState('doseLogs', item.log?.id ?? item.key);
  const dose = describeDoseItem(item);
  const badge = DOSE_BADGES[item.status];
  const details = [dose.amountText, timeText ?? dose.timeText].filter(Boolean);
  return (
    <ListItem
      icon={getKindIcon(dose.kind)}
      tone="medication"
      title={dose.name}
      subtitle={
        <>
          <StyledText variant="caption">{details.join(' · ')}</StyledText>
          {dose.takenText ? <StyledText variant="caption">{dose.takenText}</StyledText> : null}
          <SyncStateLabel state={syncState} />
        </>
      }
      trailing={<StatusBadge {...badge} />}
      aria-label={[
        dose.name,
        ...details,
        dose.takenText || badge.label,
        SYNC_STATE_LABELS[syncState],
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    />
  );
}
