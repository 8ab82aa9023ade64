import { BleATTErrorCode, BleErrorCode, State } from 'react-native-ble-plx';
import { radioError } from '../../../dev/radio/radioError';
import { firmwareFile } from '../../../dev/simulator/firmwareFile';
import { noise } from '../../../src/domain/noise';
import { RED_FLAME, sendImage } from '../../support/transport';
import { createWorld } from '../../support/world';

async function setUp(options = {}) {
  const world = createWorld(options);
  const availability = [];
  world.transport.onAvailability((state) => availability.push(state));
  await world.clock.advance(0);
  const [onFound, onListening] = [jest.fn(), jest.fn()];
  const scan = (eager = true) => world.transport.scan(onFound, { eager, onListening });
  const wait = (ms) => new Promise((resolve) => world.clock.after(ms, resolve));
  return {
    ...world,
    availability,
    onFound,
    onListening,
    scan,
    wait,
    id: world.bleIds[0],
    finish: world.clock.finish,
  };
}

describe('the adapter', () => {
  test('the manager is created on first need, and once', async () => {
    const { transport, lab, bleIds } = createWorld();
    transport.stopScan();
    transport.onState(bleIds[0], () => {});
    await transport.disconnect(bleIds[0]);
    expect(lab.managersCreated).toBe(0);
    transport.onAvailability(() => {})();
    transport.onAvailability(() => {});
    expect(lab.managersCreated).toBe(1);
  });

  test('a scan waits for PoweredOn, and resumes after Bluetooth was off', async () => {
    const { radio, clock, scan, onListening, availability } = await setUp({ os: 'ios' });
    radio.setState(State.Unknown);
    scan();
    await clock.advance(20_000);
    expect(onListening).not.toHaveBeenCalled();
    for (const state of [
      State.PoweredOn,
      State.PoweredOff,
      State.Resetting,
      State.Unauthorized,
      State.Unsupported,
      State.PoweredOn,
    ]) {
      radio.setState(state);
    }
    expect(onListening.mock.calls).toEqual([[true], [false], [true]]);
    expect(availability.slice(3)).toEqual(['ready', 'off', 'starting', 'denied', 'unsupported', 'ready']);
  });

  test('a late answer about the state does not undo a newer event', async () => {
    const { transport, radio, clock } = createWorld({ os: 'ios' });
    radio.setState(State.Unknown);
    const onAvailability = jest.fn();
    transport.onAvailability(onAvailability);
    radio.setState(State.PoweredOn);
    await clock.advance(10);
    expect(onAvailability).toHaveBeenLastCalledWith('ready');
  });
});

describe('scanning', () => {
  test('the location switch is reported without flapping, and noticed when it is back', async () => {
    const { radio, clock, scan, availability, onFound } = await setUp();
    radio.locationOn = false;
    scan();
    await clock.advance(20_000);
    radio.locationOn = true;
    await clock.advance(3_000);
    expect(availability.slice(1)).toEqual(['ready', 'locationOff', 'ready']);
    expect(onFound).toHaveBeenCalled();
  });

  test('a sixth start within 30 s waits, and is not taken for listening', async () => {
    const { transport, radio, clock, scan, onListening } = await setUp();
    const start = jest.spyOn(radio, 'startDeviceScan');
    for (let count = 0; count < 6; count += 1) {
      transport.stopScan();
      scan();
    }
    await clock.advance(29_000);
    expect([start.mock.calls.length, onListening.mock.calls.length]).toEqual([5, 5]);
    await clock.advance(3_000);
    expect(radio.scanner.mode).toBe('lowLatency');
  });

  test('changing pace often never uses up the starts, and the scan calms down in the end', async () => {
    const { radio, clock, scan } = await setUp();
    for (let count = 0; count < 60; count += 1) {
      scan(false);
      await clock.advance(1_000);
      scan(true);
      expect(radio.scanner.mode).toBe('lowLatency');
    }
    scan(false);
    await clock.advance(32_000);
    expect(radio.scanner.mode).toBe('lowPower');
  });

  test('the local name wins over a stale one, also in packets without it, and ids keep their case', async () => {
    const { radio, scan, onFound } = await setUp();
    const start = jest.spyOn(radio, 'startDeviceScan').mockResolvedValue();
    scan();
    const hear = (localName) =>
      start.mock.calls[0][2](null, { id: 'aB', name: 'Old', localName, rssi: 127, manufacturerData: null });
    hear('New');
    hear(null);
    expect(onFound).toHaveBeenLastCalledWith({ bleId: 'aB', name: 'New', rssi: -100, changeCounter: null });
  });
});

describe('connecting', () => {
  test('lights connect and discover one at a time, with the library’s own timeout', async () => {
    const { transport, radio, clock, bleIds } = await setUp({ lights: 3 });
    const connect = jest.spyOn(radio, 'connectToDevice');
    const all = Promise.all(bleIds.map((id) => transport.connect(id)));
    await clock.advance(990);
    expect(connect.mock.calls).toEqual([[bleIds[0], { timeout: 5_000 }]]);
    await clock.finish(all);
    expect(radio.links.size).toBe(3);
  });

  test('a connect that ignores the library’s timeout meets ours', async () => {
    const { transport, radio, finish, id } = await setUp({ os: 'ios' });
    jest.spyOn(radio, 'connectToDevice').mockReturnValueOnce(new Promise(() => {}));
    await expect(finish(transport.connect(id), 6_100)).rejects.toMatchObject({ fault: 'unreachable' });
    await finish(transport.connect(id));
    expect(radio.links.size).toBe(1);
  });

  test('a cancel that overtakes its connect still ends the link', async () => {
    const { transport, radio, clock, id } = await setUp();
    jest
      .spyOn(radio, 'cancelDeviceConnection')
      .mockRejectedValueOnce(radioError(BleErrorCode.DeviceNotConnected));
    const connecting = transport.connect(id).catch((error) => error.fault);
    await clock.advance(1);
    await clock.finish(transport.disconnect(id));
    await clock.advance(2_000);
    expect([await connecting, radio.links.size]).toEqual(['unreachable', 0]);
  });

  test('a late disconnection event does not end a newer link', async () => {
    const { transport, radio, clock, id } = await setUp();
    const watch = jest.spyOn(radio, 'onDeviceDisconnected');
    await clock.finish(transport.connect(id));
    watch.mock.calls[0][1]();
    await clock.advance(100);
    expect(await clock.finish(transport.readState(id))).toMatchObject({ on: true });
  });

  test('Bluetooth off ends links that get no event of their own', async () => {
    const { transport, radio, finish, id } = await setUp({ os: 'ios' });
    jest.spyOn(radio, 'onDeviceDisconnected').mockReturnValue({ remove() {} });
    await finish(transport.connect(id));
    const onState = jest.fn();
    transport.onState(id, onState);
    radio.setState(State.PoweredOff);
    expect(onState.mock.calls).toEqual([['disconnected']]);
  });

  test('pairing has time for the dialog, and its refusal is named', async () => {
    const { transport, radio, finish, wait, id } = await setUp();
    const refusal = radioError(
      BleErrorCode.CharacteristicReadFailed,
      BleATTErrorCode.InsufficientAuthentication,
    );
    jest
      .spyOn(radio, 'readCharacteristicForDevice')
      .mockImplementationOnce(() => wait(25_000).then(() => Promise.reject(refusal)));
    await expect(finish(transport.connect(id, { allowPairing: true }))).rejects.toMatchObject({
      fault: 'pairingRefused',
    });
    expect(radio.links.size).toBe(0);
  });
});

describe('on a link', () => {
  test('priority is high while setting up, and can be given back', async () => {
    const { transport, radio, finish, id } = await setUp();
    await finish(transport.connect(id));
    expect(radio.links.get(id).highPriority).toBe(true);
    transport.setResponsive(id, false);
    expect(radio.links.get(id).highPriority).toBe(false);
  });

  test('writes never overlap', async () => {
    const { transport, finish, id, lab, serials } = await setUp({ os: 'ios' });
    await finish(transport.connect(id));
    await finish(Promise.all([1, 2].map((seed) => transport.writeState(id, { ...RED_FLAME, seed }))));
    const [first, second] = lab.writes(serials[0]);
    expect([first.seed, second.seed, second.at - first.at]).toEqual([1, 2, 60]);
  });

  test('a null value is bad data', async () => {
    const { transport, radio, finish, id } = await setUp();
    await finish(transport.connect(id));
    jest.spyOn(radio, 'readCharacteristicForDevice').mockResolvedValue({ value: null });
    await expect(finish(transport.readEnergy(id))).rejects.toMatchObject({ fault: 'badData' });
  });

  test('a refused MTU request leaves the default, which still carries firmware', async () => {
    const { transport, radio, finish, id } = await setUp();
    jest
      .spyOn(radio, 'requestMTUForDevice')
      .mockRejectedValue(radioError(BleErrorCode.DeviceMTUChangeFailed));
    await finish(transport.connect(id));
    expect(await finish(sendImage(transport, id, firmwareFile('2.0.0', 2_000)))).toBe(2_000);
  });

  test.each(
    [23, 185, 247].flatMap((mtu) => [
      [mtu, 0],
      [mtu, 0.1],
    ]),
  )('an image arrives byte for byte at MTU %i, losing %d of the packets', async (mtu, loss) => {
    const { transport, radio, finish, id, street } = await setUp();
    let packets = 0;
    Object.assign(radio, { maxMtu: mtu, losesPacket: () => noise(packets++, 3) < loss });
    const [light] = street.lights;
    const arrived = [];
    const receive = light.receiveFirmware.bind(light);
    light.receiveFirmware = (offset, data) => {
      if (offset === light.firmwareReceived) arrived.push(...data);
      receive(offset, data);
    };
    const image = firmwareFile('2.0.0', 40_001);
    await finish(transport.connect(id));
    await finish(sendImage(transport, id, image), 600_000);
    expect(arrived).toEqual([...image]);
  });

  test('a transfer in which nothing arrives gives up', async () => {
    const { transport, radio, finish, id } = await setUp();
    radio.losesPacket = () => true;
    await finish(transport.connect(id));
    await expect(finish(sendImage(transport, id, firmwareFile('2.0.0', 2_000)))).rejects.toMatchObject({
      fault: 'timedOut',
    });
  });
});
