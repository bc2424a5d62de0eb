import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { saveVital } from '../../lib/vitals/saveVital';
import type { Vital, VitalType } from '../../lib/vitals/vitalRecords';
import { buildVital, getInitialValues, type VitalFormValues } from '../../lib/vitals/vitalInput';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { navigateBack } from '../ui/PageHeader';
import { useDiscardGuard } from '../ui/useDiscardGuard';

import { EntryFormPage } from './EntryFormPage';
import { useWeightConfirmation } from './useWeightConfirmation';
import { VITAL_APPEARANCES } from './vitalAppearances';
import { VitalFields } from './VitalFields';

interface VitalFormProps {
  type: VitalType;
  original?: Vital;
  onSaved: (vital: Vital) => Promise<void>;
}

export function VitalForm({ type, original, onSaved }: VitalFormProps): ReactElement {
  const account = useAccount();
  const { services } = account;
  const context = { type, original, units: useProfile() };
  const confirmWeight = useWeightConfirmation();
  const deleteRecord = useDeleteRecord('vitals', 'Entry deleted');
  const [defaultValues] = useState(() => getInitialValues(context, services.clock.getNow()));
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  async function submitVital(values: VitalFormValues): Promise<void> {
    const vital = buildVital(values, context, services);
    const isNewWeight = type === 'weight' && vital.value1 !== original?.value1;
    if (isNewWeight && !(await confirmWeight(vital))) return;
    try {
      await saveVital(account, vital, original);
    } catch {
      setError('root', { type: 'storage' });
      return;
    }
    allowLeave();
    await onSaved(vital);
  }

  async function deleteVital(vital: Vital): Promise<void> {
    if (!(await deleteRecord(vital))) return;
    allowLeave();
    navigateBack();
  }

  return (
    <EntryFormPage
      title={`${original ? 'Edit' : 'Log'} ${VITAL_APPEARANCES[type].noun}`}
      isSaving={formState.isSubmitting}
      hasSaveFailed={Boolean(formState.errors.root)}
      onSave={handleSubmit(submitVital)}
      onDelete={original && (() => deleteVital(original))}
    >
      <VitalFields control={control} context={context} />
    </EntryFormPage>
  );
}
