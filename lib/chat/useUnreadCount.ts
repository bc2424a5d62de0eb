import { useStore } from 'zustand';

import { listUnreadMessages } from './threadHistory';
import { useOwnConversation } from './useChat';

/** The number on the Coach tab: unread messages from the coach and automatic ones. */
export function useUnreadCount(): number {
  const { history } = useOwnConversation();
  return useStore(history.state, (state) => listUnreadMessages(state, 'member').length);
}
