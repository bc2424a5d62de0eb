import type { ReactElement } from 'react';

import { listTodayDoseItems } from '../../lib/medications/doseHistory';
import { useDoseData } from '../../lib/medications/useDoseData';
import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';
import { PageContainer } from '../ui/PageContainer';
import { SectionLabel } from '../ui/SectionLabel';
import { getKindIcon } from './doseAppearance';
import { LastTakenText } from './LastTakenText';
import { NoMedicationsState } from './NoMedicationsState';
import { TodayDoseList } from './TodayDoseList';
import { TravelQuestion } from './TravelQuestion';
import { useDoseSheet } from './useDoseSheet';

export function LogDoseScreen(): ReactElement {
  const data = useDoseData();
  const { openDose, openUnscheduledDose, doseSheet } = useDoseSheet(data);
  const activeMedications = data.medications.filter(({ active }) => active);
  if (activeMedications.length === 0) {
    return (
      <PageContainer title="Log a dose">
        <NoMedicationsState hasPastMedications={data.medications.length > 0} />
      </PageContainer>
    );
  }

  return (
    <PageContainer title="Log a dose">
      <TravelQuestion data={data} />
      <SectionLabel>Today</SectionLabel>
      <TodayDoseList
        items={listTodayDoseItems(data.medications, data.doseLogs, data.now, data.timeZone)}
        data={data}
        onOpenDose={openDose}
        hasMarkAllButton
      />
      <SectionLabel>Took an unscheduled dose?</SectionLabel>
      <ListCard>
        {activeMedications.map((medication) => (
          <ListItem
            key={medication.id}
            icon={getKindIcon(medication.kind)}
            tone="medication"
            title={medication.name}
            subtitle={<LastTakenText medication={medication} data={data} />}
            onPress={() => openUnscheduledDose(medication)}
          />
        ))}
      </ListCard>
      {doseSheet}
    </PageContainer>
  );
}
