import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { createCatalogSource, RECIPE_SOURCE } from '../../lib/nutrition/contentSources';
import { useIsOnline } from '../../lib/services/ServicesContext';

/** Stores the region's foods and the recipes for offline use, without loading or indexing them. */
export function NutritionHost(): null {
  const { content, sync } = useAccount();
  const { region } = useProfile();
  const isOnline = useIsOnline();
  // A stalled network can recover with no change in `isOnline`. A completed sync shows that it has.
  const lastSyncedAt = useStore(sync.state, (state) => state.lastSyncedAt);
  useEffect(() => {
    if (!isOnline) return;
    void content.refreshContent(createCatalogSource(region));
    void content.refreshContent(RECIPE_SOURCE);
  }, [content, region, isOnline, lastSyncedAt]);
  return null;
}
