import { fromByteArray } from 'base64-js';
import { BleErrorCode, ScanMode, type ScanOptions } from 'react-native-ble-plx';
import type { Cancel, Clock } from '../../src/services/phone/clock';
import { advertisedCounter } from '../../src/services/transport/ble/codec';
import type { ScanListener } from '../../src/services/transport/ble/Radio';
import type { Street } from '../simulator/Street';
import type { PhoneModel } from './phoneModels';
import { radioError } from './radioError';

/** Hears each advertising light once a period, always as late as the model allows. */
export class AirScanner {
  mode: keyof PhoneModel['heardWithinMs'] | null = null;
  private starts: number[] = [];
  private cancelSweep: Cancel | null = null;

  constructor(
    private readonly street: Street,
    private readonly model: PhoneModel,
    private readonly clock: Clock,
  ) {}

  start({ scanMode, allowDuplicates }: ScanOptions, listener: ScanListener): void {
    const { clock, model } = this;
    if (this.mode) throw new Error('A second scan would leak the first');
    this.starts = this.starts.filter((time) => clock.now() - time < 30_000);
    if (this.starts.length >= model.scanStartsPer30s) throw radioError(BleErrorCode.ScanStartFailed);
    this.starts.push(clock.now());

    const mode = (this.mode = scanMode === ScanMode.LowLatency ? 'lowLatency' : 'lowPower');
    const sweep = () => {
      if (allowDuplicates || model.os === 'android')
        this.cancelSweep = clock.after(model.heardWithinMs[mode], sweep);
      for (const { advertisement } of this.street.lights) {
        if (!advertisement || !this.mode) continue;
        const { bleId: id, name, rssi, changeCounter } = advertisement;
        const manufacturerData = fromByteArray(advertisedCounter.encode(changeCounter));
        listener(null, { id, name, localName: name, rssi, manufacturerData });
      }
    };
    this.cancelSweep = clock.after(model.heardWithinMs[mode], sweep);
  }

  stop(): void {
    this.mode = null;
    this.cancelSweep?.();
  }
}
