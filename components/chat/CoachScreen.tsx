import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useProfile } from '../../lib/accounts/useAccount';
import { REPLY_NOTIFICATION_ID } from '../../lib/chat/checkReplies';
import { getUnsentStatus } from '../../lib/chat/outboxStorage';
import { isAwaitingFirstMessage } from '../../lib/chat/threadHistory';
import { useOwnConversation } from '../../lib/chat/useChat';
import { useServices } from '../../lib/services/ServicesContext';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { UpgradeCard } from '../billing/UpgradeCard';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { PageContainer } from '../ui/PageContainer';
import type { PageHeaderProps } from '../ui/PageHeader';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

import { EmergencyCallBar } from './EmergencyCallBar';
import { LateReplyNotice } from './LateReplyNotice';
import { StarterPrompts } from './StarterPrompts';
import { ThreadView } from './ThreadView';

const REPLY_TIME_NOTE = 'Expect a reply within hours';
const MAX_DETAILS_SCALE = 1.3;

export function CoachScreen(): ReactElement {
  const { tier } = useProfile();
  const { notifier } = useServices();
  const { isNarrow } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const conversation = useOwnConversation();
  const isFocused = useIsFocused();
  const thread = useStore(conversation.history.state, (state) => state.thread);
  const needsGreeting = useStore(conversation.history.state, isAwaitingFirstMessage);
  const hasUnsentText = useStore(conversation.outbox.state, (state) => !!getUnsentStatus(state));
  const isPremium = thread?.canSend ?? tier === 'premium';

  useEffect(() => {
    if (isFocused) void notifier.dismissNotification(REPLY_NOTIFICATION_ID);
  }, [isFocused, notifier]);

  const coach = thread?.coach;
  const statusNote = thread && !coach ? 'We are finding your coach' : REPLY_TIME_NOTE;
  const coachDetails = coach ? `${coach.credentials}\n${statusNote}` : statusNote;
  const headerProps: PageHeaderProps = isPremium
    ? {
        title: coach?.name ?? 'Your coach',
        leading: <Avatar name={coach?.name ?? ''} />,
        // The header is pinned, so it gives up its details when the messages need the space.
        subtitle: isNarrow || isKeyboardVisible ? undefined : coachDetails,
      }
    : { title: 'Coach' };

  function renderListFooter(): ReactNode {
    if (!isPremium) return <UpgradeCard hasLapsed={thread?.hasLapsed ?? false} />;
    return (
      <Stack>
        {needsGreeting && !hasUnsentText && !isNarrow && (
          <StarterPrompts onSelect={(text) => conversation.outbox.updateDraft({ text })} />
        )}
        {thread?.waitingSince && <LateReplyNotice waitingSince={thread.waitingSince} />}
        {isNarrow && (
          <StyledText variant="caption" align="center" maxScale={MAX_DETAILS_SCALE}>
            {coachDetails}
          </StyledText>
        )}
      </Stack>
    );
  }

  return (
    <PageContainer header="tab" mode="list" {...headerProps}>
      <EmergencyCallBar />
      <ThreadView
        conversation={conversation}
        canSend={isPremium}
        emptyState={
          <EmptyState
            drawing="chat"
            message={
              isPremium
                ? 'Say hello, or ask your first question.'
                : 'Log a few days, and your check-ins will appear here.'
            }
          />
        }
        listFooter={renderListFooter()}
      />
    </PageContainer>
  );
}
