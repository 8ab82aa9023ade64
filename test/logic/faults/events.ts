import * as fc from 'fast-check';
import { groupLook } from '../../../src/domain/groups';
import { lookOf } from '../../../src/domain/light';

const some = fc.nat(23);
const colour = fc.record({ hue: fc.nat(359), sat: fc.nat(100) });
const edit = fc.oneof(
  colour,
  fc.record({ on: fc.boolean() }),
  fc.record({ summerMode: fc.boolean() }),
  fc.record({ brightness: fc.constantFrom('low', 'medium', 'high') }),
  fc.record({ effect: fc.constantFrom('solid', 'candle', 'flame', 'water', 'shootingStar') }),
);

const pick = (list, n) => list[n % list.length];
const idsOf = (app) => Object.keys(app.state.lights);
const shown = (app, id) => ({ ...app.state.lights[id].reported, ...app.state.lights[id].pending.edit });
const shownLook = (app, group) =>
  lookOf(
    groupLook(
      group,
      group.lightIds.map((id) => shown(app, id)),
    ),
  );

/** Demo lights have no referee, so an edit that crossed over would arrive unasked. */
function ask(app, ids, change) {
  for (const id of ids) {
    if (change.summerMode && !shown(app, id).summerMode) app.referees[id]?.excuse(['on']);
    app.referees[id]?.ask(change);
  }
}

function editLights(app, ids, change) {
  ask(app, ids, change);
  app.actions.editLights(ids, change);
}

const onLight =
  (act) =>
  (app, n, ...rest) =>
    idsOf(app).length > 0 && act(app, pick(idsOf(app), n), ...rest);
const onGroup =
  (act) =>
  (app, n, ...rest) =>
    app.state.groups.length > 0 && act(app, pick(app.state.groups, n), ...rest);
const onStreet =
  (act) =>
  (app, n, ...rest) =>
    act(app, n % app.serials.length, ...rest);

/** Each is `[weight, arguments, what happens]`. */
const TOUCHES = {
  edit: [8, [some, edit], onLight((app, id, change) => editLights(app, [id], change))],
  editAll: [3, [edit], (app, change) => editLights(app, idsOf(app), change)],
  drag: [
    1,
    [some],
    onLight(async (app, id) => {
      for (let hue = 0; hue < 30; hue += 1) {
        editLights(app, [id], { hue, sat: 100 });
        await app.clock.advance(40);
      }
    }),
  ],
  discard: [
    1,
    [some],
    onLight((app, id) => {
      app.referees[id]?.excuse();
      app.actions.discardPending(id);
    }),
  ],
  remove: [
    1,
    [some],
    onLight((app, id) => {
      app.referees[id]?.excuse();
      app.actions.removeLight(id);
    }),
  ],
  blink: [1, [some], onLight((app, id) => void app.actions.blink(id))],
  makeGroup: [
    2,
    [fc.integer({ min: 2, max: 8 })],
    (app, size) => {
      const lightIds = idsOf(app)
        .filter((id) => !app.state.lights[id].light.groupId)
        .slice(0, size);
      if (lightIds.length < 2) return;
      ask(app, lightIds, lookOf(shown(app, lightIds[0])));
      app.actions.saveGroup({ id: null, name: `Group of ${lightIds[0]}`, lightIds });
    },
  ],
  editGroup: [
    3,
    [some, edit],
    onGroup((app, group, change) => {
      ask(app, group.lightIds, change);
      app.actions.editGroup(group.id, change);
    }),
  ],
  setMode: [
    2,
    [some, fc.constantFrom('flow', 'free')],
    onGroup((app, group, mode) => {
      ask(app, group.lightIds, { effect: shownLook(app, group).effect });
      app.actions.setGroupMode(group.id, mode);
    }),
  ],
  reverse: [
    1,
    [some],
    onGroup((app, group) => app.actions.reorderGroup(group.id, group.lightIds.toReversed())),
  ],
  deleteGroup: [1, [some], onGroup((app, group) => app.actions.deleteGroup(group.id))],
  saveScene: [1, [], (app) => app.actions.saveScene(`Scene ${app.state.scenes.length}`)],
  applyScene: [
    2,
    [some],
    (app, n) => {
      const scene = pick(app.state.scenes, n);
      if (!scene) return;
      for (const { lightId, on, ...look } of scene.looks)
        ask(app, [lightId], on === null || shown(app, lightId).summerMode ? look : { ...look, on });
      app.actions.applyScene(scene.id);
    },
  ],
  demo: [1, [fc.boolean()], (app, on) => app.clock.finish(app.model.actions.setDemoMode(on))],
  restart: [2, [], (app) => app.restart()],
  restartNextDay: [
    1,
    [],
    (app) => {
      for (const [id, referee] of Object.entries(app.referees)) {
        const stored = JSON.parse(app.storage.items.get(`glowsill/real/light/${id}`) ?? 'null')?.data;
        const mayBeSummer =
          stored?.reported.summerMode ||
          stored?.pending.edit.summerMode ||
          app.light(app.ids.indexOf(id)).summerMode;
        if (mayBeSummer) referee.excuse(['on']);
      }
      return app.restart(async () => {
        await app.clock.advance(10_000);
        app.clock.jump(13 * 3_600_000);
      });
    },
  ],
};

const SURROUNDINGS = {
  wait: [
    14,
    [fc.constantFrom(1, 10, 20, 40, 120, 400, 1_100, 2_500, 7_000, 20_000)],
    (app, ms) => app.clock.advance(ms),
  ],
  range: [4, [some, fc.boolean()], onStreet((app, index, inRange) => app.setLight(index, { inRange }))],
  refuse: [2, [some, fc.boolean()], onStreet((app, index, refusing) => app.setLight(index, { refusing }))],
  delay: [
    2,
    [some, fc.constantFrom(0, 400, 3_980, 9_000)],
    onStreet((app, index, delayMs) => app.setLight(index, { delayMs })),
  ],
  battery: [
    1,
    [some, fc.constantFrom(5, 60)],
    onStreet((app, index, batteryPct) => app.setLight(index, { batteryPct })),
  ],
  powerCut: [1, [some], onStreet((app, index) => app.lab.losePower(app.serials[index]))],
  bluetooth: [2, [fc.boolean()], (app, bluetoothOn) => app.lab.setPhone({ bluetoothOn })],
  background: [
    2,
    [],
    (app) => {
      app.lab.setPhone({ foreground: false });
      for (const referee of Object.values(app.referees)) referee.restartPacing();
    },
  ],
  duskOrDawn: [
    2,
    [],
    (app) => {
      const dusk = app.street.memory.sky === 'day';
      app.ids.forEach((id, index) => app.light(index).summerMode && app.referees[id].changed('on', dusk));
      app.lab.setSky(dusk ? 'night' : 'day');
    },
  ],
  otherPhone: [
    4,
    [
      some,
      fc.oneof(
        fc.tuple(fc.constant('on'), fc.boolean()),
        fc.tuple(fc.constant('rgb'), fc.constantFrom([255, 0, 0], [0, 255, 255])),
      ),
    ],
    onStreet((app, index, [field, value]) => {
      // A light serves one phone at a time.
      if (app.light(index).connected) return;
      app.setLight(index, { [field]: value });
      app.referees[app.ids[index]].changed(field, value);
    }),
  ],
};

const EVENTS = { ...TOUCHES, ...SURROUNDINGS };

export const anyEvent = fc.oneof(
  ...Object.entries(EVENTS).map(([name, [weight, details]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), ...details),
  })),
);

export async function play(app, [name, ...details]) {
  // Nobody touches an app that is in the background.
  if (name in TOUCHES) app.lab.setPhone({ foreground: true });
  await EVENTS[name][2](app, ...details);
  await app.clock.advance(0);
}
