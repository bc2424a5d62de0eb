import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { OffScaleDisplay } from '../../lib/api/generated';
import { isLowGlucose } from '../../lib/glucose/classifyGlucose';
import { findEntryWarning } from '../../lib/glucose/glucoseEntry';
import { GLUCOSE_CONTEXT_LABELS, type GlucoseReading } from '../../lib/glucose/glucoseReading';
import { GLUCOSE_UNIT_LABELS, parseGlucose } from '../../lib/glucose/glucoseUnits';
import { OFF_SCALE_LABELS } from '../../lib/glucose/meterReading';
import { useGuidance } from '../../lib/glucose/useGlucose';
import { getParsedValue, getValidationResult } from '../../lib/input/parseNumber';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import { FormNumberInput, FormOptionChips } from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { Row } from '../ui/Row';

import { EntryAdvice } from './EntryAdvice';
import { OffScaleGuidance } from './OffScaleGuidance';
import { ReadingDetailFields } from './ReadingDetailFields';
import { UnitCheck } from './UnitCheck';
import { useGlucoseForm } from './useGlucoseForm';

/** Short labels first, so that the five chips fit on two lines. */
const CONTEXT_OPTIONS = (
  ['fasting', 'bedtime', 'random', 'before_meal', 'after_meal'] as const
).map((value) => ({ value, label: GLUCOSE_CONTEXT_LABELS[value] }));

/** Adds a reading, or edits `original`. */
export function GlucoseForm({ original }: { original?: GlucoseReading }): ReactElement {
  const { form, unit, saveResult, removeMeterReading } = useGlucoseForm(original);
  const { control, handleSubmit, getValues, trigger, formState } = form;
  const { text } = useGuidance();
  const [refusedText, setRefusedText] = useState('');
  const [isCheckingUnit, setIsCheckingUnit] = useState(false);
  const [hasUnsavedLow, setHasUnsavedLow] = useState(false);
  const [offScaleDisplay, setOffScaleDisplay] = useState<OffScaleDisplay | null>(null);

  async function saveValue(valueMgdl: number): Promise<void> {
    setIsCheckingUnit(false);
    const isSaved = await saveResult({ valueMgdl, context: getValues('context') });
    setHasUnsavedLow(!isSaved && !original && isLowGlucose(valueMgdl));
  }

  async function openGuidance(display: OffScaleDisplay): Promise<void> {
    Keyboard.dismiss();
    // react-hook-form validates mounted fields only, and the guidance unmounts them.
    await trigger(['takenAt', 'note']);
    setOffScaleDisplay(display);
  }

  async function saveOffScale(display: OffScaleDisplay): Promise<void> {
    if (formState.errors.takenAt || formState.errors.note) setOffScaleDisplay(null);
    else await saveResult({ display });
  }

  const submitForm = handleSubmit(
    async ({ valueText }) => {
      Keyboard.dismiss();
      const valueMgdl = getParsedValue(parseGlucose(valueText, unit, original?.valueMgdl));
      const needsUnitCheck =
        valueMgdl !== original?.valueMgdl &&
        findEntryWarning(valueText, unit)?.kind === 'ambiguousUnit';
      if (needsUnitCheck) setIsCheckingUnit(true);
      else await saveValue(valueMgdl);
    },
    () => setRefusedText(getValues('valueText')),
  );

  if (offScaleDisplay) {
    return (
      <OffScaleGuidance
        display={offScaleDisplay}
        hasEditedTime={getValues('takenAt') !== null}
        onSave={original ? undefined : () => saveOffScale(offScaleDisplay)}
        onBack={() => setOffScaleDisplay(null)}
      />
    );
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
        <EntryAdvice valueText={refusedText} unit={unit} onOpenGuidance={openGuidance} />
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
      <ReadingDetailFields control={control} original={original} />
      {original ? (
        <ActionButton
          label="Delete reading"
          icon="trash-outline"
          variant="dangerText"
          onPress={() => removeMeterReading(original)}
        />
      ) : (
        <Row wraps justify="around" gap="xs">
          {(['lo', 'hi'] as const).map((display) => (
            <ActionButton
              key={display}
              label={`My meter says ${OFF_SCALE_LABELS[display]}`}
              variant="text"
              isCompact
              onPress={() => openGuidance(display)}
            />
          ))}
        </Row>
      )}
      <BottomSheet
        title={text.entry.unitCheck.title}
        isOpen={isCheckingUnit}
        onClose={() => setIsCheckingUnit(false)}
      >
        <UnitCheck valueText={getValues('valueText')} onConfirm={saveValue} />
      </BottomSheet>
    </PageContainer>
  );
}
