/** A repeatable number in 0 ≤ n < 1 for each whole step and seed. */
export function noise(step: number, seed: number): number {
  'worklet';
  const mixed = Math.imul(step ^ Math.imul(seed + 1, 0x9e3779b1), 0x85ebca6b);
  return (Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

/** Glides from each whole step's noise to the next. */
export function smoothNoise(position: number, seed: number): number {
  'worklet';
  const step = Math.floor(position);
  const blend = (1 - Math.cos((position - step) * Math.PI)) / 2;
  return noise(step, seed) * (1 - blend) + noise(step + 1, seed) * blend;
}
