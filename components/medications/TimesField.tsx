import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { suggestNextTime, type MedicationFormValues } from '../../lib/medications/medicationForm';
import { MAX_TIME_COUNT, validateTimes } from '../../lib/medications/medicationRules';
import { ActionButton } from '../ui/ActionButton';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { TimeOfDayInput } from '../ui/TimeOfDayInput';

interface TimesFieldProps {
  control: Control<MedicationFormValues>;
  label: string;
}

export function TimesField({ control, label }: TimesFieldProps): ReactElement {
  const {
    field: { value: times, onChange },
    fieldState,
  } = useController({
    control,
    name: 'times',
    rules: {
      validate: (value, { frequency }) => frequency === 'as_needed' || validateTimes(value),
    },
  });
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      {times.map((time, index) => (
        <Row key={index} gap="xs">
          <Stack flex>
            <TimeOfDayInput
              label={`Time ${index + 1}`}
              isLabelHidden
              value={time}
              onChange={(nextTime) =>
                onChange(
                  times.map((other, otherIndex) => (otherIndex === index ? nextTime : other)),
                )
              }
            />
          </Stack>
          {times.length > 1 && (
            <IconButton
              icon="close-circle-outline"
              label={`Remove time ${index + 1}`}
              onPress={() => onChange(times.filter((_, otherIndex) => otherIndex !== index))}
            />
          )}
        </Row>
      ))}
      {times.length < MAX_TIME_COUNT && (
        <Row>
          <ActionButton
            isCompact
            variant="text"
            icon="add"
            label="Add another time"
            onPress={() => onChange([...times, suggestNextTime(times)])}
          />
        </Row>
      )}
    </FieldFrame>
  );
}
