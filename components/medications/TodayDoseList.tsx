import type { ReactElement, ReactNode } from 'react';

import type { DoseItem } from '../../lib/medications/doseHistory';
import type { DoseData } from '../../lib/medications/useDoseData';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { TodayDoseRow } from './TodayDoseRow';

interface TodayDoseListProps {
  items: readonly DoseItem[];
  data: DoseData;
  onOpenDose: (item: DoseItem) => void;
  /** A last row. It replaces the row that says nothing is scheduled. */
  footer?: ReactNode;
}

export function TodayDoseList({
  items,
  data,
  onOpenDose,
  footer,
}: TodayDoseListProps): ReactElement {
  return (
    <ListCard>
      {items.map((item) => (
        <TodayDoseRow key={item.key} item={item} data={data} onOpen={() => onOpenDose(item)} />
      ))}
      {footer ??
        (items.length === 0 && (
          <ListItem
            icon="calendar-clear-outline"
            tone="medication"
            title="No doses scheduled today"
          />
        ))}
    </ListCard>
  );
}
