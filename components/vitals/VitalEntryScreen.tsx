import { useState, type ReactElement, type ReactNode } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { isBloodPressureCrisis } from '../../lib/vitals/bloodPressure';
import { formatVital } from '../../lib/vitals/formatVital';
import { useHasRecentVeryHighGlucose, useWeightStatus } from '../../lib/vitals/useWeightStatus';
import {
  getBloodPressure,
  selectVitals,
  type Vital,
  type VitalType,
} from '../../lib/vitals/vitalRecords';
import { findNewMilestone, type WeightMilestone } from '../../lib/vitals/weightGoal';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { useToast } from '../ui/ToastHost';

import { CrisisGuidance } from './CrisisGuidance';
import { MilestoneCelebration } from './MilestoneCelebration';
import { VitalForm } from './VitalForm';

interface VitalEntryScreenProps {
  type: VitalType;
  original?: Vital;
}

/** The form, then guidance for a very high blood pressure or a celebration for a weight milestone. */
export function VitalEntryScreen({ type, original }: VitalEntryScreenProps): ReactElement {
  const { store } = useAccount();
  const profile = useProfile();
  const { goal } = useWeightStatus();
  const hasVeryHighGlucose = useHasRecentVeryHighGlucose();
  const showToast = useToast();
  const [result, setResult] = useState<ReactNode>(null);

  function findReachedMilestone(vital: Vital): WeightMilestone | undefined {
    if (original || goal.kind !== 'lose' || hasVeryHighGlucose) return undefined;
    const weights = selectVitals(store.getRecords('vitals'), 'weight');
    if (weights.at(-1)?.id !== vital.id) return undefined;
    const earlierWeightsKg = weights.slice(0, -1).map(({ value1 }) => value1);
    return findNewMilestone(goal, vital.value1, Math.min(goal.startWeightKg, ...earlierWeightsKg));
  }

  function handleSaved(vital: Vital): void {
    const milestone = findReachedMilestone(vital);
    if (milestone) {
      setResult(<MilestoneCelebration milestone={milestone} />);
    } else if (vital.type === 'bp' && isBloodPressureCrisis(getBloodPressure(vital))) {
      setResult(<CrisisGuidance vital={vital} />);
    } else {
      showToast({ message: `Saved ${formatVital(vital, profile)}` });
      navigateBack();
    }
  }

  if (!result) return <VitalForm type={type} original={original} onSaved={handleSaved} />;
  const doneButton = <ActionButton label="Done" onPress={navigateBack} />;
  if (type !== 'bp') {
    return (
      <PageContainer title="Saved" footer={doneButton}>
        {result}
      </PageContainer>
    );
  }
  // No button takes the position of Save, or a double tap would close the guidance unread.
  return (
    <PageContainer
      title="Blood pressure"
      footer={<Notice tone="neutral" icon="checkmark-circle" message="Reading saved" />}
    >
      {result}
      {!original && (
        <ActionButton
          label="Log my repeat reading"
          icon="heart"
          variant="secondary"
          onPress={() => setResult(null)}
        />
      )}
      {doneButton}
    </PageContainer>
  );
}
