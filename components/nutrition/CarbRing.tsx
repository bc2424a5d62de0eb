import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { formatNumber } from '../../lib/input/parseNumber';
import { sumFoodLogs } from '../../lib/nutrition/totals';
import { useDayLogs } from '../../lib/nutrition/useDayLogs';
import { useToday } from '../../lib/time/useClock';
import { RingSummary } from '../ui/RingSummary';

export function CarbRing(): ReactElement {
  const { dailyCarbG } = useMemberProfile();
  const { carbsG } = sumFoodLogs(useDayLogs(useToday()));
  return (
    <RingSummary
      label="Carbs today"
      tone="food"
      icon="restaurant"
      progress={carbsG / dailyCarbG}
      value={`${formatNumber(carbsG)} g`}
      caption={`of ${dailyCarbG} g carbs`}
      onPress={() => router.push('/nutrition/diary')}
    />
  );
}
