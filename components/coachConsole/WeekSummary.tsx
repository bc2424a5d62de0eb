import type { ReactElement } from 'react';

import { useWeekRange } from '../../lib/coachConsole/useMemberWeek';
import { formatLocalDate, formatTimeOfDay } from '../../lib/time/formatTime';
import { getZonedTimeOfDay } from '../../lib/time/timeZone';
import { useNow, useTimeZone } from '../../lib/time/useClock';
import { Row } from '../ui/Row';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';

import { MemberBackground } from './MemberBackground';
import type { LogName } from './MemberLogs';
import { TargetsCard } from './TargetsCard';
import { WeekAlerts } from './WeekAlerts';
import { WeekFigures } from './WeekFigures';
import { WeekGlucoseCard } from './WeekGlucoseCard';

/** The last 7 days in the member's units and local time. Render it inside `MemberScope`. */
export function WeekSummary({ onOpenLog }: { onOpenLog: (name: LogName) => void }): ReactElement {
  const { startDate, endDate } = useWeekRange();
  const localTime = formatTimeOfDay(getZonedTimeOfDay(useNow(), useTimeZone()));
  return (
    <>
      <Row wraps justify="between" align="baseline" gap="xs">
        <SectionLabel>
          {`${formatLocalDate(startDate, 'd MMM')} to ${formatLocalDate(endDate, 'd MMM')}`}
        </SectionLabel>
        <StyledText variant="caption">{`Their time: ${localTime}`}</StyledText>
      </Row>
      <WeekAlerts />
      <WeekGlucoseCard />
      <WeekFigures onOpenLog={onOpenLog} />
      <SectionLabel>Targets</SectionLabel>
      <TargetsCard />
      <SectionLabel>Background</SectionLabel>
      <MemberBackground />
    </>
  );
}
