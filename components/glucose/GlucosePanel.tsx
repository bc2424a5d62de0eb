import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import type { GlucoseContext } from '../../lib/api/generated';
import { describeReadingTime } from '../../lib/glucose/describeReading';
import {
  GLUCOSE_CONTEXT_LABELS,
  GLUCOSE_CONTEXTS,
  LOW_CAUSE_LABELS,
} from '../../lib/glucose/glucoseReading';
import { formatReading, isMeasured, type MeterReading } from '../../lib/glucose/meterReading';
import { getTrailingRange } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { HistoryList } from '../records/HistoryList';
import type { RecordDescription } from '../records/HistoryRow';
import { EmptyState } from '../ui/EmptyState';
import type { Option } from '../ui/option';
import { SelectInput } from '../ui/SelectInput';

import { GlucoseOverview } from './GlucoseOverview';
import { getGlucoseStatus } from './glucoseStatus';

type ContextFilter = GlucoseContext | 'all';

const FILTER_OPTIONS: Option<ContextFilter>[] = [
  { value: 'all', label: 'All readings' },
  ...GLUCOSE_CONTEXTS.map((value) => ({ value, label: `${GLUCOSE_CONTEXT_LABELS[value]} only` })),
];

const getTakenAt = (reading: MeterReading): string => reading.takenAt;

/** The Glucose tab: chart, figures and history. Mount it in a `PageContainer` in list mode. */
export function GlucosePanel(): ReactElement {
  const { isReadOnly } = useAccount();
  const { glucoseUnit } = useProfile();
  const today = useToday();
  const [dayCount, setDayCount] = useState(7);
  const [filter, setFilter] = useState<ContextFilter>('all');
  const range = useMemo(() => getTrailingRange(today, dayCount), [dayCount, today]);
  const context = filter === 'all' ? null : filter;
  const matchesFilter = useCallback(
    (reading: MeterReading) => !context || (isMeasured(reading) && reading.context === context),
    [context],
  );

  function describeRecord(reading: MeterReading): RecordDescription {
    const cause =
      reading.lowCause && `Likely cause: ${LOW_CAUSE_LABELS[reading.lowCause].toLowerCase()}`;
    return {
      title: formatReading(reading, glucoseUnit),
      subtitle: describeReadingTime(reading, today, reading.localDate),
      note: [cause, reading.note].filter(Boolean).join(' · '),
      badge: getGlucoseStatus(reading),
    };
  }

  const emptyMessage = isReadOnly
    ? 'This member has not logged a reading.'
    : 'Log a reading to see what it means and how your days compare.';
  return (
    <HistoryList
      collection="glucose"
      secondCollection="offScaleReadings"
      startDate={range.startDate}
      getInstant={getTakenAt}
      matches={matchesFilter}
      describeRecord={describeRecord}
      onEdit={(reading) => router.push(`/glucose/${reading.id}`)}
      deletedMessage="Reading deleted"
      hidesHeaderWhenEmpty={!context}
      header={
        <>
          <GlucoseOverview
            range={range}
            dayCount={dayCount}
            onDayCountChange={setDayCount}
            context={context}
          />
          <SelectInput
            label="Show"
            isLabelHidden
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      emptyState={
        !context && (
          <EmptyState
            drawing="glucose"
            title="No readings yet"
            message={emptyMessage}
            action={
              isReadOnly
                ? undefined
                : { label: 'Log glucose', icon: 'add', onPress: () => router.push('/glucose/new') }
            }
          />
        )
      }
    />
  );
}
