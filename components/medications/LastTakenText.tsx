import type { ReactElement } from 'react';

import { formatLastTaken } from '../../lib/medications/describeDose';
import { DOSE_LOOKBACK_DAY_COUNT } from '../../lib/medications/doseSafety';
import { findLastDose } from '../../lib/medications/takenDoses';
import type { Medication } from '../../lib/medications/types';
import type { DoseData } from '../../lib/medications/useDoseData';
import { StyledText } from '../ui/StyledText';

export function LastTakenText({
  medication,
  data,
}: {
  medication: Medication;
  data: DoseData;
}): ReactElement | null {
  const lastDose = findLastDose(data.takenDoseIndex, medication);
  if (!lastDose && (data.isLoading || data.hasError)) return null;
  return (
    <StyledText variant="caption">
      {lastDose
        ? formatLastTaken(lastDose, medication, data)
        : `None logged in the last ${DOSE_LOOKBACK_DAY_COUNT} days`}
    </StyledText>
  );
}
