/** Hue 0–359 and saturation 0–100, always at full value: brightness is a field of its own. */
export type Colour = Readonly<{ hue: number; sat: number }>;
export type Rgb = readonly [red: number, green: number, blue: number];

export function toRgb({ hue, sat }: Colour): Rgb {
  'worklet';
  const channel = (shift: number) => {
    const sector = (shift + hue / 60) % 6;
    return Math.round(255 * (1 - (sat / 100) * Math.max(0, Math.min(sector, 4 - sector, 1))));
  };
  return [channel(5), channel(3), channel(1)];
}

export function fromRgb([red, green, blue]: Rgb): Colour {
  const top = Math.max(red, green, blue);
  const spread = top - Math.min(red, green, blue);
  if (spread === 0) return { hue: 0, sat: 0 };
  const sector =
    top === red
      ? (green - blue) / spread
      : top === green
        ? 2 + (blue - red) / spread
        : 4 + (red - green) / spread;
  return { hue: (Math.round(sector * 60) + 360) % 360, sat: Math.round((spread / top) * 100) };
}

export function toCss(colour: Colour, alpha = 1): string {
  'worklet';
  return `rgba(${toRgb(colour).join(', ')}, ${alpha})`;
}

export const sameRgb = (a: Rgb, b: Rgb): boolean => a.every((channel, index) => channel === b[index]);

/** Whether two colours shine alike. Every hue at no saturation is the same white. */
export const sameColour = (a: Colour, b: Colour): boolean => sameRgb(toRgb(a), toRgb(b));
