import type { RecordSet, Tombstone } from '../api/generated';

/** Every record type that the server registers is a collection; the app declares none itself. */
export type CollectionName = keyof RecordSet;

export interface RecordMetadata {
  id: string;
  /** Identifies one write of the record. */
  version: string;
  revision: number;
  modifiedAt: string;
  /** Every partition that the record has been in, the current one last. */
  partitions: string[];
}

/** A record as features read and save it: its id and fields, without sync metadata. */
export type StoredRecord<Name extends CollectionName> = Omit<
  NonNullable<RecordSet[Name]>[number],
  Exclude<keyof RecordMetadata, 'id'>
>;

/** The names of the collections whose records have a `localDate`. */
export type TimeSeriesName = {
  [Name in CollectionName]-?: StoredRecord<Name> extends { localDate: string } ? Name : never;
}[CollectionName];

/** What the generic store knows of any record's fields. */
export interface RecordFields {
  id: string;
  localDate?: string;
}

/** A record or tombstone as the server last reported it. */
export interface ConfirmedRecord extends RecordMetadata {
  isDeleted?: true;
}

export interface ChangeSet {
  records: RecordSet;
  tombstones?: Tombstone[];
}

export interface OutboxEntry {
  /** Position in the upload order. A later edit of the same record keeps it. */
  sequence: number;
  collection: CollectionName;
  id: string;
  version: string;
  modifiedAt: string;
  /** The versions that the member saw before this write. */
  baseVersions: string[];
  /** Absent for a deletion. */
  data?: RecordFields;
  /** Set once the server has refused the operation. */
  refusal?: Refusal;
}

export interface Refusal {
  code: string;
  message: string;
}

export type RecordSyncState = 'synced' | 'pending' | 'needs_attention';

export function getRecordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}
