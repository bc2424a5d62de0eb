import type { ReactElement } from 'react';

import { GlucoseForm } from '../../../components/glucose/GlucoseForm';

export default function NewGlucoseRoute(): ReactElement {
  return <GlucoseForm />;
}
