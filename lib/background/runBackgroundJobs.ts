import type { Account } from '../accounts/Account';
import type { Session } from '../accounts/createSession';
import { checkReplies } from '../chat/checkReplies';
import { refreshReminders } from '../reminders/refreshReminders';
import { syncSteps } from '../vitals/syncSteps';

/** Reminders are refilled first, in case the system ends the task early, and again after the sync. */
const MEMBER_JOBS: ((account: Account) => Promise<unknown>)[] = [
  refreshReminders,
  syncSteps,
  (account) => account.sync.syncNow(),
  refreshReminders,
  checkReplies,
];

/** Runs every job, even after one fails, and then rejects if any failed. */
export async function runBackgroundJobs(session: Session): Promise<void> {
  await session.restoreSession();
  const { account } = session.state.getState();
  if (!account?.profileStore.getProfile().isOnboarded) return;

  const errors: unknown[] = [];
  for (const runJob of MEMBER_JOBS) {
    await runJob(account).catch((error: unknown) => errors.push(error));
    // A 401 ends the session. A later job would then bring back a deleted account's reminders.
    if ((await session.waitForAccount()) !== account) return;
  }
  if (errors.length > 0) throw new Error('A background job failed', { cause: errors[0] });
}
