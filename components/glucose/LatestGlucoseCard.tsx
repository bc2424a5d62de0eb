import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { useRecordSyncState } from '../../lib/accounts/useRecords';
import { describeReadingTime } from '../../lib/glucose/describeReading';
import { GLUCOSE_UNIT_LABELS } from '../../lib/glucose/glucoseUnits';
import {
  findLatestReading,
  formatReading,
  formatReadingValue,
  getReadingCollection,
  isMeasured,
  type MeterReading,
} from '../../lib/glucose/meterReading';
import { useActiveLow, useMeterReadings } from '../../lib/glucose/useGlucose';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { useNow, useToday } from '../../lib/time/useClock';
import { SYNC_STATE_LABELS, SyncStateLabel } from '../records/SyncStateLabel';
import { ActionButton } from '../ui/ActionButton';
import { Divider } from '../ui/Divider';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StatusBadge } from '../ui/StatusBadge';
import { StatValue } from '../ui/StatValue';
import { StyledText } from '../ui/StyledText';
import { SurfaceCard } from '../ui/SurfaceCard';
import { Touchable } from '../ui/Touchable';

import { GlucoseScale } from './GlucoseScale';
import { getGlucoseStatus } from './glucoseStatus';
import { RecheckCountdown } from './RecheckCountdown';

export function LatestGlucoseCard(): ReactElement | null {
  const { hasMeter } = useProfile();
  const reading = findLatestReading(useMeterReadings(), useNow());
  if (reading) return <ReadingSummary reading={reading} />;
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

function ReadingSummary({ reading }: { reading: MeterReading }): ReactElement {
  const { glucoseUnit } = useProfile();
  const { isNarrow } = useTheme();
  const activeLow = useActiveLow();
  const syncState = useRecordSyncState(getReadingCollection(reading), reading.id);
  const timeText = describeReadingTime(reading, useToday());
  const status = getGlucoseStatus(reading);
  const openResult = (): void =>
    router.push({ pathname: '/glucose/result', params: { id: reading.id } });
  const accessibleName = [
    'Latest glucose',
    formatReading(reading, glucoseUnit),
    status.label,
    timeText,
    SYNC_STATE_LABELS[syncState],
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <SurfaceCard>
      <Touchable aria-label={accessibleName} onPress={openResult}>
        <Stack gap="xxs">
          <Row wraps={isNarrow} justify="between" gap="xs">
            <StyledText variant="caption" flex={!isNarrow}>
              {timeText}
            </StyledText>
            <StatusBadge {...status} />
          </Row>
          <Row wraps justify="between" gap="xs">
            <StatValue
              variant="hero"
              align="start"
              value={formatReadingValue(reading, glucoseUnit)}
              unit={isMeasured(reading) ? GLUCOSE_UNIT_LABELS[glucoseUnit] : undefined}
              color={activeLow ? status.tone : undefined}
            />
            <SyncStateLabel state={syncState} />
          </Row>
          {!activeLow && isMeasured(reading) && (
            <GlucoseScale reading={reading} unit={glucoseUnit} />
          )}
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
            onPress={openResult}
          />
        </>
      )}
    </SurfaceCard>
  );
}
