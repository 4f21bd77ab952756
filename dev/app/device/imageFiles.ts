import type { LocalFile } from '../../../src/services/DeviceServices';

export function pickImage(): Promise<LocalFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';

  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { uri: URL.createObjectURL(file), mimeType: file.type } : null,
      );
    };
    input.click();
  });
}

export async function loadCanvas(uri: string): Promise<HTMLCanvasElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = image.naturalWidth;
  canvas.height = image.naturalHeight;
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  return canvas;
}

export function encodeJpeg(canvas: HTMLCanvasElement): LocalFile {
  return { uri: canvas.toDataURL('image/jpeg'), mimeType: 'image/jpeg' };
}
