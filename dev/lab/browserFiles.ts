import type { PickedFile } from '../../src/services/phone/Phone';

export function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, size: file.size, read: () => file.bytes() } : null);
    };
    input.click();
  });
}

export async function download({ name, read }: PickedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(await read())]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
