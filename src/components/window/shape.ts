/** The window is drawn in a square of this side. The app's icons are cut from the same shapes. */
export const WINDOW_BOX = 100;

export const GLASS = { left: 20, top: 6, width: 60, height: 82 } as const;

export const WINDOW_PATHS = {
  arch: 'M20 88V36a30 30 0 0 1 60 0v52z',
  bars: 'M50 6v36M20 42h60',
  sill: 'M16 90h68',
  lampBase: 'M43 88v-7a2 2 0 0 1 2-2h10a2 2 0 0 1 2 2v7z',
} as const;

export const BULB = { cx: 50, cy: 73, r: 6.5 } as const;
