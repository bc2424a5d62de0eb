import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { getValidationResult } from '../../lib/input/parseNumber';
import { hasLowRisk } from '../../lib/medications/lowRisk';
import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import {
  ACTIVITY_LABELS,
  parseActivityMinutes,
  type Activity,
  type ActivityKind,
} from '../../lib/vitals/activity';
import {
  buildActivity,
  getInitialActivityValues,
  type ActivityFormValues,
} from '../../lib/vitals/activityInput';
import guidance from '../../lib/vitals/guidance.json';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { FormNumberInput, FormOptionChips } from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import { OptionChips } from '../ui/OptionChips';
import { navigateBack } from '../ui/PageHeader';
import { useDiscardGuard } from '../ui/useDiscardGuard';

import { EntryFormPage } from './EntryFormPage';
import { EntryTimeField } from './EntryTimeField';

const KIND_OPTIONS = Object.entries(ACTIVITY_LABELS).map(([kind, label]) => ({
  value: kind as ActivityKind,
  label,
}));
const MINUTE_OPTIONS = ['10', '20', '30', '45'].map((minutes) => ({
  value: minutes,
  label: minutes,
}));

interface ActivityFormProps {
  original?: Activity;
  onSaved: (activity: Activity) => void;
}

export function ActivityForm({ original, onSaved }: ActivityFormProps): ReactElement {
  const { store, services } = useAccount();
  const profile = useProfile();
  const drugClasses = useActiveDrugClasses();
  const deleteRecord = useDeleteRecord('activities', 'Activity deleted');
  const [defaultValues] = useState(() =>
    getInitialActivityValues(original, store.getRecords('activities'), services.clock.getNow()),
  );
  const { control, handleSubmit, setError, setValue, formState } = useForm({ defaultValues });
  const minutesText = useWatch({ control, name: 'minutes' });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  async function saveActivity(values: ActivityFormValues): Promise<void> {
    const activity = buildActivity(values, original, services);
    try {
      await store.saveRecord('activities', activity);
    } catch {
      setError('root', { type: 'storage' });
      return;
    }
    allowLeave();
    onSaved(activity);
  }

  async function deleteActivity(activity: Activity): Promise<void> {
    if (!(await deleteRecord(activity))) return;
    allowLeave();
    navigateBack();
  }

  return (
    <EntryFormPage
      title={original ? 'Edit activity' : 'Log activity'}
      isSaving={formState.isSubmitting}
      hasSaveFailed={Boolean(formState.errors.root)}
      onSave={handleSubmit(saveActivity)}
      onDelete={original && (() => deleteActivity(original))}
    >
      <FormNumberInput
        control={control}
        name="minutes"
        label="Active minutes"
        unit="min"
        hint={guidance.hints.activity}
        isHero
        isInteger
        selectTextOnFocus
        rules={{ validate: (text) => getValidationResult(parseActivityMinutes(text)) }}
      />
      <OptionChips
        label="Common lengths in minutes"
        isLabelHidden
        layout="fill"
        options={MINUTE_OPTIONS}
        value={minutesText}
        onChange={(text) => setValue('minutes', text, { shouldDirty: true, shouldValidate: true })}
      />
      <FormOptionChips
        control={control}
        name="kind"
        label="What did you do?"
        options={KIND_OPTIONS}
      />
      <EntryTimeField
        control={control}
        name="performedAt"
        label="When"
        original={original && { ...original, instant: original.performedAt }}
      />
      {hasLowRisk(profile, drugClasses) && (
        <Notice tone="warning" message={guidance.activityLowRisk} />
      )}
    </EntryFormPage>
  );
}
