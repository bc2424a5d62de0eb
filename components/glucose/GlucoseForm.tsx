import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import type { GlucoseContext } from '../../lib/api/generated';
import { isLowGlucose } from '../../lib/glucose/classifyGlucose';
import { getLoggedTime, saveGlucoseReading } from '../../lib/glucose/glucoseActions';
import { findEntryConcern, MAX_NOTE_LENGTH, validateTakenAt } from '../../lib/glucose/glucoseEntry';
import { GLUCOSE_CONTEXT_LABELS, type GlucoseReading } from '../../lib/glucose/glucoseReading';
import {
  formatGlucoseValue,
  GLUCOSE_UNIT_LABELS,
  parseGlucose,
} from '../../lib/glucose/glucoseUnits';
import { addMeterLo } from '../../lib/glucose/meterLo';
import { useGuidance, useSuggestedContext } from '../../lib/glucose/useGlucose';
import { getParsedValue, getValidationResult } from '../../lib/input/parseNumber';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { FormNumberInput, FormOptionChips, FormTextInput } from '../ui/FormFields';
import { playSuccessHaptic } from '../ui/haptics';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { Row } from '../ui/Row';
import { useToast } from '../ui/ToastHost';
import { useDiscardGuard } from '../ui/useDiscardGuard';

import { EntryAdvice } from './EntryAdvice';
import { TakenAtField } from './TakenAtField';
import { UnitCheck } from './UnitCheck';

/** Short labels first, so that the five chips fit on two lines. */
const CONTEXT_OPTIONS = (
  ['fasting', 'bedtime', 'random', 'before_meal', 'after_meal'] as const
).map((value) => ({ value, label: GLUCOSE_CONTEXT_LABELS[value] }));

interface GlucoseFormValues {
  valueText: string;
  context: GlucoseContext;
  /** Null means the moment of saving. */
  takenAt: Date | null;
  note: string;
}

/** Adds a reading, or edits `original`. */
export function GlucoseForm({ original }: { original?: GlucoseReading }): ReactElement {
  const account = useAccount();
  const { clock, createId } = account.services;
  // Fixed at mount: a repeated press writes the same record again.
  const [id] = useState(() => original?.id ?? createId());
  // Fixed at mount: a unit change that arrives by sync must not reinterpret the typed number.
  const [unit] = useState(useProfile().glucoseUnit);
  const { text } = useGuidance();
  const showToast = useToast();
  const deleteRecord = useDeleteRecord('glucose', 'Reading deleted');
  const suggestedContext = useSuggestedContext();
  const [hasNote, setHasNote] = useState(Boolean(original?.note));
  const [refusedText, setRefusedText] = useState('');
  const [isCheckingUnit, setIsCheckingUnit] = useState(false);
  const [hasUnsavedLow, setHasUnsavedLow] = useState(false);
  const { control, handleSubmit, getValues, formState } = useForm<GlucoseFormValues>({
    // Partial input such as "1" on the way to "112" must not raise an out-of-range error.
    reValidateMode: 'onSubmit',
    defaultValues: {
      valueText: original ? formatGlucoseValue(original.valueMgdl, unit) : '',
      context: original?.context ?? suggestedContext,
      takenAt: original ? new Date(original.takenAt) : null,
      note: original?.note ?? '',
    },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  async function saveReading(valueMgdl: number): Promise<void> {
    setIsCheckingUnit(false);
    const { context, takenAt, note } = getValues();
    let reading: GlucoseReading;
    try {
      reading = await saveGlucoseReading(
        account,
        { id, valueMgdl, context, note, takenAt: takenAt ?? clock.getNow() },
        original,
      );
    } catch {
      setHasUnsavedLow(!original && isLowGlucose(valueMgdl));
      showToast({ kind: 'error', message: 'We could not save your reading. Please try again.' });
      return;
    }
    allowLeave();
    if (
      original?.valueMgdl === valueMgdl &&
      original.context === context &&
      original.takenAt === reading.takenAt
    ) {
      showToast({ message: 'Reading updated' });
      navigateBack();
      return;
    }
    playSuccessHaptic();
    router.replace({ pathname: '/glucose/result', params: { id: reading.id, source: 'form' } });
  }

  const submitForm = handleSubmit(
    async ({ valueText }) => {
      Keyboard.dismiss();
      const valueMgdl = getParsedValue(parseGlucose(valueText, unit, original?.valueMgdl));
      const needsUnitCheck =
        valueMgdl !== original?.valueMgdl &&
        findEntryConcern(valueText, unit)?.kind === 'ambiguousUnit';
      if (needsUnitCheck) setIsCheckingUnit(true);
      else await saveReading(valueMgdl);
    },
    () => setRefusedText(getValues('valueText')),
  );

  /** A meter that shows LO gives no number to save, so the guidance replaces the form. */
  function startMeterLoFlow(): void {
    addMeterLo(account);
    allowLeave();
    router.replace('/glucose/meter-lo');
  }

  async function removeReading(reading: GlucoseReading): Promise<void> {
    allowLeave();
    navigateBack();
    await deleteRecord(reading);
  }

  return (
    <PageContainer
      title={original ? 'Edit reading' : 'Log glucose'}
      footer={
        <ActionButton
          label="Save reading"
          icon="checkmark"
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormNumberInput
        control={control}
        name="valueText"
        rules={{ validate: (valueText) => getValidationResult(parseGlucose(valueText, unit)) }}
        label="The number on your meter"
        unit={GLUCOSE_UNIT_LABELS[unit]}
        isHero
        isInteger={unit === 'mgdl'}
        autoFocus={!original}
      />
      {formState.errors.valueText && (
        <EntryAdvice valueText={refusedText} unit={unit} onMeterLo={startMeterLoFlow} />
      )}
      {hasUnsavedLow && (
        <Notice
          tone="low"
          icon="warning"
          title={text.entry.unsavedLow.title}
          message={text.entry.unsavedLow.text}
        />
      )}
      <FormOptionChips
        control={control}
        name="context"
        label="When you checked"
        isLabelHidden
        layout="fill"
        options={CONTEXT_OPTIONS}
      />
      <Controller
        control={control}
        name="takenAt"
        rules={{
          validate: (takenAt) =>
            !takenAt ||
            takenAt.getTime() === Date.parse(original?.takenAt ?? '') ||
            validateTakenAt(takenAt, clock.getNow()),
        }}
        render={({ field, fieldState }) => (
          <TakenAtField
            value={field.value}
            onChange={field.onChange}
            original={original && getLoggedTime(original)}
            error={fieldState.error?.message}
            action={
              !hasNote && (
                <ActionButton
                  label="Note"
                  aria-label="Add a note"
                  icon="add"
                  variant="text"
                  isCompact
                  onPress={() => setHasNote(true)}
                />
              )
            }
          />
        )}
      />
      {hasNote && (
        <FormTextInput
          control={control}
          name="note"
          rules={{
            maxLength: {
              value: MAX_NOTE_LENGTH,
              message: `Keep your note to ${MAX_NOTE_LENGTH} characters or fewer.`,
            },
          }}
          label="Note"
          placeholder="What you ate, or how you feel"
          multiline
          autoFocus={!original?.note}
        />
      )}
      {original ? (
        <ActionButton
          label="Delete reading"
          icon="trash-outline"
          variant="dangerText"
          onPress={() => removeReading(original)}
        />
      ) : (
        <Row wraps justify="around" gap="xs">
          <ActionButton
            label="My meter says LO"
            variant="text"
            isCompact
            onPress={startMeterLoFlow}
          />
          <ActionButton
            label="My meter says HI"
            variant="text"
            isCompact
            onPress={() => router.push('/glucose/meter-hi')}
          />
        </Row>
      )}
      <BottomSheet
        title={text.entry.unitCheck.title}
        isOpen={isCheckingUnit}
        onClose={() => setIsCheckingUnit(false)}
      >
        <UnitCheck valueText={getValues('valueText')} onConfirm={saveReading} />
      </BottomSheet>
    </PageContainer>
  );
}
