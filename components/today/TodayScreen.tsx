import type { ReactElement, ReactNode } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { WEEK_COUNT } from '../../lib/lessons/programme';
import { formatLocalDate } from '../../lib/time/formatTime';
import { countDaysBetween } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { useGreeting } from '../../lib/today/useGreeting';
import { useHasSafetyNudge } from '../../lib/today/useHasSafetyNudge';
import { CoachNudgeCard } from '../chat/CoachNudgeCard';
import { LatestGlucoseCard } from '../glucose/LatestGlucoseCard';
import { DailyTipCard } from '../lessons/DailyTipCard';
import { NextLessonCard } from '../lessons/NextLessonCard';
import { TodayDosesCard } from '../medications/TodayDosesCard';
import { CarbRing } from '../nutrition/CarbRing';
import { TodayMealsCard } from '../nutrition/TodayMealsCard';
import { SyncNotice } from '../sync/SyncNotice';
import { PageContainer } from '../ui/PageContainer';

import { Row } from '../ui/Row';
import { SurfaceCard } from '../ui/SurfaceCard';
import { ActivityCard } from '../vitals/ActivityCard';
import { StepsRing } from '../vitals/StepsRing';
import { WeightRing } from '../vitals/WeightRing';
import { LogMenuButton } from './LogMenuButton';
import { QuickLogButtons } from './QuickLogButtons';

/** Separate from the cards, so that the clock's tick re-renders none of them. */
function TodayPage({ children }: { children: ReactNode }): ReactElement {
  const today = useToday();
  const dayIndex = countDaysBetween(useMemberProfile().enrolment.startDate, today);
  const week = Math.floor(Math.max(0, dayIndex) / 7) + 1;
  const dateText = formatLocalDate(today, 'EEEE d MMMM');
  return (
    <PageContainer
      header="tab"
      overline={week > WEEK_COUNT ? dateText : `${dateText} · Week ${week}`}
      title={useGreeting()}
      rightAction={<LogMenuButton />}
    >
      {children}
    </PageContainer>
  );
}

function ProgressRings(): ReactElement {
  return (
    <SurfaceCard>
      <Row stacksWhenNarrow align="start" gap="xs">
        <StepsRing />
        <CarbRing />
        <WeightRing />
      </Row>
    </SurfaceCard>
  );
}

/** A member without a meter sees weight and activity first. */
export function TodayScreen(): ReactElement {
  const { hasMeter } = useMemberProfile();
  const hasSafetyNudge = useHasSafetyNudge();
  return (
    <TodayPage>
      <SyncNotice />
      {hasMeter ? <LatestGlucoseCard /> : <ProgressRings />}
      {hasSafetyNudge && <CoachNudgeCard />}
      <QuickLogButtons hasMeter={hasMeter} />
      {!hasMeter && <ActivityCard />}
      <TodayDosesCard />
      {hasMeter ? <ProgressRings /> : <LatestGlucoseCard />}
      {!hasSafetyNudge && <CoachNudgeCard />}
      <TodayMealsCard />
      {hasMeter && <ActivityCard />}
      <NextLessonCard />
      <DailyTipCard />
    </TodayPage>
  );
}
