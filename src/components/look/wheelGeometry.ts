import type { Colour } from '../../domain/colour';

export const WHEEL_SIZE = 192;
export const WHEEL_RADIUS = WHEEL_SIZE / 2;
export const THUMB_SIZE = 30;
/** Touches count this far from the centre, so that a thumb on the rim can be taken by either half. */
export const REACH = WHEEL_RADIUS + THUMB_SIZE / 2;

export function isOnWheel(x: number, y: number): boolean {
  'worklet';
  return Math.hypot(x - REACH, y - REACH) <= REACH;
}

/** Red at three o'clock, hue running clockwise, white at the centre. */
export function colourAt(x: number, y: number): Colour {
  'worklet';
  const [right, down] = [x - REACH, y - REACH];
  return {
    hue: (Math.round((Math.atan2(down, right) * 180) / Math.PI) + 360) % 360,
    sat: Math.min(100, Math.round((Math.hypot(right, down) / WHEEL_RADIUS) * 100)),
  };
}

/** From the wheel's centre. */
export function offsetOf({ hue, sat }: Colour): { x: number; y: number } {
  'worklet';
  const [angle, distance] = [(hue * Math.PI) / 180, (sat / 100) * WHEEL_RADIUS];
  return { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance };
}

/** A number of steps round the wheel and outwards, for those who do not drag. */
export const stepColour = ({ hue, sat }: Colour, hueSteps: number, satSteps: number): Colour => ({
  hue: (hue + hueSteps * 10 + 360) % 360,
  sat: Math.min(100, Math.max(0, sat + satSteps * 10)),
});
