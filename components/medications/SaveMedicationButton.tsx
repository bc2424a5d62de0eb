import type { ReactElement } from 'react';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { ActionButton } from '../ui/ActionButton';
import type { MedicationForm } from './useMedicationForm';

export function SaveMedicationButton({
  isSubmitting,
  submitForm,
}: Pick<MedicationForm, 'isSubmitting' | 'submitForm'>): ReactElement {
  const { isNarrow } = useTheme();
  return (
    <ActionButton
      label={isNarrow ? 'Save' : 'Save medication'}
      aria-label="Save medication"
      icon="checkmark"
      isLoading={isSubmitting}
      onPress={submitForm}
    />
  );
}
