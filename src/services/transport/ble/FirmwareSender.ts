import { FIRMWARE_CHUNK_BYTES } from '../LightTransport';
import { TransportError } from '../TransportError';
import type { BleLink } from './BleLink';
import { firmwareOffset, firmwarePacket } from './codec';

/** Enough that confirming costs little, and few enough that the confirmation meets its deadline. */
const MAX_BURST_PACKETS = 64;
const MAX_FRUITLESS_BURSTS = 10;

/** Sends an image in unacknowledged bursts, and believes only the offset that the light reports. */
export class FirmwareSender {
  private readonly image: Uint8Array;
  private queued = 0;
  private confirmed = 0;
  private burstPackets = MAX_BURST_PACKETS;

  constructor(
    private readonly link: BleLink,
    totalBytes: number,
    private readonly windowChunks: number,
  ) {
    this.image = new Uint8Array(totalBytes);
  }

  async add(chunk: Uint8Array): Promise<number> {
    if (this.queued + chunk.length > this.image.length)
      throw new TransportError('refused', 'the image is too long');
    this.image.set(chunk, this.queued);
    this.queued += chunk.length;
    const windowFull = this.queued - this.confirmed >= this.windowChunks * FIRMWARE_CHUNK_BYTES;
    if (windowFull || this.queued === this.image.length) await this.deliverWindow();
    return this.confirmed;
  }

  private async deliverWindow(): Promise<void> {
    let fruitless = 0;
    while (this.confirmed < this.queued) {
      const sent = await this.sendBurst();
      const { offset } = firmwareOffset.decode(await this.link.read('firmware'));
      if (offset < this.confirmed || offset > sent) throw new TransportError('badData', `offset ${offset}`);
      fruitless = offset === this.confirmed ? fruitless + 1 : 0;
      if (fruitless === MAX_FRUITLESS_BURSTS) throw new TransportError('timedOut', 'no packet arrives');
      // Everything after a lost packet is wasted, so a lossy link gets shorter bursts.
      this.burstPackets = Math.min(
        MAX_BURST_PACKETS,
        Math.ceil(this.burstPackets * (offset === sent ? 2 : 0.5)),
      );
      this.confirmed = offset;
    }
  }

  private async sendBurst(): Promise<number> {
    const step = this.link.packetBytes - firmwareOffset.length;
    const end = Math.min(this.queued, this.confirmed + this.burstPackets * step);
    for (let offset = this.confirmed; offset < end; offset += step) {
      const data = this.image.subarray(offset, Math.min(offset + step, end));
      await this.link.writeUnacknowledged('firmware', firmwarePacket.encode({ offset, data }));
    }
    return end;
  }
}
