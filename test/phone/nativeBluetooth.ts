import { DeviceEventEmitter, NativeModules } from 'react-native';

const EVENTS = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);

/** Errors cross from native code as JSON. */
const bridged =
  (call) =>
  (...details) =>
    call(...details).then(
      (result) => result ?? {},
      (error) => Promise.reject(new Error(JSON.stringify(error))),
    );

/** Puts the stand-in radio where react-native-ble-plx's native half would be, beneath its real JavaScript. */
export function connectNativeBluetooth(radio) {
  const monitors = new Map();
  const watched = new Map();
  radio.onStateChange((state) => emit('StateChangeEvent', state));
  const passedOn = [
    'state',
    'stopDeviceScan',
    'cancelDeviceConnection',
    'isDeviceConnected',
    'discoverAllServicesAndCharacteristicsForDevice',
    'requestMTUForDevice',
    'requestConnectionPriorityForDevice',
    'readCharacteristicForDevice',
  ].map((name) => [name, bridged(radio[name].bind(radio))]);

  return Object.assign(
    NativeModules.BlePlx,
    Object.fromEntries([...passedOn, ...EVENTS.map((name) => [name, name])]),
    {
      addListener() {},
      removeListeners() {},
      createClient: jest.fn(),
      servicesForDevice: async () => [],
      startDeviceScan: bridged((services, options) =>
        radio.startDeviceScan(services, options, (error, found) =>
          emit('ScanEvent', [error && JSON.stringify(error), found]),
        ),
      ),
      connectToDevice: bridged((id, options) => {
        watched.get(id)?.remove();
        watched.set(
          id,
          radio.onDeviceDisconnected(id, () => emit('DisconnectionEvent', [null, { id }])),
        );
        return radio.connectToDevice(id, options);
      }),
      writeCharacteristicForDevice: bridged((id, service, characteristic, value, acknowledged) =>
        radio[`writeCharacteristic${acknowledged ? 'With' : 'Without'}ResponseForDevice`](
          id,
          service,
          characteristic,
          value,
        ),
      ),
      monitorCharacteristicForDevice: (id, service, characteristic, transaction) =>
        new Promise(() => {
          const onCue = (error) => emit('ReadEvent', [error && JSON.stringify(error), {}, transaction]);
          monitors.set(transaction, radio.monitorCharacteristicForDevice(id, service, characteristic, onCue));
        }),
      cancelTransaction: async (transaction) => monitors.get(transaction)?.remove(),
    },
  );
}
