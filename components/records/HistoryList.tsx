import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/accounts/useAccount';
import { useHasFullHistory } from '../../lib/accounts/useRecords';
import type { TimeSeriesName } from '../../lib/store/records';
import { spacing } from '../../lib/theme/tokens';
import { formatLocalDate, formatRelativeDate } from '../../lib/time/formatTime';
import { useToday } from '../../lib/time/useClock';
import { ActionButton } from '../ui/ActionButton';
import { ErrorState } from '../ui/ErrorState';
import { pageStyles } from '../ui/pageStyles';
import { SectionLabel } from '../ui/SectionLabel';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { HistoryRow, type RecordDescription } from './HistoryRow';
import { useDeleteRecord } from './useDeleteRecord';
import {
  useRecordHistory,
  type HistorySection,
  type HistoryQuery,
  type HistoryRecord,
  type QueryRecord,
} from './useRecordHistory';

interface HistoryListProps<Name extends TimeSeriesName> extends HistoryQuery<Name> {
  describeRecord: (record: QueryRecord<Name>) => RecordDescription;
  /** Opens a form that has a Delete button. Without it, each row shows its own delete button. */
  onEdit?: (record: QueryRecord<Name>) => void;
  /** Toast text, for example "Reading deleted". */
  deletedMessage: string;
  /** Scrolls with the list. Its children are stacked with the page's gap. */
  header?: ReactNode;
  /** Shown when the member has no matching record at any date. */
  emptyState: ReactNode;
  /** Hides `header` while `emptyState` is shown. */
  hidesHeaderWhenEmpty?: boolean;
}

/** Virtualized history, for `PageContainer` in list mode. A read-only account gets no edit or delete. */
export function HistoryList<Name extends TimeSeriesName>({
  describeRecord,
  onEdit,
  deletedMessage,
  header,
  emptyState,
  hidesHeaderWhenEmpty = false,
  ...query
}: HistoryListProps<Name>): ReactElement {
  const { isReadOnly } = useAccount();
  const today = useToday();
  const hasFullHistory = useHasFullHistory();
  const deleteRecord = useDeleteRecord(query.collection, deletedMessage);
  const deleteSecondRecord = useDeleteRecord(
    query.secondCollection ?? query.collection,
    deletedMessage,
  );
  const {
    sections,
    isLoading,
    hasError,
    retry,
    hasOlderRecords,
    isLoadingOlder,
    loadOlderRecords,
    getCollection,
  } = useRecordHistory(query);
  const isReady = !isLoading && !hasError;
  const isEmpty = isReady && sections.length === 0 && !hasOlderRecords;
  const isHeaderHidden = isEmpty && hidesHeaderWhenEmpty;

  function removeRecord(record: HistoryRecord<Name>): Promise<boolean> {
    return getCollection(record) === query.collection
      ? deleteRecord(record)
      : deleteSecondRecord(record);
  }

  const footer = (
    <Stack style={[!isHeaderHidden && styles.footer, styles.growing]}>
      {isLoading && <Skeleton />}
      {hasError && <ErrorState message="We could not open these entries." onRetry={retry} />}
      {isEmpty && emptyState}
      {isReady && hasOlderRecords && (
        <>
          {sections.length === 0 && (
            <StyledText color="textSecondary" align="center">
              Nothing logged in these days.
            </StyledText>
          )}
          <ActionButton
            label="Show older entries"
            variant="secondary"
            isLoading={isLoadingOlder}
            onPress={loadOlderRecords}
          />
        </>
      )}
      {!hasFullHistory && !isReadOnly && (
        <StyledText variant="caption" align="center">
          Older entries are still downloading.
        </StyledText>
      )}
    </Stack>
  );

  return (
    <SectionList<HistoryRecord<Name>, HistorySection<Name>>
      keyboardShouldPersistTaps="handled"
      sections={sections}
      keyExtractor={(record) => record.id}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={pageStyles.listContent}
      ListHeaderComponent={isHeaderHidden ? null : <Stack>{header}</Stack>}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.growing}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel>
            {query.grouping === 'month'
              ? formatLocalDate(section.key, 'MMMM yyyy')
              : formatRelativeDate(section.key, today)}
          </SectionLabel>
        </View>
      )}
      renderItem={({ item: record, index, section }) => (
        <HistoryRow
          {...describeRecord(record)}
          collection={getCollection(record)}
          recordId={record.id}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onEdit={onEdit && !isReadOnly ? () => onEdit(record) : undefined}
          onDelete={isReadOnly ? undefined : () => removeRecord(record)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.sm },
  growing: { flexGrow: 1 },
  footer: { paddingTop: spacing.md },
});
