import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { countFeedback } from '../../lib/glucose/glucoseStatistics';
import { useMeterReadingsInRange } from '../../lib/glucose/useGlucose';
import { getTrailingRange } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';

const DAY_COUNT = 7;

/** Links a reading to the history. Renders nothing under two recent readings. */
export function RecentReadingsLink(): ReactElement | null {
  const { records } = useMeterReadingsInRange(getTrailingRange(useToday(), DAY_COUNT));
  if (records.length < 2) return null;
  return (
    <ListCard>
      <ListItem
        icon="stats-chart"
        title={`Your last ${DAY_COUNT} days`}
        subtitle={`${countFeedback(records).in_range} of ${records.length} readings in range`}
        onPress={() => router.dismissTo('/vitals?tab=glucose')}
      />
    </ListCard>
  );
}
