import type { ReactElement } from 'react';

import type { AdviceKey } from '../../lib/glucose/glucoseAdvice';
import { useGuidance } from '../../lib/glucose/useGlucose';

import { GuidanceList, type GuidanceItem } from './GuidanceList';

const ADVICE_APPEARANCES: Record<AdviceKey, Pick<GuidanceItem, 'icon' | 'tone'>> = {
  urgentHigh: { icon: 'call', tone: 'veryHigh' },
  veryHigh: { icon: 'call', tone: 'veryHigh' },
  warningSigns: { icon: 'warning', tone: 'danger' },
  pastLow: { icon: 'water', tone: 'low' },
  pastSevereLow: { icon: 'call', tone: 'low' },
  recoverySnack: { icon: 'nutrition', tone: 'food' },
  recoveryDriving: { icon: 'car', tone: 'activity' },
  lowCanReturn: { icon: 'repeat', tone: 'medication' },
  bedtimeCaution: { icon: 'moon', tone: 'medication' },
  labTest: { icon: 'flask', tone: 'brand' },
  high: { icon: 'bulb', tone: 'high' },
  inRange: { icon: 'leaf', tone: 'inRange' },
  sglt2Signs: { icon: 'medkit', tone: 'medication' },
  pregnancy: { icon: 'heart', tone: 'weight' },
};

export function AdviceList({
  adviceKeys,
}: {
  adviceKeys: readonly AdviceKey[];
}): ReactElement | null {
  const { text } = useGuidance();
  if (adviceKeys.length === 0) return null;
  return (
    <GuidanceList
      items={adviceKeys.map((key) => ({ ...text.advice[key], ...ADVICE_APPEARANCES[key] }))}
    />
  );
}
