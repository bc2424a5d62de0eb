import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useWeekRecords } from '../../lib/coachConsole/useMemberWeek';
import { classifyGlucose } from '../../lib/glucose/classifyGlucose';
import { describeReadingTime } from '../../lib/glucose/describeReading';
import type { GlucoseReading } from '../../lib/glucose/glucoseReading';
import { formatGlucose } from '../../lib/glucose/glucoseUnits';
import { listLowEpisodes } from '../../lib/glucose/lowEpisodes';
import { useToday } from '../../lib/time/useClock';
import { formatBloodPressure, isBloodPressureCrisis } from '../../lib/vitals/bloodPressure';
import { formatCount } from '../../lib/vitals/formatVital';
import { getBloodPressure, selectVitals } from '../../lib/vitals/vitalRecords';
import { Notice } from '../ui/Notice';

/** What a coach must know before replying. */
export function WeekAlerts(): ReactElement {
  const { glucoseUnit, maternityStatus } = useProfile();
  const today = useToday();
  const readings = useWeekRecords('glucose');
  const lowEpisodes = listLowEpisodes(readings);
  const ascendingReadings = [...readings].sort(
    (first, second) => first.valueMgdl - second.valueMgdl,
  );
  const veryHighReadings = ascendingReadings.filter(
    ({ valueMgdl, context }) => classifyGlucose(valueMgdl, context) === 'very_high',
  );
  const highestReading = veryHighReadings.at(-1);
  const crisisPressures = selectVitals(useWeekRecords('vitals'), 'bp')
    .map(getBloodPressure)
    .filter(isBloodPressureCrisis);

  const describeReading = (reading: GlucoseReading): string =>
    `${formatGlucose(reading.valueMgdl, glucoseUnit)} · ${describeReadingTime(reading, today, null)}`;

  return (
    <>
      {lowEpisodes.length > 0 && (
        <Notice
          tone={lowEpisodes.some(({ isSevere }) => isSevere) ? 'severeLow' : 'low'}
          icon="arrow-down-circle"
          title={`${formatCount(lowEpisodes.length, 'low')} this week`}
          message={`Lowest ${describeReading(ascendingReadings[0])}`}
        />
      )}
      {highestReading && (
        <Notice
          tone="veryHigh"
          icon="warning"
          title={`${formatCount(veryHighReadings.length, 'very high')} this week`}
          message={`Highest ${describeReading(highestReading)}`}
        />
      )}
      {crisisPressures.length > 0 && (
        <Notice
          tone="veryHigh"
          icon="heart"
          title="Very high blood pressure this week"
          message={`${crisisPressures.map(formatBloodPressure).join(', ')} mmHg`}
        />
      )}
      {maternityStatus === 'pregnant' && (
        <Notice
          tone="warning"
          title="Pregnant"
          message="The app’s glucose ranges are not the ones for pregnancy."
        />
      )}
    </>
  );
}
