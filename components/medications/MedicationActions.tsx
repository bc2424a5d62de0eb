import type { ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import {
  archiveMedication,
  hasDoseHistory,
  resumeMedication,
  stopMedication,
} from '../../lib/medications/scheduleEdits';
import type { Medication } from '../../lib/medications/types';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { ActionButton } from '../ui/ActionButton';
import { useConfirm } from '../ui/ConfirmDialog';
import { useSaveWithUndo } from './useSaveWithUndo';

interface MedicationActionsProps {
  medication: Medication;
  onDone: () => void;
}

export function MedicationActions({ medication, onDone }: MedicationActionsProps): ReactElement {
  const { store, services } = useAccount();
  const { clock } = services;
  const { name } = medication;
  const confirm = useConfirm();
  const saveMedication = useSaveWithUndo('medications');
  const deleteMedication = useDeleteRecord('medications', `${name} deleted`);

  async function handleStop(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Stop ${name}?`,
      message:
        'Its reminders end now, and your past doses stay. Talk to your doctor before you stop taking a medicine.',
      confirmLabel: 'Stop it',
    });
    if (
      isConfirmed &&
      (await saveMedication([stopMedication(medication, clock.getNow())], `${name} stopped`))
    )
      onDone();
  }

  async function handleResume(): Promise<void> {
    if (await saveMedication([resumeMedication(medication, clock.getNow())], `${name} restarted`))
      onDone();
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        'It leaves your list and its reminders end. Past doses stay in your history and reports.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const context = { now: clock.getNow(), doseLogs: store.getRecords('doseLogs') };
    const isDeleted = hasDoseHistory(medication, context)
      ? await saveMedication([archiveMedication(medication, context.now)], `${name} deleted`)
      : await deleteMedication(medication);
    if (isDeleted) onDone();
  }

  return (
    <>
      {medication.active ? (
        <ActionButton
          variant="secondary"
          icon="pause"
          label="Stop this medication"
          onPress={handleStop}
        />
      ) : (
        <ActionButton icon="play" label="Restart this medication" onPress={handleResume} />
      )}
      <ActionButton
        variant="dangerText"
        icon="trash-outline"
        label="Delete medication"
        onPress={handleDelete}
      />
    </>
  );
}
