import type { Tone } from '../../lib/theme/palettes';

/** By slug. Other guides take the brand tone. */
export const GUIDE_TONES: Record<string, Tone | undefined> = {
  lows: 'low',
  highs: 'veryHigh',
  'sick-days': 'weight',
  'starting-insulin': 'medication',
  driving: 'activity',
  travel: 'inRange',
  fasting: 'food',
};
