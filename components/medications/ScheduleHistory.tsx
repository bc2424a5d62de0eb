import { useState, type ReactElement } from 'react';

import { listMedicationChanges } from '../../lib/medications/scheduleChanges';
import type { Medication } from '../../lib/medications/types';
import { formatRelativeDate } from '../../lib/time/formatTime';
import { useToday } from '../../lib/time/useClock';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';

const PAGE_SIZE = 5;

export function ScheduleHistory({ medication }: { medication: Medication }): ReactElement {
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const changes = listMedicationChanges(medication).reverse();
  return (
    <>
      <SectionLabel>Schedule history</SectionLabel>
      <ListCard>
        {changes.slice(0, visibleCount).map(({ date, description }, index) => (
          <ListItem key={index} title={formatRelativeDate(date, today)} subtitle={description} />
        ))}
        {changes.length > visibleCount && (
          <ListItem
            title="Show older changes"
            onPress={() => setVisibleCount(visibleCount + 4 * PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}
