import type { ReactElement } from 'react';

import { useGuidance } from '../../lib/glucose/useGlucose';
import { EmergencyCallButton } from '../ui/EmergencyCallButton';

export function HighEmergencyCall(): ReactElement {
  const { emergencyNumber } = useGuidance();
  return (
    <EmergencyCallButton
      emergencyNumber={emergencyNumber}
      label={`Warning signs? Call\u00a0${emergencyNumber}`}
    />
  );
}
