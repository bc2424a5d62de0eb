import type { ReactElement } from 'react';

import { useWeekAlerts, type WeekAlert } from '../../lib/coachConsole/useWeekAlerts';
import type { Tone } from '../../lib/theme/palettes';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

export const ALERT_APPEARANCES: Record<WeekAlert['kind'], { tone: Tone; icon: IconName }> = {
  severe_low: { tone: 'severeLow', icon: 'alert-circle' },
  low: { tone: 'low', icon: 'arrow-down-circle' },
  very_high: { tone: 'veryHigh', icon: 'warning' },
  blood_pressure: { tone: 'veryHigh', icon: 'heart' },
  pregnancy: { tone: 'warning', icon: 'warning' },
};

export function WeekAlerts(): ReactElement {
  return (
    <>
      {useWeekAlerts().map(({ kind, title, message }) => (
        <Notice key={kind} {...ALERT_APPEARANCES[kind]} title={title} message={message} />
      ))}
    </>
  );
}
