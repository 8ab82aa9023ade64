import { isSceneShowing } from '../../../src/domain/scenes';
import { startApp } from '../../support/app';

describe('a scene', () => {
  test('brings back each light’s look and power, and leaves a later light alone', async () => {
    const app = await startApp({ lights: 3, added: 2 });
    app.edit(0, { hue: 0, sat: 100, effect: 'flame' });
    app.edit(1, { on: false, brightness: 'low' });
    app.actions.saveScene('Cosy');
    (await app.introduce(2)).save('Later');
    app.actions.editLights(Object.keys(app.state.lights), { on: true, hue: 240, sat: 100, effect: 'water' });
    const [scene] = app.state.scenes;
    expect(isSceneShowing(scene, app.state.lights)).toBe(false);
    app.actions.applyScene(scene.id);
    await app.settle();
    expect(app.lab.lights()).toMatchObject([
      { on: true, rgb: [255, 0, 0], effect: 2 },
      { on: false, brightness: 0, effect: 0 },
      { effect: 3 },
    ]);
    expect(isSceneShowing(scene, app.state.lights)).toBe(true);
  });

  test('neither saves nor changes power that is Summer Mode’s', async () => {
    const app = await startApp({ lights: 2 });
    app.edit(0, { summerMode: true });
    await app.settle();
    app.actions.saveScene('Noon');
    app.edit(0, { summerMode: false, on: true });
    app.edit(1, { summerMode: true });
    await app.settle();
    app.actions.applyScene(app.state.scenes[0].id);
    await app.settle();
    expect(app.lab.lights().map(({ on }) => on)).toEqual([true, false]);
  });

  test('can be renamed, updated and deleted, and drops a removed light', async () => {
    const app = await startApp({ lights: 2 });
    app.actions.saveScene('One');
    app.actions.saveScene('Two');
    const [one, two] = app.state.scenes;
    expect(app.actions.renameScene(one.id, 'two')).toContain('already taken');
    expect(app.actions.renameScene(one.id, 'ONE')).toBeNull();
    app.edit(1, { effect: 'candle' });
    app.actions.updateScene(one.id);
    app.actions.deleteScene(two.id);
    app.actions.removeLight('light-0');
    await app.restart();
    expect(app.state.scenes).toMatchObject([
      { name: 'ONE', looks: [{ lightId: 'light-1', effect: 'candle' }] },
    ]);
  });

  test('is refused after twelve', async () => {
    const app = await startApp({ settle: false });
    const refusals = Array.from({ length: 13 }, (_, index) => app.actions.saveScene(`Scene ${index}`));
    expect(refusals).toEqual([...Array(12).fill(null), 'There is room for 12 scenes. Delete one first.']);
  });
});

describe('favourites', () => {
  test('a duplicate does nothing, and at twenty even a duplicate says that they are full', async () => {
    const app = await startApp({ settle: false });
    const save = (hue) => app.actions.saveFavourite({ hue, sat: 50 });
    expect([save(0), save(0), app.state.favourites.length]).toEqual([null, null, 1]);
    for (let hue = 1; hue < 20; hue += 1) save(hue);
    expect([save(0), save(99)]).toEqual(Array(2).fill('Favourites full, delete one first'));
    expect(app.state.favourites).toHaveLength(20);
  });

  test('Undo puts one back in its place, which a restart keeps', async () => {
    const app = await startApp({ settle: false });
    for (const hue of [30, 20, 10]) app.actions.saveFavourite({ hue, sat: 50 });
    const undo = app.actions.deleteFavourite(app.state.favourites[1].id);
    await app.clock.advance(1_000);
    undo();
    await app.restart();
    expect(app.state.favourites.map(({ hue }) => hue)).toEqual([30, 20, 10]);
  });
});
