import type { StoreApi } from 'zustand/vanilla';
import type { Sync } from '../services/sync/Sync';
import type { HouseState } from './House';
import type { DemoLights, Outside } from './Outside';

/** What a house's actions work with. */
export type HouseContext = Pick<Outside, 'transport' | 'phone' | 'clock' | 'random' | 'newId'> &
  Readonly<{
    store: StoreApi<HouseState>;
    sync: Sync;
    /** Only ever stamped on records, never branched on. */
    isDemo: boolean;
    sampleFirmware: DemoLights['sampleFirmware'] | null;
  }>;
