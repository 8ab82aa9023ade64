import { HISTORY_HOURS, HOUR_MS } from '../../src/domain/energy';
import type { Clock } from '../../src/services/phone/clock';
import { MINUTE_MS, VirtualLight, type Lamp, type LightMemory } from './VirtualLight';

const FACTORY_LAMP: Lamp = {
  on: true,
  rgb: [255, 207, 140],
  brightness: 'medium',
  effect: 'solid',
  summerMode: false,
  mode: 'free',
  phaseOffset: 0,
  seed: 0,
};

const SOUTH = 180;
const NORTH = 0;
const FACINGS = [SOUTH, 135, NORTH, 225, 110, 250];
const BEDTIME_HOUR = 23;

type LightPlan = Readonly<{ lamp?: Partial<Lamp>; pastHours?: number }>;

/** The street's nth light, after a past in which its owner lit it from each dusk until bedtime. */
export function newLight(
  index: number,
  clock: Clock,
  { lamp, pastHours = HISTORY_HOURS }: LightPlan,
): LightMemory {
  const tag = ((0x4f2a + index * 0x429d) % 0x10000).toString(16).toUpperCase().padStart(4, '0');
  const facing = FACINGS[index % FACINGS.length] ?? SOUTH;
  const present = { ...FACTORY_LAMP, ...lamp };
  const memory: LightMemory = {
    bleId: `C4:5B:BE:10:${tag.slice(0, 2)}:${tag.slice(2)}`,
    advertisedName: `Glowsill ${tag}`,
    rssi: -48 - ((index * 13) % 40),
    facing,
    inRange: true,
    info: { serial: `GS-2701-${tag}`, firmware: '1.2.0', hwRev: 'B' },
    lamp: present,
    changeCounter: 0,
    dark: false,
    clockError: 0,
    livedUntil: Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS - pastHours * HOUR_MS,
    // A north window gets too little sun to do without its adapter.
    power: { batteryPct: 75, paused: false, adapterPlugged: facing === NORTH, fault: false, hours: [] },
  };

  const light = new VirtualLight(memory, clock, 'clock', () => undefined);
  for (let minute = 0; minute < pastHours * 60; minute += 1) {
    const hour = new Date(memory.livedUntil).getHours();
    const on = memory.dark && (present.summerMode || (hour >= 12 && hour < BEDTIME_HOUR));
    if (on !== memory.lamp.on) memory.lamp = { ...present, on };
    light.liveMinute();
  }
  return { ...memory, lamp: present };
}
