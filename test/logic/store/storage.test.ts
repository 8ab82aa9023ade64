import * as fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import { FORMAT_VERSION } from '../../../src/services/storage/schemas';
import { startApp } from '../../support/app';
import { record } from '../../support/records';

const HALL = 'glowsill/real/light/light-1';
const troublesOf = (app) => app.model.store.getState().storageTroubles;
const namesOf = (app) => app.entries().map(({ light }) => light.name);
const sample = (file) => JSON.parse(readFileSync(`test/samples/${file}`, 'utf8'));
const asStored = (records) =>
  Object.fromEntries(Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]));

test('the present format has a sample', () => {
  expect(readdirSync('test/samples')).toContain(`format-${FORMAT_VERSION}.json`);
});

test.each(readdirSync('test/samples'))('%s opens whole', async (file) => {
  const app = await startApp({ lights: 0, stored: asStored(sample(file)), settle: false });
  expect(troublesOf(app)).toEqual([]);
  expect(app.model.store.getState().settings).toEqual({ demoMode: false, onboarded: true, theme: 'dark' });
  expect(app.entries()).toMatchObject([
    {
      light: { name: 'Kitchen', groupId: 'group' },
      reported: { effect: 'flame' },
      energy: { batteryPct: 82 },
    },
    { light: { name: 'Café ☕' }, reported: { summerMode: true }, pending: { edit: { effect: 'water' } } },
  ]);
  expect(app.state).toMatchObject({
    groups: [{ name: 'Street side', mode: 'flow', lightIds: ['light-1', 'light-0'] }],
    favourites: [{ hue: 28, sat: 85 }],
    scenes: [{ name: 'Cosy', looks: [{ on: true }, { on: null }] }],
    history: { 'light-0': [{ solarMin: 42, adapterMin: 3, lightMin: 17 }] },
  });
});

test('a damaged record is set aside word for word, the others load, and nothing is overwritten', async () => {
  const app = await startApp({ lights: 3, grouped: 3, stored: { [HALL]: '{"version":1,"da' } });
  expect([namesOf(app), troublesOf(app)]).toEqual([['Kitchen', 'Study'], ['damaged']]);
  expect(app.state.groups[0].lightIds).toEqual(['light-0', 'light-2']);
  await app.restart();
  expect([...app.storage.items.values()]).toContain('{"version":1,"da');
  expect(app.storage.items.get('glowsill/real/group/group')).toContain('light-1');
  expect(troublesOf(app)).toEqual([]);
});

test('records of a newer version are left alone', async () => {
  const newer = { [HALL]: record({ shape: 'unknown' }, 2), 'glowsill/settings': record({}, 2) };
  const app = await startApp({ lights: 2, stored: newer });
  app.model.actions.setTheme('dark');
  await app.restart();
  expect([namesOf(app), troublesOf(app)]).toEqual([['Kitchen'], ['newer']]);
  expect(Object.fromEntries(app.storage.items)).toMatchObject(newer);
  expect(app.model.store.getState().settings.onboarded).toBe(true);
});

test('storage that cannot be read is reported, and not overwritten', async () => {
  const app = await startApp();
  await app.restart(async () => (app.storage.failReads = true));
  const before = new Map(app.storage.items);
  app.model.actions.setTheme('dark');
  await app.clock.advance(10_000);
  expect([troublesOf(app), app.storage.items]).toEqual([['unreadable'], before]);
});

test('a failed save is shown, survives a visit to the demo, and is tried again', async () => {
  const app = await startApp();
  app.storage.failWrites = true;
  app.actions.renameLight('light-0', 'Scullery');
  await app.clock.finish(app.model.actions.setDemoMode(true));
  await app.clock.finish(app.model.actions.setDemoMode(false));
  expect([troublesOf(app), namesOf(app)]).toEqual([['unsaved'], ['Scullery']]);
  app.storage.failWrites = false;
  await app.clock.advance(3_000);
  expect(troublesOf(app)).toEqual([]);
  expect(app.storage.items.get('glowsill/real/light/light-0')).toContain('Scullery');
});

test('on slow storage, one save is in flight and the newest wins', async () => {
  const app = await startApp();
  app.lab.setPhone({ bluetoothOn: false });
  await app.clock.advance(100);
  const multiSet = app.storage.multiSet;
  app.storage.multiSet = jest.fn(
    (pairs) => new Promise((resolve) => app.clock.after(500, () => resolve(multiSet(pairs)))),
  );
  for (let hue = 1; hue <= 20; hue += 1) {
    app.edit(0, { hue, sat: 100 });
    await app.clock.advance(16);
  }
  await app.restart();
  expect([app.storage.multiSet.mock.calls.length, app.card().hue]).toEqual([2, 20]);
});

test('nothing is saved while nothing changes', async () => {
  const app = await startApp({ lights: 2, sky: 'night' });
  app.actions.editLights(app.ids, { on: false });
  app.actions.watchEnergy('light-0');
  await app.clock.advance(3 * 60_000);
  const { writeCount } = app.storage;
  await app.clock.advance(30 * 60_000);
  expect(app.storage.writeCount).toBe(writeCount);
});

test('whatever a record holds, the app opens and keeps it', async () => {
  const records = asStored(sample('format-1.json'));
  const spoilt = fc.constantFrom(...Object.entries(records)).chain(([key, text]) =>
    fc.tuple(
      fc.constant(key),
      fc.oneof(
        fc.string(),
        fc.json(),
        fc.jsonValue().map((data) => record(data)),
        fc.nat(text.length - 1).map((length) => text.slice(0, length)),
      ),
    ),
  );
  await fc.assert(
    fc.asyncProperty(spoilt, async ([key, text]) => {
      const app = await startApp({ lights: 0, stored: { ...records, [key]: text }, settle: false });
      await app.clock.advance(100);
      expect(troublesOf(app)).toEqual(['damaged']);
      expect([...app.storage.items.values()]).toContain(text);
      expect(app.entries()).toHaveLength(key.includes('/light/') ? 1 : 2);
    }),
    { seed: 1, numRuns: 200 },
  );
});
