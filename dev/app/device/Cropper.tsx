import { useEffect, useRef, useState, type ReactNode } from 'react';
import type {
  CropLabels,
  LocalFile,
} from '../../../src/services/DeviceServices';
import { encodeJpeg } from './imageFiles';
import SystemDialog from './SystemDialog';

interface CropperProps {
  source: HTMLCanvasElement;
  labels: CropLabels;
  onClose(image: LocalFile | null): void;
}

export default function Cropper({
  source,
  labels,
  onClose,
}: CropperProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [zoom, setZoom] = useState(1);

  useEffect(() => {
    const canvas = canvasRef.current!;
    canvas.width = source.width / zoom;
    canvas.height = source.height / zoom;
    const left = (canvas.width - source.width) / 2;
    const top = (canvas.height - source.height) / 2;
    canvas.getContext('2d')!.drawImage(source, left, top);
  }, [source, zoom]);

  return (
    <SystemDialog
      title={labels.title}
      confirmLabel={labels.confirm}
      cancelLabel={labels.cancel}
      onConfirm={() => onClose(encodeJpeg(canvasRef.current!))}
      onCancel={() => onClose(null)}
    >
      <canvas ref={canvasRef} className="crop-preview" />
      <input
        type="range"
        aria-label="Zoom"
        min={1}
        max={3}
        step={0.05}
        value={zoom}
        onChange={event => setZoom(event.target.valueAsNumber)}
      />
    </SystemDialog>
  );
}
