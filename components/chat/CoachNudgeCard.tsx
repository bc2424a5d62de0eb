import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { selectNudge } from '../../lib/chat/selectNudge';
import { useOwnConversation } from '../../lib/chat/useChat';
import { useUnreadCount } from '../../lib/chat/useUnreadCount';
import { useNow } from '../../lib/time/useClock';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { AutomaticMessageCard } from './AutomaticMessageCard';
import { MessageCardTitle } from './MessageCardTitle';

export function CoachNudgeCard(): ReactElement | null {
  const { history } = useOwnConversation();
  const now = useNow();
  const unreadCount = useUnreadCount();
  const message = useStore(history.state, (state) => selectNudge(state, now));
  const hasMessages = useStore(history.state, (state) => state.messages.length > 0);
  if (!message && hasMessages) return null;

  if (message?.senderKind === 'auto') {
    // Reading is a single sequence, so it cannot advance past another unread message.
    const markRead = (): void => {
      const isUnread = message.sequence > history.state.getState().readSequence;
      if (isUnread && unreadCount === 1) history.markAllRead();
    };
    return <AutomaticMessageCard hasAction message={message} tone="brand" onAction={markRead} />;
  }

  const title = message ? `${message.senderName} replied` : 'Automatic coach';
  const text = message
    ? message.text || 'Sent a photo'
    : 'Keep logging. Check-ins about your own numbers will appear here.';
  return (
    <SurfaceCard
      tone="brand"
      gap="xs"
      aria-label={`${title}. ${text}`}
      onPress={() => router.navigate('/coach')}
    >
      <MessageCardTitle icon={message ? 'chatbubble' : 'sparkles'} color="brand" title={title} />
      <StyledText numberOfLines={message ? 3 : undefined}>{text}</StyledText>
    </SurfaceCard>
  );
}
