import { toRgb } from '../../../src/domain/colour';
import { chooseLinks } from '../../../src/services/sync/chooseLinks';
import { LinkLimit } from '../../../src/services/sync/LinkLimit';
import { startApp } from '../../support/app';

describe('choosing links', () => {
  const light = (bleId, need, link = 'none', failures = 0) => ({ bleId, need, link, failures, heardAt: 0 });

  test.each([
    ['firmware before edits', [light('a', 'edits', 'up'), light('b', 'firmware')], 1, 'b'],
    ['edits before a refresh', [light('a', 'refresh', 'up'), light('b', 'edits')], 1, 'b'],
    ['a refresh before the open screen', [light('a', 'screen', 'up'), light('b', 'refresh')], 1, 'b'],
    ['a holder before its equal', [light('a', 'edits'), light('b', 'edits', 'up')], 1, 'b'],
    ['one that failed last', [light('a', 'edits', 'none', 1), light('b', 'edits')], 1, 'b'],
    [
      'no more newcomers than can dial',
      [...'abc'].map((id) => light(id, 'edits')).concat(light('d', 'spare', 'up')),
      3,
      'abd',
    ],
  ])('%s', (_, candidates, limit, chosen) => {
    expect([...chooseLinks(candidates, limit)].join('')).toBe(chosen);
  });
});

describe('the limit on links', () => {
  test.each([
    [
      'drops when the light then connects with one link fewer',
      [
        ['failed', 'a', 3],
        ['connected', 'a'],
      ],
      3,
    ],
    [
      'stays when it fails again',
      [
        ['failed', 'a', 4],
        ['failed', 'a', 3],
        ['connected', 'a'],
      ],
      6,
    ],
    [
      'stays after one chance failure beside few links',
      [
        ['failed', 'a', 1],
        ['connected', 'a'],
      ],
      6,
    ],
    ['is forgotten on request', [['failed', 'a', 3], ['connected', 'a'], ['forget']], 6],
  ])('%s', (_, events, value) => {
    const limit = new LinkLimit(6);
    for (const [name, ...details] of events) limit[name](...details);
    expect(limit.value(() => true)).toBe(value);
  });
});

test.each([
  ['android', 1],
  ['android', 3],
  ['android', 7],
  ['ios', 3],
  ['ios', 7],
])('twelve lights, the first absent, on %s with %i links', async (os, maxLinks) => {
  const app = await startApp({ lights: 12, grouped: 12, os, settle: false });
  app.lab.setPhone({ maxLinks });
  app.setLight(0, { inRange: false });
  const wrongly = new Set();
  app.house.store.subscribe(() => {
    for (const { light, connection } of app.entries().slice(1))
      if (connection === 'outOfRange') wrongly.add(light.name);
    expect(app.radio.links.size).toBeLessThanOrEqual(6);
  });

  for (const on of [false, true, false]) {
    app.actions.editGroup('group', { on });
    await app.clock.until(
      () =>
        app.lab
          .lights()
          .slice(1)
          .every((light) => light.on === on),
      45_000,
    );
    await app.clock.advance(60_000);
  }
  expect([...wrongly]).toEqual([]);
  expect(app.card(0)).toMatchObject({ connection: 'outOfRange', delivery: 'pending' });
  expect(app.radio.links.size).toBe(Math.min(6, maxLinks));

  app.setLight(0, { inRange: true });
  await app.settle();
  expect(app.writes(0)).toMatchObject([{ on: false }]);
});

test('a light that awaits its turn reads "sending", and an idle one "Nearby"', async () => {
  const app = await startApp({ lights: 12 });
  expect(app.entries().filter(({ connection }) => connection === 'nearby')).toHaveLength(6);
  const deliveries = new Set();
  app.house.store.subscribe(() => app.ids.forEach((_, index) => deliveries.add(app.card(index).delivery)));
  app.actions.editLights(app.ids, { on: false });
  await app.settle();
  expect([...deliveries].sort()).toEqual(['sending', 'upToDate']);
});

test('at rest, the links stay where they are until a refresh is due', async () => {
  const app = await startApp({ lights: 12, sky: 'night' });
  app.actions.editLights(app.ids, { effect: 'flame' });
  await app.settle();
  await app.clock.advance(10_000);
  const connect = jest.spyOn(app.radio, 'connectToDevice');
  await app.clock.advance(4 * 60_000);
  expect(connect).not.toHaveBeenCalled();
  await app.clock.advance(90_000);
  expect(connect).toHaveBeenCalledTimes(6);
});

test('in a long drag, a stalled member holds up no other, and nobody gets a backlog', async () => {
  const app = await startApp({ lights: 12, grouped: 12 });
  const [stalled, ...keepingUp] = app.lab
    .lights()
    .flatMap(({ connected }, index) => (connected ? [index] : []));
  app.setLight(stalled, { delayMs: 60_000 });
  for (let step = 0; step < 300; step += 1) {
    app.actions.editGroup('group', { hue: step, sat: 100 });
    await app.clock.advance(33);
    for (const index of keepingUp) expect(app.clock.now() - app.writes(index).at(-1).at).toBeLessThan(200);
  }
  const ended = app.clock.now();
  app.setLight(stalled, { delayMs: 0 });
  await app.settle();
  app.ids.forEach((_, index) => {
    expect(app.light(index).rgb).toEqual(toRgb({ hue: 299, sat: 100 }));
    expect(app.writes(index).filter(({ at }) => at > ended + 15).length).toBeLessThanOrEqual(1);
  });
});

test('dusk on twelve Summer Mode lights reaches every card, linked or not', async () => {
  const app = await startApp({ lights: 12 });
  app.actions.editLights(app.ids, { summerMode: true });
  await app.settle();
  await app.clock.advance(120_000);
  const lit = () => app.ids.filter((_, index) => app.card(index).on).length;
  expect(lit()).toBe(0);
  app.lab.setSky('night');
  await app.clock.until(() => lit() === 12, 12_000);
  app.ids.forEach((_, index) => expect(app.writes(index)).toHaveLength(1));
});

test('the open screen’s light gets a link', async () => {
  const app = await startApp({ lights: 12 });
  const index = app.lab.lights().findIndex(({ connected }) => !connected);
  app.actions.attend([app.ids[index]]);
  await app.clock.advance(2_000);
  expect(app.card(index).connection).toBe('connected');
});

test.each([
  ['refused', { refusing: true }],
  ['stalled', { delayMs: 3_980 }],
])('a light that %s until its retries ran out still gets one of a phone’s three links', async (_, fault) => {
  const app = await startApp({ lights: 4, settle: false });
  app.lab.setPhone({ maxLinks: 3 });
  await app.clock.advance(3_000);
  const index = app.lab.lights().findIndex(({ connected }) => connected);
  app.setLight(index, fault);
  app.actions.editLights(app.ids, { effect: 'water' });
  await app.clock.advance(30_000);
  app.setLight(index, { refusing: false, delayMs: 0 });
  await app.settle();
  expect(app.lab.lights().map(({ effect }) => effect)).toEqual([3, 3, 3, 3]);
});
