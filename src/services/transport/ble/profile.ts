export const PROFILE_VERSION = 1;

// Lower case throughout, as the library reports them.
const own = (id: string) => `8d0e${id}-5a3c-4b7e-9f21-6c1a2e4b7d90`;
const standard = (id: string) => `0000${id}-0000-1000-8000-00805f9b34fb`;

export const LIGHT_SERVICE = own('0001');
const DEVICE_INFORMATION = standard('180a');

export const CHARACTERISTICS = {
  state: [LIGHT_SERVICE, own('0002')],
  command: [LIGHT_SERVICE, own('0003')],
  energy: [LIGHT_SERVICE, own('0004')],
  history: [LIGHT_SERVICE, own('0005')],
  firmware: [LIGHT_SERVICE, own('0006')],
  serial: [DEVICE_INFORMATION, standard('2a25')],
  firmwareRevision: [DEVICE_INFORMATION, standard('2a26')],
  hardwareRevision: [DEVICE_INFORMATION, standard('2a27')],
} as const satisfies Record<string, readonly [service: string, characteristic: string]>;

export type CharacteristicName = keyof typeof CHARACTERISTICS;

export const DEFAULT_MTU = 23;
/** Room for a whole firmware chunk and its offset. */
export const WANTED_MTU = 247;
export const ATT_HEADER_BYTES = 3;
