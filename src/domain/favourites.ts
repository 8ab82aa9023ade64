import type { Colour } from './colour';

export const MAX_FAVOURITES = 20;

export type FavoriteColor = Colour & Readonly<{ id: string; createdAt: string }>;
