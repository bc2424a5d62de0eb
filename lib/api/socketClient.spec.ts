import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createSocketClient } from './socketClient';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const MAX_RETRY_DELAY_MS = 30_000;

function createTestClient() {
  const socket = Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() });
  (io as jest.Mock).mockReturnValue(socket);
  const client = createSocketClient({ apiUrl: 'https://api.example.com', token: 'secret' });
  return { socket, client };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('connects with the token and a back-off from 1 to 30 seconds', () => {
  createTestClient();

  expect(io).toHaveBeenLastCalledWith(
    'https://api.example.com',
    expect.objectContaining({
      auth: { token: 'secret' },
      reconnectionDelay: 1_000,
      reconnectionDelayMax: MAX_RETRY_DELAY_MS,
    }),
  );
});

it.each([
  ['disconnect', 'io server disconnect', 1],
  ['disconnect', 'transport close', 0],
  ['connect_error', { data: { code: 'server_error' } }, 1],
  ['connect_error', { data: { code: 'not_authenticated' } }, 0],
])('after %s with %j, makes %i retries of its own', (event, payload, expectedCount) => {
  const { socket } = createTestClient();

  socket.emit(event, payload);
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(socket.connect).toHaveBeenCalledTimes(expectedCount);
});

it('cancels a pending retry when it is closed', () => {
  const { socket, client } = createTestClient();
  socket.emit('disconnect', 'io server disconnect');

  client.close();
  jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);

  expect(socket.connect).not.toHaveBeenCalled();
});
