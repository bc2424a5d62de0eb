import type { ReactElement } from 'react';

import { formatCountdown, RECHECK_DELAY_MS } from '../../lib/glucose/lowFlow';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { formatTimeOfDay } from '../../lib/time/formatTime';
import { getZonedTimeOfDay } from '../../lib/time/timeZone';
import { useNow, useTimeZone } from '../../lib/time/useClock';
import { ProgressRing } from '../ui/ProgressRing';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { useAnnouncement } from '../ui/useAnnouncement';

const TICK_INTERVAL_MS = 1000;
const DUE_TITLE = 'Time to check again';

interface RecheckCountdownProps {
  recheckAt: Date;
  /** Shown under the title until the recheck is due. */
  caption: string;
}

export function RecheckCountdown({ recheckAt, caption }: RecheckCountdownProps): ReactElement {
  const { isNarrow } = useTheme();
  const timeZone = useTimeZone();
  const remainingMs = recheckAt.getTime() - useNow(TICK_INTERVAL_MS).getTime();
  const isDue = remainingMs <= 0;
  useAnnouncement(isDue ? DUE_TITLE : undefined);
  return (
    <Row stacksWhenNarrow>
      {isDue ? (
        <ProgressRing size="lg" progress={1} tone="low" icon="alarm" label="Recheck is due" />
      ) : (
        <ProgressRing
          size="lg"
          progress={remainingMs / RECHECK_DELAY_MS}
          text={formatCountdown(remainingMs)}
          label="Time left until your recheck"
        />
      )}
      <Stack flex={!isNarrow} gap="none">
        <StyledText isBold>
          {isDue
            ? DUE_TITLE
            : `Recheck at ${formatTimeOfDay(getZonedTimeOfDay(recheckAt, timeZone))}`}
        </StyledText>
        <StyledText variant="caption">{isDue ? 'Your 15 minutes are up.' : caption}</StyledText>
      </Stack>
    </Row>
  );
}
