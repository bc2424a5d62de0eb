import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '../ui/ActionButton';
import { HeroCard } from '../ui/HeroCard';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

export function UpgradeCard({ hasLapsed }: { hasLapsed: boolean }): ReactElement {
  return (
    <HeroCard>
      <Stack gap="xs">
        <StyledText variant="subtitle" role="heading" color="onBrand">
          {hasLapsed ? 'Your Premium has ended' : 'Talk to your own coach'}
        </StyledText>
        <StyledText color="onBrand">
          {hasLapsed
            ? 'You can still read this chat. Renew to write to a coach again.'
            : 'With Premium, a certified coach answers your questions within hours.'}
        </StyledText>
      </Stack>
      <ActionButton
        variant="inverse"
        label={hasLapsed ? 'Renew Premium' : 'Upgrade to Premium'}
        onPress={() => router.push('/upgrade')}
      />
    </HeroCard>
  );
}
