import { useState, type ReactElement } from 'react';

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
  const [target, setTarget] = useState<DoseTarget | null>(null);
  const confirm = useConfirm();
  const deleteDoseLog = useDeleteRecord('doseLogs', 'Entry removed');

  async function openDose({ occurrence, log }: DoseItem): Promise<void> {
    const medication =
      occurrence?.medication ?? data.medications.find(({ id }) => id === log?.medicationId);
    if (medication) return setTarget({ medication, occurrence, existingLog: log });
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
    openUnscheduledDose: (medication) => setTarget({ medication }),
    doseSheet: target && <DoseSheet target={target} data={data} onClose={() => setTarget(null)} />,
  };
}
