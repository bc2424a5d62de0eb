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

export function CoachNudgeCard(): ReactElement {
  const { history } = useOwnConversation();
  const now = useNow();
  const unreadCount = useUnreadCount();
  const message = useStore(history.state, (state) => selectNudge(state, now));
  if (message?.senderKind === 'auto') {
    return <AutomaticMessageCard hasAction message={message} tone="brand" />;
  }

  const title = message ? `${message.senderName} replied` : 'Automatic coach';
  const idleText =
    unreadCount > 0
      ? 'You have check-ins to read.'
      : 'Keep logging. Check-ins about your own numbers will appear here.';
  const text = message ? message.text || 'Sent a photo' : idleText;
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
