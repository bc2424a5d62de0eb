import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../accounts/useAccount';
import type { SocketClient } from '../services/SocketClient';

import { getChatSession, type ChatSession } from './chatSession';
import type { Conversation } from './createConversation';

export function useChatSession(): ChatSession {
  return getChatSession(useAccount());
}

/** The signed-in member's own thread, which `ChatHost` keeps up to date. */
export function useOwnConversation(): Conversation {
  return useChatSession().getConversation(useAccount().userId);
}

/** Calls `listener` for each `event` from the server. `listener` must keep its identity. */
export function useSocketEvent<Payload>(event: string, listener: (payload: Payload) => void): void {
  const { socket } = useChatSession();
  useEffect(() => socket.subscribe(event, listener), [socket, event, listener]);
}

export function useIsSocketConnected(socket: SocketClient): boolean {
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFunctions = ['connect', 'disconnect'].map((event) =>
        socket.subscribe(event, listener),
      );
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, socket.isConnected);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
