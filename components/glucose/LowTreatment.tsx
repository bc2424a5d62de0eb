import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ActiveLow } from '../../lib/glucose/lowFlow';
import { useGuidance } from '../../lib/glucose/useGlucose';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { ReminderDelayWarning } from '../reminders/ReminderDelayWarning';
import { EmergencyCallButton } from '../ui/EmergencyCallButton';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { GuidanceList } from './GuidanceList';
import { RecheckCountdown } from './RecheckCountdown';

interface LowTreatmentProps {
  /** Why the low is an emergency, or null when it is not. */
  emergency: ActiveLow['emergency'];
  /** Adds the countdown and the link to the food log. */
  recheckAt?: Date;
}

/** The 15-15 steps. An emergency adds the call before them and the bystander steps after. */
export function LowTreatment({ emergency, recheckAt }: LowTreatmentProps): ReactElement {
  const { text, emergencyNumber, treatment } = useGuidance();
  const { rest, recheck } = text.lowSteps;
  const { isNarrow } = useTheme();
  const callButton = <EmergencyCallButton emergencyNumber={emergencyNumber} variant="danger" />;
  return (
    <>
      {emergency && (
        <SurfaceCard>
          <StyledText variant="subtitle" role="heading" color="severeLow">
            {text.emergency[emergency].title}
          </StyledText>
          {/* At large text sizes the paragraph would push the button off the screen. */}
          {isNarrow && callButton}
          <StyledText>{text.emergency[emergency].text}</StyledText>
          {!isNarrow && callButton}
        </SurfaceCard>
      )}
      <SectionLabel>Do this now</SectionLabel>
      <GuidanceList items={[text.lowSteps[treatment], rest, recheck]} />
      {recheckAt && (
        <>
          <SurfaceCard>
            <RecheckCountdown recheckAt={recheckAt} caption="This timer also shows on Today." />
          </SurfaceCard>
          <ReminderDelayWarning />
        </>
      )}
      {emergency ? (
        <>
          <SectionLabel>{text.bystander.title}</SectionLabel>
          <GuidanceList items={text.bystander.steps} />
        </>
      ) : (
        <EmergencyCallButton
          emergencyNumber={emergencyNumber}
          label={`Feeling worse? Call\u00a0${emergencyNumber}`}
        />
      )}
      {recheckAt && (
        <ListCard>
          <ListItem
            icon="nutrition"
            tone="food"
            title="Log the sugar I had"
            onPress={() => router.push('/nutrition/log')}
          />
        </ListCard>
      )}
    </>
  );
}
