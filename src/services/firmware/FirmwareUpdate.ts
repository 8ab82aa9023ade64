import type { EnergyReading } from '../../domain/energy';
import { crc32, isTooFlatToUpdate, type FirmwareJob } from '../../domain/firmware';
import type { Cancel, Clock } from '../phone/clock';
import type { Phone } from '../phone/Phone';
import type { BorrowLink, Lease } from '../sync/Lease';
import { FIRMWARE_CHUNK_BYTES, type LightTransport } from '../transport/LightTransport';
import { asTransportError, TransportError } from '../transport/TransportError';
import type { Firmware } from './openFirmware';

/** Time for the light to copy the image into place, restart and be found again. */
const RESTART_ALLOWANCE_MS = 45_000;
const VERSION_POLL_MS = 500;

const KEPT_OLD = 'The light keeps its current firmware.';
const UNCONFIRMED =
  'The update is unconfirmed: it was sent, but the new version could not be read back. Move closer and try again.';

type Outcome = Pick<FirmwareJob, 'state' | 'error'>;

type UpdateOptions = Readonly<{
  bleId: string;
  firmware: Firmware;
  transport: LightTransport;
  borrow: BorrowLink;
  phone: Phone;
  clock: Clock;
  onEnergy: (reading: EnergyReading) => void;
  onProgress: (progress: Partial<FirmwareJob>) => void;
}>;

const failed = (error: string): Outcome => ({ state: 'failed', error });

/** One attempt at installing firmware. Only reading the new version back from the light is success. */
export class FirmwareUpdate {
  private readonly lease: Lease;
  private readonly letSleep: Cancel;
  private cancelPause: Cancel | null = null;
  private transferring = false;
  private cancelled = false;

  constructor(private readonly options: UpdateOptions) {
    this.lease = options.borrow(options.bleId, 'firmware');
    this.letSleep = options.phone.keepAwake();
  }

  async run(): Promise<void> {
    this.report({ state: 'validating', bytesSent: 0, secondsLeft: null, error: null });
    try {
      this.report(await this.install());
    } catch (error) {
      this.report(failed(`${asTransportError(error).message} ${KEPT_OLD}`));
    } finally {
      this.cancel();
    }
  }

  /** Ends the attempt without another report. */
  cancel(): void {
    if (this.cancelled) return;
    this.cancelled = true;
    this.cancelPause?.();
    this.letSleep();
    // If this cannot reach the light, losing the link discards the partial image just the same.
    if (this.transferring)
      void this.options.transport.abortFirmware(this.options.bleId).catch(asTransportError);
    this.lease.release();
  }

  private async install(): Promise<Outcome> {
    const { transport, bleId, firmware } = this.options;
    // An earlier attempt may have ended unconfirmed, and worked.
    if ((await this.installedVersion()) === firmware.version) return { state: 'done', error: null };
    const energy = await transport.readEnergy(bleId);
    this.stopIfCancelled();
    this.options.onEnergy(energy);
    if (isTooFlatToUpdate(energy)) return { state: 'idle', error: null };

    await this.transfer();
    return this.verify();
  }

  private async transfer(): Promise<void> {
    const {
      transport,
      bleId,
      clock,
      firmware: { image },
    } = this.options;
    this.transferring = true;
    await transport.beginFirmware(bleId, image.length);
    this.report({ state: 'transferring' });
    const startedAt = clock.now();
    let bytesSent = 0;
    for (let offset = 0; offset < image.length; offset += FIRMWARE_CHUNK_BYTES) {
      this.stopIfCancelled();
      const confirmed = await transport.writeFirmwareChunk(
        bleId,
        image.subarray(offset, offset + FIRMWARE_CHUNK_BYTES),
      );
      if (confirmed === bytesSent) continue;
      bytesSent = confirmed;
      const msLeft = ((clock.now() - startedAt) / bytesSent) * (image.length - bytesSent);
      this.report({ bytesSent, secondsLeft: Math.ceil(msLeft / 1000) });
    }
    this.stopIfCancelled();
    this.transferring = false;
  }

  private async verify(): Promise<Outcome> {
    const { transport, bleId, clock, firmware } = this.options;
    this.report({ state: 'verifying' });
    let relinked = false;
    const stopWatching = transport.onState(bleId, (state) => (relinked ||= state === 'connected'));
    try {
      // Any failure but a rejection may hide an acceptance, whose restart then cut the link.
      const error = await transport.finishFirmware(bleId, crc32(firmware.image)).catch(asTransportError);
      if (error?.fault === 'imageRejected') throw error;

      const deadline = clock.now() + RESTART_ALLOWANCE_MS;
      while (clock.now() < deadline) {
        await this.pause();
        const version = await this.installedVersion().catch(asTransportError);
        if (version === firmware.version) return { state: 'done', error: null };
        if (typeof version === 'string' && relinked)
          return failed(`The update did not take effect. ${KEPT_OLD}`);
        if (typeof version !== 'string' && version.fault === 'unavailable') break;
      }
      return failed(UNCONFIRMED);
    } finally {
      stopWatching();
    }
  }

  private async installedVersion(): Promise<string> {
    await this.lease.linked();
    return (await this.options.transport.readInfo(this.options.bleId)).firmware;
  }

  private pause(): Promise<void> {
    this.stopIfCancelled();
    return new Promise((resolve) => {
      const cancelTimer = this.options.clock.after(VERSION_POLL_MS, resolve);
      this.cancelPause = () => {
        cancelTimer();
        resolve();
      };
    });
  }

  private stopIfCancelled(): void {
    if (this.cancelled) throw new TransportError('linkLost', 'cancelled');
  }

  private report(progress: Partial<FirmwareJob>): void {
    if (!this.cancelled) this.options.onProgress(progress);
  }
}
