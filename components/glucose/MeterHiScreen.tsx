import type { ReactElement } from 'react';

import { useGuidance } from '../../lib/glucose/useGlucose';
import { EmergencyCallButton } from '../ui/EmergencyCallButton';
import { PageContainer } from '../ui/PageContainer';
import { StyledText } from '../ui/StyledText';

import { AdviceList } from './AdviceList';
import { FeedbackBanner } from './FeedbackBanner';
import { GuideLinks } from './GuideLinks';

/** Guidance for a meter that shows HI. There is no value, so nothing is saved. */
export function MeterHiScreen(): ReactElement {
  const { text, emergencyNumber } = useGuidance();
  return (
    <PageContainer title="My meter says HI">
      <FeedbackBanner icon="warning" tone="veryHigh" headline={text.meter.hi.title}>
        <StyledText color="veryHigh">{text.meter.hi.text}</StyledText>
      </FeedbackBanner>
      <AdviceList adviceKeys={['urgentHigh', 'warningSigns']} />
      <EmergencyCallButton
        emergencyNumber={emergencyNumber}
        label={`Warning signs? Call ${emergencyNumber}`}
      />
      <GuideLinks topic="high" />
    </PageContainer>
  );
}
