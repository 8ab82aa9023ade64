import type { Cancel } from '../phone/clock';
import type { Access, BluetoothAccess } from '../phone/Phone';
import type { Advertisement, Availability, LightTransport } from '../transport/LightTransport';

type ScanPace = 'off' | 'calm' | 'eager';

/** Keeps the transport untouched until it is needed and allowed, and owns its one scan. */
export class RadioGate {
  listening = false;

  private access: Access | 'unasked' | 'asking' = 'unasked';
  private requests = 0;
  private radio: Availability = 'starting';
  private pace: ScanPace = 'off';
  private stopWatching: Cancel | null = null;

  constructor(
    private readonly transport: LightTransport,
    private readonly bluetoothAccess: BluetoothAccess,
    private readonly onFound: (advertisement: Advertisement) => void,
    private readonly onChange: () => void,
  ) {}

  get availability(): Availability {
    return this.access === 'denied' || this.access === 'unsupported' ? this.access : this.radio;
  }

  async requestAccess(): Promise<void> {
    if (this.access !== 'granted') this.access = 'asking';
    this.requests += 1;
    this.onChange();
    this.access = await this.bluetoothAccess.request();
    this.requests -= 1;
    this.onChange();
  }

  /** The user may have changed their mind in the system's settings. */
  async recheckAccess(): Promise<void> {
    if (this.access === 'unasked') return;
    const access = await this.bluetoothAccess.check();
    if (this.requests > 0) return;
    this.access = access;
    this.onChange();
  }

  setNeeded(needed: boolean): void {
    if (needed && this.access === 'unasked') {
      this.access = 'asking';
      void this.recheckAccess();
    }
    if (needed && this.access === 'granted') {
      this.stopWatching ??= this.transport.onAvailability((availability) => {
        this.radio = availability;
        this.onChange();
      });
    } else {
      this.stopWatching?.();
      this.stopWatching = null;
      this.radio = 'starting';
    }
  }

  setPace(wanted: ScanPace): void {
    const pace = this.stopWatching ? wanted : 'off';
    if (pace === this.pace) return;
    this.pace = pace;
    if (pace === 'off') {
      this.listening = false;
      return this.transport.stopScan();
    }
    this.transport.scan(this.onFound, {
      eager: pace === 'eager',
      onListening: (listening) => {
        this.listening = listening;
        this.onChange();
      },
    });
  }
}
