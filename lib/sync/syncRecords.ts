import { getErrorCode } from '../api/apiFailure';
import type { ApiClient } from '../api/createApiClient';
import {
  getRecentRecords,
  pullChanges,
  pushOperations,
  type OperationRequest,
} from '../api/generated';
import { omitMetadata } from '../store/outbox';
import type { OutboxEntry } from '../store/records';
import type { RecordStore } from '../store/RecordStore';

const MAX_BATCH_SIZE = 500;
const EPOCH_CHANGED = 'epoch_changed';

class EpochChangedError extends Error {}

function createOperation(entry: Omit<OutboxEntry, 'sequence'>): OperationRequest {
  const { collection, id, version, modifiedAt, baseVersions, data } = entry;
  const action = data ? 'upsert' : 'delete';
  return { collection, id, action, version, modifiedAt, baseVersions, data: data && { ...data } };
}

export function listPendingEntries(store: RecordStore): OutboxEntry[] {
  return [...store.state.getState().outbox.values()].filter((entry) => !entry.refusal);
}

async function pushOutbox(store: RecordStore, client: ApiClient): Promise<void> {
  for (;;) {
    const entries = listPendingEntries(store).slice(0, MAX_BATCH_SIZE);
    if (entries.length === 0) return;
    const epoch = store.state.getState().position.epoch ?? undefined;
    const { data } = await pushOperations({
      client,
      body: { epoch, operations: entries.map(createOperation) },
    });
    const outcomes = entries.map((entry, index) => {
      const { error } = data.results[index];
      const message = error && (Object.values(error.fields ?? {})[0] ?? error.message);
      return { entry, refusal: error && { code: error.code, message: String(message) } };
    });
    await store.applyPush(outcomes, data);
  }
}

/** Resolves to whether the phone has reached the end of the member's history. */
async function pullPage(store: RecordStore, client: ApiClient): Promise<boolean> {
  const { cursor, epoch } = store.state.getState().position;
  const { data } = await pullChanges({ client, query: { cursor: cursor ?? undefined } });
  if (epoch !== null && epoch !== data.epoch) throw new EpochChangedError();
  // Revisions mean nothing without their epoch, so it reaches the disk before any record.
  if (epoch === null) await store.applyPull({ records: {} }, cursor, { epoch: data.epoch });
  const completion = data.hasMore ? {} : { hasRecentRecords: true, hasFullHistory: true };
  await store.applyPull(data, cursor, { cursor: data.cursor, ...completion });
  return !data.hasMore && store.state.getState().position.cursor === data.cursor;
}

async function pullRecentRecords(store: RecordStore, client: ApiClient): Promise<void> {
  const { cursor } = store.state.getState().position;
  const { data } = await getRecentRecords({ client });
  await store.applyPull(data, cursor, { hasRecentRecords: true });
}

/** After a database restore, gives the server back what it lost and restarts the download. */
async function restoreRecords(store: RecordStore, client: ApiClient): Promise<void> {
  const operations = [...(await store.loadConfirmedRecords())].flatMap(([collection, records]) =>
    records.map((record) =>
      createOperation({
        ...record,
        collection,
        baseVersions: [],
        data: record.isDeleted ? undefined : omitMetadata(record),
      }),
    ),
  );
  const { epoch } = (await pullChanges({ client })).data;
  for (let index = 0; index < operations.length; index += MAX_BATCH_SIZE) {
    const batch = operations.slice(index, index + MAX_BATCH_SIZE);
    const body = { epoch, isRestore: true, operations: batch };
    await store.applyRestore((await pushOperations({ client, body })).data);
  }
  const { cursor } = store.state.getState().position;
  await store.applyPull({ records: {} }, cursor, { epoch, cursor: null, hasFullHistory: false });
}

async function exchangeChanges(store: RecordStore, client: ApiClient): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    // Pushing between pages keeps a long download from delaying a new record.
    if (store.state.getState().position.epoch !== null) await pushOutbox(store, client);
    isComplete = (await pullPage(store, client)) && listPendingEntries(store).length === 0;
    if (!store.state.getState().position.hasRecentRecords) await pullRecentRecords(store, client);
  }
}

/** Uploads the outbox and downloads every change. Calls for one store must not overlap. */
export async function syncRecords(store: RecordStore, client: ApiClient): Promise<void> {
  try {
    await exchangeChanges(store, client);
  } catch (error) {
    if (!(error instanceof EpochChangedError) && getErrorCode(error) !== EPOCH_CHANGED) throw error;
    await restoreRecords(store, client);
    await exchangeChanges(store, client);
  }
}
