import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { useSession } from '../../lib/accounts/useSession';
import { formatEntryCount, useSyncSummary } from '../../lib/accounts/useSyncSummary';
import { countUnsentMessages } from '../../lib/chat/countUnsentMessages';
import { formatCount } from '../../lib/vitals/formatVital';
import { useConfirm } from '../ui/ConfirmDialog';
import { useToast } from '../ui/ToastHost';

const SIGN_OUT_MESSAGES = {
  member: 'This clears this phone and stops its reminders. Your records stay safe in your account.',
  coach: 'Your members, notes and saved replies stay in your account.',
};

function describeUnsent(entryCount: number, messageCount: number): string {
  const [entries, messages] = [formatEntryCount(entryCount), formatCount(messageCount, 'message')];
  if (messageCount === 0) return `${entries} not synced yet`;
  return `${entryCount > 0 ? `${entries} and ` : ''}${messages} not sent yet`;
}

/** Returns a function that confirms, warning about unsent entries and messages, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const account = useAccount();
  const { role } = useProfile();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const { pendingCount, refusedCount } = useSyncSummary();
  const entryCount = pendingCount + refusedCount;

  return async function signOut() {
    const messageCount = countUnsentMessages(account);
    const isConfirmed = await confirm(
      entryCount + messageCount > 0
        ? {
            title: describeUnsent(entryCount, messageCount),
            message:
              'Signing out now loses what has not synced. Connect to the internet first to keep it.',
            confirmLabel: 'Sign out anyway',
            cancelLabel: 'Stay signed in',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message: SIGN_OUT_MESSAGES[role],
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
