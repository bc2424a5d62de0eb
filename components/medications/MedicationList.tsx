import type { ReactElement } from 'react';

import { useRecords, useRecordSyncState } from '../../lib/accounts/useRecords';
import {
  formatDayAndTime,
  formatRegimen,
  formatZoneName,
} from '../../lib/medications/formatMedication';
import { findNextDose } from '../../lib/medications/nextDose';
import { ALL_WEEKDAYS } from '../../lib/medications/scheduleEdits';
import { listOtherZoneMedications } from '../../lib/medications/travel';
import type { Medication } from '../../lib/medications/types';
import { formatLocalDate } from '../../lib/time/formatTime';
import { getLocalDate } from '../../lib/time/timeZone';
import { useNow, useTimeZone, useToday } from '../../lib/time/useClock';
import { SyncStateLabel } from '../records/SyncStateLabel';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { StyledText } from '../ui/StyledText';

interface MedicationListProps {
  medications: readonly Medication[];
  onOpen?: (medication: Medication) => void;
}

function NextDoseText({ medication }: { medication: Medication }): ReactElement | null {
  const now = useNow();
  const timeZone = useTimeZone();
  const nextDose = findNextDose(medication, { now, doseLogs: useRecords('doseLogs') });
  if (!nextDose) return null;
  return (
    <StyledText variant="caption" color="medication">
      {`Next ${formatDayAndTime(nextDose.scheduledAtMs, now, timeZone)}`}
    </StyledText>
  );
}

function MedicationRow({
  medication,
  onOpen,
}: Pick<MedicationListProps, 'onOpen'> & { medication: Medication }): ReactElement {
  const today = useToday();
  const syncState = useRecordSyncState('medications', medication.id);
  const { stoppedAt, startDate, timeZone, weekdays } = medication;
  const isOtherZone = listOtherZoneMedications([medication], useNow(), useTimeZone()).length > 0;
  const zoneText = isOtherZone ? ` in ${formatZoneName(timeZone)}` : '';
  const isDaily = weekdays.length === ALL_WEEKDAYS.length;
  return (
    <ListItem
      title={medication.name}
      subtitle={
        <>
          <StyledText variant="caption">{formatRegimen(medication) + zoneText}</StyledText>
          {stoppedAt && (
            <StyledText variant="caption">{`Stopped on ${formatLocalDate(getLocalDate(new Date(stoppedAt), timeZone), 'd MMMM yyyy')}`}</StyledText>
          )}
          {!stoppedAt && !isDaily && <NextDoseText medication={medication} />}
          {!stoppedAt && isDaily && startDate > today && (
            <StyledText
              variant="caption"
              color="medication"
            >{`From ${formatLocalDate(startDate, 'EEEE d MMMM')}`}</StyledText>
          )}
          <SyncStateLabel state={syncState} />
        </>
      }
      onPress={onOpen && (() => onOpen(medication))}
    />
  );
}

export function MedicationList({ medications, onOpen }: MedicationListProps): ReactElement {
  return (
    <ListCard>
      {medications.map((medication) => (
        <MedicationRow key={medication.id} medication={medication} onOpen={onOpen} />
      ))}
    </ListCard>
  );
}
