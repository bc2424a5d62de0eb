import { useState, type ReactElement } from 'react';

import type { OffScaleDisplay } from '../../lib/api/generated';
import { OFF_SCALE_LABELS } from '../../lib/glucose/meterReading';
import { useGuidance } from '../../lib/glucose/useGlucose';
import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import { useHardwareBack } from '../app/useHardwareBack';
import { ActionButton } from '../ui/ActionButton';
import { PageContainer } from '../ui/PageContainer';
import { StyledText } from '../ui/StyledText';

import { AdviceList } from './AdviceList';
import { FeedbackBanner } from './FeedbackBanner';
import { FEEDBACK_APPEARANCES } from './glucoseStatus';
import { GuideLinks } from './GuideLinks';
import { HighEmergencyCall } from './HighEmergencyCall';
import { LowTreatment } from './LowTreatment';

interface OffScaleGuidanceProps {
  display: OffScaleDisplay;
  /** The member has set the reading's time, so saving may start no timer. */
  hasEditedTime: boolean;
  /** Absent while a measured reading is being edited. */
  onSave?: () => Promise<void>;
  onBack: () => void;
}

/** Replaces the glucose form for a meter that shows LO or HI. Only `onSave` creates a record. */
export function OffScaleGuidance({
  display,
  hasEditedTime,
  onSave,
  onBack,
}: OffScaleGuidanceProps): ReactElement {
  const { text } = useGuidance();
  const drugClasses = useActiveDrugClasses();
  const isLow = display === 'lo';
  const label = OFF_SCALE_LABELS[display];
  const { icon, tone } = FEEDBACK_APPEARANCES[isLow ? 'severe_low' : 'very_high'];
  const [isSaving, setIsSaving] = useState(false);
  useHardwareBack(onBack);

  async function submitReading(): Promise<void> {
    setIsSaving(true);
    await onSave?.();
    setIsSaving(false);
  }

  return (
    <PageContainer
      title={`My meter says ${label}`}
      onBack={onBack}
      footer={
        onSave && (
          <ActionButton
            label={isLow && !hasEditedTime ? 'Save LO and start timer' : `Save ${label}`}
            icon="checkmark"
            isLoading={isSaving}
            onPress={submitReading}
          />
        )
      }
    >
      <FeedbackBanner icon={icon} tone={tone} headline={text.meter[display].title}>
        <StyledText color={tone}>{text.meter[display].text}</StyledText>
      </FeedbackBanner>
      {isLow ? (
        <>
          <LowTreatment emergency="severe" />
          <AdviceList adviceKeys={drugClasses.has('sulfonylurea') ? ['lowCanReturn'] : []} />
        </>
      ) : (
        <>
          <AdviceList adviceKeys={['urgentHigh', 'warningSigns']} />
          <HighEmergencyCall />
        </>
      )}
      <GuideLinks topic={isLow ? 'low' : 'high'} />
    </PageContainer>
  );
}
