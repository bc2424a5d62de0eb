import { useCallback } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import type { CollectionName, RecordFields, StoredRecord } from '../../lib/store/records';
import { useToast } from '../ui/ToastHost';

import { useUndoToast } from './useUndoToast';

/**
 * Returns a function that deletes a record and offers an undo, which restores it under the same id.
 * It resolves to false, after showing an error, when the deletion cannot be written.
 */
export function useDeleteRecord<Name extends CollectionName>(
  collection: Name,
  deletedMessage: string,
): (record: StoredRecord<Name>) => Promise<boolean> {
  const { store } = useAccount();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  return useCallback(
    async (record) => {
      try {
        await store.deleteRecord(collection, (record as unknown as RecordFields).id);
      } catch {
        showToast({ kind: 'error', message: 'We could not delete that. Please try again.' });
        return false;
      }
      showUndoToast(deletedMessage, () => store.saveRecord(collection, record));
      return true;
    },
    [collection, deletedMessage, showToast, showUndoToast, store],
  );
}
