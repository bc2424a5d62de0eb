import { useCallback, type ReactElement, type ReactNode } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import type { Profile } from '../../lib/api/generated';
import { formatClockTime } from '../../lib/time/formatTime';
import { getTrailingRange, type LocalDate } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { isBloodPressureCrisis } from '../../lib/vitals/bloodPressure';
import { formatRowDate } from '../../lib/vitals/formatRowDate';
import { formatVital } from '../../lib/vitals/formatVital';
import { formatHba1c } from '../../lib/vitals/hba1c';
import { getBloodPressure, type Vital, type VitalType } from '../../lib/vitals/vitalRecords';
import { HistoryList } from '../records/HistoryList';
import type { RecordDescription } from '../records/HistoryRow';
import { EmptyState } from '../ui/EmptyState';
import { Stack } from '../ui/Stack';

import { VITAL_APPEARANCES } from './vitalAppearances';
import { openNewEntry, openVital } from './vitalRoutes';

const VERY_HIGH_BADGE = { label: 'Very high', icon: 'warning', tone: 'veryHigh' } as const;
const GOAL_MET_BADGE = { label: 'Goal met', icon: 'checkmark-circle', tone: 'success' } as const;

const getRecordedAt = (vital: Vital): string => vital.recordedAt;

function describeRow(vital: Vital, profile: Profile, today: LocalDate): RecordDescription {
  const title = formatVital(vital, profile);
  const date = formatRowDate(vital.localDate, today);
  const dateTime = `${date} · ${formatClockTime(vital.recordedAt, vital.utcOffsetMinutes)}`;
  switch (vital.type) {
    case 'weight':
      return { title, subtitle: dateTime };
    case 'hba1c': {
      const otherUnit = profile.hba1cUnit === 'percent' ? 'mmolmol' : 'percent';
      return { title, subtitle: `Same as ${formatHba1c(vital.value1, otherUnit)}` };
    }
    case 'bp': {
      const badge = isBloodPressureCrisis(getBloodPressure(vital)) ? VERY_HIGH_BADGE : undefined;
      return { title, subtitle: dateTime, badge };
    }
    case 'steps': {
      const subtitle = vital.source === 'device' ? date : `${date} · Typed in`;
      return {
        title,
        subtitle,
        badge: vital.value1 >= profile.stepGoal ? GOAL_MET_BADGE : undefined,
      };
    }
  }
}

interface VitalHistoryProps {
  type: VitalType;
  /** The number of days to list, ending today. */
  dayCount: number;
  /** Shown first, with or without records. */
  summary?: ReactNode;
  /** Shown only with records. */
  chart: ReactNode;
}

export function VitalHistory({ type, dayCount, summary, chart }: VitalHistoryProps): ReactElement {
  const { isReadOnly } = useAccount();
  const profile = useProfile();
  const today = useToday();
  const isOfType = useCallback((vital: Vital) => vital.type === type, [type]);
  const { drawing, noun, emptyTitle, emptyMessage } = VITAL_APPEARANCES[type];
  const addAction = {
    label: `Log ${noun}`,
    icon: 'add',
    onPress: () => openNewEntry(type),
  } as const;
  return (
    <HistoryList
      collection="vitals"
      startDate={getTrailingRange(today, dayCount).startDate}
      getInstant={getRecordedAt}
      matches={isOfType}
      // Tests are months apart, so their day is the more useful heading.
      grouping={type === 'hba1c' ? 'day' : 'month'}
      describeRecord={(vital) => describeRow(vital, profile, today)}
      onEdit={openVital}
      deletedMessage="Entry deleted"
      header={
        <>
          {summary}
          {chart}
        </>
      }
      hidesHeaderWhenEmpty
      emptyState={
        <Stack>
          {summary}
          <EmptyState
            drawing={drawing}
            title={emptyTitle}
            message={isReadOnly ? 'This member has logged none.' : emptyMessage}
            action={isReadOnly ? undefined : addAction}
          />
        </Stack>
      }
    />
  );
}
