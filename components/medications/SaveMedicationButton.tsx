import type { ReactElement } from 'react';

import { ActionButton } from '../ui/ActionButton';
import type { MedicationForm } from './useMedicationForm';

export function SaveMedicationButton({
  isSubmitting,
  submitForm,
}: Pick<MedicationForm, 'isSubmitting' | 'submitForm'>): ReactElement {
  return (
    <ActionButton
      label="Save medication"
      icon="checkmark"
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );
}
