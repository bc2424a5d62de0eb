import { describeApiError } from '../../lib/api/apiFailure';
import { useToast } from '../ui/ToastHost';

/** Returns a function that runs a write, shows its failure, and resolves to whether it succeeded. */
export function useSaveAction(): (save: () => Promise<unknown>) => Promise<boolean> {
  const showToast = useToast();
  return async function runSave(save) {
    try {
      await save();
      return true;
    } catch (error) {
      showToast({ kind: 'error', message: describeApiError(error) });
      return false;
    }
  };
}
