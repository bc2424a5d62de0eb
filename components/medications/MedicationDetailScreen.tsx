import { useState, type ReactElement } from 'react';

import { useRecord } from '../../lib/accounts/useRecords';
import { EmptyState } from '../ui/EmptyState';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { MedicationActions } from './MedicationActions';
import { MedicationFormScreen } from './MedicationFormScreen';
import { MedicationList } from './MedicationList';
import { ScheduleHistory } from './ScheduleHistory';

export function MedicationDetailScreen({ id }: { id: string }): ReactElement {
  const { record } = useRecord('medications', id);
  // The opening state picks the layout, so a stop or deletion does not swap it while the screen closes.
  const [openedRecord] = useState(record);
  if (!openedRecord || openedRecord.isArchived) {
    return (
      <PageContainer title="Medication">
        <EmptyState
          drawing="search"
          title="Not on your list"
          message="This medication may have been deleted on another phone."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </PageContainer>
    );
  }

  const medication = record ?? openedRecord;
  if (openedRecord.active) return <MedicationFormScreen medication={medication} />;
  return (
    <PageContainer title="Stopped medication">
      <MedicationList medications={[medication]} />
      <ScheduleHistory medication={medication} />
      <MedicationActions medication={medication} onDone={navigateBack} />
    </PageContainer>
  );
}
