import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MemberRow } from '../../lib/api/generated';
import type { UnsentStatus } from '../../lib/chat/outboxStorage';
import {
  describeLastMessage,
  getMemberName,
  listProgressFacts,
} from '../../lib/coachConsole/memberRows';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatusBadge } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { getRiskBadge, getWaitBadge, UNSENT_BADGES } from './memberBadges';

interface MemberCardProps {
  member: MemberRow;
  now: Date;
  unsentStatus: UnsentStatus | null | undefined;
}

export function MemberCard({ member, now, unsentStatus }: MemberCardProps): ReactElement {
  const { isNarrow } = useTheme();
  const name = getMemberName(member);
  const lastMessage = describeLastMessage(member, now);
  const progressFacts = listProgressFacts(member);
  const waitBadge = member.waitingSince ? getWaitBadge(member.waitingSince, now) : null;
  const badges = member.risks.map((risk) => getRiskBadge(risk, member));
  if (unsentStatus) badges.push(UNSENT_BADGES[unsentStatus]);
  const params = { id: member.id, name, section: waitBadge || unsentStatus ? 'chat' : 'summary' };
  const description = [
    name,
    waitBadge?.description,
    ...badges.map(({ label }) => label),
    lastMessage,
    ...progressFacts,
  ];

  return (
    <SurfaceCard
      aria-label={description.filter(Boolean).join('. ')}
      onPress={() => router.push({ pathname: '/members/[id]', params })}
    >
      <Row stacksWhenNarrow>
        {!isNarrow && <Avatar name={name} />}
        <Stack flex={!isNarrow}>
          <StyledText isBold numberOfLines={2}>
            {name}
          </StyledText>
        </Stack>
        {waitBadge && (
          <View>
            <StatusBadge {...waitBadge} />
          </View>
        )}
      </Row>
      <Stack gap="xxs">
        <StyledText
          color={waitBadge ? 'textPrimary' : 'textSecondary'}
          numberOfLines={isNarrow ? 4 : 2}
        >
          {lastMessage}
        </StyledText>
        <Row wraps justify="between" gap="xxs">
          {progressFacts.map((fact) => (
            <StyledText key={fact} variant="caption">
              {fact}
            </StyledText>
          ))}
        </Row>
      </Stack>
      {badges.length > 0 && (
        <Row wraps gap="xs">
          {badges.map((badge) => (
            <StatusBadge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </SurfaceCard>
  );
}
