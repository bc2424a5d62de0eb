import { io } from 'socket.io-client';

import type { CreateSocketClient } from '../services/SocketClient';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export const createSocketClient: CreateSocketClient = ({ apiUrl, token }) => {
  const socket = io(apiUrl, {
    auth: { token },
    // Long polling needs sticky sessions when several server processes run.
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
    reconnectionDelay: MIN_RETRY_DELAY_MS,
    reconnectionDelayMax: MAX_RETRY_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function closeSocket(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  /** socket.io-client retries a lost transport, but not a connection that the server ended. */
  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), MAX_RETRY_DELAY_MS * (0.5 + Math.random() / 2));
  }

  socket.on('connect_error', (error: Error & { data?: { code: string } }) => {
    if (error.data?.code === 'server_error') scheduleRetry();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleRetry();
  });

  return {
    isConnected: () => socket.connected,
    open() {
      if (socket.connected) return;
      closeSocket();
      socket.connect();
    },
    close: closeSocket,
    sendEvent: (event, payload) => socket.emitWithAck(event, payload),
    subscribe(event, listener) {
      socket.on(event, listener);
      return () => void socket.off(event, listener);
    },
  };
};
