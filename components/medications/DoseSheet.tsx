import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { useLocalValue, useProfile } from '../../lib/accounts/useAccount';
import { formatDueTime } from '../../lib/medications/describeDose';
import { getLoggedTime } from '../../lib/medications/doseLogs';
import { getDoseStatus } from '../../lib/medications/doseOccurrences';
import { listTakenDoses } from '../../lib/medications/takenDoses';
import { DOSE_UNIT_LABELS, INJECTION_SITE_LABELS } from '../../lib/medications/formatMedication';
import { validateTakenAt } from '../../lib/medications/medicationRules';
import type { DoseData } from '../../lib/medications/useDoseData';
import { NOTIFICATION_PERMISSION } from '../../lib/reminders/notificationPermission';
import { EntryTimeInput } from '../records/EntryTimeInput';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { useSnooze } from '../reminders/useSnooze';
import { ActionButton } from '../ui/ActionButton';
import { BottomSheet } from '../ui/BottomSheet';
import {
  FormCheckboxRow,
  FormNumberInput,
  FormOptionChips,
  FormSelectInput,
} from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import type { Option } from '../ui/option';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { MISSED_DOSE_ADVICE } from './doseAppearance';
import { LastTakenText } from './LastTakenText';
import { useDoseActions } from './useDoseActions';
import { useDoseForm, type DoseTarget, type TimeChoice } from './useDoseForm';

const SITE_OPTIONS = [
  { value: '', label: 'Not recorded' },
  ...Object.entries(INJECTION_SITE_LABELS).map(([value, label]) => ({ value, label })),
];

interface DoseSheetProps {
  target: DoseTarget;
  data: DoseData;
  onClose: () => void;
}

function listTimeOptions({ occurrence }: DoseTarget, now: Date): Option<TimeChoice>[] {
  const options: Option<TimeChoice>[] = [];
  if (validateTakenAt(now.getTime(), now, occurrence) === true)
    options.push({ value: 'now', label: 'Just now' });
  if (occurrence && occurrence.scheduledAtMs <= now.getTime())
    options.push({ value: 'scheduled', label: 'On time' });
  return [...options, { value: 'other', label: 'Other' }];
}

function describeLastSite(
  { medication, existingLog }: DoseTarget,
  data: DoseData,
): string | undefined {
  const site = listTakenDoses(data.takenDoseIndex, medication).find(
    ({ log }) => log.injectionSite && log.id !== existingLog?.id,
  )?.log.injectionSite;
  return site ? `Last time: ${INJECTION_SITE_LABELS[site].toLowerCase()}` : undefined;
}

function SecondaryActions({ target, data, onClose }: DoseSheetProps): ReactElement {
  const { occurrence, existingLog } = target;
  const { markSkipped } = useDoseActions();
  const deleteDoseLog = useDeleteRecord('doseLogs', 'Entry removed');
  const snoozeDoses = useSnooze();
  const [permission] = useLocalValue(NOTIFICATION_PERMISSION);
  const isReminderOn = useProfile().doseRemindersEnabled && permission === 'granted';
  const isDue =
    occurrence && getDoseStatus(occurrence.scheduledAtMs, existingLog, data.now) === 'due';
  const closeOnSuccess = (isSaved: boolean): void => void (isSaved && onClose());
  return (
    <Row wraps justify="around">
      {occurrence && existingLog?.status !== 'skipped' && (
        <ActionButton
          isCompact
          variant="text"
          label="Mark skipped"
          onPress={() => void markSkipped(occurrence, existingLog).then(closeOnSuccess)}
        />
      )}
      {isDue && isReminderOn && (
        <ActionButton
          isCompact
          variant="text"
          label="Snooze 15 min"
          onPress={() => void snoozeDoses([occurrence.key]).then(onClose)}
        />
      )}
      {existingLog && (
        <ActionButton
          isCompact
          variant="dangerText"
          label="Remove entry"
          onPress={() => void deleteDoseLog(existingLog).then(closeOnSuccess)}
        />
      )}
    </Row>
  );
}

/** Records a dose with its real amount and time, or corrects a recorded one. */
export function DoseSheet(props: DoseSheetProps): ReactElement {
  const { target, data, onClose } = props;
  const { medication, occurrence, existingLog } = target;
  const isLate =
    occurrence !== undefined &&
    getDoseStatus(occurrence.scheduledAtMs, undefined, data.now) === 'missed';
  const form = useDoseForm(target, isLate, data, onClose);
  const { control, nearbyOccurrence } = form;

  return (
    <BottomSheet
      isOpen
      title={existingLog?.medicationName ?? medication.name}
      onClose={onClose}
      footer={
        <ActionButton
          label={existingLog?.status === 'taken' ? 'Save changes' : 'Mark taken'}
          icon="checkmark"
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Stack gap="none">
        <StyledText>
          {occurrence
            ? `Scheduled: ${formatDueTime(occurrence, data)}`
            : 'Record a dose you have taken'}
        </StyledText>
        <LastTakenText medication={medication} data={data} />
      </Stack>
      {isLate && !existingLog && <Notice tone="warning" message={MISSED_DOSE_ADVICE} />}
      <FormOptionChips
        control={control}
        name="timeChoice"
        label="When did you take it?"
        layout="fill"
        options={listTimeOptions(target, data.now)}
        rules={{ required: 'Choose when you took it.' }}
      />
      {form.timeChoice === 'other' && (
        <Controller
          control={control}
          name="otherTime"
          rules={{ validate: form.validateOtherTime }}
          render={({ field, fieldState }) => (
            <EntryTimeInput
              label="Taken at"
              isLabelHidden
              original={getLoggedTime(existingLog)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormNumberInput
        control={control}
        name="amountText"
        label="Amount you took"
        unit={DOSE_UNIT_LABELS[form.doseUnit]}
        rules={{ validate: form.validateAmount }}
      />
      {nearbyOccurrence && (
        <FormCheckboxRow
          control={control}
          name="countsAsScheduled"
          label={`Count it as my scheduled dose: ${formatDueTime(nearbyOccurrence, data)}`}
        />
      )}
      {medication.kind !== 'oral' && (
        <FormSelectInput
          control={control}
          name="injectionSite"
          label="Injection site (optional)"
          hint={describeLastSite(target, data)}
          options={SITE_OPTIONS}
        />
      )}
      {(occurrence || existingLog) && <SecondaryActions {...props} />}
    </BottomSheet>
  );
}
