import type { ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { formatNumber } from '../../lib/input/parseNumber';
import { formatGrams, formatTotalKcal, joinDetails } from '../../lib/nutrition/formatFood';
import { sumFoodLogs } from '../../lib/nutrition/totals';
import { useDayLogs } from '../../lib/nutrition/useDayLogs';
import { formatRelativeDate } from '../../lib/time/formatTime';
import type { LocalDate } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

interface DailyTotalsCardProps {
  localDate: LocalDate;
  /** Adds the carbs left and the day's fibre. */
  isDetailed?: boolean;
}

function describeRemainingCarbs(remainingG: number, isToday: boolean): string {
  if (remainingG === 0) return 'Right on your target';
  if (remainingG < 0) return `${formatGrams(-remainingG)} above your target`;
  return `${formatGrams(remainingG)} ${isToday ? 'left today' : 'under your target'}`;
}

export function DailyTotalsCard({ localDate, isDetailed }: DailyTotalsCardProps): ReactElement {
  const { dailyCarbG } = useMemberProfile();
  const today = useToday();
  const totals = sumFoodLogs(useDayLogs(localDate));
  const remainingG = dailyCarbG - Math.round(totals.carbsG);
  const dayName = localDate === today ? 'today' : `· ${formatRelativeDate(localDate, today)}`;
  return (
    <SurfaceCard>
      <Row wraps justify="between" gap="xs">
        <StyledText isBold>
          {formatNumber(totals.carbsG)} of {formatGrams(dailyCarbG)} carbs
        </StyledText>
        <StyledText variant="caption">
          {formatTotalKcal(totals)} {dayName}
        </StyledText>
      </Row>
      <ProgressBar tone="food" label="Carbs eaten" progress={totals.carbsG / dailyCarbG} />
      {isDetailed && totals.logCount > 0 && (
        <StyledText variant="caption">
          {joinDetails(
            describeRemainingCarbs(remainingG, localDate === today),
            `${totals.hasUnknownFiber ? 'At least ' : ''}${formatGrams(totals.fiberG)} fibre`,
          )}
        </StyledText>
      )}
      {totals.lowTreatmentCarbsG > 0 && (
        <StyledText variant="caption">
          Plus {formatGrams(totals.lowTreatmentCarbsG)} to treat a low, which does not count towards
          the target.
        </StyledText>
      )}
    </SurfaceCard>
  );
}
