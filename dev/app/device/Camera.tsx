import { useImperativeHandle, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { CameraProps } from '../../../src/services/DeviceServices';
import { encodeJpeg, loadCanvas } from './imageFiles';
import faceUrl from './specimenFace.svg?no-inline';
import passportUrl from './specimenPassport.svg?no-inline';

/** Shows and photographs a drawn specimen, so that no webcam is needed. */
export default function Camera({ ref, facing, style }: CameraProps): ReactNode {
  const uri = facing === 'front' ? faceUrl : passportUrl;

  useImperativeHandle(ref, () => ({
    takePhoto: async () => encodeJpeg(await loadCanvas(uri)),
  }));

  return (
    <View style={style}>
      <Image
        source={{ uri }}
        resizeMode={facing === 'front' ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
