import { toRgb, type Colour } from '../domain/colour';
import type { Effect } from '../domain/light';

export type Gradient = readonly [string, string, ...string[]];

/** The lit window stands on a night sky in both themes. */
export const NIGHT = {
  sky: ['#0b1026', '#1e1b4b'],
  star: '#c7d2fe',
  moon: '#fef3c7',
  wall: '#151a33',
  roofline: '#334155',
  glass: '#0b1120',
  frame: '#64748b',
  sill: '#94a3b8',
  lampBase: '#1e293b',
  bulbOff: '#475569',
  shine: '#ffffff',
  flame: '#fff3c4',
  caption: 'rgba(0, 0, 0, 0.72)',
} as const;

export const WORDMARK: Gradient = ['#f59e0b', '#ec4899', '#3b82f6'];

export const SATURATION_TRACK: Gradient = ['rgba(255, 255, 255, 0.95)', 'rgba(255, 255, 255, 0.25)'];

export const EFFECT_GRADIENTS: Readonly<Record<Effect, Gradient>> = {
  solid: ['#6d28d9', '#be185d'],
  candle: ['#b45309', '#78350f'],
  flame: ['#c2410c', '#991b1b'],
  water: ['#0e7490', '#1e40af'],
  shootingStar: ['#4f46e5', '#1e1b4b'],
};

/** White text on this luminance has a contrast of over 4.5. */
const TILE_LUMINANCE = 0.16;

function darkenedForText({ hue, sat }: Colour): string {
  // A pale colour would darken to mud.
  const rgb = toRgb({ hue, sat: Math.min(100, sat * 1.8) });
  const [red = 0, green = 0, blue = 0] = rgb.map((channel) => (channel / 255) ** 2.2);
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  const scale = Math.min(0.8, (TILE_LUMINANCE / luminance) ** (1 / 2.2));
  return `rgb(${rgb.map((channel) => Math.round(channel * scale)).join(', ')})`;
}

/** A tile's ground made of lights' own colours, or the night if none is lit. */
export function gradientOf(colours: readonly Colour[]): Gradient {
  const [first, second, ...rest] = [...new Set(colours.map(darkenedForText))];
  return first ? [first, second ?? NIGHT.sky[1], ...rest.slice(0, 2)] : NIGHT.sky;
}
