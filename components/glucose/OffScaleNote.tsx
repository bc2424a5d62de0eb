import type { ReactElement } from 'react';

import { describeOffScaleCounts } from '../../lib/glucose/describeReading';
import type { MeterReading } from '../../lib/glucose/meterReading';
import { Notice } from '../ui/Notice';

/** Accompanies a chart or a mean of `readings`. Renders nothing when every reading has a value. */
export function OffScaleNote({
  readings,
}: {
  readings: readonly MeterReading[];
}): ReactElement | null {
  const countsText = describeOffScaleCounts(readings);
  if (!countsText) return null;
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={`The meter showed ${countsText}`}
      message="Counted as out of range, but left out of charts and averages."
    />
  );
}
