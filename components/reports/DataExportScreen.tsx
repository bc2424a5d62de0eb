import { useState, type ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { exportData } from '../../lib/reports/exportData';
import { useFileShare } from '../../lib/reports/useFileShare';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { ListCard } from '../ui/ListCard';
import { ListItem, type ListItemProps } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';

import { IncompleteHistoryNotice } from './IncompleteHistoryNotice';
import { ShareFooter } from './ShareFooter';

const CONTENTS: ListItemProps[] = [
  { icon: 'water', tone: 'brand', title: 'Glucose', subtitle: 'Every reading, with your notes' },
  {
    icon: 'medkit',
    tone: 'medication',
    title: 'Medications',
    subtitle: 'Schedules, changes and doses',
  },
  {
    icon: 'scale',
    tone: 'weight',
    title: 'Vitals and activity',
    subtitle: 'Weight, HbA1c, blood pressure, steps and minutes',
  },
  {
    icon: 'restaurant',
    tone: 'food',
    title: 'Food',
    subtitle: 'Your diary, own foods and meal plans',
  },
  {
    icon: 'person',
    tone: 'activity',
    title: 'Your programme',
    subtitle: 'Profile, lesson scores and coach messages, without photos',
  },
];

export function DataExportScreen(): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { shareFile, isBusy, failure } = useFileShare();
  const [hasOmittedMessages, setHasOmittedMessages] = useState(false);

  function shareExport(): void {
    void shareFile(async () => {
      const { file, includesMessages } = await exportData(account);
      setHasOmittedMessages(!includesMessages);
      return file;
    });
  }

  return (
    <PageContainer
      title="Export my data"
      footer={
        <ShareFooter
          label="Export as CSV"
          isBusy={isBusy}
          failure={failure}
          onShare={shareExport}
        />
      }
    >
      <Notice
        icon="lock-closed"
        title="Your data is yours"
        message="Get everything in one file that opens in any spreadsheet app."
      />
      <IncompleteHistoryNotice />
      {(!isOnline || hasOmittedMessages) && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message="Coach messages are left out while we cannot reach Steadyleaf. Everything else is in the file."
        />
      )}
      <SectionLabel>What is in the file</SectionLabel>
      <ListCard>
        {CONTENTS.map((item) => (
          <ListItem key={item.title} {...item} />
        ))}
      </ListCard>
      <StyledText variant="caption">
        The file has no password. Send it only to people you trust.
      </StyledText>
    </PageContainer>
  );
}
