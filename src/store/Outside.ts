import type { Simulation } from '../domain/simulation';
import type { Clock } from '../services/phone/clock';
import type { Phone, PickedFile } from '../services/phone/Phone';
import type { KeyValueStore } from '../services/storage/KeyValueStore';
import type { LightTransport } from '../services/transport/LightTransport';

/** The simulated lights behind Demo Mode. */
export interface DemoLights {
  readonly transport: LightTransport;
  readonly simulation: Simulation;
  /** Brings the lights that a new demo starts with into range, and names them. */
  gatherStarters(): readonly Readonly<{ bleId: string; name: string }>[];
  /** A valid file, one version on from the installed one. */
  readonly sampleFirmware: (installedVersion: string) => PickedFile;
  /** Stops every timer. Resolves when the last save has landed. */
  close(): Promise<void>;
}

/** The lights keep their state under `storageKey`, and are factory-new when it is absent. */
export type OpenDemoLights = (
  world: Readonly<{ clock: Clock; storage: KeyValueStore; storageKey: string }>,
) => Promise<DemoLights>;

/** The app's outside world, which an entry point hands in. */
export type Outside = Readonly<{
  transport: LightTransport;
  phone: Phone;
  openDemoLights: OpenDemoLights;
  storage: KeyValueStore;
  clock: Clock;
  /** 0 ≤ n < 1. */
  random: () => number;
  newId: () => string;
  /** Lowers the most links that the app will hold, to compare against in benchmarks. */
  maxLinks?: number;
}>;
