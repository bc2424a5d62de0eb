import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useChatSession } from '../../lib/chat/useChat';
import { EmptyState } from '../ui/EmptyState';

import { ThreadView, type ThreadViewProps } from './ThreadView';

interface MemberThreadViewProps extends Pick<ThreadViewProps, 'listFooter' | 'renderAccessory'> {
  memberId: string;
}

/** A member's thread as their coach sees it, held in memory only. It needs the coach's account. */
export function MemberThreadView({ memberId, ...slots }: MemberThreadViewProps): ReactElement {
  const conversation = useChatSession().getConversation(memberId);
  const isForbidden = useStore(
    conversation.history.state,
    (state) => state.refreshFailure === 'forbidden',
  );
  useFocusEffect(conversation.subscribeToThread);

  if (isForbidden) {
    return (
      <EmptyState
        drawing="chat"
        title="This chat has closed"
        message="The member has a new coach, or their Premium has ended."
      />
    );
  }
  return (
    <ThreadView
      canSend
      conversation={conversation}
      {...slots}
      emptyState={<EmptyState drawing="chat" message="No messages yet. Say hello." />}
    />
  );
}
