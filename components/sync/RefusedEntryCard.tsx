import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import {
  describeRecord,
  getCollectionLabel,
  getEditRoute,
} from '../../lib/settings/describeRecord';
import type { OutboxEntry } from '../../lib/store/records';
import { useSaveAction } from '../app/useSaveAction';
import { ActionButton } from '../ui/ActionButton';
import { useConfirm } from '../ui/ConfirmDialog';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

function ConflictChoice({ entry }: { entry: OutboxEntry }): ReactElement {
  const { store } = useAccount();
  const profile = useProfile();
  const runSave = useSaveAction();
  const confirmedRecord = store.getConfirmedRecord(entry.collection, entry.id);
  const otherRecord = confirmedRecord?.isDeleted ? undefined : confirmedRecord;
  return (
    <>
      <Notice tone="warning" message="This was also changed on another phone. Which is right?" />
      <ListItem
        overline="On this phone"
        title={describeRecord(entry.collection, entry.data, profile)}
      />
      <ActionButton
        variant="secondary"
        label="Keep this phone’s"
        onPress={() => void runSave(() => store.retryOperation(entry))}
      />
      <ListItem
        overline="On the other phone"
        title={describeRecord(entry.collection, otherRecord, profile)}
      />
      <ActionButton
        variant="secondary"
        label="Keep the other phone’s"
        onPress={() => void runSave(() => store.discardOperation(entry))}
      />
    </>
  );
}

function RefusalChoice({ entry }: { entry: OutboxEntry }): ReactElement {
  const { store } = useAccount();
  const profile = useProfile();
  const confirm = useConfirm();
  const runSave = useSaveAction();
  const { collection, data, refusal } = entry;
  const retryEntry = (): void => void runSave(() => store.retryOperation(entry));

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: 'It is only on this phone, so it will be gone.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) await runSave(() => store.discardOperation(entry));
  }

  return (
    <>
      <StyledText isBold>{describeRecord(collection, data, profile)}</StyledText>
      <Notice tone="warning" message={refusal?.message} />
      <Row stacksWhenNarrow>
        <ActionButton flex variant="secondary" label="Discard" onPress={discardEntry} />
        {data && (
          <ActionButton
            flex
            label="Fix"
            onPress={() => router.push(getEditRoute(collection, data))}
          />
        )}
      </Row>
      <ActionButton variant="text" isCompact label="Send it again" onPress={retryEntry} />
    </>
  );
}

export function RefusedEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  return (
    <SurfaceCard>
      <StyledText variant="overline">{getCollectionLabel(entry.collection)}</StyledText>
      {entry.refusal?.code === 'conflict' ? (
        <ConflictChoice entry={entry} />
      ) : (
        <RefusalChoice entry={entry} />
      )}
    </SurfaceCard>
  );
}
