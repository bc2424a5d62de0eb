import { createClient, type Client } from './generated/client';

const REQUEST_TIMEOUT_MS = 15_000;

/** Pass it to a generated function: `getProfile({ client: api })`. A failed request rejects. */
export type ApiClient = Client;

export function createApiClient(apiUrl: string, token?: string): ApiClient {
  return createClient({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}
