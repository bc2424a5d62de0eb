import { useProfile } from '../accounts/useAccount';
import { describeReadingTime } from '../glucose/describeReading';
import { listLowEpisodes } from '../glucose/lowEpisodes';
import {
  classifyReading,
  compareReadingValues,
  formatReading,
  isOffScale,
  type MeterReading,
} from '../glucose/meterReading';
import { useToday } from '../time/useClock';
import { formatBloodPressure, isBloodPressureCrisis } from '../vitals/bloodPressure';
import { formatCount } from '../vitals/formatVital';
import { getBloodPressure, selectVitals } from '../vitals/vitalRecords';

import { describeLowCount } from './memberRows';
import { useWeekReadings, useWeekRecords } from './useMemberWeek';

export interface WeekAlert {
  kind: 'severe_low' | 'low' | 'very_high' | 'blood_pressure' | 'pregnancy';
  title: string;
  message: string;
}

/** What a coach must know before replying, the most urgent first. */
export function useWeekAlerts(): WeekAlert[] {
  const { glucoseUnit, maternityStatus } = useProfile();
  const today = useToday();
  const readings = useWeekReadings();
  const lowEpisodes = listLowEpisodes(readings);
  const ascendingReadings = [...readings].sort(compareReadingValues);
  const veryHighReadings = ascendingReadings.filter(
    (reading) => classifyReading(reading) === 'very_high',
  );
  const highestReading = veryHighReadings.at(-1);
  const crisisPressures = selectVitals(useWeekRecords('vitals'), 'bp')
    .map(getBloodPressure)
    .filter(isBloodPressureCrisis);

  function describeReading(label: string, reading: MeterReading): string {
    const value = `${isOffScale(reading) ? 'Meter showed' : label} ${formatReading(reading, glucoseUnit)}`;
    return `${value} · ${describeReadingTime(reading, today, null)}`;
  }

  const alerts: WeekAlert[] = [];
  if (lowEpisodes.length > 0) {
    const isSevere = lowEpisodes.some((episode) => episode.isSevere);
    alerts.push({
      kind: isSevere ? 'severe_low' : 'low',
      title: describeLowCount(lowEpisodes.length, isSevere),
      message: describeReading('Lowest', ascendingReadings[0]),
    });
  }
  if (highestReading) {
    alerts.push({
      kind: 'very_high',
      title: `${formatCount(veryHighReadings.length, 'very high')} this week`,
      message: describeReading('Highest', highestReading),
    });
  }
  if (crisisPressures.length > 0) {
    alerts.push({
      kind: 'blood_pressure',
      title: 'Very high blood pressure this week',
      message: `${crisisPressures.map(formatBloodPressure).join(', ')} mmHg`,
    });
  }
  if (maternityStatus === 'pregnant') {
    const message = 'The app’s glucose ranges are not the ones for pregnancy.';
    alerts.push({ kind: 'pregnancy', title: 'Pregnant', message });
  }
  return alerts;
}
