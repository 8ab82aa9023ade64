export const SPACE = { tiny: 4, small: 8, gap: 12, gutter: 16, wide: 24 } as const;

export const RADIUS = { tile: 8, card: 12, dialog: 16, sheet: 20, pill: 28 } as const;

export const SIZE = { outline: 2, target: 44, button: 52, pill: 56, column: 560 } as const;

export const SPRING = { stiffness: 400, damping: 30, mass: 1 } as const;

/** Full width on a phone, and a centred column on a tablet. */
export const COLUMN = { width: '100%', maxWidth: SIZE.column, alignSelf: 'center' } as const;

export const CENTRED = { alignItems: 'center', justifyContent: 'center' } as const;

export const circle = (size: number) => ({ ...CENTRED, width: size, height: size, borderRadius: size / 2 });

export const row = (gap: number) => ({ flexDirection: 'row', alignItems: 'center', gap }) as const;

/** Wraps when text is large or the phone is narrow. */
export const wrappingRow = (columnGap: number) =>
  ({ flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap }) as const;
