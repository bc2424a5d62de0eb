import { useState, type ReactElement, type ReactNode } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { isBloodPressureCrisis } from '../../lib/vitals/bloodPressure';
import { formatVital } from '../../lib/vitals/formatVital';
import { loadNewMilestone } from '../../lib/vitals/loadNewMilestone';
import { useHasRecentVeryHighGlucose } from '../../lib/vitals/useWeightStatus';
import { getBloodPressure, type Vital, type VitalType } from '../../lib/vitals/vitalRecords';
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
  const account = useAccount();
  const profile = useProfile();
  const hasVeryHighGlucose = useHasRecentVeryHighGlucose();
  const showToast = useToast();
  const [result, setResult] = useState<ReactNode>(null);

  async function handleSaved(vital: Vital): Promise<void> {
    const canCelebrate = type === 'weight' && !original && !hasVeryHighGlucose;
    const milestone = canCelebrate ? await loadNewMilestone(account, vital) : undefined;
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
