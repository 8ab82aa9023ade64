import { epochHourOf, HISTORY_HOURS, type EnergyHour, type EnergyReading } from '../../src/domain/energy';

const BATTERY_WH = 14;
const PANEL_W = 3.6;
const ADAPTER_W = 2.5;
/** Below this the panel cannot drive the charger. */
const WEAKEST_CHARGE_W = 0.3;
/** A battery takes ever less as it fills. */
const TAPER_W_PER_PCT = 0.07;
const TRICKLE_W = 0.05;
const PAUSE_PCT = 10;
const RESUME_PCT = 20;

export type Demand = Readonly<{ sunlight: number; lampW: number; solarOnly: boolean }>;

export type PowerMemory = {
  batteryPct: number;
  paused: boolean;
  adapterPlugged: boolean;
  fault: boolean;
  /** Oldest first, as tuples to keep a saved street small. */
  hours: [epochHour: number, solarMin: number, adapterMin: number, lightMin: number][];
};

/** A light's panel, adapter and battery. Readings and history come from one sum, so they agree. */
export class PowerSupply {
  constructor(readonly memory: PowerMemory) {}

  reading({ sunlight, lampW, solarOnly }: Demand): EnergyReading {
    const { batteryPct, paused, adapterPlugged, fault } = this.memory;
    const loadW = paused ? 0 : lampW;
    const roomW = loadW + (batteryPct < 100 ? TRICKLE_W + (100 - batteryPct) * TAPER_W_PER_PCT : 0);
    const sunny = sunlight * PANEL_W >= WEAKEST_CHARGE_W;
    const solarW = sunny ? Math.min(sunlight * PANEL_W, roomW) : 0;
    const adapterW = !sunny && adapterPlugged && !solarOnly ? Math.min(ADAPTER_W, roomW) : 0;
    return {
      batteryPct: Math.round(batteryPct),
      source: solarW > 0 ? 'solar' : adapterW > 0 ? 'adapter' : 'none',
      solarW,
      adapterW,
      loadW,
      status: fault ? 'fault' : paused ? 'lowBatteryPause' : solarW + adapterW > loadW ? 'charging' : 'ok',
    };
  }

  /** `time` is null when the light does not know it, and so cannot file the minute. */
  runMinute(demand: Demand, time: number | null): void {
    const { solarW, adapterW, loadW } = this.reading(demand);
    this.setBattery(this.memory.batteryPct + ((solarW + adapterW - loadW) / 60 / BATTERY_WH) * 100);
    if (time === null) return;

    const { hours } = this.memory;
    let hour = hours.at(-1);
    if (hour?.[0] !== epochHourOf(time)) hours.push((hour = [epochHourOf(time), 0, 0, 0]));
    if (hours.length > HISTORY_HOURS) hours.shift();
    hour[1] += Number(solarW > 0);
    hour[2] += Number(adapterW > 0);
    hour[3] += Number(loadW > 0);
  }

  setBattery(batteryPct: number): void {
    const { memory } = this;
    memory.batteryPct = Math.min(100, Math.max(0, batteryPct));
    memory.paused = memory.paused ? batteryPct < RESUME_PCT : batteryPct <= PAUSE_PCT;
  }

  history(fromEpochHour: number): EnergyHour[] {
    return this.memory.hours
      .filter(([epochHour]) => epochHour >= fromEpochHour)
      .map(([epochHour, solarMin, adapterMin, lightMin]) => ({ epochHour, solarMin, adapterMin, lightMin }));
  }
}
