import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useLocalValue, useProfile } from '../../lib/accounts/useAccount';
import { useRecordSyncState } from '../../lib/accounts/useRecords';
import type { GlucoseFeedback } from '../../lib/api/generated';
import { describeReadingTime } from '../../lib/glucose/describeReading';
import { STARTED_LOW_IDS } from '../../lib/glucose/glucoseActions';
import {
  assessReading,
  LAB_TEST_WINDOW_DAYS,
  type ReadingAssessment,
} from '../../lib/glucose/glucoseAdvice';
import { GLUCOSE_UNIT_LABELS } from '../../lib/glucose/glucoseUnits';
import type { GuidanceText } from '../../lib/glucose/guidanceText';
import {
  classifyReading,
  formatReadingValue,
  getReadingCollection,
  isLowReading,
  isMeasured,
  type MeterReading,
} from '../../lib/glucose/meterReading';
import { useGuidance, useMeterReadingsInRange } from '../../lib/glucose/useGlucose';
import { useActiveDrugClasses } from '../../lib/medications/useActiveDrugClasses';
import { addLocalDays } from '../../lib/time/localDate';
import { useNow, useToday } from '../../lib/time/useClock';
import { SyncStateLabel } from '../records/SyncStateLabel';
import { ActionButton } from '../ui/ActionButton';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { Row } from '../ui/Row';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';

import { AdviceList } from './AdviceList';
import { FeedbackBanner } from './FeedbackBanner';
import { GlucoseScale } from './GlucoseScale';
import { getGlucoseStatus } from './glucoseStatus';
import { GuideLinks } from './GuideLinks';
import { HighEmergencyCall } from './HighEmergencyCall';
import { LowCausePrompt } from './LowCausePrompt';
import { LowTreatment } from './LowTreatment';
import { ReadingLoader } from './ReadingLoader';
import { RecentReadingsLink } from './RecentReadingsLink';

interface GlucoseResultScreenProps {
  readingId: string;
  /** True when the form opened this screen. */
  isJustSaved: boolean;
}

export function GlucoseResultScreen({
  readingId,
  isJustSaved,
}: GlucoseResultScreenProps): ReactElement {
  return (
    <ReadingLoader readingId={readingId}>
      {(reading) => (
        <GlucoseResult reading={reading} title={isJustSaved ? 'Reading saved' : 'Your reading'} />
      )}
    </ReadingLoader>
  );
}

function useAssessment(reading: MeterReading): ReadingAssessment {
  const profile = useProfile();
  const drugClasses = useActiveDrugClasses();
  const [startedLowIds] = useLocalValue(STARTED_LOW_IDS);
  const now = useNow();
  const today = useToday();
  // The extra days cover readings that were logged in another time zone.
  const { records: readings } = useMeterReadingsInRange({
    startDate: addLocalDays(reading.localDate, -LAB_TEST_WINDOW_DAYS - 1),
    endDate: addLocalDays(today, 2),
  });
  return useMemo(
    () => assessReading({ reading, readings, startedLowIds, profile, drugClasses, now }),
    [drugClasses, now, profile, reading, readings, startedLowIds],
  );
}

function selectHeadline(
  { headlines }: GuidanceText,
  feedback: GlucoseFeedback,
  { tense, activeLow, isRecovery }: ReadingAssessment,
): string {
  if (feedback === 'low' && activeLow && activeLow.roundNumber > 1) return headlines.stillLow;
  if (feedback === 'in_range' && isRecovery) return headlines.recovered;
  return headlines[tense][feedback];
}

function GlucoseResult({ reading, title }: { reading: MeterReading; title: string }): ReactElement {
  const { glucoseUnit } = useProfile();
  const { text } = useGuidance();
  const today = useToday();
  const syncState = useRecordSyncState(getReadingCollection(reading), reading.id);
  const assessment = useAssessment(reading);
  const { activeLow, episode, causeReading, adviceKeys } = assessment;
  const feedback = classifyReading(reading);
  const isLow = isLowReading(reading);
  const { icon, tone } = getGlucoseStatus(reading);
  const openNewReading = (): void => router.replace('/glucose/new');

  return (
    <PageContainer
      title={title}
      rightAction={
        <ActionButton
          label="Edit"
          aria-label="Edit reading"
          variant="text"
          isCompact
          onPress={() => router.replace(`/glucose/${reading.id}`)}
        />
      }
      footer={
        activeLow ? (
          <ActionButton label="Log my recheck" icon="water" onPress={openNewReading} />
        ) : (
          <ActionButton label="Done" onPress={navigateBack} />
        )
      }
    >
      <FeedbackBanner icon={icon} tone={tone} headline={selectHeadline(text, feedback, assessment)}>
        <StatValue
          variant="hero"
          align="start"
          color={tone}
          value={formatReadingValue(reading, glucoseUnit)}
          unit={isMeasured(reading) ? GLUCOSE_UNIT_LABELS[glucoseUnit] : undefined}
        />
        <Row wraps justify="between" gap="xs">
          <StyledText variant="caption" color={tone}>
            {describeReadingTime(reading, today)}
          </StyledText>
          <SyncStateLabel state={syncState} />
        </Row>
      </FeedbackBanner>
      {activeLow && (
        <LowTreatment emergency={activeLow.emergency} recheckAt={activeLow.recheckAt} />
      )}
      {isMeasured(reading) && !isLow && feedback !== 'very_high' && (
        <SurfaceCard>
          <GlucoseScale reading={reading} unit={glucoseUnit} />
        </SurfaceCard>
      )}
      <AdviceList adviceKeys={adviceKeys} />
      {adviceKeys.includes('pastLow') && (
        <ActionButton
          label="Log a new reading"
          icon="water"
          variant="secondary"
          onPress={openNewReading}
        />
      )}
      {feedback === 'very_high' && <HighEmergencyCall />}
      {causeReading && !activeLow && <LowCausePrompt reading={causeReading} />}
      {!episode && feedback !== 'very_high' && <RecentReadingsLink />}
      {(episode || feedback !== 'in_range') && (
        <GuideLinks topic={episode && feedback !== 'very_high' ? 'low' : 'high'} />
      )}
    </PageContainer>
  );
}
