import { useState, type ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import type { DoseItem } from '../../lib/medications/doseHistory';
import type { Medication } from '../../lib/medications/types';
import type { DoseData } from '../../lib/medications/useDoseData';
import { useDeleteRecord } from '../records/useDeleteRecord';
import { useConfirm } from '../ui/ConfirmDialog';
import { DoseSheet } from './DoseSheet';
import type { DoseTarget } from './useDoseForm';

interface DoseSheetControls {
  openDose: (item: DoseItem) => void;
  openUnscheduledDose: (medication: Medication) => void;
  doseSheet: ReactElement | null;
}

export function useDoseSheet(data: DoseData): DoseSheetControls {
  const { store } = useAccount();
  const [opened, setOpened] = useState<{ target: DoseTarget; version?: string } | null>(null);
  const getLogVersion = ({ existingLog, occurrence }: DoseTarget): string | undefined =>
    store.getRecordVersion('doseLogs', existingLog?.id ?? occurrence?.key ?? '');
  const openSheet = (target: DoseTarget): void =>
    setOpened({ target, version: getLogVersion(target) });
  // A log that arrives from another phone closes the sheet, so that it is not overwritten unseen.
  const target = opened && getLogVersion(opened.target) === opened.version ? opened.target : null;
  const confirm = useConfirm();
  const deleteDoseLog = useDeleteRecord('doseLogs', 'Entry removed');

  async function openDose({ occurrence, log }: DoseItem): Promise<void> {
    const medication =
      occurrence?.medication ?? data.medications.find(({ id }) => id === log?.medicationId);
    if (medication) return openSheet({ medication, occurrence, existingLog: log });
    const shouldRemove = await confirm({
      title: 'Remove this entry?',
      message: 'Its medication is no longer on your list, so it cannot be edited.',
      confirmLabel: 'Remove entry',
      isDestructive: true,
    });
    if (shouldRemove && log) await deleteDoseLog(log);
  }

  return {
    openDose,
    openUnscheduledDose: (medication) => openSheet({ medication }),
    doseSheet: target && <DoseSheet target={target} data={data} onClose={() => setOpened(null)} />,
  };
}
