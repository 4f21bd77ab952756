import { useRef, type ReactElement } from 'react';
import type { QrScannerProps } from '../DeviceServices';
import CameraPreview from './CameraPreview';
import { useQrOutput } from './useQrOutput';

export default function QrScanner({
  style,
  onScan,
  onError,
}: QrScannerProps): ReactElement {
  const lastTextRef = useRef<string>(undefined);

  function reportNewCode(text: string | undefined): void {
    if (text && text !== lastTextRef.current) {
      lastTextRef.current = text;
      onScan(text);
    }
  }

  const qrOutput = useQrOutput({ onRead: reportNewCode, onError });

  return (
    <CameraPreview
      device="back"
      outputs={[qrOutput]}
      style={style}
      onError={onError}
    />
  );
}
