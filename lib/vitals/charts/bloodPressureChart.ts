import type { ChartSeries } from '../../charts/chartData';
import type { ColorName } from '../../theme/palettes';
import { DAY_MS } from '../../time/localDate';
import { formatBloodPressure, isBloodPressureCrisis, type BloodPressure } from '../bloodPressure';
import { formatCount } from '../formatVital';
import { getBloodPressure } from '../vitalRecords';
import { calculateBloodPressureStatistics } from '../vitalStatistics';
import {
  createVitalPoint,
  describeVital,
  selectInRange,
  type ChartInput,
  type PreparedChart,
} from './preparedChart';

const MAX_GAP_MS = 8 * DAY_MS;

export function prepareBloodPressureChart(input: ChartInput): PreparedChart {
  const { range, profile } = input;
  const readings = selectInRange(input);
  const statistics = calculateBloodPressureStatistics(readings);

  function createSeries(field: keyof BloodPressure, color: ColorName, label: string): ChartSeries {
    const points = readings.map((vital) => {
      const pressure = getBloodPressure(vital);
      const point = createVitalPoint(vital, pressure[field], profile);
      return isBloodPressureCrisis(pressure) ? { ...point, color: 'veryHighFill' as const } : point;
    });
    return { kind: 'connectedPoints', color, label, maxGapMs: MAX_GAP_MS, points };
  }

  const data: PreparedChart['data'] = {
    range,
    series: [
      createSeries('systolic', 'weight', 'Top number'),
      createSeries('diastolic', 'activity', 'Bottom number'),
    ],
    formatAxisValue: String,
  };
  if (statistics === null) return { data, figures: [], summary: '' };

  const { count, latest, mean, crisisCount } = statistics;
  return {
    data,
    figures: [
      { value: formatBloodPressure(getBloodPressure(latest)), label: 'latest' },
      { value: formatBloodPressure(mean), label: 'average' },
      { value: String(count), label: count === 1 ? 'reading' : 'readings' },
    ],
    summary:
      `Blood pressure chart, ${formatCount(count, 'reading')}: average ${formatBloodPressure(mean)}, ` +
      `latest ${describeVital(latest, profile)}.${crisisCount > 0 ? ` ${crisisCount} very high.` : ''}`,
  };
}
