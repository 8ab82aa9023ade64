import { FIRMWARE_MAGIC, HEADER_OFFSETS, headerCrcOf, PRODUCT_CODE } from '../../src/domain/firmware';
import { noise } from '../../src/domain/noise';
import type { PickedFile } from '../../src/services/phone/Phone';

const SAMPLE_BYTES = 312 * 1024;

/** A file that a virtual light accepts. Its payload is noise, so no real light could run it. */
export function firmwareFile(
  version: string,
  totalBytes: number,
  product = PRODUCT_CODE,
): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(totalBytes).map((_, index) =>
    index < HEADER_OFFSETS.payload ? 0 : noise(index, 0) * 256,
  );
  const view = new DataView(file.buffer);
  file.set(new TextEncoder().encode(FIRMWARE_MAGIC + product), HEADER_OFFSETS.magic);
  file.set(version.split('.').map(Number), HEADER_OFFSETS.version);
  view.setUint32(HEADER_OFFSETS.length, totalBytes - HEADER_OFFSETS.payload, true);
  view.setUint32(HEADER_OFFSETS.crc, headerCrcOf(file), true);
  return file;
}

export function sampleFirmware(installedVersion: string): PickedFile {
  const [major = 1, minor = 0] = installedVersion.split('.').map(Number);
  const version = `${major}.${minor + 1}.0`;
  return {
    name: `glowsill-${version}.bin`,
    size: SAMPLE_BYTES,
    read: async () => firmwareFile(version, SAMPLE_BYTES),
  };
}
