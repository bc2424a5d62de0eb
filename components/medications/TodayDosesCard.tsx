import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { listTodayDoseItems, type DoseItem } from '../../lib/medications/doseHistory';
import { useDoseData } from '../../lib/medications/useDoseData';
import { ListItem } from '../ui/ListItem';
import { TodayDoseList } from './TodayDoseList';
import { TravelQuestion } from './TravelQuestion';
import { useDoseSheet } from './useDoseSheet';

const MAX_ROW_COUNT = 3;

/** Returns the due doses, then the missed ones, then the upcoming ones that share the next time. */
function selectOpenDoses(items: readonly DoseItem[]): DoseItem[] {
  const nextAtMs = items.find(({ status }) => status === 'upcoming')?.atMs;
  return [
    ...items.filter(({ status }) => status === 'due'),
    ...items.filter(({ status }) => status === 'missed'),
    ...items.filter(({ status, atMs }) => status === 'upcoming' && atMs === nextAtMs),
  ];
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
  const hiddenCount = openItems.length - MAX_ROW_COUNT;
  const summary = summarizeDoses(
    items.filter(({ occurrence }) => occurrence),
    data.medications.some(({ active }) => active),
  );
  return (
    <>
      <TravelQuestion data={data} />
      <TodayDoseList
        items={openItems.slice(0, MAX_ROW_COUNT)}
        data={data}
        onOpenDose={openDose}
        footer={
          <ListItem
            {...summary}
            {...(hiddenCount > 0 && { title: `${hiddenCount} more to mark` })}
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
