import type { ReactElement, ReactNode } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { formatLocalDate } from '../../lib/time/formatTime';
import { useToday } from '../../lib/time/useClock';
import { useGreeting } from '../../lib/today/useGreeting';
import { SyncNotice } from '../sync/SyncNotice';
import { PageContainer } from '../ui/PageContainer';

import { LogMenuButton } from './LogMenuButton';
import { QuickLogButtons } from './QuickLogButtons';

/** Separate from the cards, so that the clock's tick re-renders none of them. */
function TodayPage({ children }: { children: ReactNode }): ReactElement {
  const today = useToday();
  return (
    <PageContainer
      header="tab"
      overline={formatLocalDate(today, 'EEEE d MMMM')}
      title={useGreeting()}
      rightAction={<LogMenuButton />}
    >
      {children}
    </PageContainer>
  );
}

export function TodayScreen(): ReactElement {
  const { hasMeter } = useMemberProfile();
  return (
    <TodayPage>
      <SyncNotice />
      <QuickLogButtons hasMeter={hasMeter} />
    </TodayPage>
  );
}
