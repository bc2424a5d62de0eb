import { useState, type ReactElement } from 'react';

import { useAudience } from '../../../lib/lessons/useAudience';
import { CheckboxRow, type CheckboxRowProps } from '../../ui/CheckboxRow';

/** Unless it starts ticked, it is hidden from a member with no meter and no risk of lows. */
export function LowTreatmentToggle(
  props: Pick<CheckboxRowProps, 'value' | 'onChange'>,
): ReactElement | null {
  const audience = useAudience();
  const [isInitiallyTicked] = useState(props.value);
  if (!isInitiallyTicked && !audience.has('meter') && !audience.has('low_risk')) return null;
  return <CheckboxRow label="I had this to treat a low" {...props} />;
}
