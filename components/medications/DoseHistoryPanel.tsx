import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAccount } from '../../lib/accounts/useAccount';
import { calculateAdherence, type Adherence } from '../../lib/medications/adherence';
import { listDoseDays, type DoseDay, type DoseItem } from '../../lib/medications/doseHistory';
import { listSchedules } from '../../lib/medications/doseOccurrences';
import { formatDoseAmount, listInsulinTotals } from '../../lib/medications/formatMedication';
import { useDoseData, type DoseData } from '../../lib/medications/useDoseData';
import { formatRelativeDate } from '../../lib/time/formatTime';
import { getTrailingRange, type LocalDate } from '../../lib/time/localDate';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { ListCard } from '../ui/ListCard';
import { pageStyles } from '../ui/pageStyles';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { SectionLabel } from '../ui/SectionLabel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { StyledText } from '../ui/StyledText';
import { spacing } from '../../lib/theme/tokens';
import { AdherenceCard } from './AdherenceCard';
import { DoseListItem } from './DoseListItem';
import { DoseLoadNotice } from './DoseLoadNotice';
import { MedicationList } from './MedicationList';
import { NoMedicationsState } from './NoMedicationsState';
import { useDoseSheet } from './useDoseSheet';

const RANGE_OPTIONS = [7, 30, 90].map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));
const OLDER_PAGE_DAY_COUNT = 90;

/** `12 taken, 2 missed`. */
function formatDoseCounts({ takenCount, skippedCount, missedCount }: Adherence): string {
  return Object.entries({ taken: takenCount, skipped: skippedCount, missed: missedCount })
    .filter(([, count]) => count > 0)
    .map(([status, count]) => `${count}\u00a0${status}`)
    .join(', ');
}

function AdherenceSummary({ data, dayCount }: { data: DoseData; dayCount: number }): ReactElement {
  const { medications, doseLogs, today, now } = data;
  const range = getTrailingRange(today, dayCount);
  return (
    <AdherenceCard
      adherence={calculateAdherence(medications, doseLogs, range, now)}
      dayCount={dayCount}
    >
      {medications.map((medication) => {
        const adherence = calculateAdherence([medication], doseLogs, range, now);
        const { percent } = adherence;
        if (percent === null) return null;
        return (
          <Stack key={medication.id} gap="xs">
            <Row wraps justify="between" gap="xs">
              <StyledText isBold>{medication.name}</StyledText>
              <StyledText isBold color="medication">{`${percent}%`}</StyledText>
            </Row>
            <ProgressBar
              tone="medication"
              progress={percent / 100}
              label={`${medication.name} doses taken`}
            />
            <StyledText variant="caption">{formatDoseCounts(adherence)}</StyledText>
          </Stack>
        );
      })}
    </AdherenceCard>
  );
}

interface DoseDayCardProps {
  day: DoseDay;
  today: LocalDate;
  onOpenDose?: (item: DoseItem) => void;
}

function DoseDayCard({ day, today, onOpenDose }: DoseDayCardProps): ReactElement {
  const insulinTexts = listInsulinTotals(day.insulinTotals).map(
    ({ label, units }) => `${label} ${formatDoseAmount(units, 'units')}`,
  );
  return (
    <Stack style={styles.day}>
      <Row wraps justify="between" align="baseline" gap="xs">
        <SectionLabel>{formatRelativeDate(day.date, today)}</SectionLabel>
        {insulinTexts.length > 0 && (
          <StyledText variant="caption" color="medication">
            {insulinTexts.join(' · ')}
          </StyledText>
        )}
      </Row>
      <ListCard>
        {day.items.map((item) => (
          <DoseListItem
            key={item.key}
            item={item}
            onPress={onOpenDose && (() => onOpenDose(item))}
          />
        ))}
      </ListCard>
    </Stack>
  );
}

/**
 * Adherence and doses by day, for `PageContainer` in list mode. A read-only account sees the
 * medication list too, and can change nothing.
 */
export function DoseHistoryPanel({ header }: { header?: ReactNode }): ReactElement {
  const { isReadOnly } = useAccount();
  const [dayCount, setDayCount] = useState(RANGE_OPTIONS[0].value);
  const [olderDayCount, setOlderDayCount] = useState(0);
  const listedDayCount = dayCount + olderDayCount;
  const data = useDoseData(listedDayCount);
  const { medications, doseLogs, today, now, isLoading, hasError } = data;
  const { openDose, doseSheet } = useDoseSheet(data);
  const isComplete = !isLoading && !hasError;
  // While an older page loads, its days would read as missed, so only the loaded days are listed.
  const [loadedDayCount, setLoadedDayCount] = useState(dayCount);
  if (isComplete && loadedDayCount !== listedDayCount) setLoadedDayCount(listedDayCount);
  const days = useMemo(
    () => listDoseDays(medications, doseLogs, getTrailingRange(today, loadedDayCount), now),
    [medications, doseLogs, today, loadedDayCount, now],
  );
  const { startDate } = getTrailingRange(today, listedDayCount);
  const hasOlderDays = medications.some(
    (medication) => listSchedules(medication)[0].startDate < startDate,
  );
  const isPeriodLoaded = loadedDayCount >= dayCount;
  const isUnused = medications.length === 0 && days.length === 0;
  const activeMedications = medications.filter(({ active }) => active);

  function selectRange(nextDayCount: number): void {
    setDayCount(nextDayCount);
    setOlderDayCount(0);
  }

  if (isComplete && isUnused && !isReadOnly)
    return (
      <View style={pageStyles.listContent}>
        <NoMedicationsState hasPastMedications={false} />
      </View>
    );
  return (
    <>
      <FlatList
        data={days}
        keyExtractor={({ date }) => date}
        initialNumToRender={4}
        windowSize={7}
        contentContainerStyle={pageStyles.listContent}
        renderItem={({ item: day }) => (
          <DoseDayCard day={day} today={today} onOpenDose={isReadOnly ? undefined : openDose} />
        )}
        ListHeaderComponent={
          <Stack>
            {header}
            {isReadOnly && activeMedications.length > 0 && (
              <MedicationList medications={activeMedications} />
            )}
            {medications.length > 0 && (
              <SegmentedControl
                label="Period"
                options={RANGE_OPTIONS}
                value={dayCount}
                onChange={selectRange}
              />
            )}
            {medications.length > 0 && isPeriodLoaded && (
              <AdherenceSummary data={data} dayCount={dayCount} />
            )}
            {!isPeriodLoaded && isLoading && <Skeleton variant="card" />}
            {!isPeriodLoaded && hasError && <DoseLoadNotice onRetry={data.retry} />}
          </Stack>
        }
        ListFooterComponent={
          <Stack style={styles.day}>
            {isPeriodLoaded && isLoading && <Skeleton />}
            {isPeriodLoaded && hasError && <DoseLoadNotice onRetry={data.retry} />}
            {isComplete && days.length === 0 && (
              <EmptyState
                drawing="medication"
                title="No doses in these days"
                message="Doses appear here once they are due or logged."
              />
            )}
            {isComplete && hasOlderDays && (
              <ActionButton
                label="Show older days"
                variant="secondary"
                onPress={() => setOlderDayCount(olderDayCount + OLDER_PAGE_DAY_COUNT)}
              />
            )}
          </Stack>
        }
      />
      {doseSheet}
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: spacing.sm } });
