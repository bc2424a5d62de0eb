import type { GlucoseFeedback } from '../../lib/api/generated';
import { classifyGlucose } from '../../lib/glucose/classifyGlucose';
import { GLUCOSE_FEEDBACK_LABELS, type GlucoseReading } from '../../lib/glucose/glucoseReading';
import type { StatusBadgeProps } from '../ui/StatusBadge';

const FEEDBACK_APPEARANCES: Record<GlucoseFeedback, Omit<StatusBadgeProps, 'label'>> = {
  severe_low: { icon: 'alert-circle', tone: 'severeLow' },
  low: { icon: 'arrow-down-circle', tone: 'low' },
  in_range: { icon: 'checkmark-circle', tone: 'inRange' },
  high: { icon: 'arrow-up-circle', tone: 'high' },
  very_high: { icon: 'warning', tone: 'veryHigh' },
};

export function getGlucoseStatus({
  valueMgdl,
  context,
}: Pick<GlucoseReading, 'valueMgdl' | 'context'>): StatusBadgeProps {
  const feedback = classifyGlucose(valueMgdl, context);
  return { ...FEEDBACK_APPEARANCES[feedback], label: GLUCOSE_FEEDBACK_LABELS[feedback] };
}
