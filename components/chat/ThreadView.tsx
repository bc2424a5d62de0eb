import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Conversation } from '../../lib/chat/createConversation';
import { useIsForeground } from '../../lib/chat/useChat';
import { useIsOnline } from '../../lib/services/ServicesContext';
import { spacing } from '../../lib/theme/tokens';
import { ErrorState } from '../ui/ErrorState';
import { pageStyles } from '../ui/pageStyles';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';

import { ConnectionNotice } from './ConnectionNotice';
import { MessageComposer, type MessageComposerProps } from './MessageComposer';
import { MessageList } from './MessageList';

export interface ThreadViewProps extends MessageComposerProps {
  conversation: Conversation;
  canSend: boolean;
  emptyState: ReactNode;
  /** Follows the newest message and scrolls with the list. */
  listFooter?: ReactNode;
}

/** The messages and the composer, for either side. It fills a `PageContainer` in list mode. */
export function ThreadView({
  conversation,
  canSend,
  emptyState,
  listFooter,
  renderAccessory,
}: ThreadViewProps): ReactElement {
  const { history, outbox } = conversation;
  const { thread, messages, refreshFailure } = useStore(history.state);
  const hasOutgoing = useStore(outbox.state, (state) => state.outgoingMessages.length > 0);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const hasRows = messages.length > 0 || hasOutgoing;

  useEffect(() => {
    if (isVisible && isOnline) void history.refreshMessages();
  }, [history, isVisible, isOnline]);

  useEffect(() => {
    if (isVisible) history.markAllRead();
  }, [history, isVisible, messages]);

  function renderPlaceholder(): ReactNode {
    if (thread) return emptyState;
    if (isOnline && !refreshFailure) return <Skeleton variant="card" count={2} />;
    return <ErrorState isOffline={!isOnline} onRetry={history.refreshMessages} />;
  }

  return (
    <Stack flex gap="none">
      {(thread || hasRows) && <ConnectionNotice conversation={conversation} canSend={canSend} />}
      {hasRows ? (
        <MessageList conversation={conversation} canSend={canSend} footer={listFooter} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[pageStyles.listContent, styles.placeholder]}
        >
          {renderPlaceholder()}
          {listFooter}
        </ScrollView>
      )}
      {canSend && <MessageComposer conversation={conversation} renderAccessory={renderAccessory} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.sm },
});
