import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useProfile } from '../../lib/accounts/useAccount';
import { REPLY_NOTIFICATION_ID } from '../../lib/chat/checkReplies';
import { useOwnConversation } from '../../lib/chat/useChat';
import { useServices } from '../../lib/services/ServicesContext';
import { UpgradeCard } from '../billing/UpgradeCard';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { PageContainer } from '../ui/PageContainer';
import type { PageHeaderProps } from '../ui/PageHeader';

import { EmergencyNotice } from './EmergencyNotice';
import { ThreadView } from './ThreadView';

const REPLY_TIME_NOTE = 'Expect a reply within hours';

export function CoachScreen(): ReactElement {
  const { tier } = useProfile();
  const { notifier } = useServices();
  const conversation = useOwnConversation();
  const isFocused = useIsFocused();
  const thread = useStore(conversation.history.state, (state) => state.thread);
  const isPremium = thread?.canSend ?? tier === 'premium';

  useEffect(() => {
    if (isFocused) void notifier.dismissNotification(REPLY_NOTIFICATION_ID);
  }, [isFocused, notifier]);

  function getHeaderProps(): PageHeaderProps {
    if (!isPremium) return { title: 'Coach' };
    if (!thread?.coach) {
      const subtitle = thread ? 'We are finding your coach. You can write now.' : REPLY_TIME_NOTE;
      return { title: 'Your coach', subtitle, leading: <Avatar name="" /> };
    }
    const { name, credentials } = thread.coach;
    const subtitle = `${credentials}\n${REPLY_TIME_NOTE}`;
    return { title: name, subtitle, leading: <Avatar name={name} /> };
  }

  return (
    <PageContainer header="tab" mode="list" {...getHeaderProps()}>
      <EmergencyNotice />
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
        listFooter={isPremium ? null : <UpgradeCard hasLapsed={thread?.hasLapsed ?? false} />}
      />
    </PageContainer>
  );
}
