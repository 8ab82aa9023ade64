import { inspectFirmware, MAX_FIRMWARE_BYTES, type FileFault } from '../../domain/firmware';
import type { PickedFile } from '../phone/Phone';

export type Firmware = Readonly<{ version: string; image: Uint8Array }>;

/** Reads and checks a file. One that is too large is refused unread. */
export async function openFirmware(
  file: PickedFile,
  installedVersion: string,
): Promise<Firmware | FileFault> {
  if (file.size > MAX_FIRMWARE_BYTES) return 'tooLarge';
  const image = await file.read().catch(() => null);
  if (!image) return 'unreadable';
  const inspection = inspectFirmware(image, installedVersion);
  return inspection.fault ?? { version: inspection.version, image };
}
