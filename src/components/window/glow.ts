import { toCss, type Colour } from '../../domain/colour';
import { DUTY_PCT, type Brightness } from '../../domain/light';
import { GLASS, WINDOW_BOX } from './shape';

/** The arched pane, as a view's shape. */
export function paneStyle(size: number) {
  const unit = size / WINDOW_BOX;
  const radius = (GLASS.width / 2) * unit;
  return {
    position: 'absolute',
    left: GLASS.left * unit,
    top: GLASS.top * unit,
    width: GLASS.width * unit,
    height: GLASS.height * unit,
    borderTopLeftRadius: radius,
    borderTopRightRadius: radius,
  } as const;
}

/** A lit pane and the light that it throws on the wall. */
export function glowStyle(colour: Colour, size: number) {
  'worklet';
  return {
    backgroundColor: toCss(colour),
    boxShadow: `0 0 ${Math.round(size * 0.32)}px ${Math.round(size * 0.07)}px ${toCss(colour, 0.6)}`,
  };
}

/** The eye sees a quarter of the duty as well over half the light. */
export const strengthOf = (brightness: Brightness): number => (DUTY_PCT[brightness] / 100) ** 0.36;
