import type { DoseStatus } from '../../lib/medications/doseOccurrences';
import type { MedicationKind } from '../../lib/medications/types';
import type { IconName } from '../ui/Icon';
import type { StatusBadgeProps } from '../ui/StatusBadge';

export const DOSE_BADGES: Record<DoseStatus, StatusBadgeProps> = {
  upcoming: { label: 'Upcoming', icon: 'time-outline', tone: 'neutral' },
  due: { label: 'Due', icon: 'time', tone: 'medication' },
  taken: { label: 'Taken', icon: 'checkmark-circle', tone: 'success' },
  skipped: { label: 'Skipped', icon: 'remove-circle', tone: 'neutral' },
  missed: { label: 'Missed', icon: 'alert-circle', tone: 'warning' },
};

export const MISSED_DOSE_ADVICE =
  'Do not double up. Ask your pharmacist or doctor what to do about a missed dose.';

export function getKindIcon(kind: MedicationKind): IconName {
  return kind === 'oral' ? 'medkit' : 'eyedrop';
}
