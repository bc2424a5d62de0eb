import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../lib/accounts/useAccount';
import { useHasFullHistory } from '../../lib/accounts/useRecords';
import { describeSyncSummary, useSyncSummary } from '../../lib/accounts/useSyncSummary';
import { getRecordKey } from '../../lib/store/records';
import { formatTimeOfDay } from '../../lib/time/formatTime';
import { getZonedTimeOfDay } from '../../lib/time/timeZone';
import { useTimeZone } from '../../lib/time/useClock';
import { useSaveAction } from '../app/useSaveAction';
import { ActionButton } from '../ui/ActionButton';
import { Drawing } from '../ui/Drawing';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { RefusedEntryCard } from './RefusedEntryCard';
import { getSyncAppearance } from './syncAppearance';

/** Resolving one brings the next into view. */
const MAX_VISIBLE_REFUSALS = 20;

function useStatusDetail(isOnline: boolean): string {
  const { lastFailure, lastSyncedAt } = useStore(useAccount().sync.state);
  const hasFullHistory = useHasFullHistory();
  const timeZone = useTimeZone();
  if (!isOnline)
    return 'You are offline. Entries are safe on this phone and sync when you are back.';
  if (lastFailure) return 'Your entries are safe on this phone. We keep trying.';
  if (!hasFullHistory) return 'Older records are still downloading.';
  if (!lastSyncedAt) return 'Checking for changes.';
  return `Last synced at ${formatTimeOfDay(getZonedTimeOfDay(lastSyncedAt, timeZone))}.`;
}

export function SyncScreen(): ReactElement {
  const { profileStore, store, sync } = useAccount();
  const summary = useSyncSummary();
  const statusDetail = useStatusDetail(summary.isOnline);
  const runSave = useSaveAction();
  const isSyncing = useStore(sync.state, (state) => state.isSyncing);
  const profileRefusal = useStore(profileStore.state, (state) => state.refusalMessage);
  const outbox = useStore(store.state, (state) => state.outbox);
  const refusedEntries = [...outbox.values()].filter((entry) => entry.refusal);

  return (
    <PageContainer title="Sync">
      <SurfaceCard gap="md">
        <Stack align="center" gap="xs">
          <Drawing name={getSyncAppearance(summary).drawing} />
          <StyledText variant="subtitle" align="center">
            {describeSyncSummary(summary)}
          </StyledText>
          <StyledText color="textSecondary" align="center">
            {statusDetail}
          </StyledText>
        </Stack>
        <ActionButton
          variant="secondary"
          icon="sync"
          label="Sync now"
          isLoading={isSyncing}
          isDisabled={!summary.isOnline}
          onPress={() => void sync.syncNow()}
        />
      </SurfaceCard>
      {summary.isStorageFailing && (
        <Notice
          tone="warning"
          title="We could not write to this phone"
          message="Free up some space, then sync again. What you have saved is still here."
        />
      )}
      {summary.hasUnreadableData && (
        <Notice
          tone="warning"
          title="Some saved data could not be read"
          message="Everything that had synced downloads again by itself. Check your latest entries, and add any that are missing."
          action={{ label: 'Got it', onPress: () => void runSave(store.dismissUnreadable) }}
        />
      )}
      {profileRefusal && (
        <Notice
          tone="warning"
          title="A setting was not changed"
          message={profileRefusal}
          action={{ label: 'Dismiss', onPress: () => void runSave(profileStore.dismissRefusal) }}
        />
      )}
      {refusedEntries.slice(0, MAX_VISIBLE_REFUSALS).map((entry) => (
        <RefusedEntryCard key={getRecordKey(entry.collection, entry.id)} entry={entry} />
      ))}
      {refusedEntries.length === 0 && (
        <ListCard>
          <ListItem
            icon="phone-portrait"
            title="Saved on this phone first"
            subtitle="You can log anywhere, with or without a signal"
          />
          <ListItem
            icon="cloud"
            tone="activity"
            title="Then copied to your account"
            subtitle="Sign in on a new phone, and your records come with you"
          />
        </ListCard>
      )}
    </PageContainer>
  );
}
