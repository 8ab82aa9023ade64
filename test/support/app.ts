import { openDemoLights } from '../../dev/simulator';
import { deliveryOf, stateOf } from '../../src/domain/entry';
import { noise } from '../../src/domain/noise';
import { createAppModel } from '../../src/store/createAppModel';
import { createMemoryStorage } from './memoryStorage';
import { storedRecords } from './records';
import { createWorld } from './world';

/**
 * The whole app but its screens, on a fake clock. The first `added` lights of the street are already the
 * owner's, with the ids `light-0`, `light-1` and so on.
 */
export async function startApp({
  lights = 1,
  added = lights,
  grouped = 0,
  stored = {},
  settle = true,
  ...options
} = {}) {
  const world = createWorld({ lights, ...options });
  const { clock, appClock, lab, transport, phone, serials } = world;
  const storage = createMemoryStorage({
    ...(added > 0 && storedRecords(lab.lights().slice(0, added), { grouped })),
    ...stored,
  });
  let count = 0;
  const outside = {
    transport,
    phone,
    storage,
    openDemoLights,
    clock: appClock,
    random: () => noise(++count, 7),
    newId: () => `id-${++count}`,
  };

  const app = {
    storage,
    model: createAppModel(outside),
    ids: serials.slice(0, added).map((_, index) => `light-${index}`),
    get house() {
      return app.model.store.getState().house;
    },
    get state() {
      return app.house.store.getState();
    },
    get actions() {
      return app.house.actions;
    },
    entries: () => Object.values(app.state.lights),
    /** What the nth light's card shows. */
    card(index = 0) {
      const entry = app.entries().find(({ light }) => light.serial === serials[index]);
      return {
        ...entry.light,
        ...stateOf(entry),
        connection: entry.connection,
        delivery: deliveryOf(entry),
        energy: entry.energy,
      };
    },
    /** The nth light as it really is. */
    light: (index = 0) => lab.lights()[index],
    writes: (index = 0) => lab.writes(serials[index]),
    setLight: (index, change) => lab.setLight(serials[index], change),
    edit: (index, edit) => app.actions.editLights([app.card(index).id], edit),
    /** Runs until every light has been read and has all its edits. */
    async settle() {
      const isSettled = (entry) =>
        entry.energy &&
        deliveryOf(entry) === 'upToDate' &&
        ['connected', 'nearby'].includes(entry.connection);
      await clock.until(() => app.entries().every(isSettled), 180_000);
      await clock.advance(1_000);
    },
    introduce: (index) =>
      clock.finish(new Promise((resolve) => app.actions.introduce(app.light(index).bleId, resolve))),
    async restart(whileClosed = async () => {}) {
      await clock.finish(app.model.close());
      await whileClosed();
      app.model = createAppModel(outside);
      await clock.finish(app.model.open());
    },
  };
  await clock.finish(app.model.open());
  if (settle) await app.settle();
  return Object.assign(app, world);
}
