import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getValidationResult } from '../../lib/input/parseNumber';
import { isDifferentDrug, isInsulinKind } from '../../lib/medications/drugClasses';
import { matchDrugProducts } from '../../lib/medications/drugList';
import {
  DOSE_UNIT_LABELS,
  formatZoneName,
  KIND_LABELS,
  WEEKDAY_NAMES,
} from '../../lib/medications/formatMedication';
import {
  getDrugDefaults,
  getFormDoseUnit,
  type Frequency,
} from '../../lib/medications/medicationForm';
import {
  parseDoseAmount,
  validateKind,
  validateWeekdays,
} from '../../lib/medications/medicationRules';
import type { Medication } from '../../lib/medications/types';
import { useTimeZone, useToday } from '../../lib/time/useClock';
import {
  FormMultiOptionChips,
  FormNumberInput,
  FormOptionChips,
  FormSelectInput,
} from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import type { Option } from '../ui/option';
import { Stack } from '../ui/Stack';
import { DrugNameField } from './DrugNameField';
import { ScheduleStartNotice } from './ScheduleStartNotice';
import { TimesField } from './TimesField';
import type { MedicationForm } from './useMedicationForm';

const KIND_OPTIONS = Object.entries(KIND_LABELS).map(([value, label]) => ({ value, label }));
const UNIT_OPTIONS = (['mg', 'tablet', 'units'] as const).map((value) => ({
  value,
  label: DOSE_UNIT_LABELS[value],
}));
const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
}));
const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekly', label: 'Once a week' },
  { value: 'weekdays', label: 'Certain days' },
  { value: 'as_needed', label: 'As needed' },
];

export function MedicationFields({
  form,
  original,
}: Pick<MedicationForm, 'form' | 'original'>): ReactElement {
  const { control, getValues, setValue } = form;
  const today = useToday();
  const timeZone = useTimeZone();
  const [name, kind, doseUnit, frequency, weekdays, times] = useWatch({
    control,
    name: ['name', 'kind', 'doseUnit', 'frequency', 'weekdays', 'times'],
  });
  const appliedDefaults = useRef(getDrugDefaults('', today));
  const isWeeklyDrug = matchDrugProducts(name).some((product) => product.isWeekly);
  const isMoreThanWeekly =
    frequency === 'daily' ||
    (frequency === 'weekly' && times.length > 1) ||
    (frequency === 'weekdays' && weekdays.length * times.length > 1);
  const zoneText =
    original && original.timeZone !== timeZone
      ? ` (${formatZoneName(original.timeZone)} time)`
      : '';

  /** Applies only what differs from the previous name's defaults, so the member's choices stay. */
  function applyDrugDefaults(nextName: string): void {
    const previous = appliedDefaults.current;
    const next = getDrugDefaults(nextName, today);
    appliedDefaults.current = next;
    if (next.kind !== previous.kind) setValue('kind', next.kind);
    if (next.frequency !== previous.frequency) {
      setValue('frequency', next.frequency);
      setValue('weekday', next.weekday);
    }
  }

  /** The amount of one drug must not carry over to another, where it would read as a suggestion. */
  function clearInheritedAmount(medication: Medication, nextName: string): void {
    const isInherited = getValues('amountText') === String(medication.doseAmount);
    const isSwitch =
      isDifferentDrug(medication.name, nextName) && !isDifferentDrug(medication.name, name);
    if (isInherited && isSwitch) setValue('amountText', '');
  }

  return (
    <Stack gap="md">
      <Stack>
        <DrugNameField
          control={control}
          isTablet={kind === 'oral'}
          onNameChange={(nextName) =>
            original ? clearInheritedAmount(original, nextName) : applyDrugDefaults(nextName)
          }
        />
      </Stack>
      <FormSelectInput
        control={control}
        name="kind"
        label="Type"
        options={KIND_OPTIONS}
        rules={{ validate: (value, values) => validateKind(value, values.name) }}
      />
      <Stack>
        <FormNumberInput
          control={control}
          name="amountText"
          label="Amount each time"
          unit={DOSE_UNIT_LABELS[getFormDoseUnit({ kind, doseUnit })]}
          hint="Copy it from your prescription."
          rules={{
            validate: (text, values) =>
              getValidationResult(
                parseDoseAmount(text, values.kind, getFormDoseUnit(values), original?.doseAmount),
              ),
          }}
        />
        {!isInsulinKind(kind) && (
          <FormOptionChips
            control={control}
            name="doseUnit"
            label="Unit"
            isLabelHidden
            layout="fill"
            options={UNIT_OPTIONS}
          />
        )}
      </Stack>
      <FormOptionChips
        control={control}
        name="frequency"
        label="How often"
        layout="fill"
        options={FREQUENCY_OPTIONS}
      />
      {frequency === 'weekly' && (
        <FormOptionChips
          control={control}
          name="weekday"
          label="Which day"
          layout="fill"
          options={WEEKDAY_OPTIONS}
          rules={{
            validate: (value, values) =>
              values.frequency !== 'weekly' || value !== null || 'Choose a day.',
          }}
        />
      )}
      {frequency === 'weekdays' && (
        <FormMultiOptionChips
          control={control}
          name="weekdays"
          label="Which days"
          layout="fill"
          options={WEEKDAY_OPTIONS}
          rules={{
            validate: (value, values) => values.frequency !== 'weekdays' || validateWeekdays(value),
          }}
        />
      )}
      {isWeeklyDrug && isMoreThanWeekly && (
        <Notice
          tone="warning"
          message="This medicine is usually taken once a week. Check your prescription."
        />
      )}
      {frequency !== 'as_needed' && (
        <TimesField control={control} label={`At what time${zoneText}`} />
      )}
      <ScheduleStartNotice control={control} original={original} />
    </Stack>
  );
}
