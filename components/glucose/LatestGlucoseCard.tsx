import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useRecords, useRecordSyncState } from '../../lib/accounts/useRecords';
import { describeReadingTime } from '../../lib/glucose/describeReading';
import { findLatestReading, type GlucoseReading } from '../../lib/glucose/glucoseReading';
import { formatGlucoseValue, GLUCOSE_UNIT_LABELS } from '../../lib/glucose/glucoseUnits';
import type { ActiveLow } from '../../lib/glucose/lowFlow';
import { isMeterLo } from '../../lib/glucose/meterLo';
import { useActiveLow } from '../../lib/glucose/useGlucose';
import type { RecordSyncState } from '../../lib/store/records';
import { formatTimeOfDay } from '../../lib/time/formatTime';
import { getZonedTimeOfDay } from '../../lib/time/timeZone';
import { useNow, useTimeZone, useToday } from '../../lib/time/useClock';
import { SYNC_STATE_LABELS, SyncStateLabel } from '../records/SyncStateLabel';
import { ActionButton } from '../ui/ActionButton';
import { Divider } from '../ui/Divider';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatusBadge, type StatusBadgeProps } from '../ui/StatusBadge';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { Touchable } from '../ui/Touchable';

import { GlucoseScale } from './GlucoseScale';
import { getGlucoseStatus } from './glucoseStatus';
import { RecheckCountdown } from './RecheckCountdown';

export function LatestGlucoseCard(): ReactElement | null {
  const { hasMeter } = useProfile();
  const activeLow = useActiveLow();
  const reading = findLatestReading(useRecords('glucose'), useNow());
  if (activeLow && isMeterLo(activeLow.reading)) return <MeterLoSummary activeLow={activeLow} />;
  if (reading) return <ReadingSummary reading={reading} activeLow={activeLow} />;
  if (!hasMeter) return null;
  return (
    <ListCard>
      <ListItem
        icon="water"
        title="Add your first reading"
        subtitle="See what your number means, straight away."
        onPress={() => router.push('/glucose/new')}
      />
    </ListCard>
  );
}

function MeterLoSummary({ activeLow }: { activeLow: ActiveLow }): ReactElement {
  const { valueMgdl, takenAt } = activeLow.reading;
  const timeZone = useTimeZone();
  return (
    <SummaryCard
      valueText="LO"
      status={getGlucoseStatus({ valueMgdl, context: 'random' })}
      timeText={formatTimeOfDay(getZonedTimeOfDay(new Date(takenAt), timeZone))}
      syncState="synced"
      activeLow={activeLow}
      onOpen={() => router.push('/glucose/meter-lo')}
    />
  );
}

function ReadingSummary({
  reading,
  activeLow,
}: {
  reading: GlucoseReading;
  activeLow: ActiveLow | null;
}): ReactElement {
  const { glucoseUnit } = useProfile();
  const syncState = useRecordSyncState('glucose', reading.id);
  const today = useToday();
  return (
    <SummaryCard
      valueText={formatGlucoseValue(reading.valueMgdl, glucoseUnit)}
      unitLabel={GLUCOSE_UNIT_LABELS[glucoseUnit]}
      status={getGlucoseStatus(reading)}
      timeText={describeReadingTime(reading, today)}
      syncState={syncState}
      activeLow={activeLow}
      onOpen={() => router.push({ pathname: '/glucose/result', params: { id: reading.id } })}
    >
      {!activeLow && <GlucoseScale reading={reading} unit={glucoseUnit} />}
    </SummaryCard>
  );
}

interface SummaryCardProps {
  valueText: string;
  unitLabel?: string;
  status: StatusBadgeProps;
  timeText: string;
  syncState: RecordSyncState;
  activeLow: ActiveLow | null;
  onOpen: () => void;
  children?: ReactNode;
}

function SummaryCard({
  valueText,
  unitLabel,
  status,
  timeText,
  syncState,
  activeLow,
  onOpen,
  children,
}: SummaryCardProps): ReactElement {
  const accessibleName = [
    'Latest glucose',
    unitLabel ? `${valueText} ${unitLabel}` : valueText,
    status.label,
    timeText,
    SYNC_STATE_LABELS[syncState],
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <SurfaceCard>
      <Touchable aria-label={accessibleName} onPress={onOpen}>
        <Stack gap="xxs">
          <Row wraps justify="between" gap="xs">
            <StyledText variant="caption">{timeText}</StyledText>
            <StatusBadge {...status} />
          </Row>
          <Row wraps justify="between" gap="xs">
            <StatValue
              variant="hero"
              align="start"
              value={valueText}
              unit={unitLabel}
              color={activeLow ? status.tone : undefined}
            />
            <SyncStateLabel state={syncState} />
          </Row>
          {children}
        </Stack>
      </Touchable>
      {activeLow && (
        <>
          <Divider />
          <RecheckCountdown recheckAt={activeLow.recheckAt} caption="Rest, and do not drive." />
          <ActionButton
            label="Log my recheck"
            icon="water"
            onPress={() => router.push('/glucose/new')}
          />
          <ActionButton
            label={activeLow.emergency ? 'Get help now' : 'See what to do'}
            variant={activeLow.emergency ? 'danger' : 'secondary'}
            onPress={onOpen}
          />
        </>
      )}
    </SurfaceCard>
  );
}
