import type { ReactElement } from 'react';

import { useAudience } from '../../lib/lessons/useAudience';
import cautionText from '../../lib/nutrition/cautionText.json';
import { Notice } from '../ui/Notice';

/** Goes beside any suggestion to eat fewer carbs. Renders nothing if no medicine is affected. */
export function CarbCutCaution(): ReactElement | null {
  const audience = useAudience();
  const tags = (['low_risk', 'sglt2'] as const).filter((tag) => audience.has(tag));
  if (tags.length === 0) return null;
  return (
    <Notice tone="warning" icon="warning" message={tags.map((tag) => cautionText[tag]).join(' ')} />
  );
}
