import { getApiFailure } from '../api/apiFailure';
import type { ApiClient } from '../api/createApiClient';
import { recoverMessages, type Message } from '../api/generated';

import { STORED_MESSAGE_COUNT } from './threadHistory';

/** The same request would be refused again. A server without the endpoint answers 404. */
const FINAL_STATUSES = [400, 404, 413];

/** Offers the signed messages to a restored server. Rejects if a retry may succeed. */
export async function submitMessageCopies(api: ApiClient, messages: Message[]): Promise<void> {
  const copies = messages.filter(({ signature }) => signature).slice(-STORED_MESSAGE_COUNT);
  if (copies.length === 0) return;
  try {
    await recoverMessages({ client: api, body: { messages: copies } });
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure.kind !== 'refused' || !FINAL_STATUSES.includes(failure.status)) throw error;
  }
}
