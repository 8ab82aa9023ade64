import { isShining, stateOf } from '../../../src/domain/entry';
import { historyDays } from '../../../src/domain/history';
import { startApp } from '../../support/app';

const setDemo = (app, on) => app.clock.finish(app.model.actions.setDemoMode(on));
const reset = (app) => app.clock.finish(app.model.actions.resetDemo());
const stored = (app, prefix) => [...app.storage.items].filter(([key]) => key.startsWith(prefix));
const effects = (app) => app.entries().map((entry) => stateOf(entry).effect);

test.each([0, 3, 6, 11].flatMap((month) => [4, 12, 19].map((hour) => [month, hour])))(
  'in month %i at %i o’clock, the demo has three lit windows with a week of history, and no Bluetooth',
  async (month, hour) => {
    const app = await startApp({ added: 0, start: new Date(2027, month, 15, hour, 30).getTime() });
    await setDemo(app, true);
    await app.settle();
    expect(app.entries().map(({ light }) => [light.name, light.isDemo])).toEqual([
      ['Living room', true],
      ['Bedroom', true],
      ['Kitchen', true],
    ]);
    for (const entry of app.entries()) {
      expect(isShining(entry)).toBe(true);
      expect(entry.energy.batteryPct).toBeGreaterThanOrEqual(30);
      const days = historyDays(app.state.history[entry.light.id], app.clock.now());
      expect(days.filter(({ slots }) => slots[0].readings.length > 0)).toHaveLength(7);
    }
    expect([app.lab.managersCreated, app.phone.permissionRequests]).toEqual([0, 0]);
  },
);

test('demo lights keep their state across a restart and an exit', async () => {
  const app = await startApp({ added: 0 });
  await setDemo(app, true);
  app.actions.editLights(Object.keys(app.state.lights), { effect: 'shootingStar' });
  await app.settle();
  await app.restart();
  await setDemo(app, false);
  expect(app.entries()).toEqual([]);
  await setDemo(app, true);
  await app.settle();
  expect(effects(app)).toEqual(Array(3).fill('shootingStar'));
});

test('a reset leaves Home empty, also after a restart, and Scan finds the three as new', async () => {
  const app = await startApp({ added: 0 });
  await setDemo(app, true);
  app.actions.editLights(Object.keys(app.state.lights), { effect: 'shootingStar' });
  await app.settle();
  await reset(app);
  await app.restart();
  expect(app.entries()).toEqual([]);
  app.actions.startScan();
  await app.clock.until(() => app.state.scan.found.length === 3);
  app.actions.introduce(app.state.scan.found[0].bleId, ({ save }) => save('Again'));
  await app.clock.advance(2_000);
  expect(effects(app)).toEqual(['flame']);
});

test('nothing of the demo reaches the real records, and an edit caught in flight is sent afterwards', async () => {
  const app = await startApp({ lights: 2 });
  app.actions.saveFavourite({ hue: 1, sat: 1 });
  app.setLight(0, { delayMs: 1_000 });
  app.edit(0, { effect: 'water' });
  await setDemo(app, true);
  const real = stored(app, 'glowsill/real/');
  expect([app.radio.links.size, app.state.favourites]).toEqual([0, []]);

  const lightIds = Object.keys(app.state.lights);
  app.actions.editLights(lightIds, { on: false, hue: 9, sat: 9, summerMode: true });
  app.actions.saveFavourite({ hue: 9, sat: 9 });
  app.actions.saveGroup({ id: null, name: 'Demo group', lightIds });
  app.actions.saveScene('Demo scene');
  await app.settle();
  await reset(app);
  expect([stored(app, 'glowsill/real/'), app.writes(0)]).toEqual([real, []]);

  app.setLight(0, { delayMs: 0 });
  await setDemo(app, false);
  await app.settle();
  expect(app.state).toMatchObject({ groups: [], scenes: [], favourites: [{ hue: 1 }] });
  expect([app.writes(0), app.writes(1)]).toMatchObject([[{ effect: 3, on: true }], []]);
});

test.each([
  ['while connecting', false],
  ['in the demo', true],
])('clearing all data %s leaves no key, link or timer', async (_, demo) => {
  const app = await startApp({ lights: 3, settle: false, stored: { 'glowsill/real/scene/x': 'damaged' } });
  await app.clock.advance(2_000);
  await setDemo(app, demo);
  app.actions.editLights(Object.keys(app.state.lights), { on: false });
  await app.clock.finish(app.model.actions.clearAllData());
  await app.clock.advance(100);
  expect([
    app.storage.items.size,
    app.radio.links.size,
    app.radio.dials.size,
    app.appClock.timerCount(),
  ]).toEqual([0, 0, 0, 0]);
  expect(app.model.store.getState()).toMatchObject({
    settings: { onboarded: false, demoMode: false },
    storageTroubles: [],
  });
});
