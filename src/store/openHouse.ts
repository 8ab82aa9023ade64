import { createStore } from 'zustand/vanilla';
import type { Simulation } from '../domain/simulation';
import type { BluetoothAccess } from '../services/phone/Phone';
import type { Archive } from '../services/storage/Archive';
import type { Ledger } from '../services/sync/Ledger';
import { MAX_LINKS } from '../services/sync/LinkLimit';
import { Sync } from '../services/sync/Sync';
import { changeLights } from './changes';
import { createFavouriteActions } from './favouriteActions';
import { createFirmwareActions } from './firmwareActions';
import { createGroupActions } from './groupActions';
import type { House, HouseState } from './House';
import type { HouseContext } from './HouseContext';
import { createLightActions } from './lightActions';
import { loadRecords, saveRecords } from './records';
import { createScanActions, NO_SCAN } from './scanActions';
import { createSceneActions } from './sceneActions';

type HouseOptions = Omit<HouseContext, 'store' | 'sync'> &
  Readonly<{
    archive: Archive;
    prefix: string;
    access: BluetoothAccess;
    simulation: Simulation | null;
    maxLinks?: number;
  }>;

/** Once it is closed, no late reply reaches its records. */
export type OpenHouse = House & Readonly<{ close(): Promise<void> }>;

const ledgerOf = (store: HouseContext['store']): Ledger => ({
  lights: () => store.getState().lights,
  change: (changes) => changeLights(store, changes),
  history: (lightId) => store.getState().history[lightId] ?? [],
  setHistory(lightId, hours) {
    const { history } = store.getState();
    if (hours.length > 0 && hours !== history[lightId])
      store.setState({ history: { ...history, [lightId]: hours } });
  },
  setBluetooth(bluetooth) {
    if (bluetooth !== store.getState().bluetooth) store.setState({ bluetooth });
  },
});

/** Builds a store with its sync. The owner's lights and the demo are two results of this. */
export async function openHouse(options: HouseOptions): Promise<OpenHouse> {
  const { archive, prefix, simulation, maxLinks = MAX_LINKS } = options;
  const records = await loadRecords(archive, prefix);
  const store = createStore<HouseState>(() => ({
    ...records,
    bluetooth: 'starting',
    scan: NO_SCAN,
    firmwareJob: null,
    refusedFile: null,
  }));
  const sync = new Sync({ ...options, maxLinks, ledger: ledgerOf(store) });

  // Sync changes the store from within this listener, so zustand's own "previous" would come out of order.
  let saved = store.getState();
  const unsubscribe = store.subscribe(() => {
    const [previous, state] = [saved, store.getState()];
    saved = state;
    saveRecords(archive, prefix, state, previous);
    if (state.lights !== previous.lights) sync.reconcile();
  });
  sync.reconcile();

  const context = { ...options, store, sync };
  const actions = {
    ...createLightActions(context),
    ...createScanActions(context),
    ...createGroupActions(context),
    ...createFavouriteActions(context),
    ...createSceneActions(context),
    ...createFirmwareActions(context),
  };
  return {
    store,
    actions,
    simulation,
    async close() {
      unsubscribe();
      actions.closeUpdate();
      sync.close();
    },
  };
}
