import { useState, type ReactElement } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { getWeekRange, isDateInRange } from '../../lib/time/localDate';
import { useToday } from '../../lib/time/useClock';
import { sumActivityMinutes, type Activity } from '../../lib/vitals/activity';
import { formatCount } from '../../lib/vitals/formatVital';
import { useOpenedRecord } from '../../lib/vitals/useOpenedRecord';
import { ActionButton } from '../ui/ActionButton';
import { Celebration } from '../ui/Celebration';
import { PageContainer } from '../ui/PageContainer';
import { navigateBack } from '../ui/PageHeader';
import { SurfaceCard } from '../ui/SurfaceCard';
import { useToast } from '../ui/ToastHost';

import { ActivityForm } from './ActivityForm';
import { ActivityWeekSummary } from './ActivityWeekSummary';
import { EntryLoadingPage } from './EntryLoadingPage';

/** The form, then a celebration if the new entry completes the week's goal. */
export function ActivityEntryScreen({ original }: { original?: Activity }): ReactElement {
  const { store } = useAccount();
  const { weeklyActivityMinutes } = useProfile();
  const weekRange = getWeekRange(useToday());
  const showToast = useToast();
  const [hasReachedGoal, setHasReachedGoal] = useState(false);

  function handleSaved({ minutes, localDate }: Activity): void {
    const surplusMinutes =
      sumActivityMinutes(store.getRecords('activities'), weekRange) - weeklyActivityMinutes;
    const isNewThisWeek = !original && isDateInRange(localDate, weekRange);
    if (isNewThisWeek && surplusMinutes >= 0 && surplusMinutes < minutes) {
      setHasReachedGoal(true);
    } else {
      showToast({ message: `Saved ${formatCount(minutes, 'minute')}` });
      navigateBack();
    }
  }

  if (!hasReachedGoal) return <ActivityForm original={original} onSaved={handleSaved} />;
  return (
    <PageContainer title="Saved" footer={<ActionButton label="Done" onPress={navigateBack} />}>
      <Celebration
        icon="walk"
        title="You met this week’s goal"
        message="Every active minute helps your blood sugar."
      />
      <SurfaceCard>
        <ActivityWeekSummary />
      </SurfaceCard>
    </PageContainer>
  );
}

export function EditActivityScreen({ id }: { id: string }): ReactElement {
  const { record, ...loadStatus } = useOpenedRecord('activities', id);
  return record ? <ActivityEntryScreen original={record} /> : <EntryLoadingPage {...loadStatus} />;
}
