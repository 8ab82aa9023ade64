import type { Rgb } from '../../domain/colour';
import type { EnergyHour, EnergyReading } from '../../domain/energy';
import type { Brightness, DeviceInfo, Effect, Rhythm } from '../../domain/light';
import type { Cancel } from '../phone/clock';

export const FIRMWARE_CHUNK_BYTES = 240;

export type Availability = 'starting' | 'ready' | 'off' | 'denied' | 'locationOff' | 'unsupported';

export type LinkState = 'disconnected' | 'connecting' | 'connected';

/** The change counter rises by one with each accepted state write and each change that the light makes itself. */
export const CHANGE_COUNTER_RANGE = 65_536;

export type Advertisement = Readonly<{
  bleId: string;
  name: string;
  rssi: number;
  /** Null when this packet did not carry it. */
  changeCounter: number | null;
}>;

export type ScanOptions = Readonly<{
  /** Someone is waiting, so listen at low latency rather than low power. */
  eager: boolean;
  /** Told whenever the radio really starts or stops listening, which may be later than asked. */
  onListening: (listening: boolean) => void;
}>;

type AirSettings = Rhythm &
  Readonly<{ rgb: Rgb; brightness: Brightness; effect: Effect; summerMode: boolean }>;

export type StateWrite = AirSettings & Readonly<{ power: 'keep' | 'off' | 'on' }>;
export type StateReport = AirSettings & Readonly<{ on: boolean; changeCounter: number }>;

/**
 * The way to the lights. Every promise settles within a deadline and rejects only with `TransportError`.
 * Calls to one light run one at a time, in order, and one that times out drops the link.
 */
export interface LightTransport {
  /** Reports the present value, then each change. The first call wakes the radio, and on iOS prompts. */
  onAvailability(listener: (availability: Availability) => void): Cancel;

  /**
   * Reports every advertisement until `stopScan`, resuming by itself after Bluetooth was unavailable.
   * There is one scan: calling again replaces its listener and options. A linked light does not advertise.
   */
  scan(onFound: (advertisement: Advertisement) => void, options: ScanOptions): void;
  stopScan(): void;

  /**
   * Resolves once the link is usable, responsive and subscribed to the change cue. Several may be asked
   * for at once: they take turns, each with its deadline counted from its turn, and reject `unreachable`.
   */
  connect(bleId: string, options?: Readonly<{ allowPairing: boolean }>): Promise<void>;
  /** Also cancels a connect that is waiting or under way. Never rejects, and waits on no timer. */
  disconnect(bleId: string): Promise<void>;
  onState(bleId: string, listener: (state: LinkState) => void): Cancel;
  /** The light changed something itself: a cue to read. */
  onChange(bleId: string, listener: () => void): Cancel;
  /** A responsive link answers sooner and costs the light's battery. Best effort. */
  setResponsive(bleId: string, responsive: boolean): void;

  readInfo(bleId: string): Promise<DeviceInfo>;
  setClock(bleId: string, now: number): Promise<void>;
  readState(bleId: string): Promise<StateReport>;
  writeState(bleId: string, state: StateWrite): Promise<void>;
  /** Blinks for up to 255 seconds without changing state. Zero stops it. */
  blink(bleId: string, seconds: number): Promise<void>;

  readEnergy(bleId: string): Promise<EnergyReading>;
  /** The hours from `fromEpochHour` on, oldest first, the running one included. Other calls pass between its pages. */
  readHistory(bleId: string, fromEpochHour: number): Promise<EnergyHour[]>;

  /** The image is the whole firmware file, header included. */
  beginFirmware(bleId: string, totalBytes: number): Promise<void>;
  /** Resolves with the bytes that the light has confirmed so far: all of them, after the last chunk. */
  writeFirmwareChunk(bleId: string, bytes: Uint8Array): Promise<number>;
  /** Takes the image's unsigned CRC32. The light restarts if it agrees; otherwise rejects `imageRejected`. */
  finishFirmware(bleId: string, crc32: number): Promise<void>;
  abortFirmware(bleId: string): Promise<void>;
}
