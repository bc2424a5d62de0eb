import type { ReactElement } from 'react';

import { useAccount } from '../../../lib/accounts/useAccount';
import { useRecords } from '../../../lib/accounts/useRecords';
import { IconButton } from '../../ui/IconButton';
import { useToast } from '../../ui/ToastHost';

export function FavouriteButton({ foodId }: { foodId: string }): ReactElement {
  const { store } = useAccount();
  const showToast = useToast();
  const favourite = useRecords('favouriteFoods').find((record) => record.foodId === foodId);

  async function toggleFavourite(): Promise<void> {
    try {
      await (favourite
        ? store.deleteRecord('favouriteFoods', favourite.id)
        : store.saveRecord('favouriteFoods', { id: foodId, foodId }));
    } catch {
      showToast({ kind: 'error', message: 'We could not save that. Please try again.' });
    }
  }

  return (
    <IconButton
      icon={favourite ? 'heart' : 'heart-outline'}
      label={favourite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={toggleFavourite}
    />
  );
}
