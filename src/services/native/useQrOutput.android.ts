import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrOutputOptions } from './useQrOutput';

// A new array would recreate the output and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({
  onRead,
  onError,
}: QrOutputOptions): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => onRead(barcodes[0]?.rawValue),
    onError,
  });
}
