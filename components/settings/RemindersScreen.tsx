import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { NotificationStatus } from '../reminders/NotificationStatus';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';
import { TimeOfDayInput } from '../ui/TimeOfDayInput';
import { ToggleRow } from '../ui/ToggleRow';

import { useUpdateProfile } from './useUpdateProfile';

const TOGGLES = [
  { name: 'doseRemindersEnabled', title: 'Dose reminders', subtitle: 'At each medication’s times' },
  { name: 'tipRemindersEnabled', title: 'Daily tip', subtitle: 'One a day' },
  { name: 'replyAlertsEnabled', title: 'Coach replies', subtitle: 'Here, and by e-mail if unread' },
] as const;

export function RemindersScreen(): ReactElement {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <PageContainer title="Reminders">
      <NotificationStatus />
      <SectionLabel>Tell me about</SectionLabel>
      <ListCard>
        {TOGGLES.map(({ name, ...toggle }) => (
          <ToggleRow
            key={name}
            {...toggle}
            value={profile[name]}
            onChange={(isEnabled) => void updateProfile({ [name]: isEnabled })}
          />
        ))}
      </ListCard>
      <StyledText variant="caption">The 15-minute recheck after a low always stays on.</StyledText>
      <SectionLabel>On your lock screen</SectionLabel>
      <ListCard>
        <ToggleRow
          title="Show details"
          subtitle="Medicine names and messages can be read without unlocking"
          value={profile.notificationDetailsEnabled}
          onChange={(isEnabled) => void updateProfile({ notificationDetailsEnabled: isEnabled })}
        />
      </ListCard>
      <SectionLabel>Times</SectionLabel>
      <TimeOfDayInput
        label="Daily tip at"
        value={profile.tipTime}
        onChange={(tipTime) => void updateProfile({ tipTime })}
      />
      <ListCard>
        <ListItem
          icon="medkit"
          tone="medication"
          title="Dose times"
          subtitle="Set them on each medication"
          onPress={() => router.push('/medications')}
        />
      </ListCard>
    </PageContainer>
  );
}
