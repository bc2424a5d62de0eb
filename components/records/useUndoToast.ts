import { useCallback } from 'react';

import { useToast } from '../ui/ToastHost';

/** Returns a function that shows `message` with an undo. A failed undo is offered again. */
export function useUndoToast(): (message: string, undo: () => Promise<unknown>) => void {
  const showToast = useToast();

  return useCallback(
    (message, undo) => {
      function runUndo(): void {
        undo().catch(() =>
          showToast({
            kind: 'error',
            message: 'We could not undo that. Try again.',
            onUndo: runUndo,
          }),
        );
      }
      showToast({ message, onUndo: runUndo });
    },
    [showToast],
  );
}
