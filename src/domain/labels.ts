import dayjs from 'dayjs';
import type { Colour } from './colour';
import { deliveryOf, isPaused, stateOf, type Connection, type Delivery, type LightEntry } from './entry';
import type { Brightness, Effect, GroupMode, Look } from './light';
import type { EnergySnapshot } from './energy';
import type { GroupLook } from './groups';
import type { Summary } from './summary';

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

const DELIVERY_LABELS: Readonly<Record<Delivery, string>> = {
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

const HUE_NAMES = [
  [15, 'red'],
  [45, 'orange'],
  [70, 'yellow'],
  [160, 'green'],
  [190, 'turquoise'],
  [255, 'blue'],
  [290, 'violet'],
  [345, 'pink'],
] as const;

export function describeColour({ hue, sat }: Colour): string {
  const name = HUE_NAMES.find(([below]) => hue < below)?.[1] ?? 'red';
  return sat < 12 ? 'white' : sat < 50 ? `pale ${name}` : name;
}

export function describeMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return hours === 0 ? `${minutes} min` : minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export const describeTime = (time: string): string => dayjs(time).format('ddd D MMM, HH:mm');

/** Follows a headline with whatever has not arrived yet. */
export const withUnsent = (headline: string, { sending, pending }: Summary): string =>
  [headline, sending > 0 && `${sending} sending`, pending > 0 && `${pending} pending`]
    .filter(Boolean)
    .join(' · ');

export const describePower = (entry: LightEntry): string =>
  isPaused(entry) ? 'Paused' : stateOf(entry).on ? 'On' : 'Off';

export const describeGroupLook = (look: GroupLook): string => (look.mixed ? 'Mixed' : describeLook(look));

export const describeLinks = ({ connected, nearby, total }: Summary): string =>
  `${connected} of ${total} connected${nearby > 0 ? `, ${nearby} nearby` : ''}`;

export const describeReading = ({ readAt }: EnergySnapshot): string => `Last read ${describeTime(readAt)}`;

export const countLights = (count: number): string => `${count} ${count === 1 ? 'light' : 'lights'}`;

export const describeDelivery = (entry: LightEntry): string =>
  `${CONNECTION_LABELS[entry.connection]} · ${DELIVERY_LABELS[deliveryOf(entry)]}`;
