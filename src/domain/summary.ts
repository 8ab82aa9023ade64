import { deliveryOf, stateOf, type LightEntry } from './entry';

/** Counts over several lights: a group, or the whole house. Flat, so that it compares shallowly. */
export type Summary = Readonly<{
  total: number;
  on: number;
  summerMode: number;
  connected: number;
  nearby: number;
  upToDate: number;
  sending: number;
  pending: number;
  lowestBatteryPct: number | null;
}>;

export function summarise(entries: readonly LightEntry[]): Summary {
  const count = (matches: (entry: LightEntry) => boolean) => entries.filter(matches).length;
  const batteries = entries.flatMap(({ energy }) => energy?.batteryPct ?? []);
  return {
    total: entries.length,
    on: count((entry) => stateOf(entry).on),
    summerMode: count((entry) => stateOf(entry).summerMode),
    connected: count(({ connection }) => connection === 'connected'),
    nearby: count(({ connection }) => connection === 'nearby'),
    upToDate: count((entry) => deliveryOf(entry) === 'upToDate'),
    sending: count((entry) => deliveryOf(entry) === 'sending'),
    pending: count((entry) => deliveryOf(entry) === 'pending'),
    lowestBatteryPct: batteries.length > 0 ? Math.min(...batteries) : null,
  };
}
