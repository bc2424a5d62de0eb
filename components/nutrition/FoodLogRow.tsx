import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { useRecordSyncState } from '../../lib/accounts/useRecords';
import type { FoodLogRecord } from '../../lib/nutrition/foodLogs';
import { formatGrams, joinDetails } from '../../lib/nutrition/formatFood';
import { formatClockTime } from '../../lib/time/formatTime';
import { SwipeToDelete } from '../records/SwipeToDelete';
import { SYNC_STATE_LABELS, SyncStateLabel } from '../records/SyncStateLabel';
import { useDeleteRecord } from '../records/useDeleteRecord';

import { FoodRow } from './FoodRow';

/** Opens the edit form, which has the visible Delete button. Inert for a read-only account. */
export function FoodLogRow({ log }: { log: FoodLogRecord }): ReactElement {
  const { isReadOnly } = useAccount();
  const syncState = useRecordSyncState('foodLogs', log.id);
  const deleteLog = useDeleteRecord('foodLogs', 'Removed from your diary');
  const row = (
    <FoodRow
      food={log}
      servings={log.servings}
      note={joinDetails(
        formatClockTime(log.loggedAt, log.utcOffsetMinutes),
        log.isLowTreatment && 'To treat a low',
        log.fiberG !== null && `Fibre\u00a0${formatGrams(log.fiberG * log.servings)}`,
        log.isEstimate && 'Estimate',
      )}
      status={<SyncStateLabel state={syncState} />}
      statusText={SYNC_STATE_LABELS[syncState]}
      onPress={isReadOnly ? undefined : () => router.push(`/nutrition/logs/${log.id}`)}
    />
  );
  return isReadOnly ? row : <SwipeToDelete onDelete={() => deleteLog(log)}>{row}</SwipeToDelete>;
}
