import type { InternalAxiosRequestConfig } from 'axios';

import { createApiClient, type ApiClient } from './createApiClient';
import { getProfile } from './generated';

async function captureRequest(client: ApiClient) {
  const adapter = jest.fn(async (config: InternalAxiosRequestConfig) => ({
    config,
    status: 200,
    statusText: 'OK',
    headers: {},
    data: {},
  }));
  client.instance.defaults.adapter = adapter;
  await getProfile({ client });
  return adapter.mock.calls[0][0];
}

it('sends the token as a bearer token', async () => {
  const request = await captureRequest(createApiClient('https://api.example.com', 'secret'));

  expect(request.headers.Authorization).toBe('Bearer secret');
});

it('sends no Authorization header without a token', async () => {
  const request = await captureRequest(createApiClient('https://api.example.com'));

  expect(request.headers.Authorization).toBeUndefined();
});

it('sets a timeout of 15 seconds', async () => {
  const request = await captureRequest(createApiClient('https://api.example.com'));

  expect(request.timeout).toBe(15_000);
});
