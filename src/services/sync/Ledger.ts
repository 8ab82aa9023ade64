import type { EnergyHour } from '../../domain/energy';
import type { LightEntries, LightEntry } from '../../domain/entry';
import type { Availability } from '../transport/LightTransport';

/** Sync's view of the store. */
export interface Ledger {
  lights(): LightEntries;
  /** By light id. A light that has been removed meanwhile is skipped. */
  change(changes: Readonly<Record<string, Partial<LightEntry>>>): void;
  history(lightId: string): readonly EnergyHour[];
  setHistory(lightId: string, hours: readonly EnergyHour[]): void;
  setBluetooth(availability: Availability): void;
}
