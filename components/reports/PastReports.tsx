import { useState, type ReactElement } from 'react';

import { useRecords, useRecordSyncState } from '../../lib/accounts/useRecords';
import { formatPeriod } from '../../lib/reports/formatReport';
import { getReportRange, type Report } from '../../lib/reports/reportActions';
import { countDaysBetween } from '../../lib/time/localDate';
import { SwipeToDelete } from '../records/SwipeToDelete';
import { SyncStateLabel } from '../records/SyncStateLabel';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';

const PAGE_SIZE = 5;

interface PastReportsProps {
  onShare: (report: Report) => void;
}

function PastReportRow({ report, onShare }: PastReportsProps & { report: Report }): ReactElement {
  const syncState = useRecordSyncState('reports', report.id);
  const deleteReport = useDeleteRecord('reports', 'Report removed');
  const period = formatPeriod(getReportRange(report));
  const title = `${countDaysBetween(report.rangeStart, report.rangeEnd) + 1}-day report`;
  return (
    <SwipeToDelete onDelete={() => deleteReport(report)}>
      <ListItem
        icon="document-text"
        title={title}
        subtitle={
          <>
            <StyledText variant="caption">{period}</StyledText>
            <SyncStateLabel state={syncState} />
          </>
        }
        aria-label={`Share ${title}, ${period}`}
        onPress={() => onShare(report)}
        action={
          <IconButton
            icon="trash-outline"
            label={`Remove ${title}, ${period}`}
            onPress={() => deleteReport(report)}
          />
        }
      />
    </SwipeToDelete>
  );
}

export function PastReports({ onShare }: PastReportsProps): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const reports = [...useRecords('reports')].sort((first, second) =>
    second.createdAt.localeCompare(first.createdAt),
  );
  return (
    <>
      <SectionLabel>Past reports</SectionLabel>
      <ListCard>
        {reports.length === 0 && (
          <ListItem
            icon="document-text"
            tone="neutral"
            title="None yet"
            subtitle="Create your first report and it will be listed here."
          />
        )}
        {reports.slice(0, visibleCount).map((report) => (
          <PastReportRow key={report.id} report={report} onShare={onShare} />
        ))}
      </ListCard>
      {reports.length > visibleCount && (
        <ActionButton
          label="Show older reports"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {reports.length > 0 && (
        <StyledText variant="caption">
          Tap one to share it again. It is made afresh, with any corrections that you have made
          since.
        </StyledText>
      )}
    </>
  );
}
