import { toRgb } from '../../src/domain/colour';
import type { OpenDemoLights } from '../../src/store/Outside';
import { sampleFirmware } from './firmwareFile';
import { newLight } from './newLight';
import { createSimulatedTransport } from './simulatedTransport';
import { Street } from './Street';
import { keepStreet, recallStreet } from './streetMemory';
import type { Lamp } from './VirtualLight';

const DEMO_WINDOWS: readonly Readonly<{ name: string; lamp: Partial<Lamp> }>[] = [
  { name: 'Living room', lamp: { rgb: toRgb({ hue: 28, sat: 85 }), effect: 'flame', brightness: 'high' } },
  {
    name: 'Bedroom',
    lamp: { rgb: toRgb({ hue: 325, sat: 65 }), effect: 'candle', brightness: 'low', summerMode: true },
  },
  { name: 'Kitchen', lamp: { rgb: toRgb({ hue: 200, sat: 85 }), effect: 'water', brightness: 'medium' } },
];

/** Numbered well past any street of the lab's, so that no serial or address is in both. */
const FIRST_DEMO_INDEX = 600;

/** Demo Mode's three lights. */
export const openDemoLights: OpenDemoLights = async ({ clock, storage, storageKey }) => {
  // The app's own records report storage trouble. These lights carry on without it.
  const [saved] = await storage.multiGet([storageKey]).catch(() => []);
  const memory = recallStreet(saved?.[1]) ?? {
    sky: 'clock',
    lights: DEMO_WINDOWS.map(({ lamp }, index) => newLight(FIRST_DEMO_INDEX + index, clock, { lamp })),
  };
  const street = new Street(memory, clock);
  let saving = Promise.resolve();
  const stopKeeping = keepStreet(street, clock, (text) => {
    saving = saving.then(() => storage.multiSet([[storageKey, text]])).catch(() => undefined);
  });

  return {
    transport: createSimulatedTransport(street, clock),
    simulation: street,
    sampleFirmware,
    gatherStarters: () =>
      memory.lights.map(({ bleId, info, advertisedName }, index) => {
        street.setLight(info.serial, { inRange: true });
        return { bleId, name: DEMO_WINDOWS[index]?.name ?? advertisedName };
      }),
    close() {
      street.close();
      stopKeeping();
      return saving;
    },
  };
};
