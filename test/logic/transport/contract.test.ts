import { firmwareFile } from '../../../dev/simulator/firmwareFile';
import { createSimulatedTransport } from '../../../dev/simulator/simulatedTransport';
import { epochHourOf } from '../../../src/domain/energy';
import { crc32 } from '../../../src/domain/firmware';
import { RED_FLAME, sendImage } from '../../support/transport';
import { createWorld } from '../../support/world';

describe.each([
  ['Bluetooth on Android', 'android', (world) => world.transport],
  ['Bluetooth on iOS', 'ios', (world) => world.transport],
  ['the simulator', 'android', (world) => createSimulatedTransport(world.street, world.appClock)],
])('%s', (_, os, transportOf) => {
  async function setUp({ connected = true } = {}) {
    const world = createWorld({ lights: 2, os, pastHours: 100 });
    const transport = transportOf(world);
    await world.clock.finish(
      new Promise((resolve) => transport.onAvailability((state) => state === 'ready' && resolve(state))),
    );
    const [id] = world.bleIds;
    const states = [];
    transport.onState(id, (state) => states.push(state));
    if (connected) await world.clock.finish(transport.connect(id));
    return { ...world, transport, id, states, serial: world.serials[0], finish: world.clock.finish };
  }

  test('a scan hears the unlinked lights until it is stopped', async () => {
    const { transport, clock, bleIds } = await setUp();
    const [onFound, onListening] = [jest.fn(), jest.fn()];
    transport.scan(onFound, { eager: true, onListening });
    await clock.until(() => onFound.mock.calls.length === 2);
    transport.stopScan();
    await clock.advance(5_000);
    const second = { bleId: bleIds[1], name: 'Glowsill 91C7', rssi: -61, changeCounter: expect.any(Number) };
    expect(onFound.mock.calls).toEqual([[second], [second]]);
    expect(onListening.mock.calls).toEqual([[true]]);
  });

  test('a link reports its states, and leaves nothing behind', async () => {
    const { transport, finish, id, states, lab, appClock } = await setUp();
    await finish(transport.disconnect(id));
    expect(states).toEqual(['connecting', 'connected', 'disconnected']);
    expect(lab.lights()[0].connected).toBe(false);
    expect(appClock.timerCount()).toBe(0);
    await expect(finish(transport.readState(id))).rejects.toMatchObject({ fault: 'linkLost' });
  });

  test('an absent light is unreachable', async () => {
    const { transport, finish, id, lab, serial } = await setUp({ connected: false });
    lab.setLight(serial, { inRange: false });
    await expect(finish(transport.connect(id), 5_100)).rejects.toMatchObject({ fault: 'unreachable' });
  });

  test('disconnecting cancels a connect', async () => {
    const { transport, clock, id, lab } = await setUp({ connected: false });
    const connecting = transport.connect(id).catch((error) => error);
    await clock.advance(5);
    await clock.finish(transport.disconnect(id));
    await clock.advance(10_000);
    expect(await connecting).toMatchObject({ fault: 'unreachable' });
    expect(lab.lights()[0].connected).toBe(false);
  });

  test('a second connect is refused, and the first link lives on', async () => {
    const { transport, finish, id, serial } = await setUp();
    await expect(finish(transport.connect(id))).rejects.toMatchObject({ fault: 'refused' });
    expect(await finish(transport.readInfo(id))).toEqual({ serial, firmware: '1.2.0', hwRev: 'B' });
  });

  test('a written state reads back, and moves the counter by one', async () => {
    const { transport, finish, id } = await setUp();
    const before = await finish(transport.readState(id));
    await finish(transport.writeState(id, { ...RED_FLAME, power: 'off' }));
    await finish(transport.writeState(id, { ...RED_FLAME, power: 'keep' }));
    const { power, ...settings } = RED_FLAME;
    expect(await finish(transport.readState(id))).toEqual({
      ...settings,
      on: false,
      changeCounter: before.changeCounter + 2,
    });
  });

  test('the light cues its own changes, and not writes', async () => {
    const { transport, clock, id, lab } = await setUp();
    const onCue = jest.fn();
    transport.onChange(id, onCue);
    await clock.finish(transport.writeState(id, { ...RED_FLAME, power: 'keep', summerMode: true }));
    await clock.advance(100);
    expect(onCue).not.toHaveBeenCalled();
    lab.setSky('night');
    await clock.advance(100);
    expect(onCue).toHaveBeenCalledTimes(1);
    expect(await clock.finish(transport.readState(id))).toMatchObject({ on: true });
  });

  test('a refusal keeps the link, and a missed deadline drops it', async () => {
    const { transport, finish, id, lab, serial, states } = await setUp();
    lab.setLight(serial, { refusing: true });
    await expect(finish(transport.writeState(id, RED_FLAME))).rejects.toMatchObject({ fault: 'refused' });
    expect(states.at(-1)).toBe('connected');
    lab.setLight(serial, { refusing: false, delayMs: 30_000 });
    await expect(finish(transport.writeState(id, RED_FLAME), 4_100)).rejects.toMatchObject({
      fault: 'timedOut',
    });
    expect(states.at(-1)).toBe('disconnected');
  });

  test('a light that leaves ends its link', async () => {
    const { clock, lab, serial, states } = await setUp();
    lab.setLight(serial, { inRange: false });
    await clock.advance(5_100);
    expect(states.at(-1)).toBe('disconnected');
  });

  test('the clock is set, and blinking starts and stops', async () => {
    const { transport, clock, id, lab, street } = await setUp();
    await clock.finish(transport.setClock(id, clock.now() + 9_000));
    expect(street.lights[0].memory.clockError).toBeCloseTo(9_000, -2);
    await clock.finish(transport.blink(id, 3));
    expect(lab.lights()[0].blinking).toBe(true);
    await clock.finish(transport.blink(id, 0));
    expect(lab.lights()[0].blinking).toBe(false);
  });

  test('energy and history are the light’s own', async () => {
    const { transport, clock, id, street } = await setUp();
    const [light] = street.lights;
    const reading = await clock.finish(transport.readEnergy(id));
    expect(reading).toEqual({ ...light.energy, solarW: expect.closeTo(light.energy.solarW) });
    const from = epochHourOf(clock.now()) - 90;
    const hours = await clock.finish(transport.readHistory(id, from));
    expect(hours).toHaveLength(90);
    expect(hours).toEqual(light.power.history(from));
  });

  test.each([
    ['a good CRC', 0, '2.0.0', undefined],
    ['a bad CRC', 1, '1.2.0', 'imageRejected'],
  ])('firmware with %s', async (_, crcError, version, fault) => {
    const { transport, clock, id, lab } = await setUp();
    const image = firmwareFile('2.0.0', 20_001);
    expect(await clock.finish(sendImage(transport, id, image))).toBe(20_001);
    const error = await clock.finish(
      transport.finishFirmware(id, crc32(image) + crcError).catch((thrown) => thrown),
    );
    await clock.advance(3_000);
    expect(error?.fault).toBe(fault);
    expect(lab.lights()[0].firmware).toBe(version);
  });

  test('an aborted update cannot be finished', async () => {
    const { transport, finish, id } = await setUp();
    const image = firmwareFile('2.0.0', 1_000);
    await finish(sendImage(transport, id, image));
    await finish(transport.abortFirmware(id));
    await expect(finish(transport.finishFirmware(id, crc32(image)))).rejects.toMatchObject({
      fault: 'imageRejected',
    });
  });
});
