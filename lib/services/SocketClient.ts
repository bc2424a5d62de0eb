/** A Socket.IO connection that reconnects by itself until it is closed. */
export interface SocketClient {
  isConnected(): boolean;
  /** Connects at once, without waiting for a pending back-off delay. */
  open(): void;
  close(): void;
  /** Resolves to the acknowledgement. Rejects on timeout or disconnection. */
  sendEvent(event: string, payload: object): Promise<unknown>;
  /** `event` is a server event, `connect` or `disconnect`. Returns the unsubscribe function. */
  subscribe<Payload>(event: string, listener: (payload: Payload) => void): () => void;
}

export type CreateSocketClient = (options: { apiUrl: string; token: string }) => SocketClient;
