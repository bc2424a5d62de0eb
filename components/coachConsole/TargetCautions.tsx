import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { resolveAudience } from '../../lib/lessons/audience';
import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import { useHasRecentVeryHighGlucose } from '../../lib/vitals/useWeightStatus';
import { Notice } from '../ui/Notice';

export function TargetCautions(): ReactElement {
  const profile = useProfile();
  const { maternityStatus } = profile;
  const audience = resolveAudience(profile, useActiveDrugClasses());
  const hasVeryHighGlucose = useHasRecentVeryHighGlucose();
  const messages = [
    audience.has('low_risk') && 'With their medicine, fewer carbs or more activity can cause lows.',
    audience.has('sglt2') && 'Very low-carb eating is not safe with their SGLT2 medicine.',
    hasVeryHighGlucose &&
      'They have had very high readings. Refer them to their doctor before more exercise or weight loss.',
    maternityStatus !== 'none' &&
      `They are ${maternityStatus}, so there is no weight goal and the lowest carb target is higher.`,
  ].filter((message) => message !== false);

  return (
    <>
      {messages.map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
    </>
  );
}
