import type { ReactElement } from 'react';

import { listTodayDoseItems } from '../../lib/medications/doseHistory';
import { describePendingMove } from '../../lib/medications/travel';
import type { DoseData } from '../../lib/medications/useDoseData';
import { Notice } from '../ui/Notice';

/** Explains the doses that keep the old zone's time after the member has chosen to move. */
export function PendingMoveNotice({ data }: { data: DoseData }): ReactElement | null {
  const { medications, doseLogs, now, timeZone } = data;
  const message = describePendingMove(listTodayDoseItems(medications, doseLogs, now, timeZone));
  return message ? <Notice tone="medication" icon="airplane" message={message} /> : null;
}
