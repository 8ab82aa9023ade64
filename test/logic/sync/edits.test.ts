import { toRgb } from '../../../src/domain/colour';
import { startApp } from '../../support/app';

const HOUR = 3_600_000;

describe('an edit', () => {
  test('reaches a connected light in one write, and never reads as pending', async () => {
    const app = await startApp();
    const deliveries = new Set();
    app.house.store.subscribe(() => deliveries.add(app.card().delivery));
    app.edit(0, { brightness: 'high', effect: 'flame' });
    await app.settle();
    expect(app.writes()).toMatchObject([{ brightness: 2, effect: 2 }]);
    expect([...deliveries]).toEqual(['sending', 'upToDate']);
  });

  test('made out of range survives a restart, and is laid over another phone’s colour in one write', async () => {
    const app = await startApp();
    app.setLight(0, { inRange: false });
    await app.clock.until(() => app.card().connection === 'outOfRange');
    app.edit(0, { effect: 'water' });
    expect(app.card()).toMatchObject({ effect: 'water', syncPending: true, delivery: 'pending' });
    app.setLight(0, { rgb: [255, 0, 0] });
    await app.restart();
    app.setLight(0, { inRange: true });
    await app.settle();
    expect(app.writes()).toMatchObject([{ rgb: [255, 0, 0], effect: 3 }]);
    expect(app.card()).toMatchObject({ hue: 0, sat: 100, effect: 'water', syncPending: false });
  });

  test('to a light that silently lost power stays pending, and is sent once', async () => {
    const app = await startApp();
    app.lab.losePower(app.serials[0]);
    app.setLight(0, { inRange: false });
    app.edit(0, { hue: 120, sat: 100 });
    await app.clock.advance(30_000);
    expect([app.card().delivery, app.writes()]).toEqual(['pending', []]);
    app.setLight(0, { inRange: true });
    await app.settle();
    expect(app.writes()).toMatchObject([{ rgb: [0, 255, 0] }]);
  });

  test('made during a write is not cleared by that write’s acknowledgement', async () => {
    const app = await startApp();
    app.edit(0, { effect: 'flame' });
    app.edit(0, { effect: 'water' });
    await app.clock.advance(50);
    expect(app.card()).toMatchObject({ effect: 'water', syncPending: true });
    await app.settle();
    expect(app.writes().map(({ effect }) => effect)).toEqual([2, 3]);
  });

  test('leaves a colour that the wheel cannot show exactly as the light has it', async () => {
    const app = await startApp();
    app.setLight(0, { rgb: [201, 13, 7] });
    await app.settle();
    app.edit(0, { brightness: 'low' });
    await app.settle();
    expect(app.light()).toMatchObject({ rgb: [201, 13, 7], brightness: 0 });
  });

  test('keeps the hue that the user chose through a read-back', async () => {
    const app = await startApp();
    app.edit(0, { hue: 217, sat: 1 });
    await app.clock.advance(120_000);
    await app.restart();
    await app.settle();
    expect(app.card()).toMatchObject({ hue: 217, sat: 1 });
  });

  test('does not switch on a light that is off', async () => {
    const app = await startApp();
    app.setLight(0, { on: false });
    app.edit(0, { effect: 'candle' });
    await app.settle();
    expect(app.light()).toMatchObject({ on: false, effect: 1 });
  });

  test('can be discarded while pending', async () => {
    const app = await startApp();
    app.lab.setPhone({ bluetoothOn: false });
    app.edit(0, { effect: 'water' });
    app.actions.discardPending('light-0');
    app.lab.setPhone({ bluetoothOn: true });
    await app.settle();
    expect([app.card().effect, app.writes()]).toEqual(['solid', []]);
  });
});

describe('a drag', () => {
  test.each([0, 400])(
    'over a link with %i ms of delay is paced, never jumps back, and ends on its last colour',
    async (delayMs) => {
      const app = await startApp();
      app.setLight(0, { delayMs });
      const began = app.clock.now();
      for (let hue = 0; hue < 200; hue += 1) {
        app.edit(0, { hue, sat: 100 });
        await app.clock.advance(16);
        expect(app.card().hue).toBe(hue);
      }
      await app.settle();
      const times = app.writes().map(({ at }) => at);
      expect(times[0] - began).toBe(15 + delayMs);
      for (const time of times)
        expect(times.filter((other) => other >= time && other <= time + 1_000).length).toBeLessThanOrEqual(
          10,
        );
      expect(app.light().rgb).toEqual(toRgb({ hue: 199, sat: 100 }));
    },
  );
});

describe('Summer Mode', () => {
  async function summerLight() {
    const app = await startApp();
    app.edit(0, { summerMode: true });
    await app.settle();
    return app;
  }

  test('the card follows the flag, dusk and dawn within a second, with no further write', async () => {
    const app = await summerLight();
    expect(app.card().on).toBe(false);
    app.lab.setSky('night');
    await app.clock.until(() => app.card().on, 1_000);
    app.lab.setSky('day');
    await app.clock.until(() => !app.card().on, 1_000);
    expect(app.writes()).toHaveLength(1);
  });

  test('a light switched on by hand at noon stays on when its colour changes', async () => {
    const app = await summerLight();
    app.edit(0, { on: true });
    await app.settle();
    app.edit(0, { hue: 240, sat: 100 });
    await app.settle();
    expect(app.light()).toMatchObject({ on: true, rgb: [0, 0, 255], summerMode: true });
  });

  test('switching it on drops an unsent power edit', async () => {
    const app = await startApp({ sky: 'night' });
    app.lab.setPhone({ bluetoothOn: false });
    app.edit(0, { on: false });
    app.edit(0, { summerMode: true });
    app.lab.setPhone({ bluetoothOn: true });
    await app.settle();
    expect(app.writes()).toMatchObject([{ on: true, summerMode: true }]);
  });

  test.each([
    [11, false],
    [13, true],
  ])('an "off" that waited %i hours leaves the light on: %s', async (hours, on) => {
    const app = await summerLight();
    app.lab.setSky('night');
    app.setLight(0, { inRange: false });
    app.edit(0, { on: false });
    await app.restart(() => app.clock.advance(hours * HOUR));
    app.setLight(0, { inRange: true });
    await app.settle();
    expect([app.light().on, app.card().on]).toEqual([on, on]);
  });
});

test('the card follows a battery that runs down and recovers, with no write', async () => {
  const app = await startApp({ sky: 'night' });
  app.setLight(0, { batteryPct: 8 });
  await app.clock.until(() => app.card().energy.status === 'lowBatteryPause', 1_000);
  expect(app.card().on).toBe(true);
  app.setLight(0, { batteryPct: 20 });
  await app.clock.until(() => app.card().energy.status === 'ok', 1_000);
  expect(app.writes()).toEqual([]);
});

test('a lost cue is made good within a minute', async () => {
  const app = await startApp();
  app.radio.links.get(app.bleIds[0]).cueListeners.clear();
  app.setLight(0, { on: false });
  await app.clock.advance(61_000);
  expect(app.card().on).toBe(false);
});

test('an edit made just after discarding one that is still in the air is not lost with it', async () => {
  const app = await startApp();
  app.edit(0, { brightness: 'low' });
  app.actions.discardPending(app.ids[0]);
  app.edit(0, { brightness: 'high' });
  await app.settle();
  expect(app.light().brightness).toBe(2);
});
