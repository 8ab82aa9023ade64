import { Lab } from '../../dev/lab/Lab';
import { PHONE_MODELS } from '../../dev/radio/phoneModels';
import { newLight } from '../../dev/simulator/newLight';
import { Street } from '../../dev/simulator/Street';
import { BleTransport } from '../../src/services/transport/ble/BleTransport';
import { createFakeClock } from './fakeClock';

/** A street, a phone and the real transport over the stand-in radio, all on a fake clock. */
export function createWorld({
  lights = 1,
  os = 'android',
  sky = 'day',
  pastHours = 0,
  start = undefined,
} = {}) {
  const clock = createFakeClock(start);
  const memories = Array.from({ length: lights }, (_, index) => newLight(index, clock, { pastHours }));
  const street = new Street({ sky, lights: memories }, clock);
  const lab = new Lab(street, PHONE_MODELS[os], clock, async () => null);
  // Android freezes the app's timers in the background, while the radio and the lights run on.
  const appClock = clock.branch(() => os === 'android' && !lab.phone.isForeground());
  return {
    clock,
    appClock,
    street,
    lab,
    radio: lab.radio,
    phone: lab.phone,
    transport: new BleTransport(lab.createRadio, appClock),
    bleIds: memories.map(({ bleId }) => bleId),
    serials: memories.map(({ info }) => info.serial),
  };
}
