import { startApp } from '../../support/app';

test('a fresh install touches neither Bluetooth nor its permission', async () => {
  const app = await startApp({ added: 0 });
  app.lab.setPhone({ foreground: false });
  app.lab.setPhone({ foreground: true });
  await app.clock.advance(1_000);
  expect([app.lab.managersCreated, app.phone.permissionRequests, app.storage.items.size]).toEqual([0, 0, 0]);
});

test('a scan lists lights in the order heard, linked ones included', async () => {
  const app = await startApp({ lights: 3, added: 1 });
  app.setLight(1, { inRange: false });
  app.actions.startScan();
  await app.clock.advance(2_000);
  app.setLight(1, { inRange: true });
  await app.clock.advance(2_000);
  expect(app.state.scan.found.map(({ bleId }) => app.bleIds.indexOf(bleId))).toEqual([0, 2, 1]);
});

test('a scan’s 15 s start when the radio listens', async () => {
  const app = await startApp({ lights: 0 });
  app.lab.setPhone({ bluetoothOn: false });
  const stop = app.actions.startScan();
  await app.clock.advance(60_000);
  app.lab.setPhone({ bluetoothOn: true });
  expect(await app.clock.until(() => app.state.scan.timedOut)).toBe(15_000);
  stop();
  expect([app.radio.scanner.mode, app.appClock.timerCount()]).toEqual([null, 0]);
});

test('a light blinks while it is named, and is adopted as it is', async () => {
  const app = await startApp({ added: 0 });
  app.setLight(0, { rgb: [0, 0, 255], effect: 3, on: false });
  const { save } = await app.introduce(0);
  expect([save('  '), app.light().blinking]).toEqual(['Enter a name.', true]);
  save(' Bay window ');
  await app.settle();
  expect(app.card()).toMatchObject({
    name: 'Bay window',
    hue: 240,
    effect: 'water',
    on: false,
    isDemo: false,
  });
  expect([app.light().blinking, app.writes()]).toEqual([false, []]);
});

test('giving up on naming ends the blinking and the link', async () => {
  const app = await startApp({ added: 0 });
  const cancel = app.actions.introduce(app.bleIds[0], () => {});
  await app.clock.until(() => app.light().blinking);
  cancel();
  await app.clock.advance(1_000);
  expect(app.light()).toMatchObject({ blinking: false, connected: false });
});

test('pairing survives the dialog, which Android counts as the background', async () => {
  const app = await startApp({ added: 0 });
  app.clock.after(1_540, () => app.lab.setPhone({ foreground: false }));
  expect(await app.introduce(0)).toMatchObject({ kind: 'new' });
});

test('a light can be added on a phone whose three links are taken', async () => {
  const app = await startApp({ lights: 4, added: 3 });
  app.lab.setPhone({ maxLinks: 3 });
  expect(await app.introduce(3)).toMatchObject({ kind: 'new' });
});

test('a light that has gone is reported with advice', async () => {
  const app = await startApp({ added: 0 });
  app.setLight(0, { inRange: false });
  expect(await app.introduce(0)).toEqual({ kind: 'failed', reason: expect.stringContaining('Move closer') });
});

test('a light with a new Bluetooth id is re-linked, keeping its name, group and pending edit', async () => {
  const app = await startApp({ lights: 2, grouped: 2 });
  app.setLight(0, { bleId: 'new-address' });
  await app.clock.until(() => app.card().connection === 'outOfRange');
  app.edit(0, { effect: 'water' });
  expect(await app.introduce(0)).toEqual({ kind: 'relinked', name: 'Kitchen' });
  await app.settle();
  expect(app.card()).toMatchObject({ id: 'light-0', bleId: 'new-address', groupId: 'group' });
  expect([app.entries().length, app.light().effect]).toEqual([2, 3]);
});

test.each([0, 600, 1_200, 1_560, 1_700])(
  'removing a light %i ms into connecting leaves no link, timer or record',
  async (delayMs) => {
    const app = await startApp({ settle: false, pastHours: 5 });
    app.actions.watchEnergy('light-0');
    await app.clock.advance(delayMs);
    app.actions.removeLight('light-0');
    await app.clock.advance(100);
    expect([app.radio.links.size, app.radio.dials.size, app.radio.scanner.mode]).toEqual([0, 0, null]);
    expect(app.appClock.timerCount()).toBe(0);
    expect([...app.storage.items.keys()]).toEqual(['glowsill/settings']);
  },
);

test('Blink borrows a link for a light that has none', async () => {
  const app = await startApp({ lights: 8 });
  const index = app.lab.lights().findIndex(({ connected }) => !connected);
  expect(await app.clock.finish(app.actions.blink(app.ids[index]))).toBeNull();
  expect(app.light(index).blinking).toBe(true);
});
