import type { ReactElement } from 'react';

import { GlucoseForm } from './GlucoseForm';
import { ReadingLoader } from './ReadingLoader';

export function EditGlucoseScreen({ readingId }: { readingId: string }): ReactElement {
  return (
    <ReadingLoader readingId={readingId}>
      {(reading) => <GlucoseForm original={reading} />}
    </ReadingLoader>
  );
}
