import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { ActionButton } from '../ui/ActionButton';
import { PageContainer } from '../ui/PageContainer';

import { listVitalsTabs, openNewEntry } from './vitalRoutes';
import { VitalsTabs } from './VitalsTabs';

export function VitalsScreen({ requestedTab }: { requestedTab?: string }): ReactElement {
  const tabs = listVitalsTabs(useMemberProfile().hasMeter);
  const tab = tabs.find((candidate) => candidate === requestedTab) ?? tabs[0];
  return (
    <PageContainer
      title="Vitals"
      header="tab"
      mode="list"
      rightAction={
        <ActionButton
          label="Add"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => openNewEntry(tab)}
        />
      }
    >
      <VitalsTabs tab={tab} onTabChange={(nextTab) => router.setParams({ tab: nextTab })} />
    </PageContainer>
  );
}
