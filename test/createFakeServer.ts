import { AxiosError, type AxiosAdapter } from 'axios';

import type { Profile } from '../lib/api/generated';

import { createFakeRecordTable } from './createFakeRecordTable';

export const VALID_CODE = '123456';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body: any;
}

/** `status` defaults to 200. */
type FakeReply = { status?: number; data?: unknown; headers?: Record<string, string> };
export type FakeHandler = (request: FakeRequest) => FakeReply | Promise<FakeReply>;

export function createErrorReply(status: number, code: string, message = code, fields?: object) {
  return { status, data: { code, message, fields } };
}

/** An in-memory server behind an axios adapter. Add a route with `handlers['GET /lessons'] = ...`. */
export function createFakeServer(initialProfile: Profile) {
  const table = createFakeRecordTable();
  const handlers: Record<string, FakeHandler> = {
    'POST /auth/request-code': () => ({ status: 204 }),
    'POST /auth/verify': ({ body }) =>
      body.code === VALID_CODE
        ? { data: { token: `token-of-${server.profile.id}` } }
        : createErrorReply(400, 'invalid_code'),
    'POST /auth/sign-out': () => ({ status: 204 }),
    'GET /me': () => ({ data: server.profile }),
    'PATCH /me': ({ body }) => ({ data: Object.assign(server.profile, body) }),
    'POST /sync': ({ body }) =>
      body.epoch && body.epoch !== table.epoch
        ? createErrorReply(409, 'epoch_changed')
        : { data: table.pushOperations(body.operations, body.isRestore) },
    'GET /sync': ({ query }) =>
      query.cursor && !query.cursor.startsWith(table.epoch)
        ? createErrorReply(409, 'epoch_changed')
        : { data: table.pullChanges(query.cursor) },
    'GET /sync/recent': () => ({ data: table.getRecentRecords() }),
  };

  const handleRequest: AxiosAdapter = async (config) => {
    const url = new URL(config.url ?? '', config.baseURL || undefined);
    const request: FakeRequest = {
      method: (config.method ?? 'get').toUpperCase(),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    if (!server.isReachable()) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    server.requests.push(request);
    const handler = handlers[`${request.method} ${request.path}`];
    const reply: FakeReply = handler ? await handler(request) : createErrorReply(404, 'not_found');
    const { status = 200, data = null, headers = {} } = reply;
    const response = { status, data: JSON.stringify(data), headers, statusText: '', config };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', config, null, response);
  };

  const server = {
    profile: { ...initialProfile },
    requests: [] as FakeRequest[],
    isReachable: () => true,
    handleRequest,
    handlers,
    table,
  };
  return server;
}
