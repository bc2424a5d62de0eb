import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '../../lib/accounts/useAccount';
import { calculateAdherence } from '../../lib/medications/adherence';
import { listTodayDoseItems } from '../../lib/medications/doseHistory';
import { isInsulinKind } from '../../lib/medications/drugClasses';
import type { Medication } from '../../lib/medications/types';
import { useDoseData } from '../../lib/medications/useDoseData';
import { useTheme } from '../../lib/theme/ThemeProvider';
import { getTrailingRange } from '../../lib/time/localDate';
import { ReminderDelayWarning } from '../reminders/ReminderDelayWarning';
import { ActionButton } from '../ui/ActionButton';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';
import { Skeleton } from '../ui/Skeleton';
import { StyledText } from '../ui/StyledText';
import { AdherenceCard } from './AdherenceCard';
import { DoseLoadNotice } from './DoseLoadNotice';
import { InsulinCard } from './InsulinCard';
import { MedicationList } from './MedicationList';
import { NoMedicationsState } from './NoMedicationsState';
import { TodayDoseList } from './TodayDoseList';
import { TravelQuestion } from './TravelQuestion';
import { useDoseSheet } from './useDoseSheet';

const ADHERENCE_DAY_COUNT = 14;

function openMedication({ id }: Medication): void {
  router.push({ pathname: '/medications/[id]', params: { id } });
}

/** At large text, a labelled button would take a second header row. */
function AddMedicationButton(): ReactElement {
  const openForm = (): void => router.push('/medications/new');
  if (useTheme().isNarrow)
    return <IconButton icon="add" label="Add medication" onPress={openForm} />;
  return (
    <ActionButton
      isCompact
      variant="secondary"
      icon="add"
      label="Add"
      aria-label="Add medication"
      onPress={openForm}
    />
  );
}

export function MedicationsScreen(): ReactElement {
  const { doseRemindersEnabled } = useProfile();
  const data = useDoseData();
  const { medications, doseLogs, now, today, timeZone } = data;
  const { openDose, openUnscheduledDose, doseSheet } = useDoseSheet(data);
  const activeMedications = medications.filter(({ active }) => active);
  const stoppedMedications = medications.filter(({ active, isArchived }) => !active && !isArchived);
  const insulins = activeMedications.filter(({ kind }) => isInsulinKind(kind));
  const hasSchedule = activeMedications.some(({ times }) => times.length > 0);
  const isComplete = !data.isLoading && !data.hasError;

  return (
    <PageContainer title="Medications" rightAction={<AddMedicationButton />}>
      <TravelQuestion data={data} showsAnswer />
      {data.hasError && <DoseLoadNotice onRetry={data.retry} />}
      {hasSchedule && data.isLoading && <Skeleton variant="card" count={1} />}
      {hasSchedule && isComplete && (
        <AdherenceCard
          dayCount={ADHERENCE_DAY_COUNT}
          adherence={calculateAdherence(
            medications,
            doseLogs,
            getTrailingRange(today, ADHERENCE_DAY_COUNT),
            now,
          )}
        />
      )}
      {activeMedications.length === 0 ? (
        <NoMedicationsState hasPastMedications={medications.length > 0} />
      ) : (
        <>
          <SectionLabel>Today</SectionLabel>
          <TodayDoseList
            items={listTodayDoseItems(medications, doseLogs, now, timeZone)}
            data={data}
            onOpenDose={openDose}
            hasMarkAllButton
          />
          {hasSchedule && doseRemindersEnabled && (
            <ReminderDelayWarning channel="doses" advice="Check your doses here each day." />
          )}
          {insulins.length > 0 && (
            <>
              <SectionLabel>Insulin</SectionLabel>
              <InsulinCard insulins={insulins} data={data} onLogDose={openUnscheduledDose} />
            </>
          )}
          <SectionLabel>My medications</SectionLabel>
          <MedicationList medications={activeMedications} onOpen={openMedication} />
        </>
      )}
      {stoppedMedications.length > 0 && (
        <>
          <SectionLabel>Stopped</SectionLabel>
          <MedicationList medications={stoppedMedications} onOpen={openMedication} />
        </>
      )}
      {medications.length > 0 && (
        <>
          <SectionLabel>More</SectionLabel>
          <ListCard>
            <ListItem
              icon="calendar"
              tone="medication"
              title="Dose history"
              subtitle="See or correct earlier days"
              onPress={() => router.push('/medications/history')}
            />
            {activeMedications.length > 0 && (
              <ListItem
                icon="add-circle"
                tone="medication"
                title="Log a dose"
                subtitle="As needed or unscheduled"
                onPress={() => router.push('/medications/log')}
              />
            )}
          </ListCard>
          <StyledText variant="caption" align="center">
            Only your doctor can change a dose.
          </StyledText>
        </>
      )}
      {doseSheet}
    </PageContainer>
  );
}
