import { createNanoEvents } from 'nanoevents';
import { HISTORY_HOURS, HOUR_MS } from '../../src/domain/energy';
import type { Simulation, SimulationView, Sky, Surroundings } from '../../src/domain/simulation';
import type { Cancel, Clock } from '../../src/services/phone/clock';
import { MINUTE_MS, VirtualLight, type LightMemory } from './VirtualLight';

export type StreetMemory = { sky: Sky; lights: LightMemory[] };

/** Virtual lights under one sky, living minute by minute. */
export class Street implements Simulation {
  readonly lights: readonly VirtualLight[];
  private readonly events = createNanoEvents<{ change: () => void }>();
  private cachedView: SimulationView | null = null;
  private cancelTick: Cancel | null = null;

  constructor(
    readonly memory: StreetMemory,
    private readonly clock: Clock,
  ) {
    // Living through more than the history holds would only delay the start.
    const earliest = Math.floor(clock.now() / HOUR_MS - HISTORY_HOURS) * HOUR_MS;
    this.lights = memory.lights.map((light) => {
      light.livedUntil = Math.max(light.livedUntil, earliest);
      return new VirtualLight(light, clock, memory.sky, () => this.changed());
    });
    this.tick();
  }

  readonly view = (): SimulationView =>
    (this.cachedView ??= {
      sky: this.memory.sky,
      lights: this.memory.lights.map(({ info, advertisedName, inRange, power }) => ({
        serial: info.serial,
        advertisedName,
        inRange,
        adapterPlugged: power.adapterPlugged,
        batteryPct: Math.round(power.batteryPct),
      })),
    });

  readonly subscribe = (listener: () => void): Cancel => this.events.on('change', listener);

  readonly setSky = (sky: Sky): void => {
    this.memory.sky = sky;
    for (const light of this.lights) light.undergo(() => (light.sky = sky));
    this.changed();
  };

  readonly setLight = (
    serial: string,
    { inRange, adapterPlugged, batteryPct }: Partial<Surroundings>,
  ): void => {
    const light = this.light(serial);
    const { memory, power } = light;
    light.undergo(() => {
      memory.inRange = inRange ?? memory.inRange;
      memory.power.adapterPlugged = adapterPlugged ?? memory.power.adapterPlugged;
      if (batteryPct !== undefined) power.setBattery(batteryPct);
      if (!memory.inRange) light.dropLink(true);
    });
    // No real battery jumps, so without a cue the phone would take a minute to notice.
    if (batteryPct !== undefined) light.announce();
    this.changed();
  };

  light(serial: string): VirtualLight {
    const light = this.lights.find(({ memory }) => memory.info.serial === serial);
    if (!light) throw new Error(`No light has the serial ${serial}`);
    return light;
  }

  /** The light that would answer a connect to this address just now. */
  connectable(bleId: string): VirtualLight | undefined {
    return this.lights.find((light) => light.advertisement?.bleId === bleId);
  }

  close(): void {
    this.cancelTick?.();
    for (const light of this.lights) light.close();
  }

  private tick(): void {
    for (const light of this.lights) light.undergo();
    this.changed();
    this.cancelTick = this.clock.after(MINUTE_MS - (this.clock.now() % MINUTE_MS), () => this.tick());
  }

  private changed(): void {
    this.cachedView = null;
    this.events.emit('change');
  }
}
