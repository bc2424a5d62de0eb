import { useState, type ReactElement } from 'react';

import { RECHECK_DELAY_MS } from '../../lib/glucose/lowFlow';
import { useGuidance } from '../../lib/glucose/useGlucose';
import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import { useServices } from '../../lib/services/ServicesContext';
import { EmergencyCallButton } from '../ui/EmergencyCallButton';
import { PageContainer } from '../ui/PageContainer';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { AdviceList } from './AdviceList';
import { FeedbackBanner } from './FeedbackBanner';
import { GuideLinks } from './GuideLinks';
import { LowTreatment } from './LowTreatment';
import { RecheckCountdown } from './RecheckCountdown';

/** Guidance for a meter that shows LO or HI. There is no value, so nothing is saved. */
export function MeterLimitScreen({ display }: { display: 'lo' | 'hi' }): ReactElement {
  return (
    <PageContainer title={`My meter says ${display.toUpperCase()}`}>
      {display === 'lo' ? <BelowLimitGuidance /> : <AboveLimitGuidance />}
    </PageContainer>
  );
}

function BelowLimitGuidance(): ReactElement {
  const { clock } = useServices();
  const { text } = useGuidance();
  const drugClasses = useActiveDrugClasses();
  const [recheckAt] = useState(() => new Date(clock.getNow().getTime() + RECHECK_DELAY_MS));
  return (
    <>
      <FeedbackBanner icon="alert-circle" tone="severeLow" headline={text.meter.lo.title}>
        <StyledText color="severeLow">{text.meter.lo.text}</StyledText>
      </FeedbackBanner>
      <LowTreatment emergency="severe">
        <SurfaceCard>
          <RecheckCountdown
            recheckAt={recheckAt}
            caption="Keep this screen open to see the timer."
          />
        </SurfaceCard>
      </LowTreatment>
      <AdviceList adviceKeys={drugClasses.has('sulfonylurea') ? ['lowCanReturn'] : []} />
      <GuideLinks topic="low" />
    </>
  );
}

function AboveLimitGuidance(): ReactElement {
  const { text, emergencyNumber } = useGuidance();
  return (
    <>
      <FeedbackBanner icon="warning" tone="veryHigh" headline={text.meter.hi.title}>
        <StyledText color="veryHigh">{text.meter.hi.text}</StyledText>
      </FeedbackBanner>
      <AdviceList adviceKeys={['urgentHigh', 'warningSigns']} />
      <EmergencyCallButton
        emergencyNumber={emergencyNumber}
        label={`Warning signs? Call ${emergencyNumber}`}
      />
      <GuideLinks topic="high" />
    </>
  );
}
