import { createStore } from 'zustand/vanilla';
import { FRESH_SETTINGS, type AppSettings } from '../domain/settings';
import { Archive, type StorageTrouble } from '../services/storage/Archive';
import { APP_PREFIX, DEMO_PREFIX, SETTINGS_KEY } from '../services/storage/keys';
import { settingsSchema } from '../services/storage/schemas';
import { Turns } from '../services/transport/Turns';
import type { AppModel, AppState } from './AppModel';
import { hasLights, openDemoHouse, openRealHouse } from './houses';
import type { OpenHouse } from './openHouse';
import type { Outside } from './Outside';

/** The settings, and whichever house they call for. Only one house is ever open. */
export function createAppModel(outside: Outside): AppModel {
  const store = createStore<AppState>(() => ({ settings: FRESH_SETTINGS, house: null, storageTroubles: [] }));
  const archive = new Archive(outside.storage, outside.clock, setTrouble);
  const moves = new Turns();
  let house: OpenHouse | null = null;

  function setTrouble(trouble: StorageTrouble, present: boolean) {
    const { storageTroubles } = store.getState();
    if (storageTroubles.includes(trouble) === present) return;
    const others = storageTroubles.filter((other) => other !== trouble);
    store.setState({ storageTroubles: present ? [...others, trouble] : others });
  }

  function changeSettings(change: Partial<AppSettings>, alongside?: Partial<AppState>) {
    const settings = { ...store.getState().settings, ...change };
    archive.put(SETTINGS_KEY, settings);
    store.setState({ ...alongside, settings });
  }

  async function moveHouse({ demo, erase, fill = false }: { demo: boolean; erase?: string; fill?: boolean }) {
    await house?.close();
    if (erase) await archive.erase(erase);
    house = await (demo ? openDemoHouse(outside, archive, fill) : openRealHouse(outside, archive));
    return house;
  }

  return {
    store,

    open: () =>
      moves.take(async () => {
        const [settings = FRESH_SETTINGS] = await archive.load(SETTINGS_KEY, settingsSchema);
        const opened = await moveHouse({ demo: settings.demoMode });
        // Lost settings must not hide an owner's lights behind Welcome.
        store.setState({
          house: opened,
          settings: { ...settings, onboarded: settings.onboarded || hasLights(opened) },
        });
      }),

    close: () =>
      moves.take(async () => {
        await house?.close();
        house = null;
        await archive.close();
      }),

    actions: {
      finishWelcome: () => changeSettings({ onboarded: true }),

      setTheme: (theme) => changeSettings({ theme }),

      setDemoMode: (demoMode) =>
        moves.take(async () => {
          if (demoMode === store.getState().settings.demoMode) return;
          changeSettings(
            { demoMode, onboarded: true },
            { house: await moveHouse({ demo: demoMode, fill: true }) },
          );
        }),

      resetDemo: () =>
        moves.take(async () => {
          if (!store.getState().settings.demoMode) return archive.erase(DEMO_PREFIX);
          store.setState({ house: await moveHouse({ demo: true, erase: DEMO_PREFIX }) });
        }),

      clearAllData: () =>
        moves.take(async () => {
          store.setState({
            house: await moveHouse({ demo: false, erase: APP_PREFIX }),
            settings: FRESH_SETTINGS,
          });
          setTrouble('damaged', false);
          setTrouble('newer', false);
        }),

      dismissTrouble: (trouble) => setTrouble(trouble, false),

      openSettings: (page) => void outside.phone.openSettings(page),
    },
  };
}
