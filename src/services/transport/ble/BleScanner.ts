import { toByteArray } from 'base64-js';
import { BleErrorCode, ScanMode } from 'react-native-ble-plx';
import type { Cancel, Clock } from '../../phone/clock';
import type { Advertisement, ScanOptions } from '../LightTransport';
import { advertisedCounter } from './codec';
import { LIGHT_SERVICE } from './profile';
import type { Radio, RadioError, ScanResult } from './Radio';
import { bestEffort } from './radioErrors';

/** Android refuses a sixth start within 30 s. The extra second covers the gap between its clock and ours. */
const START_WINDOW_MS = 31_000;
const STARTS_PER_WINDOW = 5;
/** Android quietly weakens a scan that has run for some minutes. */
const RENEW_MS = 4 * 60_000;
const RETRY_MS = 2_000;
/** A scan that the location switch forbids fails well within this. */
const PROBATION_MS = 500;
const FAINTEST_RSSI = -100;

type Request = ScanOptions & Readonly<{ onFound: (advertisement: Advertisement) => void }>;
type Scan = Readonly<{ eager: boolean; startedAt: number }>;

function counterOf({ manufacturerData }: ScanResult): number | null {
  try {
    return advertisedCounter.decode(toByteArray(manufacturerData ?? ''));
  } catch {
    // The counter is only a cue, and the light has been heard all the same.
    return null;
  }
}

/** The one owner of the library's scan. It runs whenever one is wanted and the phone allows it. */
export class BleScanner {
  locationOff = false;

  private request: Request | null = null;
  private scan: Scan | null = null;
  private powered = false;
  private listening = false;
  private notBefore = 0;
  private starts: readonly number[] = [];
  private cancelWake: Cancel | null = null;
  private readonly localNames = new Map<string, string>();

  constructor(
    private readonly radio: Radio,
    private readonly clock: Clock,
    private readonly onLocationChange: () => void,
  ) {}

  want(request: Request | null): void {
    this.request = request;
    this.listening = false;
    this.adjust();
  }

  setPowered(powered: boolean): void {
    this.powered = powered;
    this.notBefore = 0;
    this.adjust();
  }

  private adjust(): void {
    const now = this.clock.now();
    const request = this.powered ? this.request : null;
    if (!request) this.stop();
    else if (now >= this.nextStartAt(request)) this.start(request.eager);

    const provenAt = this.scan && this.locationOff ? this.scan.startedAt + PROBATION_MS : Infinity;
    if (now >= provenAt) return this.setLocationOff(false);

    this.cancelWake?.();
    if (request) {
      this.cancelWake = this.clock.after(Math.min(this.nextStartAt(request), provenAt) - now, () =>
        this.adjust(),
      );
    }
    const listening = this.scan !== null && !this.locationOff;
    if (listening === this.listening) return;
    this.listening = listening;
    this.request?.onListening(listening);
  }

  private nextStartAt({ eager }: Request): number {
    const allowedAt = Math.max(
      this.notBefore,
      (this.starts.at(-STARTS_PER_WINDOW) ?? -Infinity) + START_WINDOW_MS,
    );
    if (!this.scan || (eager && !this.scan.eager)) return allowedAt;
    // Slowing down waits out the window, which saves the starts for when someone is waiting.
    return Math.max(
      allowedAt,
      this.scan.startedAt + (eager === this.scan.eager ? RENEW_MS : START_WINDOW_MS),
    );
  }

  private start(eager: boolean): void {
    // A second start would leak the first.
    this.stop();
    const scan = { eager, startedAt: this.clock.now() };
    this.scan = scan;
    this.starts = [...this.starts.slice(-STARTS_PER_WINDOW), scan.startedAt];
    const onEvent = (error: RadioError | null, result: ScanResult | null = null) => {
      if (this.scan !== scan) return;
      if (error) this.fail(error);
      else if (result) this.report(result);
    };
    const scanMode = eager ? ScanMode.LowLatency : ScanMode.LowPower;
    this.radio.startDeviceScan([LIGHT_SERVICE], { allowDuplicates: true, scanMode }, onEvent).catch(onEvent);
  }

  private stop(): void {
    if (!this.scan) return;
    this.scan = null;
    void bestEffort(this.radio.stopDeviceScan());
  }

  private fail({ errorCode }: RadioError): void {
    this.stop();
    this.notBefore = this.clock.now() + RETRY_MS;
    const locationOff = errorCode === BleErrorCode.LocationServicesDisabled;
    // That refusal comes before Android counts the start.
    if (locationOff) this.starts = this.starts.slice(0, -1);
    this.setLocationOff(locationOff);
  }

  private setLocationOff(locationOff: boolean): void {
    this.locationOff = locationOff;
    this.adjust();
    this.onLocationChange();
  }

  private report(result: ScanResult): void {
    const { id, name, localName, rssi } = result;
    if (localName) this.localNames.set(id, localName);
    this.request?.onFound({
      bleId: id,
      name: this.localNames.get(id) ?? name ?? 'Glowsill light',
      // iOS says 127 when it has no reading.
      rssi: rssi !== null && rssi < 0 ? rssi : FAINTEST_RSSI,
      changeCounter: counterOf(result),
    });
  }
}
