import { useRef } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { describeDoseWarning } from '../../lib/medications/describeDose';
import { createSkippedLog, createTakenLog } from '../../lib/medications/doseLogs';
import type { DoseOccurrence } from '../../lib/medications/doseOccurrences';
import {
  indexTakenDoses,
  listDoseWarnings,
  type DoseEntry,
} from '../../lib/medications/doseSafety';
import type { DoseLog } from '../../lib/medications/types';
import { useConfirm } from '../ui/ConfirmDialog';
import { useSaveWithUndo } from './useSaveWithUndo';

/** Each function resolves to true once the log is on disk. */
interface DoseActions {
  markTaken: (entry: DoseEntry, injectionSite?: DoseLog['injectionSite']) => Promise<boolean>;
  markSkipped: (occurrence: DoseOccurrence, existingLog?: DoseLog) => Promise<boolean>;
}

export function useDoseActions(): DoseActions {
  const { store, services } = useAccount();
  const { clock, createId } = services;
  const confirm = useConfirm();
  const saveDoseLog = useSaveWithUndo('doseLogs');
  const isBusy = useRef(false);

  /** Ignores a second tap while the first is being confirmed or saved. */
  async function runExclusively(action: () => Promise<boolean>): Promise<boolean> {
    if (isBusy.current) return false;
    isBusy.current = true;
    return action().finally(() => {
      isBusy.current = false;
    });
  }

  async function confirmWarnings(entry: DoseEntry): Promise<boolean> {
    const { existingLog, amount, takenAtMs } = entry;
    if (existingLog?.amount === amount && Date.parse(existingLog.takenAt ?? '') === takenAtMs)
      return true;
    const takenDoseIndex = indexTakenDoses(store.getRecords('doseLogs'));
    const viewpoint = { now: clock.getNow(), timeZone: clock.getTimeZone() };
    for (const warning of listDoseWarnings(
      entry,
      takenDoseIndex,
      store.getRecords('medications'),
    )) {
      const isConfirmed = await confirm({
        ...describeDoseWarning(warning, entry, viewpoint),
        confirmLabel: 'Yes, record it',
        cancelLabel: 'Go back',
      });
      if (!isConfirmed) return false;
    }
    return true;
  }

  return {
    markTaken: (entry, injectionSite = '') =>
      runExclusively(async () => {
        if (!(await confirmWarnings(entry))) return false;
        const log = createTakenLog(entry, injectionSite, {
          timeZone: clock.getTimeZone(),
          createId,
        });
        return saveDoseLog(log, `${log.medicationName} marked taken`);
      }),

    markSkipped: (occurrence, existingLog) =>
      runExclusively(() => {
        const log = createSkippedLog(occurrence, clock.getTimeZone());
        return saveDoseLog(
          { ...log, id: existingLog?.id ?? log.id },
          `${log.medicationName} skipped`,
        );
      }),
  };
}
