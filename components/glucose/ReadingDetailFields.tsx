import { useState, type ReactElement } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';

import { useAccount } from '../../lib/accounts/useAccount';
import { getLoggedTime } from '../../lib/glucose/glucoseActions';
import { MAX_NOTE_LENGTH, validateTakenAt } from '../../lib/glucose/glucoseEntry';
import type { MeterReading } from '../../lib/glucose/meterReading';
import { ActionButton } from '../ui/ActionButton';
import { FormTextInput } from '../ui/FormFields';

import { TakenAtField } from './TakenAtField';
import type { GlucoseFormValues } from './useGlucoseForm';

interface ReadingDetailFieldsProps {
  control: Control<GlucoseFormValues>;
  original?: MeterReading;
}

/** The time and the optional note. */
export function ReadingDetailFields({ control, original }: ReadingDetailFieldsProps): ReactElement {
  const { clock } = useAccount().services;
  const note = useWatch({ control, name: 'note' });
  const [startsWithNote] = useState(original !== undefined || note !== '');
  const [hasNote, setHasNote] = useState(startsWithNote);
  return (
    <>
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
          placeholder="Food, or how you feel"
          multiline
          autoFocus={!startsWithNote}
        />
      )}
    </>
  );
}
