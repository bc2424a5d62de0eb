import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { useSignOut } from '../accounts/useSignOut';
import { LargeTextToggle } from '../settings/LargeTextToggle';
import { useUpdateProfile } from '../settings/useUpdateProfile';
import { ActionButton } from '../ui/ActionButton';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';
import { ToggleRow } from '../ui/ToggleRow';

export function CoachSettingsScreen(): ReactElement {
  const { displayName, email, replyAlertsEnabled } = useProfile();
  const { isNarrow } = useTheme();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  return (
    <PageContainer title="Settings" header="tab">
      <ListCard>
        <ListItem
          title={displayName || 'Coach'}
          subtitle={email}
          leading={!isNarrow && <Avatar name={displayName || email} />}
        />
      </ListCard>
      <SectionLabel>This app</SectionLabel>
      <ListCard>
        <ListItem
          icon="flash"
          tone="food"
          title="Saved replies"
          subtitle="Answers you give often"
          onPress={() => router.push('/account/replies')}
        />
        <ToggleRow
          icon="mail"
          title="E-mail reminders"
          subtitle="When a member has waited 2 hours"
          value={replyAlertsEnabled}
          onChange={(isEnabled) => void updateProfile({ replyAlertsEnabled: isEnabled })}
        />
        <LargeTextToggle />
      </ListCard>
      <SectionLabel>Security</SectionLabel>
      <ListCard>
        <ListItem
          icon="phone-portrait"
          tone="neutral"
          title="Signed-in devices"
          onPress={() => router.push('/account/devices')}
        />
        <ListItem
          icon="shield-checkmark"
          tone="brand"
          title="Privacy and credits"
          subtitle="What your members are told"
          onPress={() => router.push('/account/privacy')}
        />
      </ListCard>
      <StyledText variant="caption">
        This phone stores only your unsent replies, and none of your members’ records. Viewing your
        list or a member is recorded in an audit log.
      </StyledText>
      <ActionButton variant="secondary" label="Sign out" onPress={signOut} />
    </PageContainer>
  );
}
