import type { Cancel } from '../services/phone/clock';
import type { FoundLight, HouseState, ScanActions } from './House';
import type { HouseContext } from './HouseContext';
import { introduce } from './introduce';

const SCAN_PATIENCE_MS = 15_000;
/** Signal strength wobbles by a few dB from packet to packet. Rows follow only a real change. */
const RSSI_STEP = 8;

export const NO_SCAN: HouseState['scan'] = { found: [], timedOut: false };

export function createScanActions(context: HouseContext): ScanActions {
  const { store, sync, clock } = context;
  const setScan = (change: Partial<HouseState['scan']>) =>
    store.setState({ scan: { ...store.getState().scan, ...change } });

  function onFound({ bleId, name, rssi }: FoundLight) {
    const { found } = store.getState().scan;
    const row = found.find((light) => light.bleId === bleId);
    if (row?.name === name && Math.abs(row.rssi - rssi) < RSSI_STEP) return;
    const heard = { bleId, name, rssi };
    setScan({ found: row ? found.map((light) => (light === row ? heard : light)) : [...found, heard] });
  }

  return {
    requestAccess: () => sync.requestAccess(),

    startScan() {
      let cancelTimer: Cancel | undefined;
      setScan(NO_SCAN);
      sync.requestAccess();
      const stopWatching = sync.watchScan({
        onFound,
        onListening(listening) {
          cancelTimer?.();
          if (listening) cancelTimer = clock.after(SCAN_PATIENCE_MS, () => setScan({ timedOut: true }));
          else setScan({ timedOut: false });
        },
      });
      return () => {
        stopWatching();
        cancelTimer?.();
        setScan(NO_SCAN);
      };
    },

    introduce: (bleId, onResult) => introduce(context, bleId, onResult),
  };
}
