import dayjs from 'dayjs';
import { epochHourOf, HISTORY_HOURS, HOUR_MS, type EnergyHour, type EnergyMinutes } from './energy';

const DAYS_SHOWN = 7;
const DATE_FORMAT = 'YYYY-MM-DD';

/** An hour of the clock face. No readings means no data; two, that the clocks went back. */
export type HourSlot = Readonly<{ hour: number; readings: readonly EnergyMinutes[] }>;
export type HistoryDay = Readonly<{ date: string; slots: readonly HourSlot[] }>;

export type BarSegment = Readonly<{
  source: 'solar' | 'adapter' | null;
  lit: boolean;
  fromMin: number;
  toMin: number;
}>;

const recordedMinutes = (hour: EnergyMinutes) => hour.solarMin + hour.adapterMin + hour.lightMin;

export const totalMinutes = (readings: readonly EnergyMinutes[]): EnergyMinutes => ({
  solarMin: readings.reduce((sum, { solarMin }) => sum + solarMin, 0),
  adapterMin: readings.reduce((sum, { adapterMin }) => sum + adapterMin, 0),
  lightMin: readings.reduce((sum, { lightMin }) => sum + lightMin, 0),
});

/** Where to resume fetching: the newest cached hour, which was still running when it was read. */
export function firstHourToFetch(cached: readonly EnergyHour[], now: number): number {
  const present = epochHourOf(now);
  return Math.max(
    present - HISTORY_HOURS + 1,
    ...cached.map(({ epochHour }) => epochHour).filter((hour) => hour <= present),
  );
}

/**
 * Adds fetched hours to the cache, and returns the cache itself if they bring nothing new. An hour's minutes
 * only ever grow, so a smaller reading, like one from the future, comes from a light that lost its clock.
 */
export function mergeHistory(
  cached: readonly EnergyHour[],
  fetched: readonly EnergyHour[],
  now: number,
): readonly EnergyHour[] {
  const present = epochHourOf(now);
  const isRecent = ({ epochHour }: EnergyHour) => epochHour > present - HISTORY_HOURS;
  const hours = new Map(cached.map((hour) => [hour.epochHour, hour]));
  const news = fetched.filter((hour) => {
    const known = hours.get(hour.epochHour);
    return (
      isRecent(hour) &&
      hour.epochHour <= present &&
      (!known || recordedMinutes(hour) > recordedMinutes(known))
    );
  });
  if (news.length === 0) return cached;
  for (const hour of news) hours.set(hour.epochHour, hour);
  return [...hours.values()].filter(isRecent).sort((a, b) => a.epochHour - b.epochHour);
}

/** Today and the six days before, in the phone's present time zone, oldest first. */
export function historyDays(hours: readonly EnergyHour[], now: number): HistoryDay[] {
  // Counting back from noon, which no clock change skips.
  const noon = dayjs(now).hour(12);
  const days = Array.from({ length: DAYS_SHOWN }, (_, index) => ({
    date: noon.subtract(DAYS_SHOWN - 1 - index, 'day').format(DATE_FORMAT),
    slots: Array.from({ length: 24 }, (_, hour) => ({ hour, readings: [] as EnergyMinutes[] })),
  }));
  for (const reading of hours) {
    const start = dayjs(reading.epochHour * HOUR_MS);
    const date = start.format(DATE_FORMAT);
    days.find((day) => day.date === date)?.slots[start.hour()]?.readings.push(reading);
  }
  return days;
}

/** Stacks solar, adapter and lighting. Lighting that would pass 60 slides down over the charging. */
export function stackBar({ solarMin, adapterMin, lightMin }: EnergyMinutes): BarSegment[] {
  const chargeMin = solarMin + adapterMin;
  const litFrom = Math.min(chargeMin, 60 - lightMin);
  const segments: BarSegment[] = [
    { source: 'solar', lit: false, fromMin: 0, toMin: Math.min(solarMin, litFrom) },
    { source: 'solar', lit: true, fromMin: litFrom, toMin: solarMin },
    { source: 'adapter', lit: false, fromMin: solarMin, toMin: litFrom },
    { source: 'adapter', lit: true, fromMin: Math.max(solarMin, litFrom), toMin: chargeMin },
    { source: null, lit: true, fromMin: chargeMin, toMin: litFrom + lightMin },
  ];
  return segments.filter(({ fromMin, toMin }) => toMin > fromMin);
}
