import { useAccount } from '../../lib/accounts/useAccount';
import { describeDoseWarning } from '../../lib/medications/describeDose';
import { createSkippedLog, createTakenLog } from '../../lib/medications/doseLogs';
import type { DoseOccurrence } from '../../lib/medications/doseOccurrences';
import { listDoseWarnings, type DoseEntry } from '../../lib/medications/doseSafety';
import { indexTakenDoses } from '../../lib/medications/takenDoses';
import type { DoseLog } from '../../lib/medications/types';
import { useConfirm } from '../ui/ConfirmDialog';
import { useSaveWithUndo } from './useSaveWithUndo';

/** Each function resolves to true once its logs are on disk. */
interface DoseActions {
  markTaken: (entries: DoseEntry[], injectionSite?: DoseLog['injectionSite']) => Promise<boolean>;
  markSkipped: (occurrence: DoseOccurrence, existingLog?: DoseLog) => Promise<boolean>;
}

export function useDoseActions(): DoseActions {
  const { store, services } = useAccount();
  const { clock, createId } = services;
  const confirm = useConfirm();
  const saveDoseLogs = useSaveWithUndo('doseLogs');

  /** `pendingLogs` are about to be saved with `entry`, and count as taken. */
  async function confirmWarnings(entry: DoseEntry, pendingLogs: DoseLog[]): Promise<boolean> {
    const { existingLog, amount, takenAtMs } = entry;
    if (existingLog?.amount === amount && Date.parse(existingLog.takenAt ?? '') === takenAtMs)
      return true;
    const takenDoseIndex = indexTakenDoses([...store.getRecords('doseLogs'), ...pendingLogs]);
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
    async markTaken(entries, injectionSite = '') {
      const logs: DoseLog[] = [];
      for (const entry of entries) {
        if (!(await confirmWarnings(entry, logs))) return false;
        logs.push(
          createTakenLog(entry, injectionSite, { timeZone: clock.getTimeZone(), createId }),
        );
      }
      const subject = logs.length === 1 ? logs[0].medicationName : `${logs.length} doses`;
      return saveDoseLogs(logs, `${subject} marked taken`);
    },

    markSkipped(occurrence, existingLog) {
      const log = createSkippedLog(occurrence, clock.getTimeZone());
      return saveDoseLogs(
        [{ ...log, id: existingLog?.id ?? log.id }],
        `${log.medicationName} skipped`,
      );
    },
  };
}
