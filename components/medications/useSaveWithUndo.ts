import { useAccount } from '../../lib/accounts/useAccount';
import type { StoredRecord } from '../../lib/store/records';
import { useToast } from '../ui/ToastHost';

interface SaveOptions {
  baseVersion?: string;
}

/**
 * Returns a function that saves a record and shows `message` with an undo, which restores the
 * previous version. It resolves to false, after showing an error, if the write fails.
 */
export function useSaveWithUndo<Name extends 'medications' | 'doseLogs'>(
  collection: Name,
): (
  record: StoredRecord<Name> & { id: string },
  message: string,
  options?: SaveOptions,
) => Promise<boolean> {
  const { store } = useAccount();
  const showToast = useToast();

  return async (record, message, options) => {
    const previousRecord = store
      .getRecords(collection)
      .find((candidate) => (candidate as typeof record).id === record.id);
    function undoSave(): void {
      const undo = previousRecord
        ? store.saveRecord(collection, previousRecord)
        : store.deleteRecord(collection, record.id);
      undo.catch(() =>
        showToast({
          kind: 'error',
          message: 'We could not undo that. Try again.',
          onUndo: undoSave,
        }),
      );
    }

    try {
      await store.saveRecord(collection, record, options);
    } catch {
      showToast({ kind: 'error', message: 'We could not save that. Please try again.' });
      return false;
    }
    showToast({ message, onUndo: undoSave });
    return true;
  };
}
