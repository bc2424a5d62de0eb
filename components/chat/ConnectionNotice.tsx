import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Conversation } from '../../lib/chat/createConversation';
import { useIsSocketConnected } from '../../lib/chat/useChat';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { radius, spacing } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { pageStyles } from '../ui/pageStyles';
import { Row } from '../ui/Row';
import { StyledText } from '../ui/StyledText';
import { useAnnouncement } from '../ui/useAnnouncement';

/** The socket reconnects at each return to the foreground, which should not flash a notice. */
const RECONNECT_GRACE_MS = 2_000;
const MAX_TEXT_SCALE = 1.2;

function useDelayedFlag(value: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!value) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [value, delayMs]);
  return value && hasElapsed;
}

interface ConnectionNoticeProps {
  conversation: Conversation;
  canSend: boolean;
}

export function ConnectionNotice({
  conversation,
  canSend,
}: ConnectionNoticeProps): ReactElement | null {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected(conversation.socket);
  const isReconnecting = useDelayedFlag(!isConnected, RECONNECT_GRACE_MS);
  const hasRefreshFailed = useStore(conversation.history.state, (state) => !!state.refreshFailure);

  function getMessage(): string | undefined {
    const consequence = canSend ? 'Messages will send later.' : 'New messages will arrive later.';
    if (!isOnline) return `You are offline. ${consequence}`;
    if (isReconnecting) return `Reconnecting. ${consequence}`;
    return hasRefreshFailed ? 'We could not check for new messages. We will try again.' : undefined;
  }

  const message = getMessage();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={pageStyles.column}>
      <Row style={[styles.notice, { backgroundColor: colors.warningTint }]}>
        <Icon name="cloud-offline" color="warning" />
        <StyledText flex isBold variant="caption" color="warning" maxScale={MAX_TEXT_SCALE}>
          {message}
        </StyledText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    marginBottom: spacing.xs,
  },
});
