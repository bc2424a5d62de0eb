import type { ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { LOW_CAUSE_LABELS, type LowCause } from '../../lib/glucose/glucoseReading';
import { getReadingCollection, type MeterReading } from '../../lib/glucose/meterReading';
import { OptionChips } from '../ui/OptionChips';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useToast } from '../ui/ToastHost';

const LOW_CAUSE_OPTIONS = (Object.keys(LOW_CAUSE_LABELS) as LowCause[]).map((value) => ({
  value,
  label: LOW_CAUSE_LABELS[value],
}));

/** Saves the answer on `reading`, a low of the episode. */
export function LowCausePrompt({ reading }: { reading: MeterReading }): ReactElement {
  const { store } = useAccount();
  const showToast = useToast();

  function saveCause(lowCause: LowCause): void {
    store
      .saveRecord(getReadingCollection(reading), { ...reading, lowCause })
      .catch(() =>
        showToast({ kind: 'error', message: 'We could not save that. Please try again.' }),
      );
  }

  return (
    <SurfaceCard>
      <OptionChips
        label="What may have caused the low?"
        hint="Your answer helps you and your doctor spot a pattern."
        layout="fill"
        options={LOW_CAUSE_OPTIONS}
        value={reading.lowCause || null}
        onChange={saveCause}
      />
    </SurfaceCard>
  );
}
