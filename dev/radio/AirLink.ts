import { BleATTErrorCode, BleErrorCode } from 'react-native-ble-plx';
import type { Cancel, Clock } from '../../src/services/phone/clock';
import { ATT_HEADER_BYTES, type CharacteristicName } from '../../src/services/transport/ble/profile';
import type { VirtualLight } from '../simulator/VirtualLight';
import { GattServer } from './GattServer';
import type { PhoneModel } from './phoneModels';
import { radioError } from './radioError';

const PACKETS_PER_INTERVAL = 4;

export type Air = Readonly<{
  model: PhoneModel;
  clock: Clock;
  maxMtu: number;
  /** Asked of each unacknowledged packet. */
  losesPacket: () => boolean;
}>;

/** One live connection, with the model's timing. */
export class AirLink {
  highPriority = false;
  readonly cueListeners = new Set<() => void>();

  private readonly server: GattServer;
  private readonly leaveLight: Cancel;
  private readonly inFlight = new Set<Cancel>();
  private buffered: (() => void)[] = [];
  private bufferEmptyAt = 0;
  private mtu: number;
  private discovered = false;
  private silent = false;

  constructor(
    private readonly light: VirtualLight,
    private readonly air: Air,
    private readonly onClosed: () => void,
  ) {
    this.server = new GattServer(light);
    this.mtu = Math.min(air.model.mtu.initial, air.maxMtu);
    this.leaveLight = light.accept({
      onCue: () =>
        this.later(this.intervalMs + light.delayMs, () =>
          this.cueListeners.forEach((listener) => listener()),
        ),
      onDropped: (silently) => {
        this.silent = true;
        this.later(silently ? air.model.silentLossMs : this.intervalMs, () => this.close());
      },
    });
  }

  async discover(): Promise<void> {
    await this.travel(this.air.model.discoveryMs);
    this.discovered = true;
  }

  requestMtu(wanted: number): Promise<number> {
    if (this.air.model.os === 'ios') return Promise.resolve(this.mtu);
    return this.exchange(() => (this.mtu = Math.min(wanted, this.air.maxMtu)));
  }

  read(name: CharacteristicName): Promise<Uint8Array> {
    return this.exchange(() => this.server.read(name, this.mtu - ATT_HEADER_BYTES));
  }

  write(name: CharacteristicName, bytes: Uint8Array): Promise<void> {
    return this.exchange(() => this.server.write(name, bytes));
  }

  /** The packet takes its share of air time, and lands ahead of the next exchange. Too long a one is cut. */
  writeUnacknowledged(name: CharacteristicName, bytes: Uint8Array): void {
    this.bufferEmptyAt =
      Math.max(this.bufferEmptyAt, this.air.clock.now()) + this.intervalMs / PACKETS_PER_INTERVAL;
    const packet = bytes.subarray(0, this.mtu - ATT_HEADER_BYTES);
    if (!this.air.losesPacket()) this.buffered.push(() => this.server.writeUnacknowledged(name, packet));
  }

  close(): void {
    this.leaveLight();
    for (const abandon of this.inFlight) abandon();
    this.onClosed();
  }

  private get intervalMs(): number {
    return this.air.model.intervalMs[this.highPriority ? 'high' : 'usual'];
  }

  private async exchange<T>(act: () => T): Promise<T> {
    if (!this.discovered) throw radioError(BleErrorCode.ServicesNotDiscovered);
    await this.travel(
      Math.max(0, this.bufferEmptyAt - this.air.clock.now()) + this.intervalMs + this.light.delayMs,
    );
    try {
      for (const land of this.buffered.splice(0)) land();
      return act();
    } catch {
      throw radioError(BleErrorCode.CharacteristicWriteFailed, BleATTErrorCode.UnlikelyError);
    } finally {
      await this.travel(this.intervalMs);
    }
  }

  /** Over a silent link nothing arrives, and the call hangs until the phone notices. */
  private travel(delayMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const fail = () => reject(radioError(BleErrorCode.DeviceDisconnected));
      this.inFlight.add(fail);
      this.later(delayMs, () => {
        if (this.silent) return;
        this.inFlight.delete(fail);
        resolve();
      });
    });
  }

  private later(delayMs: number, run: () => void): void {
    const cancel = this.air.clock.after(delayMs, () => {
      this.inFlight.delete(cancel);
      run();
    });
    this.inFlight.add(cancel);
  }
}
