import type { AccountStorage } from './accountStorage';
import type { ChangeSet, CollectionName, ConfirmedRecord } from './records';

const NAME_PREFIX = 'records/';
/** Holds the records of a collection that is not a time series, and tombstones without a date. */
const UNDATED_PARTITION = 'all';

type Partition = ReadonlyMap<string, ConfirmedRecord>;

/** The confirmed records of one collection: stored by partition, and loaded on demand. */
export interface PartitionCache {
  /** Loads the undated partition and every month from `month` (`YYYY-MM`) on. */
  loadSince(month: string): Promise<void>;
  loadMonth(month: string): Promise<void>;
  /** For each series, loads back from the newest partition to one with a record that `isVisible`. */
  loadLatest(isVisible: (record: ConfirmedRecord) => boolean): Promise<void>;
  /** Drops partitions that only a download loaded. Follow it with `loadLatest`. */
  evictUnrequested(): void;
  /** Returns the loaded records and tombstones by id. */
  getRecords(): ReadonlyMap<string, ConfirmedRecord>;
  /** Writes the changes to disk. Without `ignoresRevision`, only higher revisions apply. */
  applyChanges(changes: ConfirmedRecord[], ignoresRevision: boolean): Promise<void>;
  /** Returns the oldest stored month, loaded or not. */
  getOldestMonth(): string | undefined;
}

export function listStoredCollections(storage: AccountStorage): CollectionName[] {
  const directories = storage.listDirectories().filter((name) => name.startsWith(NAME_PREFIX));
  return directories.map((name) => name.slice(NAME_PREFIX.length, -1) as CollectionName);
}

export function groupChangesByCollection(
  changeSet: ChangeSet,
): Map<CollectionName, ConfirmedRecord[]> {
  const groups = new Map<CollectionName, ConfirmedRecord[]>();
  for (const [collection, records] of Object.entries(changeSet.records)) {
    if (records.length > 0) groups.set(collection as CollectionName, [...records]);
  }
  for (const { collection, ...metadata } of changeSet.tombstones ?? []) {
    const changes = groups.get(collection as CollectionName) ?? [];
    changes.push({ ...metadata, isDeleted: true });
    groups.set(collection as CollectionName, changes);
  }
  return groups;
}

// A dated partition is named `2027-01`, or `weight:2027-01` in a collection with several series.
const getMonth = (partitionName: string): string => partitionName.slice(-7);
const getSeries = (partitionName: string): string => partitionName.slice(0, -7);

/** The caller runs the methods one at a time. */
export function createPartitionCache(
  storage: AccountStorage,
  collection: CollectionName,
  handleUnreadable: (storageName: string) => Promise<void>,
): PartitionCache {
  const storagePrefix = `${NAME_PREFIX}${collection}/`;
  const loadedPartitions = new Map<string, Partition>();
  const unreadableNames = new Set<string>();
  let earliestRequestedMonth = '9999-12';
  let namesBySeries: Map<string, string[]> | undefined;
  let mergedRecords: Map<string, ConfirmedRecord> | undefined;

  /** Returns each series' stored partition names, newest first. */
  function getNamesBySeries(): Map<string, string[]> {
    if (namesBySeries) return namesBySeries;
    namesBySeries = new Map();
    for (const storageName of storage.listNames(storagePrefix).sort().reverse()) {
      const name = storageName.slice(storagePrefix.length);
      if (name === UNDATED_PARTITION) continue;
      const names = namesBySeries.get(getSeries(name)) ?? [];
      names.push(name);
      namesBySeries.set(getSeries(name), names);
    }
    return namesBySeries;
  }

  function listNamesSince(month: string): string[] {
    return [...getNamesBySeries().values()].flatMap((names) => {
      const olderIndex = names.findIndex((name) => getMonth(name) < month);
      return olderIndex === -1 ? names : names.slice(0, olderIndex);
    });
  }

  function setPartition(name: string, partition: Partition): void {
    loadedPartitions.set(name, partition);
    mergedRecords = undefined;
  }

  async function readPartition(name: string): Promise<Partition> {
    try {
      const records = await storage.readValue<ConfirmedRecord[]>(storagePrefix + name);
      return new Map(records?.map((record) => [record.id, record]));
    } catch {
      if (!unreadableNames.has(name)) await handleUnreadable(storagePrefix + name);
      unreadableNames.add(name);
      return new Map();
    }
  }

  async function loadPartitions(names: Iterable<string>): Promise<void> {
    for (const name of names) {
      if (!loadedPartitions.has(name)) setPartition(name, await readPartition(name));
    }
  }

  async function savePartition(name: string, partition: Partition): Promise<void> {
    if (partition.size === 0) await storage.removeValue(storagePrefix + name);
    else await storage.writeValue(storagePrefix + name, [...partition.values()]);
    setPartition(name, partition);
    namesBySeries = undefined;
  }

  function getRecords(): ReadonlyMap<string, ConfirmedRecord> {
    if (mergedRecords) return mergedRecords;
    mergedRecords = new Map();
    for (const partition of loadedPartitions.values()) {
      for (const record of partition.values()) {
        // A crash in the middle of a move leaves two copies until the change is applied again.
        const otherCopy = mergedRecords.get(record.id);
        if (!otherCopy || otherCopy.revision < record.revision)
          mergedRecords.set(record.id, record);
      }
    }
    return mergedRecords;
  }

  return {
    getRecords,

    getOldestMonth: () => listNamesSince('').map(getMonth).sort()[0],

    async loadSince(month) {
      await loadPartitions([UNDATED_PARTITION, ...listNamesSince(month)]);
      if (month < earliestRequestedMonth) earliestRequestedMonth = month;
    },

    loadMonth: (month) =>
      loadPartitions(listNamesSince(month).filter((name) => getMonth(name) === month)),

    async loadLatest(isVisible) {
      for (const names of getNamesBySeries().values()) {
        for (const name of names) {
          await loadPartitions([name]);
          if ([...(loadedPartitions.get(name)?.values() ?? [])].some(isVisible)) break;
        }
      }
    },

    evictUnrequested() {
      for (const name of loadedPartitions.keys()) {
        if (name === UNDATED_PARTITION || getMonth(name) >= earliestRequestedMonth) continue;
        loadedPartitions.delete(name);
        mergedRecords = undefined;
      }
    },

    async applyChanges(changes, ignoresRevision) {
      await loadPartitions([UNDATED_PARTITION, ...changes.flatMap((change) => change.partitions)]);
      const knownRecords = getRecords();
      const drafts = new Map<string, Map<string, ConfirmedRecord>>();
      const gainingNames = new Set<string>();
      function getDraft(name: string): Map<string, ConfirmedRecord> {
        const draft = drafts.get(name) ?? new Map(loadedPartitions.get(name));
        drafts.set(name, draft);
        return draft;
      }

      for (const change of changes) {
        const knownRevision = knownRecords.get(change.id)?.revision ?? -1;
        if (!ignoresRevision && change.revision < knownRevision) continue;
        const targetName = change.partitions.at(-1) ?? UNDATED_PARTITION;
        if (ignoresRevision || change.revision > knownRevision) {
          getDraft(targetName).set(change.id, change);
          gainingNames.add(targetName);
        }
        for (const [name, partition] of loadedPartitions) {
          if (name !== targetName && partition.has(change.id)) getDraft(name).delete(change.id);
        }
      }

      // Partitions that gain a record are written first, so that a moved record stays on disk.
      for (const name of new Set([...gainingNames, ...drafts.keys()])) {
        await savePartition(name, getDraft(name));
      }
    },
  };
}
