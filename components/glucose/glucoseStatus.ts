import type { GlucoseFeedback } from '../../lib/api/generated';
import { GLUCOSE_FEEDBACK_LABELS } from '../../lib/glucose/glucoseReading';
import { classifyReading, type MeterReading } from '../../lib/glucose/meterReading';
import type { StatusBadgeProps } from '../ui/StatusBadge';

export const FEEDBACK_APPEARANCES: Record<GlucoseFeedback, Omit<StatusBadgeProps, 'label'>> = {
  severe_low: { icon: 'alert-circle', tone: 'severeLow' },
  low: { icon: 'arrow-down-circle', tone: 'low' },
  in_range: { icon: 'checkmark-circle', tone: 'inRange' },
  high: { icon: 'arrow-up-circle', tone: 'high' },
  very_high: { icon: 'warning', tone: 'veryHigh' },
};

export function getGlucoseStatus(reading: MeterReading): StatusBadgeProps {
  const feedback = classifyReading(reading);
  return { ...FEEDBACK_APPEARANCES[feedback], label: GLUCOSE_FEEDBACK_LABELS[feedback] };
}
