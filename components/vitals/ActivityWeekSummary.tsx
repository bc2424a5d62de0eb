import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useRecords } from '../../lib/accounts/useRecords';
import { formatLocalDate } from '../../lib/time/formatTime';
import { useToday } from '../../lib/time/useClock';
import { summarizeActivityWeek } from '../../lib/vitals/activity';
import { formatCount } from '../../lib/vitals/formatVital';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

/** The minutes from Monday to Sunday against the weekly goal. */
export function ActivityWeekSummary(): ReactElement {
  const { weeklyActivityMinutes } = useProfile();
  const today = useToday();
  const { days, totalMinutes, remainingMinutes, percent } = summarizeActivityWeek(
    useRecords('activities'),
    today,
    weeklyActivityMinutes,
  );
  const activeDayCount = days.filter(({ minutes }) => minutes > 0).length;
  return (
    <Stack>
      <Stack gap="xxs">
        <StyledText
          isBold
        >{`${totalMinutes} of ${weeklyActivityMinutes} active minutes`}</StyledText>
        <StyledText variant="caption">
          {remainingMinutes === 0
            ? 'This week’s goal is reached'
            : `${remainingMinutes} to go this week`}
        </StyledText>
      </Stack>
      <ProgressBar
        progress={percent / 100}
        tone="activity"
        label="Progress to the weekly activity goal"
      />
      <Row
        accessible
        role="img"
        aria-label={`Active on ${formatCount(activeDayCount, 'day')} this week`}
        justify="between"
        gap="none"
      >
        {days.map(({ localDate, minutes }) => (
          <Stack key={localDate} align="center" gap="none">
            <Icon
              name={minutes > 0 ? 'checkmark-circle' : 'ellipse-outline'}
              size="lg"
              color={minutes > 0 ? 'activity' : 'outline'}
            />
            <StyledText
              variant="caption"
              isBold={localDate === today}
              color={localDate === today ? 'textPrimary' : undefined}
            >
              {formatLocalDate(localDate, 'EEEEE')}
            </StyledText>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
