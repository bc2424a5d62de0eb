import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirm } from './ConfirmDialog';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * Call `allowLeave` before navigating away after a save or a deletion.
 */
export function useDiscardGuard(isDirty: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeaveAllowed.current ||
      (await confirm({
        title: 'Leave without saving?',
        message: 'What you entered here will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  const allowLeave = useCallback((): void => {
    isLeaveAllowed.current = true;
  }, []);

  return { allowLeave };
}
