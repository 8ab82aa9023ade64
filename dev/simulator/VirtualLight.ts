import type { EnergyReading } from '../../src/domain/energy';
import { crc32, inspectFirmware, MAX_FIRMWARE_BYTES } from '../../src/domain/firmware';
import { DUTY_PCT, type DeviceInfo } from '../../src/domain/light';
import type { Sky } from '../../src/domain/simulation';
import type { Cancel, Clock } from '../../src/services/phone/clock';
import {
  CHANGE_COUNTER_RANGE,
  type Advertisement,
  type StateReport,
  type StateWrite,
} from '../../src/services/transport/LightTransport';
import { TransportError } from '../../src/services/transport/TransportError';
import { PowerSupply, type Demand, type PowerMemory } from './PowerSupply';
import { isDark, sunlight } from './sky';

export const MINUTE_MS = 60_000;
const LAMP_W = 0.6;
/** Time for the answer to the CRC to leave, and then for the restart. */
const RESTART_DELAY_MS = 200;
const RESTART_MS = 1_500;

export type Lamp = Omit<StateReport, 'changeCounter'>;

/** All that lasts when the page or the app is closed. */
export type LightMemory = {
  bleId: string;
  advertisedName: string;
  rssi: number;
  facing: number;
  inRange: boolean;
  info: DeviceInfo;
  lamp: Lamp;
  changeCounter: number;
  dark: boolean;
  /** How far its clock is ahead of the true time, or null if it has lost the time. */
  clockError: number | null;
  livedUntil: number;
  power: PowerMemory;
};

type Central = Readonly<{ onCue: () => void; onDropped: (silently: boolean) => void }>;

/** A light's behaviour, whether the simulator or the stand-in radio is talking to it. */
export class VirtualLight {
  readonly power: PowerSupply;
  /** Added to every exchange. */
  delayMs = 0;
  /** It connects, and then refuses every write. */
  refusing = false;
  blinkUntil = 0;
  onWrite: (() => void) | null = null;

  private central: Central | null = null;
  private incoming: { image: Uint8Array; received: number } | null = null;
  private bootedAt = 0;
  private cancelRestart: Cancel | null = null;

  constructor(
    readonly memory: LightMemory,
    private readonly clock: Clock,
    public sky: Sky,
    private readonly onChange: () => void,
  ) {
    this.power = new PowerSupply(memory.power);
  }

  get connected(): boolean {
    return this.central !== null;
  }

  /** Null while it is linked, restarting or too far away. */
  get advertisement(): (Advertisement & { changeCounter: number }) | null {
    const { bleId, advertisedName: name, rssi, changeCounter, inRange } = this.memory;
    return inRange && !this.central && this.clock.now() >= this.bootedAt
      ? { bleId, name, rssi, changeCounter }
      : null;
  }

  get state(): StateReport {
    return { ...this.memory.lamp, changeCounter: this.memory.changeCounter };
  }

  get energy(): EnergyReading {
    return this.power.reading(this.demandAt(this.clock.now()));
  }

  get firmwareReceived(): number {
    return this.incoming?.received ?? 0;
  }

  accept(central: Central): Cancel {
    this.central = central;
    this.onChange();
    return () => {
      if (this.central !== central) return;
      this.central = this.incoming = null;
      this.onChange();
    };
  }

  dropLink(silently: boolean): void {
    const { central } = this;
    this.central = this.incoming = null;
    central?.onDropped(silently);
  }

  /** The Summer Mode flag first, then the power. */
  apply({ power, ...settings }: StateWrite): void {
    const { lamp, dark } = this.memory;
    const own = settings.summerMode && !lamp.summerMode ? dark : lamp.on;
    this.memory.lamp = { ...settings, on: power === 'keep' ? own : power === 'on' };
  }

  writeState(write: StateWrite): void {
    this.obey(() => {
      this.apply(write);
      this.count();
      this.onWrite?.();
    });
  }

  setClock(time: number): void {
    this.obey(() => (this.memory.clockError = time - this.clock.now()));
  }

  blink(seconds: number): void {
    this.obey(() => (this.blinkUntil = this.clock.now() + seconds * 1000));
  }

  beginFirmware(totalBytes: number): void {
    if (totalBytes > MAX_FIRMWARE_BYTES) throw new TransportError('refused');
    this.obey(() => (this.incoming = { image: new Uint8Array(totalBytes), received: 0 }));
  }

  /** Data that does not follow on from the last is ignored. */
  receiveFirmware(offset: number, data: Uint8Array): void {
    const { incoming } = this;
    if (incoming?.received !== offset || offset + data.length > incoming.image.length) return;
    incoming.image.set(data, offset);
    incoming.received += data.length;
  }

  finishFirmware(crc: number): void {
    const { incoming, memory } = this;
    this.abortFirmware();
    const inspection =
      incoming && crc32(incoming.image) === crc && inspectFirmware(incoming.image, memory.info.firmware);
    if (!inspection || inspection.fault) throw new TransportError('imageRejected');
    this.cancelRestart = this.clock.after(RESTART_DELAY_MS, () => {
      memory.info = { ...memory.info, firmware: inspection.version };
      this.bootedAt = this.clock.now() + RESTART_MS;
      this.dropLink(false);
      this.onChange();
    });
  }

  abortFirmware(): void {
    this.incoming = null;
  }

  /** As when its battery is pulled: the link goes without a word, and so do the time and the history. */
  losePower(): void {
    this.memory.clockError = null;
    this.memory.power.hours = [];
    this.dropLink(true);
    this.count();
  }

  /** Lives up to the present, undergoes `event`, and cues the phone if it has news. */
  undergo(event?: () => void): void {
    const { memory } = this;
    const news = () =>
      JSON.stringify([memory.lamp, this.power.reading(this.demandAt(memory.livedUntil)).status]);
    const before = news();
    while (memory.livedUntil + MINUTE_MS <= this.clock.now()) this.liveMinute();
    event?.();
    this.followDaylight();
    if (news() !== before) this.announce();
  }

  announce(): void {
    this.count();
    this.central?.onCue();
  }

  liveMinute(): void {
    const { memory } = this;
    this.power.runMinute(
      this.demandAt(memory.livedUntil),
      memory.clockError === null ? null : memory.livedUntil,
    );
    memory.livedUntil += MINUTE_MS;
    this.followDaylight();
  }

  close(): void {
    this.cancelRestart?.();
  }

  private followDaylight(): void {
    const { memory } = this;
    const dark = isDark(memory.livedUntil, this.sky);
    if (dark !== memory.dark && memory.lamp.summerMode) memory.lamp = { ...memory.lamp, on: dark };
    memory.dark = dark;
  }

  private demandAt(time: number): Demand {
    const { lamp, facing } = this.memory;
    return {
      sunlight: sunlight(time, this.sky, facing),
      lampW: lamp.on ? (LAMP_W * DUTY_PCT[lamp.brightness]) / 100 : 0,
      solarOnly: lamp.summerMode,
    };
  }

  private obey(order: () => void): void {
    if (this.refusing) throw new TransportError('refused');
    order();
    this.onChange();
  }

  private count(): void {
    this.memory.changeCounter = (this.memory.changeCounter + 1) % CHANGE_COUNTER_RANGE;
  }
}
