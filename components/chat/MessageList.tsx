import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Conversation } from '../../lib/chat/createConversation';
import { getReadSequence, hasOlderMessages } from '../../lib/chat/threadHistory';
import { listThreadRows, type ThreadRow } from '../../lib/chat/threadRows';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { spacing } from '../../lib/theme/tokens';
import { formatRelativeDate } from '../../lib/time/formatTime';
import { useTimeZone, useToday } from '../../lib/time/useClock';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';
import { pageStyles } from '../ui/pageStyles';
import { StyledText } from '../ui/StyledText';

import { AutomaticMessageCard } from './AutomaticMessageCard';
import { CollapsedMessageCard } from './CollapsedMessageCard';
import { OutgoingMessageRow } from './OutgoingMessageRow';
import { SentMessageRow } from './SentMessageRow';

/** Past this scroll offset, a button leads back to the newest message. */
const JUMP_BUTTON_OFFSET = 600;
/** A new message scrolls the list only for a reader who is within 120 pt of the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  conversation: Conversation;
  canSend: boolean;
  footer: ReactNode;
}

export function MessageList({ conversation, canSend, footer }: MessageListProps): ReactElement {
  const { history, outbox, viewerRole } = conversation;
  const { colors } = useTheme();
  const { thread, messages, olderPageStatus } = useStore(history.state);
  const outgoingMessages = useStore(outbox.state, (state) => state.outgoingMessages);
  const timeZone = useTimeZone();
  const today = useToday();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const rows = useMemo(
    () => listThreadRows(messages, outgoingMessages, timeZone),
    [messages, outgoingMessages, timeZone],
  );
  const otherRole = viewerRole === 'member' ? 'coach' : 'member';
  const otherReadSequence = thread ? getReadSequence(thread, otherRole) : 0;
  const newestClientId = outgoingMessages.at(-1)?.clientId;

  useEffect(() => {
    if (newestClientId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestClientId]);

  function renderRow(row: ThreadRow): ReactElement {
    if (row.kind === 'day') {
      return (
        <StyledText variant="caption" role="heading" align="center">
          {formatRelativeDate(row.localDate, today)}
        </StyledText>
      );
    }
    if (row.kind === 'outgoing') {
      return (
        <OutgoingMessageRow conversation={conversation} message={row.message} canSend={canSend} />
      );
    }
    if (row.message.senderKind === 'auto') {
      if (viewerRole === 'coach' && !row.message.isSafety) {
        return <CollapsedMessageCard message={row.message} />;
      }
      return <AutomaticMessageCard message={row.message} hasAction={viewerRole === 'member'} />;
    }
    return (
      <SentMessageRow
        message={row.message}
        utcOffsetMinutes={row.utcOffsetMinutes}
        isOwn={row.message.senderKind === viewerRole}
        isRead={row.message.sequence <= otherReadSequence}
        currentCoachId={thread?.coach?.id}
      />
    );
  }

  function renderOlderPageStatus(): ReactElement | null {
    if (!hasOlderMessages(messages)) return null;
    if (olderPageStatus === 'loading') {
      return <ActivityIndicator color={colors.brand} aria-label="Loading earlier messages" />;
    }
    const hasFailed = olderPageStatus === 'failed';
    return (
      <ActionButton
        isCompact
        variant="text"
        label={hasFailed ? 'Earlier messages did not load. Try again' : 'Show earlier messages'}
        onPress={history.loadOlderMessages}
      />
    );
  }

  function handleEndReached(): void {
    if (hasOlderMessages(messages) && olderPageStatus === 'idle') void history.loadOlderMessages();
  }

  return (
    <View style={styles.frame}>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={rows}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        ListHeaderComponent={footer ? <View style={styles.row}>{footer}</View> : null}
        ListFooterComponent={renderOlderPageStatus()}
        onEndReached={handleEndReached}
        onScroll={(event) =>
          setIsScrolledBack(event.nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET)
        }
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.column, styles.content]}
      />
      {isScrolledBack && (
        <View style={styles.jumpButton}>
          <IconButton
            variant="tinted"
            icon="arrow-down"
            label="Go to the newest message"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // The list is inverted, so `flex-end` starts a short thread at the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: spacing.xs },
  // The list measures rows to place its window, and would not count a `gap` between them.
  row: { paddingVertical: spacing.xs },
  jumpButton: { position: 'absolute', right: spacing.md, bottom: spacing.sm },
});
