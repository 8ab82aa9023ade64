import type { Sky } from '../../src/domain/simulation';
import { smoothNoise } from '../../src/domain/noise';

const DAY_MS = 86_400_000;
const YEAR_MS = 365.2422 * DAY_MS;
const A_MIDSUMMER = Date.UTC(2020, 5, 21);
const CLOUD_MS = 25 * 60_000;

/** From 1 at midsummer to −1 at midwinter, north of the equator. */
const seasonAt = (time: number) => Math.cos((2 * Math.PI * (time - A_MIDSUMMER)) / YEAR_MS);

/** How far the sun has travelled: 0 at sunrise, 1 at sunset, and outside that at night. */
function dayProgress(time: number, sky: Sky): number {
  if (sky !== 'clock') return sky === 'day' ? 0.5 : -1;
  const date = new Date(time);
  // As in southern England: 8 hours of daylight at midwinter, and over 16 at midsummer.
  const dayHours = 12.2 + 4.2 * seasonAt(time);
  return 0.5 + (date.getHours() + date.getMinutes() / 60 - 12.25) / dayHours;
}

export function isDark(time: number, sky: Sky): boolean {
  const progress = dayProgress(time, sky);
  return progress <= 0 || progress >= 1;
}

/** Sunlight on a window, from 0 to 1. `facing` is a compass bearing. */
export function sunlight(time: number, sky: Sky, facing: number): number {
  if (isDark(time, sky)) return 0;
  const progress = dayProgress(time, sky);
  const height = Math.sin(Math.PI * progress) * (0.9 + 0.1 * seasonAt(time));
  const direct = Math.max(0, Math.cos(((90 + 180 * progress - facing) * Math.PI) / 180));
  const clearness = (0.6 + 0.4 * smoothNoise(time / DAY_MS, 1)) * smoothNoise(time / CLOUD_MS, 2);
  return height * (0.5 + 0.5 * direct) * (sky === 'day' ? 0.5 + clearness / 2 : clearness);
}
