import { useRef } from 'react';

/**
 * Returns a function that ignores a call while an earlier one runs. `isSubmitting` disables a
 * button only at the next render, which a second press can precede.
 */
export function useSingleSubmit(submit: () => Promise<void>): () => Promise<void> {
  const isRunning = useRef(false);
  return async function submitOnce() {
    if (isRunning.current) return;
    isRunning.current = true;
    await submit().finally(() => (isRunning.current = false));
  };
}
