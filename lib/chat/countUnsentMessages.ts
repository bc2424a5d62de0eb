import type { Account } from '../accounts/Account';

import { getChatSession } from './chatSession';

/** Counts the messages that the server has not stored, in every thread. */
export function countUnsentMessages(account: Account): number {
  return getChatSession(account)
    .listConversations()
    .flatMap(({ outbox }) => outbox.state.getState().outgoingMessages)
    .filter(({ sequence }) => sequence === undefined).length;
}
