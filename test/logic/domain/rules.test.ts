import * as fc from 'fast-check';
import { firmwareFile } from '../../../dev/simulator/firmwareFile';
import { fromRgb, toRgb } from '../../../src/domain/colour';
import { effectLevel } from '../../../src/domain/effects';
import { FILE_REFUSALS, inspectFirmware, isOlderVersion } from '../../../src/domain/firmware';
import { dealRhythms } from '../../../src/domain/groups';
import { EFFECTS, GROUP_MODES } from '../../../src/domain/light';
import { nameLength, refuseName, suggestNames, tidyName } from '../../../src/domain/names';

describe('colour', () => {
  test.each([
    [{ hue: 0, sat: 100 }, [255, 0, 0]],
    [{ hue: 120, sat: 100 }, [0, 255, 0]],
    [{ hue: 240, sat: 50 }, [128, 128, 255]],
    [{ hue: 330, sat: 100 }, [255, 0, 128]],
    [{ hue: 0, sat: 0 }, [255, 255, 255]],
  ])('%j is %j', (colour, rgb) => {
    expect([toRgb(colour), fromRgb(rgb)]).toEqual([rgb, colour]);
  });

  test('a saturated colour survives the trip through RGB', () => {
    const colours = fc.record({ hue: fc.nat(359), sat: fc.integer({ min: 40, max: 100 }) });
    fc.assert(
      fc.property(colours, (colour) => void expect(fromRgb(toRgb(colour))).toEqual(colour)),
      { seed: 1 },
    );
  });
});

describe('names', () => {
  test.each([
    ['  Living   room\n', 'Living room'],
    ['\ufeffHall\u200b', 'Hall'],
    ['Bay\u00a0window', 'Bay window'],
    ['Cafe\u0301', 'Café'],
    ['<b>=1+1</b>', '<b>=1+1</b>'],
  ])('%j is saved as %j', (typed, saved) => {
    expect(tidyName(typed)).toBe(saved);
  });

  test.each([
    ['KITCHEN ', 'Kitchen'],
    ['cafe\u0301', 'Café'],
    ['STRASSE', 'Straße'],
    ["Kids' room", 'Kids’ room'],
    ['Ｈａｌｌ', 'Hall'],
    ['Sun ☀\ufe0f', 'Sun ☀'],
  ])('%j clashes with %j', (typed, taken) => {
    expect(refuseName(typed, [taken])).toContain(`“${taken}” is already taken`);
  });

  test('length is counted as a person counts it', () => {
    expect(nameLength('👨‍👩‍👧‍👦🇬🇧e\u0301')).toBe(3);
    expect(refuseName('🇬🇧'.repeat(24), [])).toBeNull();
    expect(refuseName('a'.repeat(25), [])).toBe('Use 24 characters or fewer.');
    expect(refuseName(' \u200b\u200d ', [])).toBe('Enter a name.');
  });

  test('suggestions are free, however many names are taken', () => {
    const taken = suggestNames(['living ROOM'], 40);
    expect(taken[0]).toBe('Kitchen');
    expect(suggestNames([...taken, 'Living room'], 1)).toEqual(['Window 30']);
  });
});

test('Free seeds are distinct even when chance repeats itself', () => {
  expect(new Set(dealRhythms('free', 12, () => 0.99999).map(({ seed }) => seed)).size).toBe(12);
});

describe('firmware', () => {
  test.each([
    ['1.9.0', '1.10.0', true],
    ['2.0.0', '1.10.9', false],
    ['1.2.0', '1.2.0', false],
  ])('%s is older than %s: %s', (version, than, older) => {
    expect(isOlderVersion(version, than)).toBe(older);
  });

  test('any flipped bit, cut or addition is refused with a known cause', () => {
    const good = firmwareFile('1.3.0', 64);
    const spoilt = fc.oneof(
      fc
        .nat(64 * 8 - 1)
        .map((bit) => good.map((byte, index) => (index === bit >> 3 ? byte ^ (1 << (bit % 8)) : byte))),
      fc.nat(63).map((length) => good.subarray(0, length)),
      fc.uint8Array({ minLength: 1 }).map((tail) => Uint8Array.from([...good, ...tail])),
      fc.uint8Array(),
    );
    fc.assert(
      fc.property(spoilt, (file) => inspectFirmware(file, '1.2.0').fault in FILE_REFUSALS),
      { seed: 1, numRuns: 2_000 },
    );
  });
});

test.each(EFFECTS)('%s shines between 0 and 1 at any time, the very first included', (effect) => {
  const anyRhythm = fc.record({
    mode: fc.constantFrom(...GROUP_MODES),
    phaseOffset: fc.nat(999),
    seed: fc.nat(65_535),
  });
  fc.assert(
    fc.property(fc.oneof(fc.constant(0), fc.nat(2 ** 42)), anyRhythm, (time, rhythm) => {
      expect(Math.abs(effectLevel(effect, time, rhythm) - 0.5)).toBeLessThanOrEqual(0.5);
    }),
    { seed: 1, numRuns: 300 },
  );
});
