import type { ReactElement } from 'react';

import { useAccount } from '../../../lib/accounts/useAccount';
import { useRecords } from '../../../lib/accounts/useRecords';
import { ActionButton } from '../../ui/ActionButton';
import { IconButton } from '../../ui/IconButton';
import { useToast } from '../../ui/ToastHost';

interface FavouriteButtonProps {
  foodId: string;
  hasLabel?: boolean;
}

export function FavouriteButton({ foodId, hasLabel }: FavouriteButtonProps): ReactElement {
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

  const icon = favourite ? 'heart' : 'heart-outline';
  const label = favourite ? 'Remove from favourites' : 'Add to favourites';
  return hasLabel ? (
    <ActionButton
      icon={icon}
      label={favourite ? 'In favourites' : 'Favourite'}
      aria-label={label}
      variant="text"
      isCompact
      onPress={toggleFavourite}
    />
  ) : (
    <IconButton icon={icon} label={label} onPress={toggleFavourite} />
  );
}
