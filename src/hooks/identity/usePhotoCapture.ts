import type { IdentityPhotoKind } from '@orilla/contract/kyc';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/DeviceContext';
import type { LocalFile } from '../../services/DeviceServices';

/** The camera or the gallery. Resolves to null if the holder cancels. */
type PhotoSource = () => Promise<LocalFile | null>;

/** Takes a photo from a source, and has the holder crop it if it shows a passport. */
export function usePhotoCapture(
  kind: IdentityPhotoKind,
  onCapture: (photo: LocalFile) => void,
): UseMutationResult<LocalFile | null, Error, PhotoSource> {
  const { t } = useTranslation(['identity', 'common']);
  const { images } = useDevice();

  async function cropPassport(original: LocalFile): Promise<LocalFile | null> {
    try {
      return await images.cropImage(original, {
        title: t('crop.title'),
        confirm: t('crop.confirm'),
        cancel: t('common:cancel'),
      });
    } finally {
      images.deleteImage(original);
    }
  }

  return useMutation({
    async mutationFn(getPhoto) {
      const photo = await getPhoto();
      return photo && kind === 'passport' ? cropPassport(photo) : photo;
    },
    onSuccess(photo) {
      if (photo) {
        onCapture(photo);
      }
    },
  });
}
