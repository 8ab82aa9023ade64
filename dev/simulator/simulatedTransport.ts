import { createNanoEvents } from 'nanoevents';
import type { Cancel, Clock } from '../../src/services/phone/clock';
import { Lifeline } from '../../src/services/transport/Lifeline';
import {
  FIRMWARE_CHUNK_BYTES,
  type LightTransport,
  type LinkState,
} from '../../src/services/transport/LightTransport';
import { TransportError } from '../../src/services/transport/TransportError';
import { Turns } from '../../src/services/transport/Turns';
import type { Street } from './Street';
import type { VirtualLight } from './VirtualLight';

const ADVERTISING_MS = 400;
const EXCHANGE_MS = 10;
/** Every few chunks take an exchange, so an update lasts about as long as on a real link. */
const CHUNKS_PER_EXCHANGE = 3;

type Link = { life: Lifeline; calls: Turns; light: VirtualLight | undefined };

/** `LightTransport` straight onto virtual lights, with no Bluetooth in between. */
export function createSimulatedTransport(street: Street, clock: Clock): LightTransport {
  const links = new Map<string, Link>();
  const linkStates = createNanoEvents<Record<string, (state: LinkState) => void>>();
  const cues = createNanoEvents<Record<string, () => void>>();
  let stopAdvertising: Cancel | null = null;

  async function travel({ life, light }: Link) {
    let cancel: Cancel | undefined;
    const delayMs = EXCHANGE_MS + (light?.delayMs ?? 0);
    await life
      .guard(() => new Promise<void>((resolve) => (cancel = clock.after(delayMs, resolve))))
      .finally(() => cancel?.());
  }

  async function call<T>(bleId: string, act: (light: VirtualLight) => T, isInstant = false): Promise<T> {
    const link = links.get(bleId);
    const light = link?.light;
    if (!light) throw new TransportError('linkLost');
    return link.calls.take(async () => {
      if (!isInstant) await travel(link);
      return act(light);
    });
  }

  return {
    onAvailability(listener) {
      listener('ready');
      return () => undefined;
    },

    scan(onFound, { onListening }) {
      const advertise = () => {
        stopAdvertising = clock.after(ADVERTISING_MS, advertise);
        for (const { advertisement } of street.lights) if (advertisement) onFound(advertisement);
      };
      stopAdvertising?.();
      stopAdvertising = clock.after(EXCHANGE_MS, advertise);
      onListening(true);
    },

    stopScan: () => stopAdvertising?.(),

    async connect(bleId) {
      if (links.has(bleId)) throw new TransportError('refused', 'already connected');
      const link: Link = { life: new Lifeline(clock), calls: new Turns(), light: undefined };
      links.set(bleId, link);
      link.life.onCut(() => {
        links.delete(bleId);
        linkStates.emit(bleId, 'disconnected');
      });
      linkStates.emit(bleId, 'connecting');
      link.light = await travel(link).then(
        () => street.connectable(bleId),
        () => undefined,
      );
      if (!link.light || link.life.isCut) {
        link.life.cut('unreachable');
        throw new TransportError('unreachable');
      }
      link.life.onCut(
        link.light.accept({ onCue: () => cues.emit(bleId), onDropped: () => link.life.cut('linkLost') }),
      );
      linkStates.emit(bleId, 'connected');
    },

    disconnect: async (bleId) => links.get(bleId)?.life.cut('linkLost'),
    onState: (bleId, listener) => linkStates.on(bleId, listener),
    onChange: (bleId, listener) => cues.on(bleId, listener),
    // These links have only one speed.
    setResponsive: () => undefined,

    readInfo: (bleId) => call(bleId, (light) => light.memory.info),
    setClock: (bleId, now) => call(bleId, (light) => light.setClock(now)),
    readState: (bleId) => call(bleId, (light) => light.state),
    writeState: (bleId, state) => call(bleId, (light) => light.writeState(state)),
    blink: (bleId, seconds) => call(bleId, (light) => light.blink(seconds)),
    readEnergy: (bleId) => call(bleId, (light) => light.energy),
    readHistory: (bleId, fromEpochHour) => call(bleId, (light) => light.power.history(fromEpochHour)),

    beginFirmware: (bleId, totalBytes) => call(bleId, (light) => light.beginFirmware(totalBytes)),
    writeFirmwareChunk(bleId, bytes) {
      const offset = links.get(bleId)?.light?.firmwareReceived ?? 0;
      const receive = (light: VirtualLight) => {
        light.receiveFirmware(offset, bytes);
        if (light.firmwareReceived === offset) throw new TransportError('refused');
        return light.firmwareReceived;
      };
      return call(bleId, receive, offset % (CHUNKS_PER_EXCHANGE * FIRMWARE_CHUNK_BYTES) !== 0);
    },
    finishFirmware: (bleId, crc) => call(bleId, (light) => light.finishFirmware(crc)),
    abortFirmware: (bleId) => call(bleId, (light) => light.abortFirmware()),
  };
}
