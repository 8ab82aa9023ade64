import { toByteArray, fromByteArray } from 'base64-js';
import { startApp } from '../../support/app';

const historyOf = (app) => app.state.history['light-0'];

test('energy is read every 2 s while it is watched, and not after', async () => {
  const app = await startApp();
  await app.clock.advance(2_000);
  const read = jest.spyOn(app.transport, 'readEnergy');
  const stop = app.actions.watchEnergy('light-0');
  await app.clock.advance(9_000);
  stop();
  await app.clock.advance(30_000);
  expect(read).toHaveBeenCalledTimes(5);
});

test('history is fetched unasked, and is there with the last reading when the light is not', async () => {
  const app = await startApp({ pastHours: 192 });
  const { energy } = app.card();
  app.setLight(0, { inRange: false });
  await app.restart();
  expect(historyOf(app)).toEqual(app.street.lights[0].power.history(0).slice(1));
  expect(app.card().energy).toEqual(energy);
});

test('a colour passes between the pages of a history fetch', async () => {
  const app = await startApp({ pastHours: 192, settle: false });
  app.lab.setPhone({ mtu: 23 });
  await app.clock.until(() => app.card().energy);
  await app.clock.advance(200);
  app.edit(0, { hue: 0, sat: 100 });
  expect(await app.clock.until(() => app.writes().length > 0)).toBeLessThanOrEqual(45);
  expect(historyOf(app)).toBeUndefined();
});

test('a cut-off page leaves the cached chart, and the link, as they were', async () => {
  const app = await startApp({ pastHours: 30 });
  const cached = historyOf(app);
  const read = app.radio.readCharacteristicForDevice.bind(app.radio);
  let pages = 0;
  app.radio.readCharacteristicForDevice = async (...address) => {
    const { value } = await read(...address);
    if (!address[2].startsWith('8d0e0005')) return { value };
    pages += 1;
    return { value: fromByteArray(toByteArray(value).slice(0, -1)) };
  };
  await app.clock.advance(3 * 60_000);
  expect(pages).toBeGreaterThan(0);
  expect([historyOf(app), app.card().connection]).toEqual([cached, 'connected']);
});

test('a light that lost its clock and history erases no cached hour', async () => {
  const app = await startApp({ pastHours: 30 });
  app.actions.watchEnergy('light-0');
  await app.clock.advance(20 * 60_000);
  const cached = historyOf(app);
  app.lab.losePower(app.serials[0]);
  await app.clock.advance(5 * 60_000);
  expect(app.street.lights[0].power.history(0)).toHaveLength(1);
  expect(historyOf(app)).toEqual(cached);
});
