import type { ReactElement } from 'react';

import { CheckboxRow, type CheckboxRowProps } from '../../ui/CheckboxRow';

export function LowTreatmentToggle(
  props: Pick<CheckboxRowProps, 'value' | 'onChange'>,
): ReactElement {
  return <CheckboxRow label="I had this to treat a low" {...props} />;
}
