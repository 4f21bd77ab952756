import { getCountryName } from '@orilla/contract/countryNames';
import {
  IDENTITY_PHOTO_KINDS,
  type IdentityPhotoKind,
} from '@orilla/contract/kyc';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import DetailList from '../../components/DetailList';
import DetailRow from '../../components/DetailRow';
import IdentityStep, {
  type StepPosition,
} from '../../components/identity/IdentityStep';
import UploadProgress from '../../components/identity/UploadProgress';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import type { CheckedLocation } from '../../hooks/identity/useLocationCheck';
import { useSubmitIdentityCheck } from '../../hooks/identity/useSubmitIdentityCheck';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useLanguage } from '../../hooks/useLanguage';
import { useProfile } from '../../hooks/useProfile';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { LocalFile } from '../../services/DeviceServices';
import { radius } from '../../theme';

interface ReviewStepProps {
  position: StepPosition;
  photos: Record<IdentityPhotoKind, LocalFile>;
  location: CheckedLocation;
  onEditPhoto(kind: IdentityPhotoKind): void;
  onSubmitted(): void;
}

export default function ReviewStep({
  position,
  photos,
  location,
  onEditPhoto,
  onSubmitted,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation('identity');
  const language = useLanguage();
  const { formatCalendarDate } = useDateFormat();
  const { data: profile } = useProfile();
  const { submitCheck, isSubmitting, uploadProgress, error } =
    useSubmitIdentityCheck(photos, location.reading, onSubmitted);

  return (
    <IdentityStep
      position={position}
      title={t('review.title')}
      instruction={t('review.instruction')}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          {isSubmitting && <UploadProgress progress={uploadProgress} />}
          <Button
            label={t('review.submit')}
            loading={isSubmitting}
            onPress={submitCheck}
          />
        </>
      }
    >
      <ListGroup>
        {IDENTITY_PHOTO_KINDS.map(kind => (
          <ListRow
            key={kind}
            left={
              <Image
                source={{ uri: photos[kind].uri }}
                style={styles.thumbnail}
              />
            }
            title={t(`${kind}.title`)}
            subtitle={t('review.editPhoto')}
            disabled={isSubmitting}
            onPress={() => onEditPhoto(kind)}
          />
        ))}
      </ListGroup>
      <DetailList>
        <DetailRow label={t('review.fullName')} value={profile?.fullName} />
        <DetailRow
          label={t('review.birthDate')}
          value={profile && formatCalendarDate(profile.birthDate)}
        />
        <DetailRow
          label={t('location.title')}
          value={getCountryName(location.country, language)}
        />
      </DetailList>
      <Text variant="caption" color="muted">
        {t('review.detailsHint')}
      </Text>
    </IdentityStep>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 62, borderRadius: radius.control },
});
