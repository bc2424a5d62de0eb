import type { ReactElement } from 'react';

import type { Medication } from '../../lib/medications/types';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { MedicationActions } from './MedicationActions';
import { MedicationFields } from './MedicationFields';
import { SaveMedicationButton } from './SaveMedicationButton';
import { ScheduleHistory } from './ScheduleHistory';
import { useMedicationForm } from './useMedicationForm';

/** Adds a medication, or edits the active `medication`. */
export function MedicationFormScreen({ medication }: { medication?: Medication }): ReactElement {
  const { form, original, isDirty, isSubmitting, submitForm } = useMedicationForm(medication, () =>
    leaveScreen(),
  );
  const { allowLeave } = useDiscardGuard(isDirty);

  function leaveScreen(): void {
    allowLeave();
    navigateBack();
  }

  return (
    <PageContainer
      title={original ? 'Edit medication' : 'Add medication'}
      footer={<SaveMedicationButton isSubmitting={isSubmitting} submitForm={submitForm} />}
    >
      <MedicationFields form={form} original={original} />
      {medication && (
        <>
          <ScheduleHistory medication={medication} />
          <MedicationActions medication={medication} onDone={leaveScreen} />
        </>
      )}
    </PageContainer>
  );
}
