import { cyclePosition, EFFECT_PERIOD_MS } from '../../../src/domain/effects';
import { stateOf } from '../../../src/domain/entry';
import { groupLook } from '../../../src/domain/groups';
import { summarise } from '../../../src/domain/summary';
import { startApp } from '../../support/app';

const offsets = (app) => app.lab.lights().map(({ phaseOffset }) => phaseOffset);
const seeds = (app) => new Set(app.lab.lights().map(({ seed }) => seed));
const lookOf = (app) => groupLook(app.state.groups[0], app.entries().map(stateOf));

async function flowOf(count) {
  const app = await startApp({ lights: count, grouped: count });
  app.actions.editGroup('group', { effect: 'water' });
  app.actions.setGroupMode('group', 'flow');
  await app.settle();
  return app;
}

test('a new group starts in Free with its first member’s look, and a joiner takes it too', async () => {
  const app = await startApp({ lights: 3 });
  app.edit(1, { hue: 240, sat: 100, effect: 'flame' });
  const { groupId } = app.actions.saveGroup({ id: null, name: ' Front ', lightIds: ['light-1', 'light-0'] });
  await app.settle();
  expect(app.state.groups).toMatchObject([{ name: 'Front', mode: 'free' }]);
  expect(app.lab.lights().map(({ effect }) => effect)).toEqual([2, 2, 0]);

  app.actions.saveGroup({ id: groupId, name: 'Front', lightIds: ['light-1', 'light-2'] });
  await app.settle();
  expect(app.light(2)).toMatchObject({ rgb: [0, 0, 255], effect: 2 });
  expect([app.card(0).groupId, app.card(2).groupId, app.writes(0).length]).toEqual([null, groupId, 1]);
});

test('Flow shares a seed and spaces the offsets; Free deals distinct seeds', async () => {
  const app = await flowOf(12);
  expect([offsets(app).at(-1), seeds(app).size]).toEqual([916, 1]);
  app.actions.setGroupMode('group', 'free');
  await app.settle();
  expect([new Set(offsets(app)), seeds(app).size]).toEqual([new Set([0]), 12]);
});

test('reordering rewrites the offsets; a look or a new name does not', async () => {
  const app = await flowOf(3);
  app.actions.reorderGroup('group', ['light-2', 'light-0', 'light-1']);
  await app.settle();
  const dealt = seeds(app);
  app.actions.editGroup('group', { brightness: 'low' });
  app.actions.saveGroup({ id: 'group', name: 'Renamed', lightIds: app.state.groups[0].lightIds });
  await app.settle();
  expect([offsets(app), seeds(app)]).toEqual([[333, 666, 0], dealt]);
});

test('members written seconds apart, one after losing its clock, flow first to last within 50 ms', async () => {
  const app = await startApp({ lights: 3, grouped: 3, os: 'ios' });
  app.street.lights[2].memory.clockError = 1_700;
  app.lab.losePower(app.serials[1]);
  for (const index of [1, 2]) app.setLight(index, { inRange: false });
  app.actions.editGroup('group', { effect: 'water' });
  app.actions.setGroupMode('group', 'flow');
  for (const index of [1, 2]) {
    await app.clock.advance(7_300);
    app.setLight(index, { inRange: true });
  }
  await app.settle();

  const positions = app.street.lights.map(({ memory }) => {
    expect(memory.clockError).not.toBeNull();
    return cyclePosition(app.clock.now() + memory.clockError, memory.lamp);
  });
  positions.forEach((position, index) => {
    const lagMs = ((positions[0] - position + 1) % 1) * EFFECT_PERIOD_MS;
    expect(Math.abs(lagMs - (index * EFFECT_PERIOD_MS) / 3)).toBeLessThan(50);
  });
});

test('one white member among blue makes the group mixed, until the look is applied to all', async () => {
  const app = await startApp({ lights: 3, grouped: 3 });
  app.actions.editGroup('group', { hue: 240, sat: 100 });
  app.edit(0, { hue: 0, sat: 0 });
  expect(lookOf(app)).toMatchObject({
    mixed: true,
    mixedColour: true,
    mixedEffect: false,
    hue: 240,
    sat: 100,
  });
  app.actions.editGroup('group', { hue: 240, sat: 100 });
  expect(lookOf(app).mixed).toBe(false);
});

test('with every member away, none counts as connected', async () => {
  const app = await startApp({ lights: 3, grouped: 3 });
  app.ids.forEach((_, index) => app.setLight(index, { inRange: false }));
  await app.clock.advance(6_000);
  expect(summarise(app.entries())).toMatchObject({ total: 3, connected: 0, nearby: 0 });
});

test('a paused member that was switched off with its group stays off after recharging', async () => {
  const app = await startApp({ lights: 2, grouped: 2 });
  app.setLight(0, { batteryPct: 5 });
  await app.settle();
  app.actions.editGroup('group', { on: false });
  await app.settle();
  app.setLight(0, { batteryPct: 60 });
  expect(app.light(0)).toMatchObject({ on: false, loadW: 0 });
});

test('discarding keeps a member’s place in the Flow', async () => {
  const app = await startApp({ lights: 2, grouped: 2 });
  app.lab.setPhone({ bluetoothOn: false });
  app.actions.editGroup('group', { effect: 'flame' });
  app.actions.setGroupMode('group', 'flow');
  app.actions.discardPending('light-1');
  app.lab.setPhone({ bluetoothOn: true });
  await app.settle();
  expect(app.light(1)).toMatchObject({ phaseOffset: 500, effect: 0 });
});

test.each([
  ['one member', 'New', [2, 3], { members: 'Choose at least 2 lights.' }],
  ['thirteen', 'New', [2, 15], { members: 'A group holds up to 12 lights.' }],
  ['a light of another group', 'New', [1, 3], { members: 'Hall is already in Street side.' }],
  [
    'a group’s name in another case',
    'STREET SIDE',
    [2, 4],
    { name: expect.stringContaining('“Street side” is already taken') },
  ],
  ['a light’s name', 'kitchen', [2, 4], { name: expect.stringContaining('“Kitchen” is already taken') }],
])('a group with %s is refused', async (_, name, range, reasons) => {
  const app = await startApp({ lights: 15, grouped: 2, settle: false });
  expect(app.actions.saveGroup({ id: null, name, lightIds: app.ids.slice(...range) })).toEqual({
    saved: false,
    name: null,
    members: null,
    ...reasons,
  });
  expect(app.state.groups).toHaveLength(1);
});

test('deleting a group writes nothing', async () => {
  const app = await flowOf(3);
  const written = app.ids.map((_, index) => app.writes(index));
  app.actions.deleteGroup('group');
  await app.restart();
  await app.settle();
  expect(app.ids.map((_, index) => app.writes(index))).toEqual(written);
  expect([app.state.groups, app.card().groupId]).toEqual([[], null]);
});

test('removing a member renumbers the Flow, and removing the last but one dissolves the group', async () => {
  const app = await flowOf(3);
  app.actions.removeLight('light-0');
  await app.settle();
  expect(offsets(app).slice(1)).toEqual([0, 500]);
  app.actions.removeLight('light-1');
  expect([app.state.groups, app.card(2).groupId]).toEqual([[], null]);
});
