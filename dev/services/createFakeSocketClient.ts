import type { SocketClient } from '../../lib/services/SocketClient';

export interface FakeSocketClient extends SocketClient {
  /** While false, `open` leaves the socket disconnected. */
  isReachable: boolean;
  sentEvents: { event: string; payload: object }[];
  /** Returns the server's acknowledgement of a sent event. */
  handleEvent: (event: string, payload: object) => Promise<unknown>;
  /** Delivers an event as if the server had emitted it. */
  receiveEvent(event: string, payload?: unknown): void;
}

/** For tests. It is unreachable by default, so that only a chat test makes chat requests. */
export function createFakeSocketClient(): FakeSocketClient {
  const subscriptions = new Set<{ event: string; listener: (payload: never) => void }>();
  let isConnected = false;

  function setConnected(value: boolean): void {
    if (isConnected === value) return;
    isConnected = value;
    socket.receiveEvent(value ? 'connect' : 'disconnect');
  }

  const socket: FakeSocketClient = {
    isReachable: false,
    sentEvents: [],
    handleEvent: async () => ({}),
    isConnected: () => isConnected,
    open: () => setConnected(socket.isReachable),
    close: () => setConnected(false),
    async sendEvent(event, payload) {
      if (!isConnected) throw new Error(`Cannot send ${event}: the socket is disconnected`);
      socket.sentEvents.push({ event, payload });
      return socket.handleEvent(event, payload);
    },
    subscribe(event, listener) {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    receiveEvent(event, payload) {
      [...subscriptions]
        .filter((subscription) => subscription.event === event)
        .forEach(({ listener }) => listener(payload as never));
    },
  };
  return socket;
}
