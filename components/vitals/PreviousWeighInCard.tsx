import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useRecords } from '../../lib/accounts/useRecords';
import { formatRelativeDate } from '../../lib/time/formatTime';
import { useToday } from '../../lib/time/useClock';
import { formatVital } from '../../lib/vitals/formatVital';
import { findLatestVital } from '../../lib/vitals/vitalRecords';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';

export function PreviousWeighInCard(): ReactElement | null {
  const profile = useProfile();
  const today = useToday();
  const latest = findLatestVital(useRecords('vitals'), 'weight');
  if (!latest) return null;
  return (
    <ListCard>
      <ListItem
        icon="scale"
        tone="weight"
        title={formatVital(latest, profile)}
        subtitle={`Last weigh-in · ${formatRelativeDate(latest.localDate, today)}`}
      />
    </ListCard>
  );
}
