import { useStore } from 'zustand';

import { selectNudge } from '../chat/selectNudge';
import { useOwnConversation } from '../chat/useChat';
import { useServices } from '../services/ServicesContext';

/** Reads the clock without subscribing to it, so that its tick does not re-render all of Today. */
export function useHasSafetyNudge(): boolean {
  const { clock } = useServices();
  const { history } = useOwnConversation();
  return useStore(history.state, (state) => selectNudge(state, clock.getNow())?.isSafety ?? false);
}
