import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import {
  getRecordKey,
  type CollectionName,
  type RecordFields,
  type RecordSyncState,
  type StoredRecord,
  type TimeSeriesName,
} from '../store/records';
import { isDateInRange, type DateRange, type LocalDate } from '../time/localDate';

import type { LoadStatus } from './loadStatus';
import { useAccount } from './useAccount';

const EARLIEST_DATE = '0000-01-01';

/**
 * Returns the loaded records, unordered: all of an undated collection; of a time series, at least
 * the last 7 days and the latest record of each series.
 */
export function useRecords<Name extends CollectionName>(
  collection: Name,
): readonly StoredRecord<Name>[] {
  const { store } = useAccount();
  return useStore(store.state, () => store.getRecords(collection));
}

/** Loads the records from `startDate` on. A null `startDate` loads nothing. */
function useLoadStatus(collection: CollectionName, startDate: LocalDate | null): LoadStatus {
  const { store } = useAccount();
  const isLoaded = useStore(
    store.state,
    (state) =>
      startDate === null ||
      startDate.slice(0, 7) >= (state.loadedSince[collection] ?? state.initialMonth),
  );
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (isLoaded || hasFailed || startDate === null) return;
    store
      .loadRecordsInRange(collection as TimeSeriesName, { startDate, endDate: startDate })
      .catch(() => setHasFailed(true));
  }, [store, collection, startDate, isLoaded, hasFailed]);
  const retry = useCallback(() => setHasFailed(false), []);
  return { isLoading: !isLoaded && !hasFailed, hasError: !isLoaded && hasFailed, retry };
}

/** `records` is unordered, and incomplete while `isLoading`. */
export function useRecordsInRange<Name extends TimeSeriesName>(
  collection: Name,
  { startDate, endDate }: DateRange,
): LoadStatus & { records: StoredRecord<Name>[] } {
  const loadedRecords = useRecords(collection);
  const records = useMemo(
    () =>
      loadedRecords.filter((record) =>
        isDateInRange((record as unknown as Required<RecordFields>).localDate, {
          startDate,
          endDate,
        }),
      ),
    [loadedRecords, startDate, endDate],
  );
  return { records, ...useLoadStatus(collection, startDate) };
}

/** Searches older months only if the record is not among the loaded ones. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): LoadStatus & { record: StoredRecord<Name> | undefined } {
  const { store } = useAccount();
  const record = useRecords(collection).find(
    (candidate) => (candidate as unknown as RecordFields).id === id,
  );
  const isKnown = store.getRecordVersion(collection, id) !== undefined;
  return { record, ...useLoadStatus(collection, isKnown ? null : EARLIEST_DATE) };
}

export function useRecordSyncState(collection: CollectionName, id: string): RecordSyncState {
  return useStore(useAccount().store.state, ({ outbox }) => {
    const entry = outbox.get(getRecordKey(collection, id));
    if (!entry) return 'synced';
    return entry.refusal ? 'needs_attention' : 'pending';
  });
}

/** False while a new phone is still downloading older records. */
export function useHasFullHistory(): boolean {
  return useStore(useAccount().store.state, ({ position }) => position.hasFullHistory);
}
