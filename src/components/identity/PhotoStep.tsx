import type { IdentityPhotoKind } from '@orilla/contract/kyc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { LocalFile } from '../../services/DeviceServices';
import Button from '../Button';
import CameraStep from './CameraStep';
import IdentityStep, { type StepPosition } from './IdentityStep';
import PhotoFrame from './PhotoFrame';
import PhotoTips from './PhotoTips';

interface PhotoStepProps {
  kind: IdentityPhotoKind;
  position: StepPosition;
  /** Keep it in `useTemporaryPhoto`. */
  photo: LocalFile | null;
  onChange(photo: LocalFile | null): void;
  onContinue(): void;
}

/** A whole screen: the camera until there is a photo, then the photo to confirm or retake. */
export default function PhotoStep({
  kind,
  position,
  photo,
  onChange,
  onContinue,
}: PhotoStepProps): ReactElement {
  const { t } = useTranslation(['identity', 'common']);

  if (!photo) {
    return <CameraStep kind={kind} position={position} onCapture={onChange} />;
  }
  return (
    <IdentityStep
      position={position}
      title={t(`${kind}.title`)}
      instruction={t(`${kind}.confirmation`)}
      footer={
        <>
          <Button label={t('common:continue')} onPress={onContinue} />
          <Button
            variant="text"
            label={t('camera.retake')}
            onPress={() => onChange(null)}
          />
        </>
      }
    >
      <PhotoFrame kind={kind}>
        <Image
          source={{ uri: photo.uri }}
          alt={t(`${kind}.photoLabel`)}
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
      <PhotoTips kind={kind} />
    </IdentityStep>
  );
}
