import type { ReactElement, ReactNode } from 'react';

import { useGuidance } from '../../lib/glucose/useGlucose';
import { EmergencyCallButton } from '../ui/EmergencyCallButton';
import { SectionLabel } from '../ui/SectionLabel';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { GuidanceList } from './GuidanceList';

interface LowTreatmentProps {
  /** Why the low is an emergency, or null when it is not. */
  emergency: 'severe' | 'persistent' | null;
  /** The countdown, placed after the steps. */
  children: ReactNode;
}

/** The 15-15 steps. An emergency adds the call before them and the bystander steps after. */
export function LowTreatment({ emergency, children }: LowTreatmentProps): ReactElement {
  const { text, emergencyNumber, treatment } = useGuidance();
  const { rest, recheck } = text.lowSteps;
  return (
    <>
      {emergency && (
        <SurfaceCard>
          <StyledText variant="subtitle" role="heading" color="severeLow">
            {text.emergency[emergency].title}
          </StyledText>
          <StyledText>{text.emergency[emergency].text}</StyledText>
          <EmergencyCallButton emergencyNumber={emergencyNumber} variant="danger" />
        </SurfaceCard>
      )}
      <SectionLabel>Do this now</SectionLabel>
      <GuidanceList items={[text.lowSteps[treatment], rest, recheck]} />
      {children}
      {emergency ? (
        <>
          <SectionLabel>{text.bystander.title}</SectionLabel>
          <GuidanceList items={text.bystander.steps} />
        </>
      ) : (
        <EmergencyCallButton
          emergencyNumber={emergencyNumber}
          label={`Feeling worse? Call ${emergencyNumber}`}
        />
      )}
    </>
  );
}
