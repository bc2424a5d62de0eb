import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getEmergencyNumber } from '../../lib/accounts/countries';
import { useMemberProfile } from '../../lib/accounts/useAccount';
import { describeSyncSummary, useSyncSummary } from '../../lib/accounts/useSyncSummary';
import { GLUCOSE_UNIT_LABELS } from '../../lib/glucose/glucoseUnits';
import { formatNumber } from '../../lib/input/parseNumber';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { useSignOut } from '../accounts/useSignOut';
import { DIET_OPTIONS, REGION_OPTIONS } from '../profile/profileOptions';
import { getSyncAppearance } from '../sync/syncAppearance';
import { ActionButton } from '../ui/ActionButton';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/ListCard';
import { ListItem, type ListItemProps } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';

import { LargeTextToggle } from './LargeTextToggle';

function LinkItem({ route, ...item }: ListItemProps & { route: string }): ReactElement {
  return <ListItem {...item} onPress={() => router.push(route)} />;
}

export function SettingsScreen(): ReactElement {
  const profile = useMemberProfile();
  const { isNarrow } = useTheme();
  const syncSummary = useSyncSummary();
  const syncAppearance = getSyncAppearance(syncSummary);
  const signOut = useSignOut();
  const region = REGION_OPTIONS.find(({ value }) => value === profile.region)?.label;
  const diet = DIET_OPTIONS.find(({ value }) => value === profile.diet)?.label;

  return (
    <PageContainer title="Settings">
      <ListCard>
        <LinkItem
          route="/settings/profile"
          title={profile.displayName || 'Your profile'}
          subtitle={profile.email}
          leading={isNarrow ? undefined : <Avatar name={profile.displayName} />}
        />
      </ListCard>
      <SectionLabel>Your plan</SectionLabel>
      <ListCard>
        <LinkItem
          route="/settings/targets"
          icon="flag"
          tone="activity"
          title="Targets"
          subtitle={`${formatNumber(profile.stepGoal)} steps · ${profile.dailyCarbG} g carbs`}
        />
        <LinkItem
          route="/settings/units"
          icon="speedometer"
          tone="brand"
          title="Units"
          subtitle={`${GLUCOSE_UNIT_LABELS[profile.glucoseUnit]} · ${profile.weightUnit}`}
        />
        <LinkItem
          route="/settings/region"
          icon="earth"
          tone="food"
          title="Region and diet"
          subtitle={`${region} · ${diet} · Emergency ${getEmergencyNumber(profile)}`}
        />
      </ListCard>
      <SectionLabel>This app</SectionLabel>
      <ListCard>
        <LinkItem
          route="/settings/reminders"
          icon="notifications"
          tone="medication"
          title="Reminders"
          subtitle="Doses, the daily tip and replies"
        />
        <LargeTextToggle />
      </ListCard>
      <SectionLabel>Your data</SectionLabel>
      <ListCard>
        <LinkItem
          route="/settings/sync"
          icon={syncAppearance.icon}
          tone={syncAppearance.tone}
          title="Sync"
          subtitle={describeSyncSummary(syncSummary)}
        />
        <LinkItem route="/reports/export" icon="download" tone="activity" title="Export my data" />
        <LinkItem
          route="/settings/devices"
          icon="phone-portrait"
          tone="neutral"
          title="Signed-in devices"
        />
        <LinkItem
          route="/settings/privacy"
          icon="shield-checkmark"
          tone="brand"
          title="Privacy and credits"
        />
      </ListCard>
      <ActionButton variant="secondary" label="Sign out" onPress={signOut} />
      <ActionButton
        variant="dangerText"
        label="Delete my account"
        onPress={() => router.push('/settings/delete')}
      />
      <StyledText variant="caption" align="center">
        Steadyleaf {Constants.expoConfig?.version}
      </StyledText>
    </PageContainer>
  );
}
