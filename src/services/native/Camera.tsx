import { useImperativeHandle, type ReactElement } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraProps } from '../DeviceServices';
import CameraPreview from './CameraPreview';

export default function Camera({
  ref,
  facing,
  style,
  onError,
}: CameraProps): ReactElement {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: 'off' },
        {},
      );
      return { uri: `file://${filePath}`, mimeType: 'image/jpeg' };
    },
  }));

  return (
    <CameraPreview
      device={facing}
      outputs={[photoOutput]}
      style={style}
      onError={onError}
    />
  );
}
