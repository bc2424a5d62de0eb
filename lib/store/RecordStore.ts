import type { StoreApi } from 'zustand/vanilla';

import type { DateRange, LocalDate } from '../time/localDate';

import type { Outbox } from './outbox';
import type {
  ChangeSet,
  CollectionName,
  ConfirmedRecord,
  OutboxEntry,
  RecordFields,
  Refusal,
  StoredRecord,
  TimeSeriesName,
} from './records';

export interface SyncPosition {
  epoch: string | null;
  cursor: string | null;
  /** The phone holds what Today needs. */
  hasRecentRecords: boolean;
  /** A download has reached the end of the member's history. */
  hasFullHistory: boolean;
}

export interface RecordStoreState {
  /** Loaded confirmed records with the outbox laid over them, in no particular order. */
  records: Partial<Record<CollectionName, readonly RecordFields[]>>;
  /** For each collection, the `YYYY-MM` from which every record is loaded. */
  loadedSince: Partial<Record<CollectionName, string>>;
  /** The `YYYY-MM` from which every collection is loaded at start-up. */
  initialMonth: string;
  outbox: Outbox;
  position: SyncPosition;
  unreadableNames: readonly string[];
}

export interface OperationOutcome {
  entry: OutboxEntry;
  refusal?: Refusal;
}

export interface RecordStore {
  state: StoreApi<RecordStoreState>;

  /**
   * Resolves once the change is on disk, and rejects if it cannot be written. An edit form passes
   * the `getRecordVersion` that it opened with as `baseVersion`, so that a version which arrives
   * while the form is open is not overwritten unseen.
   */
  saveRecord<Name extends CollectionName>(
    collection: Name,
    record: StoredRecord<Name>,
    options?: { baseVersion?: string },
  ): Promise<void>;
  /** To undo, save the deleted record again. */
  deleteRecord(collection: CollectionName, id: string): Promise<void>;

  /** Returns what is loaded: undated records, the last 7 days and each series' latest month at least. */
  getRecords<Name extends CollectionName>(collection: Name): readonly StoredRecord<Name>[];
  getRecordVersion(collection: CollectionName, id: string): string | undefined;
  /** Returns the server's version of a loaded record, without the outbox laid over it. */
  getConfirmedRecord(collection: CollectionName, id: string): ConfirmedRecord | undefined;
  /** Returns a date at or before the oldest record, loaded or not. */
  getOldestDate(collection: TimeSeriesName): LocalDate | undefined;
  loadRecordsInRange<Name extends TimeSeriesName>(
    collection: Name,
    range: DateRange,
  ): Promise<StoredRecord<Name>[]>;
  loadAllRecords<Name extends CollectionName>(
    collection: Name,
  ): Promise<readonly StoredRecord<Name>[]>;

  /** Queues a refused operation again, over the server's current version. */
  retryOperation(entry: OutboxEntry): Promise<void>;
  discardOperation(entry: OutboxEntry): Promise<void>;
  /** Clears `unreadableNames`, and removes the outbox entries among them. */
  dismissUnreadable(): Promise<void>;

  applyPush(outcomes: OperationOutcome[], changeSet: ChangeSet): Promise<void>;
  /** Saves the records, then `update` unless the cursor has moved from `requestedCursor`. */
  applyPull(
    changeSet: ChangeSet,
    requestedCursor: string | null,
    update: Partial<SyncPosition>,
  ): Promise<void>;
  /** Replaces confirmed records whatever their revisions, which restart in a new epoch. */
  applyRestore(changeSet: ChangeSet): Promise<void>;
  loadConfirmedRecords(): Promise<Map<CollectionName, ConfirmedRecord[]>>;
}
