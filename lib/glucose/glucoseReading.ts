import type { GlucoseContext, GlucoseFeedback } from '../api/generated';
import type { StoredRecord } from '../store/records';

export type GlucoseReading = StoredRecord<'glucose'>;
export type LowCause = Exclude<GlucoseReading['lowCause'], ''>;

export const GLUCOSE_CONTEXTS: readonly GlucoseContext[] = [
  'fasting',
  'before_meal',
  'after_meal',
  'bedtime',
  'random',
];

export const GLUCOSE_CONTEXT_LABELS: Record<GlucoseContext, string> = {
  fasting: 'Fasting',
  before_meal: 'Before meal',
  after_meal: 'After meal',
  bedtime: 'Bedtime',
  random: 'Random',
};

export const GLUCOSE_FEEDBACK_LABELS: Record<GlucoseFeedback, string> = {
  severe_low: 'Very low',
  low: 'Low',
  in_range: 'In range',
  high: 'High',
  very_high: 'Very high',
};

export const LOW_CAUSE_LABELS: Record<LowCause, string> = {
  late_meal: 'Late or small meal',
  activity: 'More active',
  medicine: 'Medicine',
  alcohol: 'Alcohol',
  illness: 'Feeling ill',
  unsure: 'Not sure',
};
