import { useState, type ReactElement } from 'react';

import { useRecords } from '../../lib/accounts/useRecords';
import type { Medication } from '../../lib/medications/types';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { useConfirm, type ConfirmOptions } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { MedicationFields } from './MedicationFields';
import { MedicationList } from './MedicationList';
import { SaveMedicationButton } from './SaveMedicationButton';
import { useMedicationForm } from './useMedicationForm';

const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Close without saving?',
  message: 'This medication has not been saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface MedicationSheetProps {
  medication?: Medication;
  onClose: () => void;
}

function MedicationSheet({ medication, onClose }: MedicationSheetProps): ReactElement {
  const confirm = useConfirm();
  const deleteMedication = useDeleteRecord('medications', 'Medication removed');
  const { form, original, isDirty, isSubmitting, submitForm } = useMedicationForm(
    medication,
    onClose,
  );

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) onClose();
  }

  async function removeMedication(record: Medication): Promise<void> {
    if (await deleteMedication(record)) onClose();
  }

  return (
    <BottomSheet
      isOpen
      title={original ? 'Edit medication' : 'Add medication'}
      onClose={requestClose}
      footer={<SaveMedicationButton isSubmitting={isSubmitting} submitForm={submitForm} />}
    >
      <MedicationFields form={form} original={original} />
      {original && (
        <ActionButton
          variant="dangerText"
          icon="trash-outline"
          label="Remove medication"
          onPress={() => void removeMedication(original)}
        />
      )}
    </BottomSheet>
  );
}

/** The list and form for onboarding, where the member routes are not available yet. */
export function MedicationSetupList(): ReactElement {
  const medications = useRecords('medications').filter(({ active }) => active);
  const [editor, setEditor] = useState<{ medication?: Medication } | null>(null);
  return (
    <>
      {medications.length === 0 && (
        <EmptyState
          drawing="medication"
          message="Add each tablet, injection or insulin, with the amount from its label."
        />
      )}
      {medications.length > 0 && (
        <MedicationList
          medications={medications}
          onOpen={(medication) => setEditor({ medication })}
        />
      )}
      <ActionButton
        variant="secondary"
        icon="add"
        label={medications.length > 0 ? 'Add another medication' : 'Add a medication'}
        onPress={() => setEditor({})}
      />
      {editor && <MedicationSheet medication={editor.medication} onClose={() => setEditor(null)} />}
    </>
  );
}
