import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MemberRow } from '../../lib/api/generated';
import {
  describeLastMessage,
  describeProgress,
  getMemberName,
} from '../../lib/coachConsole/memberRows';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatusBadge } from '../ui/StatusBadge';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { getRiskBadge, getWaitBadge } from './memberBadges';

export function MemberCard({ member, now }: { member: MemberRow; now: Date }): ReactElement {
  const { isNarrow } = useTheme();
  const name = getMemberName(member);
  const lastMessage = describeLastMessage(member);
  const progress = describeProgress(member);
  const waitBadge = member.waitingSince ? getWaitBadge(member.waitingSince, now) : null;
  const riskBadges = member.risks.map((risk) => getRiskBadge(risk, member));
  const description = [
    name,
    waitBadge?.description,
    ...riskBadges.map(({ label }) => label),
    lastMessage,
    progress,
  ];

  return (
    <SurfaceCard
      aria-label={description.filter(Boolean).join('. ')}
      onPress={() => router.push(`/members/${member.id}`)}
    >
      <Row stacksWhenNarrow>
        {!isNarrow && <Avatar name={name} />}
        <StyledText isBold flex={!isNarrow} numberOfLines={2}>
          {name}
        </StyledText>
        {waitBadge && (
          <View>
            <StatusBadge {...waitBadge} />
          </View>
        )}
      </Row>
      <Stack gap="xxs">
        <StyledText color={waitBadge ? 'textPrimary' : 'textSecondary'} numberOfLines={2}>
          {lastMessage}
        </StyledText>
        <StyledText variant="caption">{progress}</StyledText>
      </Stack>
      {riskBadges.length > 0 && (
        <Row wraps gap="xs">
          {riskBadges.map((badge) => (
            <StatusBadge key={badge.label} {...badge} />
          ))}
        </Row>
      )}
    </SurfaceCard>
  );
}
