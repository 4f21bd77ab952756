import type { IdentityPhotoKind } from '@orilla/contract/kyc';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useCameraAccess } from '../../hooks/identity/useCameraAccess';
import { usePhotoCapture } from '../../hooks/identity/usePhotoCapture';
import type { CameraHandle, LocalFile } from '../../services/DeviceServices';
import { useTheme } from '../../theme';
import Button from '../Button';
import Icon from '../Icon';
import Notice from '../Notice';
import IdentityStep, { type StepPosition } from './IdentityStep';
import PhotoFrame from './PhotoFrame';
import PhotoTips from './PhotoTips';

interface CameraStepProps {
  kind: IdentityPhotoKind;
  position: StepPosition;
  onCapture(photo: LocalFile): void;
}

export default function CameraStep({
  kind,
  position,
  onCapture,
}: CameraStepProps): ReactElement {
  const { t } = useTranslation(['identity', 'common']);
  const { colors } = useTheme();
  const { Camera, images } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const { status, requestAccess, openSettings, markUnavailable } =
    useCameraAccess();
  const capture = usePhotoCapture(kind, onCapture);

  function takePhoto(): void {
    if (cameraRef.current) {
      capture.mutate(cameraRef.current.takePhoto);
    }
  }

  const mainAction = {
    granted: { label: t('camera.takePhoto'), onPress: takePhoto },
    denied: { label: t('camera.allow'), onPress: requestAccess },
    blocked: { label: t('openSettings'), onPress: openSettings },
    unavailable: { label: t('common:retry'), onPress: requestAccess },
  }[status ?? 'granted'];

  return (
    <IdentityStep
      position={position}
      title={t(`${kind}.title`)}
      instruction={t(`${kind}.instruction`)}
      footer={
        <>
          {capture.isError && (
            <Notice tone="error" message={t('camera.captureFailed')} />
          )}
          <Button {...mainAction} loading={!status || capture.isPending} />
          {kind === 'passport' && (
            <Button
              variant="text"
              label={t('camera.chooseFromGallery')}
              disabled={capture.isPending}
              onPress={() => capture.mutate(images.pickImage)}
            />
          )}
        </>
      }
    >
      {status && status !== 'granted' && (
        <Notice tone="warning" message={t(`camera.${status}`)} />
      )}
      <PhotoFrame kind={kind}>
        {status === 'granted' ? (
          <Camera
            ref={cameraRef}
            facing={kind === 'selfie' ? 'front' : 'back'}
            style={StyleSheet.absoluteFill}
            onError={markUnavailable}
          />
        ) : (
          <Icon name="camera-off-outline" size={40} color={colors.muted} />
        )}
      </PhotoFrame>
      <PhotoTips kind={kind} />
    </IdentityStep>
  );
}
