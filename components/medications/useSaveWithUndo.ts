import { useAccount } from '../../lib/accounts/useAccount';
import type { StoredRecord } from '../../lib/store/records';
import { useUndoToast } from '../records/useUndoToast';
import { useToast } from '../ui/ToastHost';

type SavedRecord<Name extends 'medications' | 'doseLogs'> = StoredRecord<Name> & { id: string };

/**
 * Returns a function that saves records and shows `message` with an undo, which restores their
 * previous versions. It resolves to false, after showing an error, if a write fails.
 */
export function useSaveWithUndo<Name extends 'medications' | 'doseLogs'>(
  collection: Name,
): (
  records: SavedRecord<Name>[],
  message: string,
  /** The record that a form edits, and the version that the form opened with. */
  edited?: { id: string; baseVersion?: string },
) => Promise<boolean> {
  const { store } = useAccount();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  return async (records, message, edited) => {
    const previousRecords = store.getRecords(collection) as readonly SavedRecord<Name>[];
    function restoreRecord({ id }: SavedRecord<Name>): Promise<void> {
      const previousRecord = previousRecords.find((candidate) => candidate.id === id);
      return previousRecord
        ? store.saveRecord(collection, previousRecord)
        : store.deleteRecord(collection, id);
    }

    try {
      for (const record of records) {
        const baseVersion = record.id === edited?.id ? edited.baseVersion : undefined;
        await store.saveRecord(collection, record, { baseVersion });
      }
    } catch {
      showToast({ kind: 'error', message: 'We could not save that. Please try again.' });
      return false;
    }
    showUndoToast(message, () => Promise.all(records.map(restoreRecord)));
    return true;
  };
}
