import { fromByteArray, toByteArray } from 'base64-js';
import { ConnectionPriority, type Subscription } from 'react-native-ble-plx';
import type { Clock } from '../../phone/clock';
import { CALL_DEADLINE_MS, CONNECT_DEADLINE_MS, Lifeline } from '../Lifeline';
import { TransportError, type TransportFault } from '../TransportError';
import { Turns } from '../Turns';
import {
  ATT_HEADER_BYTES,
  CHARACTERISTICS,
  DEFAULT_MTU,
  WANTED_MTU,
  type CharacteristicName,
} from './profile';
import type { Address, Radio } from './Radio';
import { bestEffort, fromRadioError } from './radioErrors';

/** Our own deadline stands just behind the library's, which runs even while JS timers are frozen. */
const CONNECT_BACKSTOP_MS = CONNECT_DEADLINE_MS + 1_000;
/** A first discovery, with nothing cached, can take several seconds. */
const DISCOVERY_DEADLINE_MS = 10_000;
/** Bluetooth itself gives up on pairing after 30 s. */
const PAIRING_DEADLINE_MS = 35_000;

const TELLING_FAULTS: readonly TransportFault[] = ['unavailable', 'pairingRefused'];

/** One connection to one light, from dialling to hanging up. It is never reused. */
export class BleLink {
  readonly life: Lifeline;
  /** Resolves once the line is cut and the phone has let go of the light. */
  readonly released: Promise<unknown>;
  /** The most that one packet carries. */
  packetBytes = DEFAULT_MTU - ATT_HEADER_BYTES;

  private readonly calls = new Turns();
  private dialled: Promise<boolean> | null = null;
  private answered = false;
  private responsive = false;

  constructor(
    private readonly radio: Radio,
    private readonly bleId: string,
    clock: Clock,
  ) {
    this.life = new Lifeline(clock);
    this.released = new Promise((resolve) =>
      this.life.onCut(() =>
        resolve(bestEffort(new Lifeline(clock).guard(() => this.hangUp(), CONNECT_BACKSTOP_MS))),
      ),
    );
  }

  /** `dialling` is shared by all links: Android connects and discovers safely only one at a time. */
  async open(
    dialling: Turns,
    predecessor: Promise<unknown> | undefined,
    allowPairing: boolean,
  ): Promise<void> {
    try {
      await new Promise((resolve, reject) => {
        this.life.onCut(reject);
        dialling.take(() => this.dialAndDiscover(predecessor)).then(resolve, reject);
      });
      await this.negotiateMtu();
      // The first protected read is what raises the system's pairing dialog.
      if (allowPairing) await this.read('state', PAIRING_DEADLINE_MS);
    } catch (error) {
      this.life.cut('unreachable');
      const failure = fromRadioError(error);
      throw TELLING_FAULTS.includes(failure.fault) ? failure : new TransportError('unreachable', error);
    }
  }

  subscribe(name: CharacteristicName, onNotified: () => void): void {
    this.keep(
      this.radio.monitorCharacteristicForDevice(...this.address(name), (error) => {
        if (!error && !this.life.isCut) onNotified();
      }),
    );
  }

  setResponsive(responsive: boolean): void {
    if (responsive === this.responsive || !this.answered || this.life.isCut) return;
    this.responsive = responsive;
    const priority = responsive ? ConnectionPriority.High : ConnectionPriority.Balanced;
    void bestEffort(this.radio.requestConnectionPriorityForDevice(this.bleId, priority));
  }

  read(name: CharacteristicName, deadlineMs = CALL_DEADLINE_MS): Promise<Uint8Array> {
    return this.call(async () => {
      const { value } = await this.radio.readCharacteristicForDevice(...this.address(name));
      return toByteArray(value ?? '');
    }, deadlineMs);
  }

  async write(name: CharacteristicName, bytes: Uint8Array): Promise<void> {
    await this.call(() =>
      this.radio.writeCharacteristicWithResponseForDevice(...this.address(name), fromByteArray(bytes)),
    );
  }

  /** Resolves when the phone has buffered the packet, which may still be lost. */
  async writeUnacknowledged(name: CharacteristicName, bytes: Uint8Array): Promise<void> {
    await this.call(() =>
      this.radio.writeCharacteristicWithoutResponseForDevice(...this.address(name), fromByteArray(bytes)),
    );
  }

  private async dialAndDiscover(predecessor: Promise<unknown> | undefined): Promise<void> {
    // On Android, a second connect to the same light ends both.
    await predecessor;
    try {
      await this.life.guard(() => {
        const connecting = this.radio.connectToDevice(this.bleId, { timeout: CONNECT_DEADLINE_MS });
        this.dialled = bestEffort(connecting);
        return connecting;
      }, CONNECT_BACKSTOP_MS);
      this.answered = true;
      this.keep(this.radio.onDeviceDisconnected(this.bleId, () => void this.confirmLoss()));
      this.setResponsive(true);
      await this.life.guard(
        () => this.radio.discoverAllServicesAndCharacteristicsForDevice(this.bleId),
        DISCOVERY_DEADLINE_MS,
      );
    } finally {
      // The turn lasts until the phone has stopped dialling.
      if (this.life.isCut) await this.released;
    }
  }

  private async negotiateMtu(): Promise<void> {
    try {
      const { mtu } = await this.call(() => this.radio.requestMTUForDevice(this.bleId, WANTED_MTU));
      // Android 14 asks for 517, whatever it is told.
      this.packetBytes = Math.min(mtu, WANTED_MTU) - ATT_HEADER_BYTES;
    } catch (error) {
      // Everything fits the default MTU too, only slower.
      if (fromRadioError(error).fault !== 'refused') throw error;
    }
  }

  /** The library's event names only the light, so it may be a late one about an earlier link. */
  private async confirmLoss(): Promise<void> {
    const connected = await this.radio.isDeviceConnected(this.bleId).catch(() => false);
    if (!connected) this.life.cut('linkLost');
  }

  private async hangUp(): Promise<void> {
    if (!this.dialled) return;
    const cancel = () => bestEffort(this.radio.cancelDeviceConnection(this.bleId));
    const mayOvertake = !this.answered;
    await cancel();
    if (mayOvertake && (await this.dialled)) await cancel();
  }

  private call<T>(operation: () => Promise<T>, deadlineMs = CALL_DEADLINE_MS): Promise<T> {
    return this.calls.take(() =>
      this.life.guard(operation, deadlineMs).catch((error: unknown) => {
        throw fromRadioError(error);
      }),
    );
  }

  private keep(subscription: Subscription): void {
    this.life.onCut(() => subscription.remove());
  }

  private address(name: CharacteristicName): Address {
    return [this.bleId, ...CHARACTERISTICS[name]];
  }
}
