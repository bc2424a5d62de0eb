import type { ReactElement } from 'react';

import { getEmergencyNumber } from '../../lib/accounts/countries';
import { useProfile } from '../../lib/accounts/useAccount';
import { HOUR_MS } from '../../lib/time/localDate';
import { useNow } from '../../lib/time/useClock';
import { formatBloodPressure } from '../../lib/vitals/bloodPressure';
import guidance from '../../lib/vitals/guidance.json';
import { getBloodPressure, type Vital } from '../../lib/vitals/vitalRecords';
import { GuidanceList } from '../glucose/GuidanceList';
import { EmergencyCallButton } from '../ui/EmergencyCallButton';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

const { title, pastTitle, pastMessage, steps, emergencyTitle, emergencySigns } =
  guidance.bloodPressureCrisis;

/** What to do about a blood pressure of 180 or 120 and above. */
export function CrisisGuidance({ vital }: { vital: Vital }): ReactElement {
  const profile = useProfile();
  const isPast = useNow().getTime() - Date.parse(vital.recordedAt) > HOUR_MS;
  return (
    <>
      <SurfaceCard tone="veryHigh" gap="xs">
        <Row align="start">
          <Icon name="warning" size="lg" color="veryHigh" />
          <StyledText flex variant="subtitle" role="heading" color="veryHigh">
            {isPast ? pastTitle : title}
          </StyledText>
        </Row>
        <StatValue
          variant="display"
          align="start"
          color="veryHigh"
          value={formatBloodPressure(getBloodPressure(vital))}
          unit="mmHg"
        />
        {isPast && <StyledText>{pastMessage}</StyledText>}
      </SurfaceCard>
      <Notice tone="danger" title={emergencyTitle} message={emergencySigns} />
      <EmergencyCallButton emergencyNumber={getEmergencyNumber(profile)} variant="danger" />
      <GuidanceList items={steps.map((step) => ({ ...step, tone: 'veryHigh' }))} />
    </>
  );
}
