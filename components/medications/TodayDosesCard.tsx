import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { listTodayDoseItems, type DoseItem } from '../../lib/medications/doseHistory';
import { useDoseData } from '../../lib/medications/useDoseData';
import { ListItem } from '../ui/ListItem';
import { TodayDoseList } from './TodayDoseList';
import { TravelQuestion } from './TravelQuestion';
import { useDoseSheet } from './useDoseSheet';

/** Returns the due and missed doses, and the upcoming ones that share the next time. */
function selectOpenDoses(items: readonly DoseItem[]): DoseItem[] {
  const nextAtMs = items.find(({ status }) => status === 'upcoming')?.atMs;
  return items.filter(
    ({ status, atMs }) =>
      status === 'due' || status === 'missed' || (status === 'upcoming' && atMs === nextAtMs),
  );
}

function summarizeDoses(
  items: readonly DoseItem[],
  hasMedications: boolean,
): { title: string; subtitle: string } {
  if (!hasMedications)
    return { title: 'Medications', subtitle: 'Add what you take to get reminders' };
  if (items.length === 0)
    return { title: 'No doses scheduled today', subtitle: 'See your medications' };
  const takenCount = items.filter(({ status }) => status === 'taken').length;
  return {
    title: takenCount === items.length ? 'All doses taken today' : 'Today’s doses',
    subtitle: `${takenCount} of ${items.length} taken`,
  };
}

export function TodayDosesCard(): ReactElement {
  const data = useDoseData();
  const { openDose, doseSheet } = useDoseSheet(data);
  const items = listTodayDoseItems(data.medications, data.doseLogs, data.now, data.timeZone);
  const openItems = selectOpenDoses(items);
  const summary = summarizeDoses(
    items,
    data.medications.some(({ active }) => active),
  );
  return (
    <>
      <TravelQuestion data={data} />
      <TodayDoseList
        items={openItems}
        data={data}
        onOpenDose={openDose}
        footer={
          <ListItem
            {...summary}
            icon={openItems.length === 0 ? 'medkit' : undefined}
            tone="medication"
            onPress={() => router.push('/medications')}
          />
        }
      />
      {doseSheet}
    </>
  );
}
