import type { ReactElement } from 'react';

import { isOffScale } from '../../lib/glucose/meterReading';

import { GlucoseForm } from './GlucoseForm';
import { OffScaleEditForm } from './OffScaleEditForm';
import { ReadingLoader } from './ReadingLoader';

export function EditGlucoseScreen({ readingId }: { readingId: string }): ReactElement {
  return (
    <ReadingLoader readingId={readingId}>
      {(reading) =>
        isOffScale(reading) ? (
          <OffScaleEditForm original={reading} />
        ) : (
          <GlucoseForm original={reading} />
        )
      }
    </ReadingLoader>
  );
}
