import type { Effect, Rhythm } from './light';
import { noise, smoothNoise } from './noise';

export const EFFECT_PERIOD_MS = 4_000;
/** In Free, a seed also speeds or slows its light by up to this much, so that no two stay in step. */
const FREE_TEMPO_SPREAD = 0.15;

/** Cycles run so far. It depends on the clock alone, so lights written at different times still agree. */
function cyclesAt(time: number, { mode, phaseOffset, seed }: Rhythm): number {
  'worklet';
  const tempo = mode === 'free' ? 1 + FREE_TEMPO_SPREAD * (2 * noise(1, seed) - 1) : 1;
  // One whole cycle ahead, so that no delay makes the count negative.
  return 1 + (time / EFFECT_PERIOD_MS) * tempo + noise(0, seed) - phaseOffset / 1000;
}

/** How far through its cycle a light is, from 0 to 1. */
export function cyclePosition(time: number, rhythm: Rhythm): number {
  'worklet';
  return cyclesAt(time, rhythm) % 1;
}

/** The share of a cycle for which a shooting star is in the window. */
export const STREAK_SHARE = 0.3;

/** How strongly an effect shines at a moment, from 0 to 1. */
export function effectLevel(effect: Effect, time: number, rhythm: Rhythm): number {
  'worklet';
  const cycles = cyclesAt(time, rhythm);
  const position = cycles % 1;
  const swell = (1 + Math.cos(2 * Math.PI * position)) / 2;
  switch (effect) {
    case 'solid':
      return 1;
    case 'candle':
      return 0.55 + 0.2 * swell + 0.25 * smoothNoise(cycles * 24, rhythm.seed);
    case 'flame':
      return 0.5 + 0.3 * swell + 0.2 * smoothNoise(cycles * 40, rhythm.seed);
    case 'water':
      return 0.35 + 0.65 * swell;
    case 'shootingStar':
      return 0.25 + 0.75 * Math.min(position * 20, Math.exp(0.25 - 5 * position));
  }
}
