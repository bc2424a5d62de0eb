import type { ReactElement } from 'react';

import { useRecordSyncState } from '../../lib/accounts/useRecords';
import { formatRegimen } from '../../lib/medications/formatMedication';
import type { Medication } from '../../lib/medications/types';
import { formatLocalDate } from '../../lib/time/formatTime';
import { getLocalDate } from '../../lib/time/timeZone';
import { useToday } from '../../lib/time/useClock';
import { SyncStateLabel } from '../records/SyncStateLabel';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { StyledText } from '../ui/StyledText';

interface MedicationListProps {
  medications: readonly Medication[];
  onOpen?: (medication: Medication) => void;
}

function MedicationRow({
  medication,
  onOpen,
}: Pick<MedicationListProps, 'onOpen'> & { medication: Medication }): ReactElement {
  const today = useToday();
  const syncState = useRecordSyncState('medications', medication.id);
  const { stoppedAt, startDate, timeZone } = medication;
  return (
    <ListItem
      title={medication.name}
      subtitle={
        <>
          <StyledText variant="caption">{formatRegimen(medication)}</StyledText>
          {stoppedAt && (
            <StyledText variant="caption">{`Stopped on ${formatLocalDate(getLocalDate(new Date(stoppedAt), timeZone), 'd MMMM yyyy')}`}</StyledText>
          )}
          {!stoppedAt && startDate > today && (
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
