import { startApp } from '../../support/app';

test('an absent light is tried four times, 1, 2 and 4 s apart, and reconnects long after with no tap', async () => {
  const app = await startApp({ settle: false });
  app.setLight(0, { inRange: false });
  const connect = jest.spyOn(app.radio, 'connectToDevice');
  expect(await app.clock.until(() => app.card().connection === 'outOfRange')).toBe(4 * 2_000 + 7_000);
  await app.clock.advance(20 * 60_000);
  expect(connect).not.toHaveBeenCalled();
  expect(app.radio.scanner.mode).toBe('lowPower');
  app.setLight(0, { inRange: true });
  await app.clock.until(() => app.card().connection === 'connected', 6_000);
});

test('an absent light delays no other', async () => {
  const app = await startApp({ lights: 2, settle: false });
  app.setLight(0, { inRange: false });
  expect(await app.clock.until(() => app.card(1).connection === 'connected')).toBeLessThan(2_000);
});

test('a light that keeps refusing is tried ever less often, and gets its edit when it relents', async () => {
  const app = await startApp();
  const connect = jest.spyOn(app.radio, 'connectToDevice');
  app.setLight(0, { refusing: true });
  app.edit(0, { effect: 'water' });
  await app.clock.advance(5 * 60_000);
  expect(connect.mock.calls.length).toBeLessThanOrEqual(10);
  expect(app.card().delivery).toBe('pending');
  app.setLight(0, { refusing: false });
  await app.settle();
  expect(app.light().effect).toBe(3);
});

test.each([
  ['Bluetooth off', { bluetoothOn: false }, { bluetoothOn: true }, 'off'],
  ['permission withdrawn', { permission: 'denied' }, { permission: 'granted' }, 'denied'],
])('%s is one state of the house, and recovers by itself', async (_, broken, mended, bluetooth) => {
  const app = await startApp({ lights: 2 });
  app.lab.setPhone(broken);
  await app.clock.advance(60_000);
  app.edit(0, { on: false });
  expect([app.state.bluetooth, app.radio.links.size]).toEqual([bluetooth, 0]);
  expect(app.card()).toMatchObject({ connection: 'disconnected', delivery: 'pending' });
  app.lab.setPhone(mended);
  await app.settle();
  expect(app.light().on).toBe(false);
});

test('links are responsive while a control screen is in use, and slow down after', async () => {
  const app = await startApp();
  const isFast = () => app.radio.links.get(app.bleIds[0]).highPriority;
  expect(isFast()).toBe(false);
  const leave = app.actions.attend(app.ids);
  expect(isFast()).toBe(true);
  await app.clock.advance(61_000);
  expect(isFast()).toBe(false);
  app.edit(0, { on: false });
  await app.clock.advance(5_000);
  expect(isFast()).toBe(true);
  leave();
  expect(isFast()).toBe(false);
});

test('a light on a later profile says that the app is too old', async () => {
  const app = await startApp({ settle: false });
  const read = app.radio.readCharacteristicForDevice.bind(app.radio);
  app.radio.readCharacteristicForDevice = async (...address) =>
    address[2].startsWith('8d0e0002') ? { value: 'AgE=' } : read(...address);
  await app.clock.advance(10_000);
  expect(app.card().connection).toBe('needsNewerApp');
});

test('nothing is written to another light that has taken over the address', async () => {
  const app = await startApp({ lights: 2, added: 1 });
  app.setLight(0, { bleId: 'moved' });
  app.setLight(1, { bleId: app.bleIds[0] });
  await app.clock.advance(100);
  app.edit(0, { on: false });
  await app.clock.advance(30_000);
  expect([app.writes(1), app.card().connection]).toEqual([[], 'outOfRange']);
  expect(await app.introduce(1)).toMatchObject({ kind: 'new' });
});

describe('in the background', () => {
  test('the end of a drag is sent with timers frozen, and the link released', async () => {
    const app = await startApp();
    app.edit(0, { hue: 10, sat: 100 });
    app.edit(0, { hue: 120, sat: 100 });
    app.lab.setPhone({ foreground: false });
    await app.clock.advance(200);
    expect(app.light()).toMatchObject({ rgb: [0, 255, 0], connected: false });
    expect(app.radio.scanner.mode).toBeNull();
  });

  test.each([
    ['android', 11],
    ['ios', 8],
  ])(
    'on %s, a group’s "off" goes on while the system allows, and the rest stays pending',
    async (os, reached) => {
      const app = await startApp({ lights: 12, grouped: 12, os });
      const absent = app.lab.lights().findLastIndex(({ connected }) => !connected);
      app.setLight(absent, { inRange: false });
      await app.clock.advance(1_000);
      app.actions.editGroup('group', { on: false });
      app.lab.setPhone({ foreground: false });
      await app.clock.advance(60_000);

      const lights = app.lab.lights();
      expect(lights.filter(({ on }) => !on)).toHaveLength(reached);
      expect([app.radio.links.size, app.radio.dials.size, app.radio.scanner.mode]).toEqual([0, 0, null]);
      lights.forEach(({ on }, index) => expect(app.card(index).delivery).toBe(on ? 'pending' : 'upToDate'));

      app.setLight(absent, { inRange: true });
      app.lab.setPhone({ foreground: true });
      await app.settle();
      expect(app.lab.lights().some(({ on }) => on)).toBe(false);
    },
  );
});

test('a tap starts the retries afresh, and an edit stays pending meanwhile', async () => {
  const app = await startApp();
  app.setLight(0, { inRange: false });
  app.edit(0, { effect: 'water' });
  await app.clock.until(() => app.card().connection === 'outOfRange', 60_000);
  app.actions.reconnect(app.ids);
  expect(app.card()).toMatchObject({ connection: 'reconnecting', delivery: 'pending' });
});
