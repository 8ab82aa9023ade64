export const ENERGY_SOURCES = ['none', 'solar', 'adapter'] as const;
export const ENERGY_STATUSES = ['ok', 'charging', 'lowBatteryPause', 'fault'] as const;

export type EnergySource = (typeof ENERGY_SOURCES)[number];
export type EnergyStatus = (typeof ENERGY_STATUSES)[number];

export type EnergyReading = Readonly<{
  batteryPct: number;
  source: EnergySource;
  solarW: number;
  adapterW: number;
  loadW: number;
  status: EnergyStatus;
}>;

export type EnergySnapshot = EnergyReading & Readonly<{ lightId: string; readAt: string }>;

export type EnergyMinutes = Readonly<{ solarMin: number; adapterMin: number; lightMin: number }>;

/** One hour of history. It counts hours since 1970 in UTC; the local date and hour are derived. */
export type EnergyHour = EnergyMinutes & Readonly<{ epochHour: number }>;

export const HOUR_MS = 3_600_000;

/** Seven days, and one more so that no clock change or journey leaves the first of them short. */
export const HISTORY_HOURS = 8 * 24;

export const epochHourOf = (time: number): number => Math.floor(time / HOUR_MS);
