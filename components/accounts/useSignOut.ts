import { useSession } from '../../lib/accounts/useSession';
import { formatEntryCount, useSyncSummary } from '../../lib/accounts/useSyncSummary';
import { useConfirm } from '../ui/ConfirmDialog';
import { useToast } from '../ui/ToastHost';

/** Returns a function that confirms, warning about unsent entries, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const { pendingCount, refusedCount } = useSyncSummary();
  const unsentCount = pendingCount + refusedCount;

  return async function signOut() {
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: `${formatEntryCount(unsentCount)} not synced yet`,
            message:
              'Signing out now loses what has not synced. Connect to the internet first to keep it.',
            confirmLabel: 'Sign out anyway',
            cancelLabel: 'Stay signed in',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message:
              'This clears this phone and stops its reminders. Your records stay safe in your account.',
            confirmLabel: 'Sign out',
          },
    );
    if (!isConfirmed) return;
    await session.signOut().catch(() =>
      showToast({
        kind: 'error',
        message: 'We could not finish clearing this phone. Restart the app.',
      }),
    );
  };
}
