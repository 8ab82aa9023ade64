import { FILE_REFUSALS, isRunning, type FileFault, type FirmwareJob } from '../domain/firmware';
import { FirmwareUpdate } from '../services/firmware/FirmwareUpdate';
import { openFirmware, type Firmware } from '../services/firmware/openFirmware';
import { isoNow } from '../services/phone/clock';
import type { PickedFile } from '../services/phone/Phone';
import { changeLights } from './changes';
import type { FirmwareActions } from './House';
import type { HouseContext } from './HouseContext';

const NOT_STARTED = { state: 'idle', bytesSent: 0, secondsLeft: null, error: null } as const;

export function createFirmwareActions(context: HouseContext): FirmwareActions {
  const { store, sync, phone, clock, sampleFirmware } = context;
  let firmware: Firmware | null = null;
  let update: FirmwareUpdate | null = null;
  /** Rises when the screen is left, so that a file still being read is dropped. */
  let visit = 0;
  let picking = false;

  function changeJob(change: Partial<FirmwareJob>) {
    const { firmwareJob } = store.getState();
    if (firmwareJob) store.setState({ firmwareJob: { ...firmwareJob, ...change } });
  }

  function offer(lightId: string, fileName: string, opened: Firmware | FileFault) {
    if (typeof opened === 'string') {
      return store.setState({ firmwareJob: null, refusedFile: { fileName, reason: FILE_REFUSALS[opened] } });
    }
    firmware = opened;
    const file = { lightId, fileName, targetVersion: opened.version, bytesTotal: opened.image.length };
    store.setState({ firmwareJob: { ...file, ...NOT_STARTED }, refusedFile: null });
  }

  async function choose(lightId: string, pick: (installedVersion: string) => Promise<PickedFile | null>) {
    const light = store.getState().lights[lightId]?.light;
    if (!light || picking) return;
    picking = true;
    const began = visit;
    const isWanted = () => visit === began && !isRunning(store.getState().firmwareJob);
    // Android's picker counts as the background, where an ordinary link would be released.
    const lease = sync.borrow(light.bleId, 'firmware');
    try {
      const file = await pick(light.firmware);
      const opened = file && (await openFirmware(file, light.firmware));
      if (file && opened && isWanted()) offer(lightId, file.name, opened);
    } catch {
      if (isWanted()) offer(lightId, 'No file', 'unreadable');
    } finally {
      picking = false;
      lease.release();
    }
  }

  return {
    pickFirmware: (lightId) => choose(lightId, () => phone.pickFile()),

    pickSampleFirmware:
      sampleFirmware && ((lightId) => choose(lightId, async (version) => sampleFirmware(version))),

    startUpdate() {
      const { firmwareJob, lights } = store.getState();
      const light = firmwareJob && lights[firmwareJob.lightId]?.light;
      if (!light || !firmware || isRunning(firmwareJob)) return;
      update = new FirmwareUpdate({
        ...context,
        bleId: light.bleId,
        firmware,
        borrow: sync.borrow,
        onProgress: changeJob,
        onEnergy: (reading) =>
          changeLights(store, {
            [light.id]: { energy: { ...reading, lightId: light.id, readAt: isoNow(clock) } },
          }),
      });
      void update.run();
    },

    cancelUpdate() {
      update?.cancel();
      if (isRunning(store.getState().firmwareJob)) changeJob(NOT_STARTED);
    },

    closeUpdate() {
      update?.cancel();
      firmware = update = null;
      visit += 1;
      store.setState({ firmwareJob: null, refusedFile: null });
    },
  };
}
