import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { listTodayDoseItems, type DoseItem } from '../../lib/medications/doseHistory';
import { useDoseData } from '../../lib/medications/useDoseData';
import { countDaysBetween } from '../../lib/time/localDate';
import { getLocalDate } from '../../lib/time/timeZone';
import { DoseRemindersOffNotice } from '../reminders/DoseRemindersOffNotice';
import { ListItem } from '../ui/ListItem';
import { TodayDoseList } from './TodayDoseList';
import { TravelQuestion } from './TravelQuestion';
import { useDoseSheet } from './useDoseSheet';

const MAX_ROW_COUNT = 3;
/** How long Today invites a member without medications to add one. */
const INVITATION_DAY_COUNT = 7;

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

export function TodayDosesCard(): ReactElement | null {
  const data = useDoseData();
  const { openDose, doseSheet } = useDoseSheet(data);
  const items = listTodayDoseItems(data.medications, data.doseLogs, data.now, data.timeZone);
  const openItems = selectOpenDoses(items);
  const hiddenCount = openItems
    .slice(MAX_ROW_COUNT)
    .filter(({ status }) => status !== 'upcoming').length;
  const summary = summarizeDoses(
    items.filter(
      ({ occurrence, atMs }) =>
        occurrence && getLocalDate(new Date(atMs), data.timeZone) === data.today,
    ),
    data.medications.some(({ active }) => active),
  );
  const { doseRemindersEnabled, enrolment } = useMemberProfile();
  const expectsReminders =
    doseRemindersEnabled &&
    data.medications.some(({ active, times }) => active && times.length > 0);
  const isPastInvitation =
    countDaysBetween(enrolment.startDate, data.today) >= INVITATION_DAY_COUNT;
  if (data.medications.length === 0 && isPastInvitation) return null;
  return (
    <>
      {expectsReminders && <DoseRemindersOffNotice />}
      <TravelQuestion data={data} />
      <TodayDoseList
        items={openItems.slice(0, MAX_ROW_COUNT)}
        data={data}
        onOpenDose={openDose}
        hasMarkAllButton={openItems[MAX_ROW_COUNT]?.status !== 'due'}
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
