import { findFavourite, MAX_FAVOURITES, type FavoriteColor } from '../domain/favourites';
import { byAge, nextCreatedAt, withoutId } from './changes';
import type { FavouriteActions, Refusal } from './House';
import type { HouseContext } from './HouseContext';

export function createFavouriteActions({ store, clock, newId }: HouseContext): FavouriteActions {
  function add(favourite: FavoriteColor): Refusal {
    const { favourites } = store.getState();
    if (favourites.length >= MAX_FAVOURITES) return 'Favourites full, delete one first';
    if (!findFavourite(favourites, favourite)) {
      store.setState({ favourites: [...favourites, favourite].sort(byAge) });
    }
    return null;
  }

  return {
    saveFavourite: ({ hue, sat }) =>
      add({ id: newId(), hue, sat, createdAt: nextCreatedAt(store.getState().favourites, clock.now()) }),

    deleteFavourite(favouriteId) {
      const { favourites } = store.getState();
      const deleted = favourites.find(({ id }) => id === favouriteId);
      store.setState({ favourites: withoutId(favourites, favouriteId) });
      return () => (deleted ? add(deleted) : null);
    },
  };
}
