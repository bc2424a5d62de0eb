import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useProfile } from '../../lib/accounts/useAccount';
import { useRecordsInRange } from '../../lib/accounts/useRecords';
import { getValidationResult } from '../../lib/input/parseNumber';
import { formatLocalDate } from '../../lib/time/formatTime';
import { getLocalDate } from '../../lib/time/timeZone';
import { useTimeZone } from '../../lib/time/useClock';
import { isAboveInputLimits, parseDiastolic } from '../../lib/vitals/bloodPressure';
import { formatCount } from '../../lib/vitals/formatVital';
import guidance from '../../lib/vitals/guidance.json';
import { HBA1C_UNIT_LABELS } from '../../lib/vitals/hba1c';
import {
  parseValue1,
  type VitalFormContext,
  type VitalFormValues,
} from '../../lib/vitals/vitalInput';
import { HBA1C_UNIT_OPTIONS } from '../profile/profileOptions';
import { useUpdateProfile } from '../settings/useUpdateProfile';
import { FormNumberInput } from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import { OptionChips } from '../ui/OptionChips';

import { EntryTimeField } from './EntryTimeField';
import { PreviousWeighInCard } from './PreviousWeighInCard';

interface FieldsProps {
  control: Control<VitalFormValues>;
  context: VitalFormContext;
}

type Value1FieldProps = FieldsProps & {
  label: string;
  unit: string;
  hint?: string;
  isInteger?: boolean;
};

function Value1Field({ control, context, ...inputProps }: Value1FieldProps): ReactElement {
  return (
    <FormNumberInput
      control={control}
      name="value1"
      isHero
      autoFocus={!context.original}
      rules={{ validate: (text) => getValidationResult(parseValue1(text, context)) }}
      {...inputProps}
    />
  );
}

type TimeFieldProps = FieldsProps & { label: string; mode?: 'date' };

function TimeField({ context: { original }, ...inputProps }: TimeFieldProps): ReactElement {
  return (
    <EntryTimeField
      name="recordedAt"
      original={original && { ...original, instant: original.recordedAt }}
      {...inputProps}
    />
  );
}

function BloodPressureFields({ control, context }: FieldsProps): ReactElement {
  const [systolicText, diastolicText] = useWatch({ control, name: ['value1', 'value2'] });
  return (
    <>
      <Value1Field
        control={control}
        context={context}
        label="Top number (systolic)"
        unit="mmHg"
        isInteger
      />
      <FormNumberInput
        control={control}
        name="value2"
        label="Bottom number (diastolic)"
        unit="mmHg"
        hint={guidance.hints.bp}
        isHero
        isInteger
        rules={{
          validate: (text, { value1 }) => getValidationResult(parseDiastolic(text, value1)),
        }}
      />
      {isAboveInputLimits(systolicText, diastolicText) && (
        <Notice tone="warning" message={guidance.bloodPressureCrisis.overLimitMessage} />
      )}
      <TimeField control={control} context={context} label="When" />
    </>
  );
}

function StepFields({ control, context }: FieldsProps): ReactElement {
  const timeZone = useTimeZone();
  const recordedAt = useWatch({ control, name: 'recordedAt' });
  const localDate = context.original?.localDate ?? getLocalDate(recordedAt, timeZone);
  const { records } = useRecordsInRange('vitals', { startDate: localDate, endDate: localDate });
  const replacedRecord = context.original
    ? undefined
    : records.find(({ type }) => type === 'steps');
  const dateText = formatLocalDate(localDate);
  return (
    <>
      <Value1Field
        control={control}
        context={context}
        label={context.original ? `Total for ${dateText}` : 'Total for the day'}
        unit="steps"
        hint="A number that you type is used in place of your phone’s count for that day."
        isInteger
      />
      {!context.original && (
        <TimeField control={control} context={context} label="Day" mode="date" />
      )}
      {replacedRecord && (
        <Notice
          tone="activity"
          message={`This replaces the ${formatCount(replacedRecord.value1, 'step')} on ${dateText}.`}
        />
      )}
    </>
  );
}

/** The choice is the profile's unit, so charts and reports follow it. */
function Hba1cUnitField(): ReactElement {
  const { hba1cUnit } = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <OptionChips
      label="The unit on your lab report"
      layout="fill"
      options={HBA1C_UNIT_OPTIONS}
      value={hba1cUnit}
      onChange={(unit) => void updateProfile({ hba1cUnit: unit })}
    />
  );
}

export function VitalFields(props: FieldsProps): ReactElement {
  const { control, context } = props;
  const { weightUnit, hba1cUnit } = context.units;
  switch (context.type) {
    case 'weight':
      return (
        <>
          <Value1Field
            {...props}
            label="Your weight"
            unit={weightUnit}
            hint={guidance.hints.weight}
          />
          <TimeField control={control} context={context} label="When" />
          {!context.original && <PreviousWeighInCard />}
        </>
      );
    case 'hba1c':
      return (
        <>
          <Value1Field
            {...props}
            label="Your HbA1c result"
            unit={HBA1C_UNIT_LABELS[hba1cUnit]}
            isInteger={hba1cUnit === 'mmolmol'}
          />
          {!context.original && <Hba1cUnitField />}
          <TimeField control={control} context={context} label="Day of the test" mode="date" />
        </>
      );
    case 'bp':
      return <BloodPressureFields {...props} />;
    case 'steps':
      return <StepFields {...props} />;
  }
}
