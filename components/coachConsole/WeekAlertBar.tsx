import type { ReactElement } from 'react';

import { useWeekAlerts } from '../../lib/coachConsole/useWeekAlerts';

import { AlertBar } from './AlertBar';
import { ALERT_APPEARANCES } from './WeekAlerts';

/** The titles of the week's alerts, above the chat. Render it inside `MemberScope`. */
export function WeekAlertBar({ onPress }: { onPress: () => void }): ReactElement | null {
  const alerts = useWeekAlerts();
  if (alerts.length === 0) return null;
  return (
    <AlertBar
      appearance={ALERT_APPEARANCES[alerts[0].kind]}
      text={alerts.map(({ title }) => title).join(' · ')}
      actionLabel="See the week"
      onPress={onPress}
    />
  );
}
