import { hasEdits, type Pending } from './edits';
import type { EnergySnapshot } from './energy';
import type { Light, LightSettings, LightState } from './light';

export type Connection =
  | 'connected'
  /** The first attempt is under way. */
  | 'connecting'
  /** Heard, but holding no link just now. */
  | 'nearby'
  /** The link was lost or an attempt failed, and retries remain. */
  | 'reconnecting'
  | 'outOfRange'
  /** A firmware update has the light to itself. */
  | 'updating'
  /** It speaks a later version of the profile. */
  | 'needsNewerApp'
  /** The phone is not trying: Bluetooth is unavailable, or the app is in the background. */
  | 'disconnected';

export type Delivery = 'upToDate' | 'sending' | 'pending';

/** All that the app knows of one light. */
export type LightEntry = Readonly<{
  light: Light;
  reported: LightSettings;
  pending: Pending;
  energy: EnergySnapshot | null;
  connection: Connection;
}>;

/** By light id, in the order of adding. */
export type LightEntries = Readonly<Record<string, LightEntry>>;

const WITHIN_REACH: readonly Connection[] = ['connected', 'connecting', 'nearby'];

export const stateOf = ({ light, reported, pending }: LightEntry): LightState => ({
  ...reported,
  ...pending.edit,
  lightId: light.id,
  syncPending: hasEdits(pending),
});

export const isWithinReach = ({ connection }: LightEntry): boolean => WITHIN_REACH.includes(connection);

export function deliveryOf(entry: LightEntry): Delivery {
  if (!hasEdits(entry.pending)) return 'upToDate';
  return isWithinReach(entry) ? 'sending' : 'pending';
}

/** Leaves out a write over a live link, which is over too soon to be worth a badge. */
export const waitOf = (entry: LightEntry): Delivery | null =>
  entry.connection === 'connected' ? null : deliveryOf(entry);

export const hasFault = ({ energy }: LightEntry): boolean => energy?.status === 'fault';

export const isPaused = ({ energy }: LightEntry): boolean => energy?.status === 'lowBatteryPause';

export const isShining = (entry: LightEntry): boolean => stateOf(entry).on && !isPaused(entry);

export const entriesOf = (lights: LightEntries, lightIds: readonly string[]): LightEntry[] =>
  lightIds.flatMap((id) => lights[id] ?? []);

export const isNear = ({ connection }: LightEntry): boolean =>
  connection === 'connected' || connection === 'nearby';
