export const RED_FLAME = {
  power: 'on',
  rgb: [255, 0, 0],
  brightness: 'high',
  effect: 'flame',
  summerMode: false,
  mode: 'flow',
  phaseOffset: 333,
  seed: 4660,
};

/** Sends an image short of its CRC, and returns the bytes that the light confirmed. */
export async function sendImage(transport, bleId, image) {
  await transport.beginFirmware(bleId, image.length);
  let confirmed = 0;
  for (let offset = 0; offset < image.length; offset += 240) {
    confirmed = await transport.writeFirmwareChunk(bleId, image.subarray(offset, offset + 240));
  }
  return confirmed;
}
