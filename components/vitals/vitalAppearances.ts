import type { VitalType } from '../../lib/vitals/vitalRecords';
import type { DrawingName } from '../ui/Drawing';

interface VitalAppearance {
  drawing: DrawingName;
  /** Follows a verb, as in "Log weight". */
  noun: string;
  emptyTitle: string;
  emptyMessage: string;
}

export const VITAL_APPEARANCES: Record<VitalType, VitalAppearance> = {
  weight: {
    drawing: 'weight',
    noun: 'weight',
    emptyTitle: 'No weigh-ins yet',
    emptyMessage: 'Once or twice a week is enough to see your trend.',
  },
  hba1c: {
    drawing: 'report',
    noun: 'HbA1c',
    emptyTitle: 'No HbA1c results yet',
    emptyMessage: 'Add the number from your last lab test. Older results are welcome too.',
  },
  bp: {
    drawing: 'heart',
    noun: 'blood pressure',
    emptyTitle: 'No blood pressure yet',
    emptyMessage: 'Add a reading from home or from the clinic.',
  },
  steps: {
    drawing: 'steps',
    noun: 'steps',
    emptyTitle: 'No steps yet',
    emptyMessage: 'Each day’s total appears here. You can also type it in.',
  },
};
