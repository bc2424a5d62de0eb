import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useProfile } from '../../../lib/accounts/useAccount';
import { ListCard } from '../../ui/ListCard';
import { ListItem } from '../../ui/ListItem';
import { PageContainer } from '../../ui/PageContainer';
import { SectionLabel } from '../../ui/SectionLabel';

import { FoodDiary } from './FoodDiary';

export function FoodDiaryScreen(): ReactElement {
  const { hasMeter } = useProfile();
  return (
    <PageContainer title="Food diary">
      <FoodDiary />
      <SectionLabel>Learn from your meals</SectionLabel>
      <ListCard>
        {hasMeter && (
          <ListItem
            title="Meals and my glucose"
            subtitle="Your rise after each food"
            icon="analytics"
            tone="brand"
            onPress={() => router.push('/nutrition/responses')}
          />
        )}
        <ListItem
          title="Lower-carb swaps"
          subtitle="For your everyday dishes"
          icon="swap-horizontal"
          tone="success"
          onPress={() => router.push('/nutrition/swaps')}
        />
      </ListCard>
    </PageContainer>
  );
}
