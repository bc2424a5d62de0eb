import type { SocketClient } from '../services/SocketClient';

/** The server acknowledged an event with a coded error. `message` is written for the user. */
export class SocketRefusal extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Resolves to the acknowledgement. Rejects with a `SocketRefusal` if it holds an error. */
export async function sendSocketRequest<Reply>(
  socket: SocketClient,
  event: 'join' | 'message:send' | 'message:read',
  payload: object,
): Promise<Reply> {
  const reply = (await socket.sendEvent(event, payload)) as Reply & {
    error?: { code: string; message: string };
  };
  if (reply.error) throw new SocketRefusal(reply.error.code, reply.error.message);
  return reply;
}
