import type { Tone } from '../../lib/theme/palettes';
import type { IconName } from '../ui/Icon';

export interface LogTarget {
  label: string;
  icon: IconName;
  tone: Tone;
  route: string;
}

export const LOG_TARGETS = {
  glucose: { label: 'Glucose', icon: 'water', tone: 'brand', route: '/glucose/new' },
  food: { label: 'Food', icon: 'restaurant', tone: 'food', route: '/nutrition/log' },
  dose: { label: 'Dose', icon: 'medkit', tone: 'medication', route: '/medications/log' },
  weight: { label: 'Weight', icon: 'scale', tone: 'weight', route: '/vitals/new?type=weight' },
  activity: { label: 'Activity', icon: 'walk', tone: 'activity', route: '/vitals/activity' },
  steps: { label: 'Steps', icon: 'footsteps', tone: 'activity', route: '/vitals/new?type=steps' },
  bloodPressure: {
    label: 'Blood pressure',
    icon: 'heart',
    tone: 'weight',
    route: '/vitals/new?type=bp',
  },
  hba1c: { label: 'HbA1c', icon: 'flask', tone: 'brand', route: '/vitals/new?type=hba1c' },
} satisfies Record<string, LogTarget>;

export function listQuickLogTargets({
  hasMeter,
  expectsDoses,
}: {
  hasMeter: boolean;
  expectsDoses: boolean;
}): LogTarget[] {
  const { glucose, food, dose, weight, activity, steps } = LOG_TARGETS;
  return hasMeter
    ? [glucose, food, expectsDoses ? dose : activity, weight]
    : [weight, activity, food, expectsDoses ? dose : steps];
}
