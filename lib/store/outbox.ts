import type { AccountStorage } from './accountStorage';
import {
  getRecordKey,
  type CollectionName,
  type ConfirmedRecord,
  type OutboxEntry,
  type RecordFields,
} from './records';

const NAME_PREFIX = 'outbox/';
const MAX_BASE_VERSION_COUNT = 100;

/** At most one entry a record, by record key. Each entry is one storage value. */
export type Outbox = ReadonlyMap<string, OutboxEntry>;

export function getOutboxStorageName({ collection, id }: OutboxEntry): string {
  return NAME_PREFIX + getRecordKey(collection, id);
}

export function isOutboxStorageName(name: string): boolean {
  return name.startsWith(NAME_PREFIX);
}

export async function loadOutbox(
  storage: AccountStorage,
): Promise<{ outbox: Outbox; unreadableNames: string[] }> {
  const entries: OutboxEntry[] = [];
  const unreadableNames: string[] = [];
  for (const name of storage.listNames(NAME_PREFIX)) {
    const entry = await storage.readValue<OutboxEntry>(name).catch(() => undefined);
    if (entry) entries.push(entry);
    else unreadableNames.push(name);
  }
  entries.sort((left, right) => left.sequence - right.sequence);
  const outbox = new Map(entries.map((entry) => [getRecordKey(entry.collection, entry.id), entry]));
  return { outbox, unreadableNames };
}

/** Returns the record's own fields, without the metadata that a confirmed record carries. */
export function omitMetadata(record: RecordFields & Partial<ConfirmedRecord>): RecordFields {
  const { version, revision, modifiedAt, partitions, isDeleted, ...fields } = record;
  return fields;
}

interface EntryParameters {
  outbox: Outbox;
  collection: CollectionName;
  id: string;
  data?: RecordFields;
  confirmedRecord?: ConfirmedRecord;
  /** The version that the member saw. Defaults to the confirmed one. */
  baseVersion?: string;
  version: string;
  now: Date;
}

export function createOutboxEntry(parameters: EntryParameters): OutboxEntry {
  const { outbox, collection, id, data, confirmedRecord, version, now } = parameters;
  const previousEntry = outbox.get(getRecordKey(collection, id));
  const baseVersion = parameters.baseVersion ?? (previousEntry ? null : confirmedRecord?.version);
  // The server may hold any earlier version of this entry, because a reply can be lost.
  const baseVersions = [
    ...(previousEntry ? [...previousEntry.baseVersions, previousEntry.version] : []),
    ...(baseVersion ? [baseVersion] : []),
  ];
  if (baseVersions.length > MAX_BASE_VERSION_COUNT) {
    baseVersions.splice(1, baseVersions.length - MAX_BASE_VERSION_COUNT);
  }
  // Later than every version that this phone knows, so a slow clock loses no edit.
  const modifiedAtMs = Math.max(
    now.getTime(),
    ...[previousEntry, confirmedRecord].map((known) =>
      known ? Date.parse(known.modifiedAt) + 1 : 0,
    ),
  );
  return {
    sequence: previousEntry?.sequence ?? ([...outbox.values()].at(-1)?.sequence ?? 0) + 1,
    collection,
    id,
    version,
    modifiedAt: new Date(modifiedAtMs).toISOString(),
    baseVersions,
    data: data && omitMetadata(data),
  };
}

/** Lays the outbox over the confirmed records. A refused deletion leaves its record visible. */
export function listVisibleRecords(
  collection: CollectionName,
  confirmedRecords: ReadonlyMap<string, ConfirmedRecord>,
  outbox: Outbox,
): RecordFields[] {
  const overriddenIds = new Set<string>();
  const records: RecordFields[] = [];
  for (const entry of outbox.values()) {
    if (entry.collection !== collection) continue;
    if (entry.data) records.push(entry.data);
    if (entry.data || !entry.refusal) overriddenIds.add(entry.id);
  }
  for (const record of confirmedRecords.values()) {
    if (!record.isDeleted && !overriddenIds.has(record.id)) records.push(record);
  }
  return records;
}
