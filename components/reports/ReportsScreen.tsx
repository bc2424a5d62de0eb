import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import {
  createReport,
  getReportRange,
  printReport,
  REPORT_QUESTIONS,
  type Report,
} from '../../lib/reports/reportActions';
import { useFileShare } from '../../lib/reports/useFileShare';
import { getTrailingRange } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';

import { IncompleteHistoryNotice } from './IncompleteHistoryNotice';
import { PastReports } from './PastReports';
import { ReportFields } from './ReportFields';
import { ReportPreviewCard } from './ReportPreviewCard';
import { ShareFooter } from './ShareFooter';

export function ReportsScreen(): ReactElement {
  const account = useAccount();
  const today = useToday();
  const [dayCount, setDayCount] = useState(30);
  const range = useMemo(() => getTrailingRange(today, dayCount), [today, dayCount]);
  const { shareFile, isBusy, failure } = useFileShare();

  function shareNewReport(): void {
    void shareFile(() =>
      createReport(account, range, account.localState.getValue(REPORT_QUESTIONS)),
    );
  }

  function sharePastReport(report: Report): void {
    void shareFile(() => printReport(account, getReportRange(report), report.questions));
  }

  return (
    <PageContainer
      title="Reports"
      footer={
        <ShareFooter
          label="Create and share PDF"
          isBusy={isBusy}
          failure={failure}
          onShare={shareNewReport}
        />
      }
    >
      <Notice
        icon="lock-closed"
        title="A summary for your doctor"
        message="It is made on this phone, and you choose who gets it."
      />
      <IncompleteHistoryNotice />
      <ReportPreviewCard range={range} dayCount={dayCount} onDayCountChange={setDayCount} />
      <ReportFields />
      <PastReports onShare={sharePastReport} />
      <SectionLabel>Your data</SectionLabel>
      <ListCard>
        <ListItem
          icon="download"
          title="Export all my data"
          subtitle="A spreadsheet file of every entry"
          onPress={() => router.push('/reports/export')}
        />
      </ListCard>
    </PageContainer>
  );
}
