import { fromByteArray, toByteArray } from 'base64-js';
import { createNanoEvents } from 'nanoevents';
import {
  BleErrorCode,
  ConnectionPriority,
  State,
  type ConnectionOptions,
  type ScanOptions,
} from 'react-native-ble-plx';
import type { Cancel, Clock } from '../../src/services/phone/clock';
import { CHARACTERISTICS, type CharacteristicName } from '../../src/services/transport/ble/profile';
import type { Radio, RadioError, ScanListener } from '../../src/services/transport/ble/Radio';
import type { Street } from '../simulator/Street';
import { AirLink, type Air } from './AirLink';
import { AirScanner } from './AirScanner';
import type { PhoneModel } from './phoneModels';
import { radioError } from './radioError';

const ANDROID_CONNECT_TIMEOUT_MS = 30_000;

function nameOf(service: string, characteristic: string): CharacteristicName {
  const found = Object.entries(CHARACTERISTICS).find(
    ([, uuids]) => uuids[0] === service && uuids[1] === characteristic,
  );
  if (!found) throw radioError(BleErrorCode.CharacteristicNotFound);
  return found[0] as CharacteristicName;
}

/** Stands in for react-native-ble-plx's manager, and serves a street's virtual lights as bytes. */
export class StandInRadio implements Radio, Air {
  maxLinks: number;
  maxMtu: number;
  locationOn = true;
  losesPacket = () => false;
  readonly links = new Map<string, AirLink>();
  /** Connects under way, oldest first, each with the way to give it up. */
  readonly dials = new Map<string, Cancel>();
  readonly scanner: AirScanner;

  private power = State.PoweredOn;
  private readonly events = createNanoEvents<{ state: (state: State) => void }>();
  private readonly disconnections = createNanoEvents<Record<string, () => void>>();

  constructor(
    private readonly street: Street,
    readonly model: PhoneModel,
    readonly clock: Clock,
  ) {
    this.maxLinks = model.maxLinks;
    this.maxMtu = model.mtu.most;
    this.scanner = new AirScanner(street, model, clock);
  }

  setState(state: State): void {
    if (state === this.power) return;
    this.power = state;
    if (state !== State.PoweredOn) {
      this.scanner.stop();
      for (const giveUp of this.dials.values()) giveUp();
      for (const link of this.links.values()) link.close();
    }
    this.events.emit('state', state);
  }

  async state() {
    return this.power;
  }

  onStateChange(listener: (state: State) => void) {
    return { remove: this.events.on('state', listener) };
  }

  async startDeviceScan(_services: string[], options: ScanOptions, listener: ScanListener) {
    try {
      if (this.power !== State.PoweredOn) throw radioError(BleErrorCode.BluetoothPoweredOff);
      if (!this.locationOn) throw radioError(BleErrorCode.LocationServicesDisabled);
      this.scanner.start(options, listener);
    } catch (error) {
      // As in the library, a scan's errors reach its listener, and never its promise.
      await Promise.resolve();
      listener(error as RadioError, null);
    }
  }

  async stopDeviceScan() {
    this.scanner.stop();
  }

  async connectToDevice(id: string, { timeout = ANDROID_CONNECT_TIMEOUT_MS }: ConnectionOptions) {
    if (this.power !== State.PoweredOn) throw radioError(BleErrorCode.BluetoothPoweredOff);
    if (this.dials.has(id) || this.links.has(id)) throw radioError(BleErrorCode.DeviceAlreadyConnected);
    return new Promise<void>((resolve, reject) => {
      const endDial = () => {
        cancelTry();
        cancelTimeout();
        this.dials.delete(id);
      };
      const giveUp = () => {
        endDial();
        reject(radioError(BleErrorCode.OperationCancelled));
        this.disconnections.emit(id);
      };
      const tryToConnect = () => {
        cancelTry = this.clock.after(this.model.connectMs, tryToConnect);
        if (!this.link(id)) return;
        endDial();
        resolve();
      };
      let cancelTry = this.clock.after(this.model.connectMs, tryToConnect);
      const cancelTimeout = this.clock.after(timeout, giveUp);
      this.dials.set(id, giveUp);
    });
  }

  async cancelDeviceConnection(id: string) {
    const giveUp = this.dials.get(id);
    if (giveUp) giveUp();
    else this.linkTo(id).close();
  }

  async isDeviceConnected(id: string) {
    return this.links.has(id);
  }

  onDeviceDisconnected(id: string, listener: () => void) {
    return { remove: this.disconnections.on(id, listener) };
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    await this.linkTo(id).discover();
  }

  async requestMTUForDevice(id: string, mtu: number) {
    return { mtu: await this.linkTo(id).requestMtu(mtu) };
  }

  async requestConnectionPriorityForDevice(id: string, priority: ConnectionPriority) {
    this.linkTo(id).highPriority = priority === ConnectionPriority.High;
  }

  async readCharacteristicForDevice(id: string, service: string, characteristic: string) {
    return { value: fromByteArray(await this.linkTo(id).read(nameOf(service, characteristic))) };
  }

  async writeCharacteristicWithResponseForDevice(
    id: string,
    service: string,
    characteristic: string,
    value: string,
  ) {
    await this.linkTo(id).write(nameOf(service, characteristic), toByteArray(value));
  }

  async writeCharacteristicWithoutResponseForDevice(
    id: string,
    service: string,
    characteristic: string,
    value: string,
  ) {
    this.linkTo(id).writeUnacknowledged(nameOf(service, characteristic), toByteArray(value));
  }

  monitorCharacteristicForDevice(
    id: string,
    service: string,
    characteristic: string,
    listener: (error: null) => void,
  ) {
    const listeners =
      nameOf(service, characteristic) === 'state' ? this.links.get(id)?.cueListeners : undefined;
    const notify = () => listener(null);
    listeners?.add(notify);
    return { remove: () => listeners?.delete(notify) };
  }

  /** A connect hangs while the light is away, the phone is out of links or, on Android, another is ahead. */
  private link(id: string): boolean {
    const light = this.street.connectable(id);
    const isBlocked = this.model.os === 'android' && [...this.dials.keys()][0] !== id;
    if (!light || isBlocked || this.links.size >= this.maxLinks) return false;
    const onClosed = () => this.links.delete(id) && this.disconnections.emit(id);
    this.links.set(id, new AirLink(light, this, onClosed));
    return true;
  }

  private linkTo(id: string): AirLink {
    const link = this.links.get(id);
    if (!link) throw radioError(BleErrorCode.DeviceNotConnected);
    return link;
  }
}
