import type { ReactElement } from 'react';

import { useRecords } from '../../lib/accounts/useRecords';
import { getEditStartDate } from '../../lib/medications/scheduleEdits';
import type { Medication } from '../../lib/medications/types';
import { formatLocalDate } from '../../lib/time/formatTime';
import { useNow, useToday } from '../../lib/time/useClock';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { MedicationActions } from './MedicationActions';
import { MedicationFields } from './MedicationFields';
import { SaveMedicationButton } from './SaveMedicationButton';
import { ScheduleHistory } from './ScheduleHistory';
import { useMedicationForm } from './useMedicationForm';

function EditStartNotice({ medication }: { medication: Medication }): ReactElement {
  const today = useToday();
  const startDate = getEditStartDate(medication, {
    now: useNow(),
    doseLogs: useRecords('doseLogs'),
  });
  const startText =
    startDate > today
      ? `on ${formatLocalDate(startDate, 'EEEE d MMMM')}, so today’s doses stay as they are`
      : 'today, or tomorrow if that time is well past';
  return (
    <Notice
      tone="medication"
      message={`A new amount or time starts ${startText}. Earlier days never change.`}
    />
  );
}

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
          <EditStartNotice medication={medication} />
          <ScheduleHistory medication={medication} />
          <MedicationActions medication={medication} onDone={leaveScreen} />
        </>
      )}
    </PageContainer>
  );
}
