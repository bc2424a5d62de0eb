import { createStore } from 'zustand/vanilla';

import type { Services } from '../services/Services';
import { DAY_MS, isDateInRange } from '../time/localDate';

import type { AccountStorage } from './accountStorage';
import {
  createPartitionCache,
  groupChangesByCollection,
  listStoredCollections,
  type PartitionCache,
} from './createPartitionCache';
import { createTaskQueue } from './createTaskQueue';
import {
  createOutboxEntry,
  getOutboxStorageName,
  isOutboxStorageName,
  listVisibleRecords,
  loadOutbox,
} from './outbox';
import {
  getRecordKey,
  type ChangeSet,
  type CollectionName,
  type OutboxEntry,
  type RecordFields,
  type StoredRecord,
} from './records';
import type { RecordStore, RecordStoreState, SyncPosition } from './RecordStore';

const POSITION_NAME = 'position';
/** Seven days, and one more because the local date can be a day behind UTC's. */
const INITIAL_DAY_COUNT = 8;
const VERSION_LENGTH = 12;
const EARLIEST_MONTH = '0000-01';
const NO_RECORDS: readonly RecordFields[] = [];
const INITIAL_POSITION: SyncPosition = {
  epoch: null,
  cursor: null,
  hasRecentRecords: false,
  hasFullHistory: false,
};

async function loadPosition(storage: AccountStorage): Promise<SyncPosition> {
  try {
    return (await storage.readValue<SyncPosition>(POSITION_NAME)) ?? INITIAL_POSITION;
  } catch {
    // No server has this epoch, so the next sync uploads what the phone has and pulls everything.
    return { ...INITIAL_POSITION, epoch: 'unreadable', hasRecentRecords: true };
  }
}

/** The store exists only after hydration, so nothing can be written before it. */
export async function openRecordStore(
  storage: AccountStorage,
  { clock, createId }: Pick<Services, 'clock' | 'createId'>,
): Promise<RecordStore> {
  const initialDate = new Date(clock.getNow().getTime() - INITIAL_DAY_COUNT * DAY_MS);
  const initialMonth = initialDate.toISOString().slice(0, 7);
  const { outbox: initialOutbox, unreadableNames } = await loadOutbox(storage);
  const initialPosition = await loadPosition(storage);
  const state = createStore<RecordStoreState>(() => ({
    records: {},
    loadedSince: {},
    initialMonth,
    outbox: initialOutbox,
    position: initialPosition,
    unreadableNames,
  }));
  const outbox = new Map(initialOutbox);
  const caches = new Map<CollectionName, PartitionCache>();
  const enqueueTask = createTaskQueue();

  async function savePosition(update: Partial<SyncPosition>): Promise<void> {
    const position = { ...state.getState().position, ...update };
    if (JSON.stringify(position) === JSON.stringify(state.getState().position)) return;
    await storage.writeValue(POSITION_NAME, position);
    state.setState({ position });
  }

  /** Restarts the download before anything can replace the unreadable partition. */
  async function handleUnreadable(name: string): Promise<void> {
    await savePosition({ cursor: null, hasFullHistory: false });
    state.setState((current) => ({ unreadableNames: [...current.unreadableNames, name] }));
  }

  async function getCache(collection: CollectionName): Promise<PartitionCache> {
    const openCache = caches.get(collection);
    if (openCache) return openCache;
    const cache = createPartitionCache(storage, collection, handleUnreadable);
    await cache.loadSince(initialMonth);
    caches.set(collection, cache);
    return cache;
  }

  /** Publishes the outbox and the given collections in one state change. */
  async function publishChanges(collections: Iterable<CollectionName>): Promise<void> {
    const records = { ...state.getState().records };
    for (const collection of new Set(collections)) {
      const cache = await getCache(collection);
      await cache.loadLatest(
        (record) => !record.isDeleted && !outbox.has(getRecordKey(collection, record.id)),
      );
      const visibleRecords = listVisibleRecords(collection, cache.getRecords(), outbox);
      const previousRecords = records[collection] ?? NO_RECORDS;
      const isUnchanged =
        visibleRecords.length === previousRecords.length &&
        visibleRecords.every((record, index) => record === previousRecords[index]);
      if (!isUnchanged) records[collection] = visibleRecords;
    }
    state.setState({ records, outbox: new Map(outbox) });
  }

  async function saveEntry(entry: OutboxEntry): Promise<void> {
    await storage.writeValue(getOutboxStorageName(entry), entry);
    outbox.set(getRecordKey(entry.collection, entry.id), entry);
  }

  async function removeEntry(entry: OutboxEntry): Promise<void> {
    await storage.removeValue(getOutboxStorageName(entry));
    outbox.delete(getRecordKey(entry.collection, entry.id));
  }

  function isCurrentEntry({ collection, id, version }: OutboxEntry): boolean {
    return outbox.get(getRecordKey(collection, id))?.version === version;
  }

  async function enqueueOperation(
    collection: CollectionName,
    id: string,
    data?: RecordFields,
    baseVersion?: string,
  ): Promise<void> {
    const cache = await getCache(collection);
    // A record with a natural key may already exist in a month that is not loaded.
    if (data?.localDate) await cache.loadMonth(data.localDate.slice(0, 7));
    const confirmedRecord = cache.getRecords().get(id);
    const version = createId().slice(-VERSION_LENGTH);
    const now = clock.getNow();
    await saveEntry(
      createOutboxEntry({
        outbox,
        collection,
        id,
        data,
        confirmedRecord,
        baseVersion,
        version,
        now,
      }),
    );
    await publishChanges([collection]);
  }

  async function writeChanges(
    changeSet: ChangeSet,
    ignoresRevision = false,
  ): Promise<CollectionName[]> {
    const groups = groupChangesByCollection(changeSet);
    for (const [collection, changes] of groups) {
      await (await getCache(collection)).applyChanges(changes, ignoresRevision);
    }
    return [...groups.keys()];
  }

  function loadSince(collection: CollectionName, month: string): Promise<void> {
    return enqueueTask(async () => {
      if (month >= (state.getState().loadedSince[collection] ?? initialMonth)) return;
      await (await getCache(collection)).loadSince(month);
      await publishChanges([collection]);
      state.setState(({ loadedSince }) => ({
        loadedSince: { ...loadedSince, [collection]: month },
      }));
    });
  }

  function getRecords<Name extends CollectionName>(name: Name): readonly StoredRecord<Name>[] {
    return (state.getState().records[name] ?? NO_RECORDS) as readonly StoredRecord<Name>[];
  }

  const getConfirmedRecord: RecordStore['getConfirmedRecord'] = (collection, id) =>
    caches.get(collection)?.getRecords().get(id);

  const pendingCollections = [...outbox.values()].map((entry) => entry.collection);
  await publishChanges([...listStoredCollections(storage), ...pendingCollections]);

  return {
    state,
    getRecords,
    getConfirmedRecord,

    saveRecord(collection, record, options) {
      const data = record as unknown as RecordFields;
      return enqueueTask(() => enqueueOperation(collection, data.id, data, options?.baseVersion));
    },

    deleteRecord: (collection, id) => enqueueTask(() => enqueueOperation(collection, id)),

    getRecordVersion: (collection, id) =>
      (outbox.get(getRecordKey(collection, id)) ?? getConfirmedRecord(collection, id))?.version,

    getOldestDate(collection) {
      const oldestMonth = caches.get(collection)?.getOldestMonth();
      const pendingDates = [...outbox.values()]
        .filter((entry) => entry.collection === collection)
        .map((entry) => entry.data?.localDate);
      return [oldestMonth && `${oldestMonth}-01`, ...pendingDates].sort()[0];
    },

    async loadRecordsInRange(collection, range) {
      await loadSince(collection, range.startDate.slice(0, 7));
      return getRecords(collection).filter((record) =>
        isDateInRange((record as unknown as Required<RecordFields>).localDate, range),
      );
    },

    async loadAllRecords(collection) {
      await loadSince(collection, EARLIEST_MONTH);
      return getRecords(collection);
    },

    retryOperation: (entry) =>
      enqueueTask(async () => {
        if (!isCurrentEntry(entry)) return;
        const confirmedVersion = getConfirmedRecord(entry.collection, entry.id)?.version;
        await enqueueOperation(entry.collection, entry.id, entry.data, confirmedVersion);
      }),

    discardOperation: (entry) =>
      enqueueTask(async () => {
        if (isCurrentEntry(entry)) await removeEntry(entry);
        await publishChanges([entry.collection]);
      }),

    dismissUnreadable: () =>
      enqueueTask(async () => {
        const currentNames = new Set([...outbox.values()].map(getOutboxStorageName));
        for (const name of state.getState().unreadableNames) {
          if (isOutboxStorageName(name) && !currentNames.has(name)) await storage.removeValue(name);
        }
        state.setState({ unreadableNames: [] });
      }),

    applyPush: (outcomes, changeSet) =>
      enqueueTask(async () => {
        await writeChanges(changeSet);
        for (const { entry, refusal } of outcomes) {
          // An edit made during the request has a new version and stays in the outbox.
          if (!isCurrentEntry(entry)) continue;
          await (refusal ? saveEntry({ ...entry, refusal }) : removeEntry(entry));
        }
        await publishChanges(outcomes.map(({ entry }) => entry.collection));
      }),

    applyPull: (changeSet, requestedCursor, update) =>
      enqueueTask(async () => {
        const collections = await writeChanges(changeSet);
        for (const collection of collections) caches.get(collection)?.evictUnrequested();
        await publishChanges(collections);
        if (state.getState().position.cursor === requestedCursor) await savePosition(update);
      }),

    applyRestore: (changeSet) =>
      enqueueTask(async () => publishChanges(await writeChanges(changeSet, true))),

    async loadConfirmedRecords() {
      await Promise.all([...caches.keys()].map((name) => loadSince(name, EARLIEST_MONTH)));
      return new Map([...caches].map(([name, cache]) => [name, [...cache.getRecords().values()]]));
    },
  };
}
