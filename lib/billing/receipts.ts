import type { Account } from '../accounts/Account';
import { getApiFailure } from '../api/apiFailure';
import { redeemReceipt, type Subscription } from '../api/generated';
import { getChatSession } from '../chat/chatSession';
import type { LocalValue } from '../store/openLocalState';

/** A receipt that the member has paid for and the server has not answered yet. */
export const PENDING_RECEIPT: LocalValue<string | null> = {
  name: 'pendingReceipt',
  defaultValue: null,
};

const FINAL_STATUSES = [400, 409];

/** The value stays in memory after a failed write, and the store can restore a lost receipt. */
async function savePendingReceipt({ localState }: Account, receipt: string | null): Promise<void> {
  await localState.setValue(PENDING_RECEIPT, receipt).catch(() => undefined);
}

/** Keeps `receipt` on the phone until the server has accepted or refused it. */
export async function submitReceipt(account: Account, receipt: string): Promise<Subscription> {
  await savePendingReceipt(account, receipt);
  try {
    const { data: subscription } = await redeemReceipt({ client: account.api, body: { receipt } });
    const { history } = getChatSession(account).getConversation(account.userId);
    await Promise.all([history.refreshMessages(), account.sync.syncNow()]);
    await savePendingReceipt(account, null);
    return subscription;
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure.kind === 'refused' && FINAL_STATUSES.includes(failure.status)) {
      await savePendingReceipt(account, null);
    }
    throw error;
  }
}

export async function redeemPendingReceipt(account: Account): Promise<void> {
  const receipt = account.localState.getValue(PENDING_RECEIPT);
  if (receipt) await submitReceipt(account, receipt);
}
