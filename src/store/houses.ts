import type { BluetoothAccess } from '../services/phone/Phone';
import type { Archive } from '../services/storage/Archive';
import { DEMO_PREFIX, REAL_PREFIX, SIMULATOR_KEY } from '../services/storage/keys';
import type { House, Introduction } from './House';
import { openHouse, type OpenHouse } from './openHouse';
import type { DemoLights, Outside } from './Outside';

const NO_PROMPT: BluetoothAccess = { check: async () => 'granted', request: async () => 'granted' };

export const hasLights = (house: House): boolean => Object.keys(house.store.getState().lights).length > 0;

export const openRealHouse = (outside: Outside, archive: Archive): Promise<OpenHouse> =>
  openHouse({
    ...outside,
    archive,
    prefix: REAL_PREFIX,
    access: outside.phone.bluetoothAccess,
    isDemo: false,
    simulation: null,
    sampleFirmware: null,
  });

/** Starters are added as an owner would add them, so the demo has no records of a special kind. */
async function addStarters({ actions }: House, demo: DemoLights): Promise<void> {
  const meetings = demo.gatherStarters().map(async ({ bleId, name }) => ({
    name,
    introduction: await new Promise<Introduction>((resolve) => actions.introduce(bleId, resolve)),
  }));
  for (const { name, introduction } of await Promise.all(meetings)) {
    if (introduction.kind === 'new') introduction.save(name);
  }
}

export async function openDemoHouse(
  outside: Outside,
  archive: Archive,
  fillIfEmpty: boolean,
): Promise<OpenHouse> {
  const demo = await outside.openDemoLights({
    clock: outside.clock,
    storage: outside.storage,
    storageKey: SIMULATOR_KEY,
  });
  const house = await openHouse({
    ...outside,
    ...demo,
    archive,
    prefix: DEMO_PREFIX,
    access: NO_PROMPT,
    isDemo: true,
  });
  if (fillIfEmpty && !hasLights(house)) await addStarters(house, demo);
  return { ...house, close: () => house.close().then(demo.close) };
}
