import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { mergeLoadStatuses, type LoadStatus } from '../../lib/accounts/loadStatus';
import { useAccount } from '../../lib/accounts/useAccount';
import { useRecords, useRecordsInRange } from '../../lib/accounts/useRecords';
import type { RecordFields, StoredRecord, TimeSeriesName } from '../../lib/store/records';
import { addLocalDays, type LocalDate } from '../../lib/time/localDate';
import { useToast } from '../ui/ToastHost';

const PAGE_DAY_COUNT = 90;
/** Includes records dated after today, which travel west produces. */
const LATEST_DATE = '9999-12-31';

export type HistoryRecord<Name extends TimeSeriesName> = StoredRecord<Name> &
  Required<RecordFields>;

/** The union of each collection's record. `StoredRecord` of a union keeps only the shared fields. */
export type QueryRecord<Name extends TimeSeriesName> = { [Key in Name]: StoredRecord<Key> }[Name];

export interface HistoryQuery<Name extends TimeSeriesName> {
  collection: Name;
  /** Its records are listed among those of `collection`. */
  secondCollection?: Name;
  /** `month` suits one record a day. Each row must then show its date. */
  grouping?: 'day' | 'month';
  /** The list starts with the records from this date on; older ones load on demand. */
  startDate: LocalDate;
  /** Must keep its identity between renders. */
  getInstant: (record: QueryRecord<Name>) => string;
  /** Selects a subset of the collection. Must keep its identity between renders. */
  matches?: (record: QueryRecord<Name>) => boolean;
}

export interface HistorySection<Name extends TimeSeriesName> {
  /** The day, or the first day of the month. */
  key: LocalDate;
  data: HistoryRecord<Name>[];
}

interface CollectionHistory<Name extends TimeSeriesName> {
  records: HistoryRecord<Name>[];
  loadStatus: LoadStatus;
  oldestDate: LocalDate;
  hasOlderRecords: boolean;
}

interface RecordHistory<Name extends TimeSeriesName> extends LoadStatus {
  /** Newest first, by section and within each section. */
  sections: HistorySection<Name>[];
  hasOlderRecords: boolean;
  isLoadingOlder: boolean;
  loadOlderRecords: () => Promise<void>;
  getCollection: (record: HistoryRecord<Name>) => Name;
}

const matchAll = (): boolean => true;

function groupRecords<Name extends TimeSeriesName>(
  records: HistoryRecord<Name>[],
  getInstant: HistoryQuery<Name>['getInstant'],
  grouping: HistoryQuery<Name>['grouping'],
): HistorySection<Name>[] {
  const recordsByDate = new Map<LocalDate, HistoryRecord<Name>[]>();
  const newestFirst = records
    .map((record) => ({ record, instantMs: Date.parse(getInstant(record)) }))
    .sort((first, second) => second.instantMs - first.instantMs);
  for (const { record } of newestFirst) {
    const sectionDate =
      grouping === 'month' ? `${record.localDate.slice(0, 7)}-01` : record.localDate;
    const sectionRecords = recordsByDate.get(sectionDate) ?? [];
    sectionRecords.push(record);
    recordsByDate.set(sectionDate, sectionRecords);
  }
  return Array.from(recordsByDate, ([key, data]) => ({ key, data })).sort((first, second) =>
    first.key < second.key ? 1 : -1,
  );
}

function useCollectionHistory<Name extends TimeSeriesName>(
  collection: Name,
  startDate: LocalDate,
  matches: (record: StoredRecord<Name>) => boolean,
): CollectionHistory<Name> {
  const { store } = useAccount();
  const { records, ...loadStatus } = useRecordsInRange(collection, {
    startDate,
    endDate: LATEST_DATE,
  });
  const loadedRecords = useRecords(collection) as HistoryRecord<Name>[];
  const loadedSince = useStore(
    store.state,
    (state) => state.loadedSince[collection] ?? state.initialMonth,
  );
  const oldestDate = store.getOldestDate(collection) ?? LATEST_DATE;
  const hasOlderRecords =
    oldestDate.slice(0, 7) < loadedSince ||
    loadedRecords.some((record) => record.localDate < startDate && matches(record));
  return { records: records as HistoryRecord<Name>[], loadStatus, oldestDate, hasOlderRecords };
}

export function useRecordHistory<Name extends TimeSeriesName>({
  collection,
  secondCollection = collection,
  startDate: initialStartDate,
  getInstant,
  matches = matchAll,
  grouping,
}: HistoryQuery<Name>): RecordHistory<Name> {
  const { store } = useAccount();
  const showToast = useToast();
  const [extendedStartDate, setExtendedStartDate] = useState(LATEST_DATE);
  const [isLoadingOlder, setIsLoadingOlder] = useState(false);
  const startDate = extendedStartDate < initialStartDate ? extendedStartDate : initialStartDate;
  const first = useCollectionHistory(collection, startDate, matches);
  const second = useCollectionHistory(secondCollection, startDate, matches);
  // The set removes the duplicates that arise when both are the same collection.
  const sections = useMemo(
    () =>
      groupRecords(
        [...new Set([...first.records, ...second.records])].filter(matches),
        getInstant,
        grouping,
      ),
    [first.records, getInstant, grouping, matches, second.records],
  );
  const secondRecords = useMemo(() => new Set(second.records), [second.records]);
  const [oldestDate] = [first.oldestDate, second.oldestDate].sort();

  /** Skips empty pages, so that one request always ends with a record or at the start of history. */
  async function loadOlderRecords(): Promise<void> {
    setIsLoadingOlder(true);
    try {
      let pageStartDate = startDate;
      let hasMatch = false;
      while (!hasMatch && pageStartDate > oldestDate) {
        const endDate = addLocalDays(pageStartDate, -1);
        pageStartDate = addLocalDays(pageStartDate, -PAGE_DAY_COUNT);
        for (const name of new Set([collection, secondCollection])) {
          const records = await store.loadRecordsInRange(name, {
            startDate: pageStartDate,
            endDate,
          });
          hasMatch ||= records.some(matches);
        }
      }
      setExtendedStartDate(pageStartDate);
      if (!hasMatch) showToast({ kind: 'info', message: 'There is nothing older.' });
    } catch {
      showToast({ kind: 'error', message: 'We could not open older entries. Please try again.' });
    }
    setIsLoadingOlder(false);
  }

  return {
    sections,
    ...mergeLoadStatuses(first.loadStatus, second.loadStatus),
    hasOlderRecords: first.hasOlderRecords || second.hasOlderRecords,
    isLoadingOlder,
    loadOlderRecords,
    getCollection: (record) => (secondRecords.has(record) ? secondCollection : collection),
  };
}
