import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '../../lib/theme/ThemeProvider';
import { ActionButton } from '../ui/ActionButton';
import { HeroCard } from '../ui/HeroCard';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';

const MAX_TITLE_SCALE = 1.2;

const FIRST_OFFER = {
  title: 'Talk to your own coach',
  detail: 'With Premium, a certified coach answers your questions within hours.',
  buttonLabel: 'Upgrade to Premium',
};

const RENEWAL_OFFER = {
  title: 'Your Premium has ended',
  detail: 'You can still read this chat. Renew to write to a coach again.',
  buttonLabel: 'Renew Premium',
};

/** With large text it stays short, so that it does not push the newest message off the screen. */
export function UpgradeCard({ hasLapsed }: { hasLapsed: boolean }): ReactElement {
  const { isNarrow } = useTheme();
  const { title, detail, buttonLabel } = hasLapsed ? RENEWAL_OFFER : FIRST_OFFER;
  return (
    <HeroCard>
      <Stack gap="xs">
        <StyledText variant="subtitle" role="heading" color="onBrand" maxScale={MAX_TITLE_SCALE}>
          {title}
        </StyledText>
        {!isNarrow && <StyledText color="onBrand">{detail}</StyledText>}
      </Stack>
      <ActionButton
        isCompact={isNarrow}
        variant="inverse"
        label={buttonLabel}
        onPress={() => router.push('/upgrade')}
      />
    </HeroCard>
  );
}
