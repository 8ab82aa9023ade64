import CRC32 from 'crc-32';
import { z } from 'zod';
import type { EnergyReading } from './energy';

export const MAX_FIRMWARE_BYTES = 524_288;
export const MIN_UPDATE_BATTERY_PCT = 30;

export const FIRMWARE_MAGIC = 'GLFW';
export const PRODUCT_CODE = 'GSW1';
/** Where each field of the header starts. The payload follows it. */
export const HEADER_OFFSETS = { magic: 0, product: 4, version: 8, length: 12, crc: 16, payload: 20 } as const;

export type FirmwareJob = Readonly<{
  lightId: string;
  fileName: string;
  targetVersion: string;
  bytesTotal: number;
  /** What the light has confirmed. */
  bytesSent: number;
  secondsLeft: number | null;
  state: 'idle' | 'validating' | 'transferring' | 'verifying' | 'done' | 'failed';
  error: string | null;
}>;

export const isRunning = (job: FirmwareJob | null): boolean =>
  job?.state === 'validating' || job?.state === 'transferring' || job?.state === 'verifying';

export const isTooFlatToUpdate = ({ batteryPct }: EnergyReading): boolean =>
  batteryPct < MIN_UPDATE_BATTERY_PCT;

export const kilobytes = (bytes: number): number => Math.ceil(bytes / 1024);

export const FILE_REFUSALS = {
  empty: 'This file is empty. Download it again.',
  tooLarge: 'This file is over 512 KB, too large to be firmware for this light.',
  unreadable: 'This file could not be opened. Save it to your phone and choose it again.',
  notFirmware: 'This is not a firmware file. Choose the one that came from the light’s maker.',
  cutShort: 'This file is cut short. Download it again.',
  damaged: 'This file is damaged. Download it again.',
  otherProduct: 'This firmware is for another product.',
  installed: 'This version is already installed.',
} as const;

export type FileFault = keyof typeof FILE_REFUSALS;
type Inspection = Readonly<{ fault: FileFault } | { fault: null; version: string }>;

/** The checks run in this order, and the first to fail names the cause. */
const header = z
  .object({
    product: z.string(),
    length: z.number(),
    actualLength: z.number(),
    crc: z.number(),
    actualCrc: z.number(),
  })
  .refine(({ length, actualLength }) => actualLength >= length, 'cutShort' satisfies FileFault)
  .refine(({ product }) => product === PRODUCT_CODE, 'otherProduct' satisfies FileFault)
  .refine(
    (file) => file.actualLength === file.length && file.actualCrc === file.crc,
    'damaged' satisfies FileFault,
  );

export const crc32 = (bytes: Uint8Array, seed?: number): number => CRC32.buf(bytes, seed) >>> 0;

/** The header's CRC covers the rest of the header too, so a flipped bit cannot pass as another version. */
export const headerCrcOf = (file: Uint8Array): number =>
  crc32(file.subarray(HEADER_OFFSETS.payload), crc32(file.subarray(0, HEADER_OFFSETS.crc)));

export function inspectFirmware(file: Uint8Array, installedVersion: string): Inspection {
  const word = (offset: number) => String.fromCharCode(...file.subarray(offset, offset + 4));
  if (file.length === 0) return { fault: 'empty' };
  if (file.length > MAX_FIRMWARE_BYTES) return { fault: 'tooLarge' };
  if (word(HEADER_OFFSETS.magic) !== FIRMWARE_MAGIC) return { fault: 'notFirmware' };
  if (file.length <= HEADER_OFFSETS.payload) return { fault: 'cutShort' };

  const view = new DataView(file.buffer, file.byteOffset);
  const issue = header.safeParse({
    product: word(HEADER_OFFSETS.product),
    length: view.getUint32(HEADER_OFFSETS.length, true),
    actualLength: file.length - HEADER_OFFSETS.payload,
    crc: view.getUint32(HEADER_OFFSETS.crc, true),
    actualCrc: headerCrcOf(file),
  }).error?.issues[0];
  if (issue) return { fault: issue.message as FileFault };

  const version = file.subarray(HEADER_OFFSETS.version, HEADER_OFFSETS.version + 3).join('.');
  return version === installedVersion ? { fault: 'installed' } : { fault: null, version };
}

export function isOlderVersion(version: string, than: string): boolean {
  const theirs = than.split('.').map(Number);
  const differences = version.split('.').map((part, index) => Number(part) - (theirs[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
