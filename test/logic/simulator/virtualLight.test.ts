import { totalMinutes } from '../../../src/domain/history';
import { createWorld } from '../../support/world';

const MINUTE = 60_000;

test('a light pauses at 10 % and resumes at 20 %, without changing its power', async () => {
  const { lab, clock, serials } = createWorld({ sky: 'night' });
  const light = () => lab.lights()[0];
  lab.setLight(serials[0], { batteryPct: 12 });
  await clock.until(() => light().status === 'lowBatteryPause', 120 * MINUTE);
  expect(light()).toMatchObject({ batteryPct: 10, on: true, loadW: 0 });
  lab.setLight(serials[0], { adapterPlugged: true });
  await clock.until(() => light().status === 'charging', 120 * MINUTE);
  expect(light()).toMatchObject({ batteryPct: 20, source: 'adapter', loadW: 0.36 });
});

test('in Summer Mode the adapter is not used', () => {
  const { lab, serials } = createWorld({ sky: 'night' });
  lab.setLight(serials[0], { adapterPlugged: true, summerMode: true });
  expect(lab.lights()[0]).toMatchObject({ on: true, source: 'none', adapterW: 0 });
});

test('battery, watts and history agree with what was switched', async () => {
  const { lab, clock, serials, street } = createWorld({ sky: 'night' });
  const [{ power, energy }] = street.lights;
  const before = power.memory.batteryPct;
  await clock.advance(100 * MINUTE);
  lab.setLight(serials[0], { on: false });
  await clock.advance(50 * MINUTE);
  expect(totalMinutes(power.history(0))).toEqual({ solarMin: 0, adapterMin: 0, lightMin: 100 });
  expect(before - power.memory.batteryPct).toBeCloseTo((((energy.loadW * 100) / 60) * 100) / 14);
});

test('summer has more sun than winter, windows differ, and only the north one uses its adapter', () => {
  const week = (month) =>
    createWorld({
      lights: 3,
      pastHours: 168,
      sky: 'clock',
      start: new Date(2027, month, 20).getTime(),
    }).street.lights.map(({ power }) => totalMinutes(power.history(0)));
  const [winter, summer] = [week(11), week(5)];
  expect(summer[0].lightMin).toBeLessThan(winter[0].lightMin / 2);
  expect(new Set(winter.map(({ solarMin }) => solarMin)).size).toBe(3);
  expect(winter.map(({ adapterMin }) => adapterMin > 0)).toEqual([false, false, true]);
});
