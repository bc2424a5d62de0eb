import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { selectNudge } from '../../lib/chat/selectNudge';
import { useOwnConversation } from '../../lib/chat/useChat';
import { useNow } from '../../lib/time/useClock';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { AutomaticMessageCard } from './AutomaticMessageCard';

export function CoachNudgeCard(): ReactElement {
  const { history } = useOwnConversation();
  const now = useNow();
  const message = useStore(history.state, (state) => selectNudge(state, now));
  if (message?.senderKind === 'auto') {
    return <AutomaticMessageCard hasAction message={message} tone="brand" />;
  }

  const title = message ? `${message.senderName} replied` : 'Coach';
  const text = message
    ? message.text || 'Sent a photo'
    : 'Keep logging. Check-ins about your own numbers will appear here.';
  return (
    <SurfaceCard
      tone="brand"
      aria-label={`${title}. ${text}`}
      onPress={() => router.navigate('/coach')}
    >
      <Row>
        {message ? <Avatar name={message.senderName} /> : <IconTile icon="chatbubbles" />}
        <Stack flex gap="xxs">
          <StyledText variant="overline" color="brand">
            {title}
          </StyledText>
          <StyledText numberOfLines={message ? 3 : undefined}>{text}</StyledText>
        </Stack>
        <Icon name="chevron-forward" color="brand" />
      </Row>
    </SurfaceCard>
  );
}
