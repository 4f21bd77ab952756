import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

export interface QrOutputOptions {
  /** Called for every frame, with undefined if it shows no readable code. */
  onRead(text: string | undefined): void;
  onError(error: Error): void;
}

// A new array would recreate the output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Reads QR codes with AVFoundation; useQrOutput.android.ts replaces it on Android. */
export function useQrOutput({ onRead }: QrOutputOptions): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => onRead(objects.find(isScannedCode)?.value),
  });
}
