export const APP_PREFIX = 'glowsill/';
export const SETTINGS_KEY = `${APP_PREFIX}settings`;
export const REAL_PREFIX = `${APP_PREFIX}real/`;
export const DEMO_PREFIX = `${APP_PREFIX}demo/`;
export const SIMULATOR_KEY = `${DEMO_PREFIX}simulator`;

/** Where a damaged record is kept, word for word, out of the way of new ones. */
export const asideKey = (key: string, time: number): string => `${key}${ASIDE_MARK}${time}`;
export const isAside = (key: string): boolean => key.includes(ASIDE_MARK);

const ASIDE_MARK = '#damaged-';
