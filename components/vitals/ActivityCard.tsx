import type { ReactElement } from 'react';

import { ActionButton } from '../ui/ActionButton';
import { SurfaceCard } from '../ui/SurfaceCard';
import { Touchable } from '../ui/Touchable';

import { ActivityWeekSummary } from './ActivityWeekSummary';
import { openNewEntry, openVitalsTab } from './vitalRoutes';

export function ActivityCard(): ReactElement {
  return (
    <SurfaceCard>
      <Touchable onPress={() => openVitalsTab('activity')}>
        <ActivityWeekSummary />
      </Touchable>
      <ActionButton
        label="Add minutes"
        icon="walk"
        variant="secondary"
        isCompact
        onPress={() => openNewEntry('activity')}
      />
    </SurfaceCard>
  );
}
