import * as fc from 'fast-check';
import { historyDays, mergeHistory, stackBar, totalMinutes } from '../../../src/domain/history';

const HOUR = 3_600_000;
const hourAt = (time, minutes = {}) => ({
  epochHour: Math.floor(time / HOUR),
  solarMin: 0,
  adapterMin: 0,
  lightMin: 1,
  ...minutes,
});
const lengthOf = (segments) => segments.reduce((sum, { fromMin, toMin }) => sum + toMin - fromMin, 0);

test('an hour of 60 adapter and 60 lighting minutes is one striped bar of 60', () => {
  expect(stackBar({ solarMin: 0, adapterMin: 60, lightMin: 60 })).toEqual([
    { source: 'adapter', lit: true, fromMin: 0, toMin: 60 },
  ]);
});

test('every series keeps its true length, in a gapless bar of at most 60', () => {
  fc.assert(
    fc.property(fc.nat(60), fc.nat(60), fc.nat(60), (solarMin, adapter, lightMin) => {
      const adapterMin = Math.min(adapter, 60 - solarMin);
      const bar = stackBar({ solarMin, adapterMin, lightMin });
      const charged = (source) => lengthOf(bar.filter((segment) => segment.source === source));
      expect([charged('solar'), charged('adapter'), lengthOf(bar.filter(({ lit }) => lit))]).toEqual([
        solarMin,
        adapterMin,
        lightMin,
      ]);
      bar.forEach(({ fromMin }, index) => expect(fromMin).toBe(bar[index - 1]?.toMin ?? 0));
      expect(lengthOf(bar)).toBeLessThanOrEqual(60);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('data only in hours 0 and 23 fills those two slots', () => {
  const at = (hour) => new Date(2027, 0, 6, hour, 59).getTime();
  const { date, slots } = historyDays([hourAt(at(0)), hourAt(at(23))], at(30))[5];
  expect([date, slots.filter(({ readings }) => readings.length > 0).map(({ hour }) => hour)]).toEqual([
    '2027-01-06',
    [0, 23],
  ]);
  expect(totalMinutes(slots.flatMap(({ readings }) => readings)).lightMin).toBe(2);
});

test('merging takes grown hours, and ignores shrunken, ancient and future ones', () => {
  const now = Date.UTC(2027, 0, 7, 12, 30);
  const cached = [hourAt(now - HOUR, { lightMin: 60 }), hourAt(now, { lightMin: 10 })];
  expect(mergeHistory(cached, [hourAt(0), hourAt(now - HOUR), hourAt(now + 2 * HOUR)], now)).toBe(cached);
  expect(mergeHistory(cached, [hourAt(now, { lightMin: 30 })], now).map(({ lightMin }) => lightMin)).toEqual([
    60, 30,
  ]);
});
