import { createNanoEvents } from 'nanoevents';
import { HISTORY_HOURS, type EnergyHour, type EnergyReading } from '../../../domain/energy';
import type { DeviceInfo } from '../../../domain/light';
import type { Cancel, Clock } from '../../phone/clock';
import type {
  Advertisement,
  Availability,
  LightTransport,
  LinkState,
  ScanOptions,
  StateReport,
  StateWrite,
} from '../LightTransport';
import { TransportError } from '../TransportError';
import { Turns } from '../Turns';
import { BleAdapter } from './BleAdapter';
import { BleLink } from './BleLink';
import * as codec from './codec';
import { FirmwareSender } from './FirmwareSender';
import type { Radio } from './Radio';

const FIRMWARE_WINDOW_CHUNKS = 64;

/** `LightTransport` on react-native-ble-plx. */
export class BleTransport implements LightTransport {
  private adapter: BleAdapter | null = null;
  private readonly links = new Map<string, BleLink>();
  private readonly senders = new WeakMap<BleLink, FirmwareSender>();
  private readonly dialling = new Turns();
  private readonly events = createNanoEvents<{ availability: (availability: Availability) => void }>();
  private readonly linkStates = createNanoEvents<Record<string, (state: LinkState) => void>>();
  private readonly cues = createNanoEvents<Record<string, () => void>>();

  constructor(
    private readonly createRadio: () => Radio,
    private readonly clock: Clock,
    private readonly firmwareWindowChunks = FIRMWARE_WINDOW_CHUNKS,
  ) {}

  onAvailability(listener: (availability: Availability) => void): Cancel {
    const { availability } = this.wake();
    const cancel = this.events.on('availability', listener);
    listener(availability);
    return cancel;
  }

  scan(onFound: (advertisement: Advertisement) => void, options: ScanOptions): void {
    this.wake().scanner.want({ ...options, onFound });
  }

  stopScan(): void {
    this.adapter?.scanner.want(null);
  }

  async connect(bleId: string, { allowPairing = false } = {}): Promise<void> {
    const { radio, powered } = this.wake();
    if (!powered) throw new TransportError('unavailable');
    const earlier = this.links.get(bleId);
    if (earlier && !earlier.life.isCut) throw new TransportError('refused', 'already connected');

    const link = new BleLink(radio, bleId, this.clock);
    this.links.set(bleId, link);
    link.life.onCut(() => this.linkStates.emit(bleId, 'disconnected'));
    this.linkStates.emit(bleId, 'connecting');
    await link.open(this.dialling, earlier?.released, allowPairing);
    if (link.life.isCut) throw new TransportError('unreachable');
    link.subscribe('state', () => this.cues.emit(bleId));
    this.linkStates.emit(bleId, 'connected');
  }

  async disconnect(bleId: string): Promise<void> {
    const link = this.links.get(bleId);
    link?.life.cut('linkLost');
    await link?.released;
  }

  onState(bleId: string, listener: (state: LinkState) => void): Cancel {
    return this.linkStates.on(bleId, listener);
  }

  onChange(bleId: string, listener: () => void): Cancel {
    return this.cues.on(bleId, listener);
  }

  setResponsive(bleId: string, responsive: boolean): void {
    this.links.get(bleId)?.setResponsive(responsive);
  }

  async readInfo(bleId: string): Promise<DeviceInfo> {
    const link = this.linkTo(bleId);
    return {
      serial: codec.text.decode(await link.read('serial')),
      firmware: codec.text.decode(await link.read('firmwareRevision')),
      hwRev: codec.text.decode(await link.read('hardwareRevision')),
    };
  }

  setClock(bleId: string, now: number): Promise<void> {
    return this.command(bleId, 'setClock', now);
  }

  async readState(bleId: string): Promise<StateReport> {
    return codec.stateReport.decode(await this.linkTo(bleId).read('state'));
  }

  async writeState(bleId: string, state: StateWrite): Promise<void> {
    await this.linkTo(bleId).write('state', codec.stateWrite.encode(state));
  }

  blink(bleId: string, seconds: number): Promise<void> {
    return this.command(bleId, 'blink', seconds);
  }

  async readEnergy(bleId: string): Promise<EnergyReading> {
    return codec.energy.decode(await this.linkTo(bleId).read('energy'));
  }

  async readHistory(bleId: string, fromEpochHour: number): Promise<EnergyHour[]> {
    const link = this.linkTo(bleId);
    await this.command(bleId, 'seekHistory', fromEpochHour);
    const hours: EnergyHour[] = [];
    // A light keeps no more hours than this, and only its last page may be empty.
    for (let pages = 0; pages <= HISTORY_HOURS; pages += 1) {
      const page = codec.historyPage.decode(await link.read('history'));
      hours.push(...page.hours);
      if (!page.more) return hours;
    }
    throw new TransportError('badData', 'the history never ends');
  }

  async beginFirmware(bleId: string, totalBytes: number): Promise<void> {
    const link = this.linkTo(bleId);
    await this.command(bleId, 'beginFirmware', totalBytes);
    this.senders.set(link, new FirmwareSender(link, totalBytes, this.firmwareWindowChunks));
  }

  async writeFirmwareChunk(bleId: string, bytes: Uint8Array): Promise<number> {
    const sender = this.senders.get(this.linkTo(bleId));
    if (!sender) throw new TransportError('refused', 'no update has begun');
    return sender.add(bytes);
  }

  async finishFirmware(bleId: string, crc32: number): Promise<void> {
    this.senders.delete(this.linkTo(bleId));
    await this.command(bleId, 'finishFirmware', crc32).catch((error: TransportError) => {
      throw error.fault === 'refused' ? new TransportError('imageRejected', error) : error;
    });
  }

  async abortFirmware(bleId: string): Promise<void> {
    this.senders.delete(this.linkTo(bleId));
    await this.command(bleId, 'abortFirmware', 0);
  }

  private async command(bleId: string, name: codec.Command['name'], argument: number): Promise<void> {
    await this.linkTo(bleId).write('command', codec.command.encode({ name, argument }));
  }

  private linkTo(bleId: string): BleLink {
    const link = this.links.get(bleId);
    if (!link) throw new TransportError('linkLost');
    return link;
  }

  /** Creating the library's manager raises the prompt on iOS, so it waits for the first real need. */
  private wake(): BleAdapter {
    this.adapter ??= new BleAdapter(this.createRadio(), this.clock, () => {
      const { powered, availability } = this.wake();
      // iOS does not always report each link when Bluetooth goes.
      if (!powered) for (const link of this.links.values()) link.life.cut('unavailable');
      this.events.emit('availability', availability);
    });
    return this.adapter;
  }
}
