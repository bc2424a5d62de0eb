import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Session, SessionState } from './createSession';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}
