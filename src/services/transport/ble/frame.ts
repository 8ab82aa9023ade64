import { TransportError } from '../TransportError';

/** An unsigned little-endian number: its width in bytes, and the range that it may take. */
type Field = readonly [bytes: number, max?: number, min?: number];

type Frame<Name extends string> = Readonly<{
  length: number;
  encode(values: Readonly<Record<Name, number>>): Uint8Array;
  decode(bytes: Uint8Array): Record<Name, number>;
}>;

/** A fixed byte layout, declared once for both directions. Decoding checks length and range. */
export function frame<Name extends string>(layout: Readonly<Record<Name, Field>>): Frame<Name> {
  const fields = Object.entries(layout) as [Name, Field][];
  const length = fields.reduce((sum, [, [width]]) => sum + width, 0);
  return {
    length,
    encode: (values) =>
      Uint8Array.from(
        fields.flatMap(([name, [width]]) =>
          Array.from({ length: width }, (_, place) => Math.floor(values[name] / 256 ** place) % 256),
        ),
      ),
    decode(bytes) {
      if (bytes.length !== length)
        throw new TransportError('badData', `${bytes.length} bytes, not ${length}`);
      const values = {} as Record<Name, number>;
      let offset = 0;
      for (const [name, [width, max = Infinity, min = 0]] of fields) {
        const value = bytes
          .subarray(offset, (offset += width))
          .reduceRight((sum, byte) => sum * 256 + byte, 0);
        if (value < min || value > max) throw new TransportError('badData', `${name} is ${value}`);
        values[name] = value;
      }
      return values;
    },
  };
}

/** The member of a list that a code stands for. */
export function named<T>(list: readonly T[], code: number): T {
  const member = list[code];
  if (member === undefined) throw new TransportError('badData', `${code} is not one of ${list.join(', ')}`);
  return member;
}
