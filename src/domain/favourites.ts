import type { Colour } from './colour';

export const MAX_FAVOURITES = 20;

export type FavoriteColor = Colour & Readonly<{ id: string; createdAt: string }>;

export const findFavourite = (
  favourites: readonly FavoriteColor[],
  colour: Colour,
): FavoriteColor | undefined => favourites.find(({ hue, sat }) => hue === colour.hue && sat === colour.sat);
