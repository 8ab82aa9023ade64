import { firmwareFile } from '../../../dev/simulator/firmwareFile';
import { FILE_REFUSALS, isRunning } from '../../../src/domain/firmware';
import { startApp } from '../../support/app';

const GOOD = firmwareFile('1.3.0', 60_000);
const fileOf = (bytes, size = bytes.length) => ({
  name: 'update.bin',
  size,
  read: jest.fn(async () => bytes),
});

async function withFile(file = fileOf(GOOD), options = {}) {
  const app = await startApp(options);
  const pick = (picked) => {
    app.phone.pickFile = async () => picked;
    return app.clock.finish(app.actions.pickFirmware('light-0'));
  };
  const job = () => app.state.firmwareJob;
  const ending = async () => {
    await app.clock.until(() => !isRunning(job()), 600_000);
    return job();
  };
  const run = () => {
    app.actions.startUpdate();
    return ending();
  };
  await pick(file);
  return { app, pick, job, ending, run };
}

describe('a file', () => {
  test.each([
    ['empty', new Uint8Array()],
    ['notFirmware', Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...GOOD.subarray(4)])],
    ['cutShort', GOOD.subarray(0, -1)],
    ['cutShort', GOOD.subarray(0, 10)],
    ['damaged', GOOD.map((byte, index) => (index === 999 ? byte ^ 1 : byte))],
    ['damaged', GOOD.map((byte, index) => (index === 9 ? byte ^ 4 : byte))],
    ['otherProduct', firmwareFile('1.3.0', 1_000, 'LAMP')],
    ['installed', firmwareFile('1.2.0', 1_000)],
  ])('is refused as %s', async (fault, bytes) => {
    const { app } = await withFile(fileOf(bytes));
    expect(app.state).toMatchObject({
      firmwareJob: null,
      refusedFile: { fileName: 'update.bin', reason: FILE_REFUSALS[fault] },
    });
  });

  test.each([524_289, 2 ** 31])('of %i bytes is refused unread', async (size) => {
    const file = fileOf(GOOD, size);
    const { app } = await withFile(file);
    expect(app.state.refusedFile.reason).toBe(FILE_REFUSALS.tooLarge);
    expect(file.read).not.toHaveBeenCalled();
  });

  test('that cannot be read is refused', async () => {
    const { app } = await withFile({ ...fileOf(GOOD), read: () => Promise.reject(new Error('gone')) });
    expect(app.state.refusedFile.reason).toBe(FILE_REFUSALS.unreadable);
  });

  test('is asked for once, however fast the button is tapped', async () => {
    const { app } = await withFile();
    app.phone.pickFile = jest.fn(async () => null);
    await Promise.all([app.actions.pickFirmware('light-0'), app.actions.pickFirmware('light-0')]);
    expect(app.phone.pickFile).toHaveBeenCalledTimes(1);
  });

  test('stays when the picker is cancelled', async () => {
    const { pick, job } = await withFile();
    await pick(null);
    expect(job()).toMatchObject({ state: 'idle', targetVersion: '1.3.0', bytesTotal: 60_000 });
  });
});

test.each(['android', 'ios'])('exactly 512 KB installs on %s, and the restart is no failure', async (os) => {
  const { app, job, run } = await withFile(fileOf(firmwareFile('1.3.0', 524_288)), { os });
  const states = new Set();
  app.house.store.subscribe(() => {
    states.add(job().state);
    if (job().state !== 'transferring') return;
    expect(job().bytesSent).toBeLessThanOrEqual(app.street.lights[0].firmwareReceived);
    expect(app.phone.keptAwake).toBe(true);
  });
  await run();
  expect([...states].slice(-4)).toEqual(['validating', 'transferring', 'verifying', 'done']);
  expect([app.card().firmware, app.light().firmware, app.phone.keptAwake]).toEqual(['1.3.0', '1.3.0', false]);
});

test.each([
  [29, 'idle'],
  [30, 'done'],
])('Start reads the battery afresh, and at %i %% ends %s', async (batteryPct, state) => {
  const { app, run } = await withFile();
  app.street.lights[0].power.setBattery(batteryPct);
  expect((await run()).state).toBe(state);
  expect([app.card().energy.batteryPct, app.phone.keptAwake]).toEqual([batteryPct, false]);
});

describe.each([
  ['is cut', (app, present) => app.lab.setPhone({ bluetoothOn: present })],
  ['goes silent', (app, present) => app.setLight(0, { inRange: present })],
])('when the link %s', (_, setLink) => {
  test.each([
    ['while checking', 'validating', 0, '1.2.0'],
    ['while sending', 'transferring', 400, '1.2.0'],
    ['before the CRC arrives', 'verifying', 0, '1.2.0'],
    ['before the CRC is answered', 'verifying', 20, '1.3.0'],
    ['during the restart', 'verifying', 800, '1.3.0'],
  ])('%s, the job fails and Retry works', async (_, phase, delayMs, installed) => {
    const { app, job, ending, run } = await withFile();
    app.actions.startUpdate();
    await app.clock.until(() => job().state === phase);
    await app.clock.advance(delayMs);
    setLink(app, false);

    const words = phase === 'verifying' ? 'unconfirmed' : 'keeps its current firmware';
    expect(await ending()).toMatchObject({ state: 'failed', error: expect.stringContaining(words) });
    expect([app.light().firmware, app.card().firmware, app.phone.keptAwake]).toEqual([
      installed,
      '1.2.0',
      false,
    ]);

    setLink(app, true);
    expect((await run()).state).toBe('done');
    expect(app.card().firmware).toBe('1.3.0');
  });
});

test('a light that restarts on its old version is a failure', async () => {
  const { app, job, ending } = await withFile();
  app.actions.startUpdate();
  await app.clock.until(() => job().state === 'verifying' && !app.light().connected);
  const { memory } = app.street.lights[0];
  memory.info = { ...memory.info, firmware: '1.2.0' };
  expect(await ending()).toMatchObject({
    state: 'failed',
    error: expect.stringContaining('did not take effect'),
  });
});

test('an edit waits as pending, and is sent when the update is cancelled', async () => {
  const { app, job } = await withFile();
  app.actions.startUpdate();
  await app.clock.until(() => job().bytesSent > 0);
  app.edit(0, { effect: 'water' });
  await app.clock.advance(200);
  expect([app.card().delivery, app.writes()]).toEqual(['pending', []]);
  app.actions.cancelUpdate();
  await app.settle();
  expect([job().state, app.phone.keptAwake, app.street.lights[0].firmwareReceived]).toEqual([
    'idle',
    false,
    0,
  ]);
  expect(app.light()).toMatchObject({ effect: 3, firmware: '1.2.0' });
});

test('the picker and the transfer keep their link in the background', async () => {
  const { app, job, ending } = await withFile();
  app.phone.pickFile = () => {
    app.lab.setPhone({ foreground: false });
    return new Promise((resolve) => app.clock.after(10_000, () => resolve(fileOf(GOOD))));
  };
  void app.actions.pickFirmware('light-0');
  await app.clock.advance(9_000);
  expect(app.light().connected).toBe(true);

  app.lab.setPhone({ foreground: true });
  await app.clock.advance(2_000);
  app.actions.startUpdate();
  await app.clock.until(() => job().bytesSent > 0);
  app.lab.setPhone({ foreground: false });
  await app.clock.advance(120_000);
  expect(app.light().firmware).toBe('1.3.0');
  app.lab.setPhone({ foreground: true });
  expect((await ending()).state).toBe('done');
});
