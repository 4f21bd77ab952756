import type { ReactElement } from 'react';
import { Camera, type CameraViewProps } from 'react-native-vision-camera';
import { useAppState } from '../../hooks/useAppState';

type CameraPreviewProps = Pick<
  CameraViewProps,
  'device' | 'outputs' | 'style' | 'onError'
>;

export default function CameraPreview(props: CameraPreviewProps): ReactElement {
  const appState = useAppState();

  return (
    <Camera
      {...props}
      isActive={appState === 'active'}
      // The motion sensor gives no orientation while the phone is flat above a document.
      orientationSource="interface"
      // Android's default SurfaceView cannot be clipped to a rounded frame.
      implementationMode="compatible"
      resizeMode="cover"
      enableNativeTapToFocusGesture
    />
  );
}
