import type { ReactElement } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { useRecords } from '../../lib/accounts/useRecords';
import { formatLocalDate } from '../../lib/time/formatTime';
import guidance from '../../lib/vitals/guidance.json';
import { formatHba1cValue, HBA1C_UNIT_LABELS } from '../../lib/vitals/hba1c';
import { findLatestVital } from '../../lib/vitals/vitalRecords';
import { Stack } from '../ui/Stack';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

export function LatestHba1cCard(): ReactElement | null {
  const { isReadOnly } = useAccount();
  const { hba1cUnit } = useProfile();
  const latest = findLatestVital(useRecords('vitals'), 'hba1c');
  if (!latest) return null;
  return (
    <SurfaceCard gap="xs">
      <Stack gap="none">
        <StyledText variant="caption">{`Latest test · ${formatLocalDate(latest.localDate, 'd MMMM yyyy')}`}</StyledText>
        <StatValue
          variant="hero"
          align="start"
          value={formatHba1cValue(latest.value1, hba1cUnit)}
          unit={HBA1C_UNIT_LABELS[hba1cUnit]}
        />
      </Stack>
      {!isReadOnly && <StyledText variant="caption">{guidance.hints.hba1c}</StyledText>}
    </SurfaceCard>
  );
}
