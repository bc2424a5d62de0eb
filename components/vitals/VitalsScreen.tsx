import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMemberProfile } from '../../lib/accounts/useAccount';
import { ActionButton } from '../ui/ActionButton';
import { PageContainer } from '../ui/PageContainer';

import { openNewEntry } from './vitalRoutes';
import { VITALS_TAB_OPTIONS, VitalsTabs } from './VitalsTabs';

export function VitalsScreen({ requestedTab }: { requestedTab?: string }): ReactElement {
  const { hasMeter } = useMemberProfile();
  const defaultTab = hasMeter ? 'glucose' : 'weight';
  const tab = VITALS_TAB_OPTIONS.find(({ value }) => value === requestedTab)?.value ?? defaultTab;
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
