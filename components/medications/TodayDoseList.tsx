import type { ReactElement, ReactNode } from 'react';

import type { DoseItem } from '../../lib/medications/doseHistory';
import type { DoseOccurrence } from '../../lib/medications/doseOccurrences';
import { findRecentDose } from '../../lib/medications/doseSafety';
import type { DoseData } from '../../lib/medications/useDoseData';
import { ActionButton } from '../ui/ActionButton';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { TodayDoseRow } from './TodayDoseRow';
import { useOneTapMarking } from './useOneTapMarking';

interface TodayDoseListProps {
  items: readonly DoseItem[];
  data: DoseData;
  onOpenDose: (item: DoseItem) => void;
  /** A last row. It replaces the row that says nothing is scheduled. */
  footer?: ReactNode;
  /** Offers one button for all due tablets. Use it only where `items` has every due dose. */
  hasMarkAllButton?: boolean;
}

/** Injections, and doses close to the last taken one, are always marked one by one. */
function listDueOralDoses(items: readonly DoseItem[], data: DoseData): DoseOccurrence[] {
  return items
    .flatMap(({ status, occurrence }) =>
      status === 'due' && occurrence?.medication.kind === 'oral' ? [occurrence] : [],
    )
    .filter(
      (occurrence) =>
        !findRecentDose(occurrence, data.now.getTime(), data.takenDoseIndex, data.medications),
    );
}

export function TodayDoseList({
  items,
  data,
  onOpenDose,
  footer,
  hasMarkAllButton = false,
}: TodayDoseListProps): ReactElement {
  const marking = useOneTapMarking();
  const dueOralDoses = hasMarkAllButton ? listDueOralDoses(items, data) : [];
  const firstMissedItem = items.find(({ status }) => status === 'missed');
  return (
    <>
      {dueOralDoses.length > 1 && (
        <ActionButton
          icon="checkmark-done"
          label="Mark all due tablets taken"
          isDisabled={marking.isDisabled}
          onPress={() => marking.markTakenNow(dueOralDoses)}
        />
      )}
      <ListCard>
        {items.map((item) => (
          <TodayDoseRow
            key={item.key}
            item={item}
            data={data}
            marking={marking}
            showsMissedAdvice={item === firstMissedItem}
            onOpen={() => onOpenDose(item)}
          />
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
    </>
  );
}
