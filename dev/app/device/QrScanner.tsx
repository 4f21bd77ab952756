import jsQR from 'jsqr';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { QrScannerProps } from '../../../src/services/DeviceServices';
import { loadCanvas, pickImage } from './imageFiles';
import './device.css';

async function decodeQrImage(uri: string): Promise<string | null> {
  const canvas = await loadCanvas(uri);
  const { width, height } = canvas;
  const { data } = canvas.getContext('2d')!.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data ?? null;
}

/** Takes a QR code as text or as an image file in place of a camera. */
export default function QrScanner({
  style,
  onScan,
  onError,
}: QrScannerProps): ReactNode {
  const [isCodeMissing, setIsCodeMissing] = useState(false);

  async function scanImage() {
    const image = await pickImage();
    if (!image) {
      return;
    }
    const text = await decodeQrImage(image.uri);
    setIsCodeMissing(text === null);
    if (text !== null) {
      onScan(text);
    }
  }

  return (
    <View style={style}>
      <form
        className="system-form qr-scanner"
        action={form => onScan(String(form.get('text')))}
      >
        <input
          name="text"
          aria-label="QR code text"
          placeholder="QR code text"
          required
        />
        <button type="submit">Simulate scan</button>
        <button type="button" onClick={() => scanImage().catch(onError)}>
          Scan an image
        </button>
        {isCodeMissing && <p role="alert">That image has no QR code.</p>}
      </form>
    </View>
  );
}
