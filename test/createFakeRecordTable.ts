import type { OperationRequest } from '../lib/api/generated';
import type { CollectionName, StoredRecord } from '../lib/store/records';

const STRICT_COLLECTIONS = ['medications', 'doseLogs'];

export type RecordFixtures = { [Name in CollectionName]?: StoredRecord<Name>[] };

interface Row {
  collection: string;
  metadata: { id: string; version: string; revision: number; modifiedAt: string; partitions: any };
  data?: any;
}

function serializeRows(rows: Row[]) {
  const records: Record<string, object[]> = {};
  const tombstones: object[] = [];
  for (const { collection, metadata, data } of rows) {
    if (data) (records[collection] ??= []).push({ ...data, ...metadata });
    else tombstones.push({ collection, ...metadata });
  }
  return { records, tombstones };
}

/** The sync protocol's rules for one member, without field validation or merge hooks. */
export function createFakeRecordTable() {
  let rows = new Map<string, Row>();
  let revision = 0;

  function writeRow({ collection, id, version, modifiedAt, data }: OperationRequest) {
    const key = `${collection}/${id}`;
    const { localDate, type } = (data ?? {}) as Record<string, string | undefined>;
    const partition = localDate && `${type ? `${type}:` : ''}${localDate.slice(0, 7)}`;
    const previousPartitions: string[] = rows.get(key)?.metadata.partitions ?? [];
    const partitions = partition
      ? [...previousPartitions.filter((name) => name !== partition), partition]
      : previousPartitions;
    revision += 1;
    rows.delete(key);
    rows.set(key, {
      collection,
      data,
      metadata: { id, version, revision, modifiedAt, partitions },
    });
  }

  function applyOperation(operation: OperationRequest, isRestore: boolean) {
    const message = table.getRefusal(operation);
    if (message) return { status: 'refused', error: { code: 'invalid', message } };
    const stored = rows.get(`${operation.collection}/${operation.id}`)?.metadata;
    if (stored?.version === operation.version) return { status: 'applied' };
    if (stored && STRICT_COLLECTIONS.includes(operation.collection) && !isRestore) {
      if (!operation.baseVersions?.includes(stored.version)) {
        return { status: 'refused', error: { code: 'conflict', message: 'Changed elsewhere.' } };
      }
    } else if (
      stored &&
      stored.modifiedAt + stored.version > operation.modifiedAt + operation.version
    ) {
      return { status: 'superseded' };
    }
    writeRow(operation);
    return { status: 'applied' };
  }

  const table = {
    epoch: 'epoch0',
    pageSize: 2000,
    /** Replace it to refuse operations: return the reason. */
    getRefusal: (_operation: OperationRequest): string | undefined => undefined,

    /** Writes records as another phone would. */
    addRecords(fixtures: RecordFixtures, modifiedAt = '2020-01-01T00:00:00.000Z') {
      for (const [collection, records] of Object.entries(fixtures)) {
        for (const data of records as any[]) {
          const version = `seed${revision}`;
          writeRow({ collection, id: data.id, action: 'upsert', version, modifiedAt, data } as any);
        }
      }
    },

    listRecords<Name extends CollectionName>(collection: Name): StoredRecord<Name>[] {
      return [...rows.values()]
        .filter((row) => row.collection === collection && row.data)
        .map((row) => row.data);
    },

    /** Returns a function that restores the current rows under a new epoch. */
    createBackup() {
      const [savedRows, savedRevision] = [new Map(rows), revision];
      return () => {
        [rows, revision] = [new Map(savedRows), savedRevision];
        table.epoch = `restored-${table.epoch}`;
      };
    },

    pushOperations(operations: OperationRequest[], isRestore = false) {
      const results = operations.map((operation) => applyOperation(operation, isRestore));
      const namedRows = operations.flatMap(
        ({ collection, id }) => rows.get(`${collection}/${id}`) ?? [],
      );
      return { epoch: table.epoch, results, ...serializeRows(namedRows) };
    },

    pullChanges(cursor?: string) {
      const startRevision = Number(cursor?.split(':')[1] ?? 0);
      const newerRows = [...rows.values()].filter((row) => row.metadata.revision > startRevision);
      const page = newerRows.slice(0, table.pageSize);
      return {
        epoch: table.epoch,
        cursor: `${table.epoch}:${page.at(-1)?.metadata.revision ?? startRevision}`,
        hasMore: newerRows.length > page.length,
        ...serializeRows(page),
      };
    },

    getRecentRecords: () => ({
      records: serializeRows([...rows.values()].slice(-table.pageSize)).records,
    }),
  };
  return table;
}
