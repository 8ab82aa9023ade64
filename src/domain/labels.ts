import type { Connection, Delivery } from './entry';
import type { Brightness, Effect, GroupMode, Look } from './light';

export const BRIGHTNESS_LABELS: Readonly<Record<Brightness, string>> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const EFFECT_LABELS: Readonly<Record<Effect, string>> = {
  solid: 'Solid Color',
  candle: 'Candlelight',
  flame: 'Flame',
  water: 'Water',
  shootingStar: 'Shooting Star',
};

export const MODE_LABELS: Readonly<Record<GroupMode, string>> = { flow: 'Flow', free: 'Free' };

export const CONNECTION_LABELS: Readonly<Record<Connection, string>> = {
  connected: 'Connected',
  connecting: 'Connecting',
  nearby: 'Nearby',
  reconnecting: 'Reconnecting',
  outOfRange: 'Out of range',
  updating: 'Updating',
  needsNewerApp: 'Needs a newer app',
  disconnected: 'Not connected',
};

export const DELIVERY_LABELS: Readonly<Record<Delivery, string>> = {
  upToDate: 'up to date',
  sending: 'sending',
  pending: 'pending',
};

export const SUMMER_MODE_LABEL = 'Auto on at night';
export const PAUSED_LABEL = 'Paused to save battery, resumes when charged';

export const describeLook = ({ effect, brightness }: Pick<Look, 'effect' | 'brightness'>): string =>
  `${EFFECT_LABELS[effect]} · ${BRIGHTNESS_LABELS[brightness]}`;

export const describeBattery = (batteryPct: number | null): string =>
  batteryPct === null ? '—' : `${batteryPct} %`;
