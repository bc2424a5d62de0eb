import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '../ui/ListCard';
import { ListItem } from '../ui/ListItem';

const GUIDE_TITLES = {
  lows: 'Guide to lows',
  highs: 'Guide to highs',
  'sick-days': 'Guide to sick days',
};

export function GuideLinks({ topic }: { topic: 'low' | 'high' }): ReactElement {
  const slugs = topic === 'low' ? (['lows'] as const) : (['highs', 'sick-days'] as const);
  return (
    <ListCard>
      {slugs.map((slug) => (
        <ListItem
          key={slug}
          icon="book"
          tone="activity"
          title={GUIDE_TITLES[slug]}
          onPress={() => router.push(`/guides/${slug}`)}
        />
      ))}
    </ListCard>
  );
}
