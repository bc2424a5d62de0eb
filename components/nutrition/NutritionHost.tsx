import { useEffect } from 'react';

import { useAccount, useProfile } from '../../lib/accounts/useAccount';
import { createCatalogSource, RECIPE_SOURCE } from '../../lib/nutrition/contentSources';
import { useIsOnline } from '../../lib/services/ServicesContext';

/** Stores the region's foods and the recipes for offline use, without loading or indexing them. */
export function NutritionHost(): null {
  const { content } = useAccount();
  const { region } = useProfile();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    void content.refreshContent(createCatalogSource(region));
    void content.refreshContent(RECIPE_SOURCE);
  }, [content, region, isOnline]);
  return null;
}
