import type { ReactElement } from 'react';

import { formatLastTaken } from '../../lib/medications/describeDose';
import { listSchedules } from '../../lib/medications/doseOccurrences';
import { DOSE_LOOKBACK_DAY_COUNT } from '../../lib/medications/doseSafety';
import { findLastDose } from '../../lib/medications/takenDoses';
import type { Medication } from '../../lib/medications/types';
import type { DoseData } from '../../lib/medications/useDoseData';
import { countDaysBetween } from '../../lib/time/localDate';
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
  const isNew =
    countDaysBetween(listSchedules(medication)[0].startDate, data.today) <= DOSE_LOOKBACK_DAY_COUNT;
  const noDoseText = isNew
    ? 'No dose logged yet'
    : `None logged in the last ${DOSE_LOOKBACK_DAY_COUNT} days`;
  return (
    <StyledText variant="caption">
      {lastDose ? formatLastTaken(lastDose, medication, data) : noDoseText}
    </StyledText>
  );
}
