import type { Region } from '../api/generated';

export const REGION_LABELS: Record<Region, string> = {
  us: 'United States',
  intl: 'International',
  south_asia: 'South Asia',
  singapore: 'Singapore',
};
