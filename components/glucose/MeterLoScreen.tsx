import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '../../lib/accounts/useAccount';
import { isMeterLo, removeMeterLo } from '../../lib/glucose/meterLo';
import { useActiveLow, useGuidance } from '../../lib/glucose/useGlucose';
import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import { ActionButton } from '../ui/ActionButton';
import { PageContainer } from '../ui/PageContainer';
import { StyledText } from '../ui/StyledText';

import { AdviceList } from './AdviceList';
import { FeedbackBanner } from './FeedbackBanner';
import { GuideLinks } from './GuideLinks';
import { LowTreatment } from './LowTreatment';

/** The low flow for a meter that shows LO. The glucose form starts it with `addMeterLo`. */
export function MeterLoScreen(): ReactElement {
  const account = useAccount();
  const { text } = useGuidance();
  const drugClasses = useActiveDrugClasses();
  const activeLow = useActiveLow();
  const openNewReading = (): void => router.replace('/glucose/new');

  function withdrawMeterLo(readingId: string): void {
    removeMeterLo(account, readingId);
    openNewReading();
  }

  return (
    <PageContainer
      title="My meter says LO"
      footer={<ActionButton label="Log my recheck" icon="water" onPress={openNewReading} />}
    >
      <FeedbackBanner icon="alert-circle" tone="severeLow" headline={text.meter.lo.title}>
        <StyledText color="severeLow">{text.meter.lo.text}</StyledText>
      </FeedbackBanner>
      <LowTreatment emergency={activeLow?.emergency ?? 'severe'} recheckAt={activeLow?.recheckAt} />
      <AdviceList adviceKeys={drugClasses.has('sulfonylurea') ? ['lowCanReturn'] : []} />
      <GuideLinks topic="low" />
      {activeLow && isMeterLo(activeLow.reading) && (
        <ActionButton
          label="My meter did not say LO"
          variant="text"
          onPress={() => withdrawMeterLo(activeLow.reading.id)}
        />
      )}
    </PageContainer>
  );
}
