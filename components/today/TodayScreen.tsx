import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { WEEK_COUNT } from '../../lib/lessons/programme';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import { formatLocalDate } from '../../lib/time/formatTime';
import { countDaysBetween } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { useExpectsDoses } from '../../lib/today/useExpectsDoses';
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
import { SectionLabel } from '../ui/SectionLabel';
import { SurfaceCard } from '../ui/SurfaceCard';
import { ActivityCard } from '../vitals/ActivityCard';
import { ActivityRing } from '../vitals/ActivityRing';
import { LatestWeightCard } from '../vitals/LatestWeightCard';
import { StepsRing } from '../vitals/StepsRing';
import { WeightRing } from '../vitals/WeightRing';

import { LogMenuButton } from './LogMenuButton';
import { listQuickLogTargets } from './logTargets';
import { QuickLogButtons } from './QuickLogButtons';

/** Separate from the cards, so that the clock's tick re-renders none of them. */
function TodayPage({ children }: { children: ReactNode }): ReactElement {
  const { isNarrow } = useTheme();
  const today = useToday();
  const greeting = useGreeting();
  const dayIndex = countDaysBetween(useMemberProfile().enrolment.startDate, today);
  const week = Math.floor(Math.max(0, dayIndex) / 7) + 1;
  // The header does not scroll, so a narrow layout keeps it to two lines.
  const dateText = formatLocalDate(today, isNarrow ? 'EEE d MMM' : 'EEEE d MMMM');
  return (
    <PageContainer
      header="tab"
      overline={week > WEEK_COUNT ? dateText : `${dateText} · Week ${week}`}
      title={isNarrow ? 'Today' : greeting}
      rightAction={<LogMenuButton />}
    >
      {children}
    </PageContainer>
  );
}

function ProgressRings({ hasMeter }: { hasMeter: boolean }): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <SurfaceCard style={!isNarrow && styles.ringCard}>
      <Row stacksWhenNarrow align="start" gap={isNarrow ? 'md' : 'xs'}>
        <StepsRing />
        <CarbRing />
        {hasMeter ? <WeightRing /> : <ActivityRing />}
      </Row>
    </SurfaceCard>
  );
}

/** Leads with the latest glucose reading or, for a member without a meter, the latest weight. */
export function TodayScreen(): ReactElement {
  const { hasMeter } = useMemberProfile();
  const expectsDoses = useExpectsDoses();
  const hasSafetyNudge = useHasSafetyNudge();
  return (
    <TodayPage>
      <SyncNotice />
      {hasMeter ? <LatestGlucoseCard /> : <LatestWeightCard />}
      {hasSafetyNudge && <CoachNudgeCard />}
      <QuickLogButtons targets={listQuickLogTargets({ hasMeter, expectsDoses })} />
      {expectsDoses && <TodayDosesCard />}
      <ProgressRings hasMeter={hasMeter} />
      {!hasMeter && <LatestGlucoseCard />}
      {!hasSafetyNudge && <CoachNudgeCard />}
      <TodayMealsCard />
      <SectionLabel>Your programme</SectionLabel>
      <NextLessonCard />
      {hasMeter && <ActivityCard />}
      <DailyTipCard />
      {!expectsDoses && <TodayDosesCard />}
    </TodayPage>
  );
}

const styles = StyleSheet.create({ ringCard: { paddingHorizontal: spacing.xs } });
