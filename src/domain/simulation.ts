/** `clock` follows the real time of day. */
export const SKIES = ['clock', 'day', 'night'] as const;

export type Sky = (typeof SKIES)[number];

export type Surroundings = Readonly<{ inRange: boolean; adapterPlugged: boolean; batteryPct: number }>;

export type SimulationView = Readonly<{
  sky: Sky;
  lights: readonly (Surroundings & Readonly<{ serial: string; advertisedName: string }>)[];
}>;

/** Control of the world around simulated lights. Real lights offer none. */
export interface Simulation {
  /** The same object until something in it changes. */
  view: () => SimulationView;
  subscribe: (listener: () => void) => () => void;
  setSky: (sky: Sky) => void;
  setLight: (serial: string, change: Partial<Surroundings>) => void;
}
