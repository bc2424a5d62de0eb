import { useEffect, useState } from 'react';

import type { DoseOccurrence } from '../../lib/medications/doseOccurrences';
import { useServices } from '../../lib/services/ServicesContext';
import { useDoseActions } from './useDoseActions';

/** Marking a dose moves the next row under the finger, where a double tap would mark it too. */
const COOLDOWN_MS = 500;

export interface OneTapMarking {
  isDisabled: boolean;
  /** Records the scheduled amounts at the current time. */
  markTakenNow: (occurrences: DoseOccurrence[]) => void;
  markSkipped: (occurrence: DoseOccurrence) => void;
}

export function useOneTapMarking(): OneTapMarking {
  const { clock } = useServices();
  const { markTaken, markSkipped } = useDoseActions();
  const [phase, setPhase] = useState<'idle' | 'saving' | 'cooldown'>('idle');

  useEffect(() => {
    if (phase !== 'cooldown') return undefined;
    const timer = setTimeout(() => setPhase('idle'), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function trackSave(save: Promise<boolean>): void {
    setPhase('saving');
    void save.finally(() => setPhase('cooldown'));
  }

  return {
    isDisabled: phase !== 'idle',
    markTakenNow(occurrences) {
      const takenAtMs = clock.getNow().getTime();
      trackSave(
        markTaken(
          occurrences.map((occurrence) => ({
            medication: occurrence.medication,
            occurrence,
            amount: occurrence.schedule.doseAmount,
            takenAtMs,
          })),
        ),
      );
    },
    markSkipped: (occurrence) => trackSave(markSkipped(occurrence)),
  };
}
